import type { CameraEvent } from '@lintel/domain';
import { eventService } from '../../api/services/eventService';
import type { RemoteFile } from '../../services';
import { formatFileTimestamp } from '../../utils/time';
import { showToast } from '../../utils/toast';
import { useApiCall } from '../useApiCall';
import { type AsyncAction, useAsyncAction } from '../useAsyncAction';
import { useConfirmedAction } from '../useConfirmedAction';
import { useFetchMediaUrl } from '../useFetchMediaUrl';
import { useScreenExit } from '../useScreenExit';
import { useServices } from '../useServices';

type EventActions = Record<
  'share' | 'download' | 'toggleReviewed' | 'remove',
  AsyncAction
>;

export function useEventActions(event: CameraEvent): EventActions {
  const { closeScreen } = useScreenExit();
  const { mediaFiles } = useServices();
  const fetchMediaUrl = useFetchMediaUrl();
  const setEventReviewed = useApiCall(eventService.endpoints.setEventReviewed);
  const deleteEvent = useApiCall(eventService.endpoints.deleteEvent);
  const params = { eventId: event.id };

  /** An event without a clip offers its thumbnail. */
  async function resolveFile(): Promise<RemoteFile> {
    const baseName = `Lintel ${formatFileTimestamp(event.startedAt)}`;
    const url = await fetchMediaUrl(event.clipKey ?? event.thumbKey);
    return event.clipKey
      ? { url, fileName: `${baseName}.mp4`, mimeType: 'video/mp4' }
      : { url, fileName: `${baseName}.jpg`, mimeType: 'image/jpeg' };
  }

  return {
    share: useAsyncAction('Could not share', async () =>
      mediaFiles.shareFile(await resolveFile()),
    ),
    download: useAsyncAction('Could not download', async () => {
      if ((await mediaFiles.saveFile(await resolveFile())) === 'completed') {
        showToast(
          'success',
          event.clipKey ? 'Clip saved' : 'Picture saved',
          event.clipState === 'uploading'
            ? 'It holds what has been recorded so far.'
            : undefined,
        );
      }
    }),
    toggleReviewed: useAsyncAction('Could not update the event', () =>
      setEventReviewed({ params, body: { reviewed: !event.reviewed } }),
    ),
    remove: useConfirmedAction(
      {
        title: 'Delete this event?',
        message: `It is deleted for everyone at ${event.locationName}, and the history shows that you did it.`,
        confirmLabel: 'Delete event',
        failureTitle: 'Could not delete the event',
      },
      async () => {
        await deleteEvent({ params });
        showToast('success', 'Event deleted');
        closeScreen();
      },
    ),
  };
}
