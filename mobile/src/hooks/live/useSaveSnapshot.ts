import { formatFileTimestamp } from '../../utils/time';
import { showToast } from '../../utils/toast';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useServices } from '../useServices';

export function useSaveSnapshot(
  deviceName: string,
): AsyncAction<[snapshotUrl: string]> {
  const { mediaFiles } = useServices();
  return useAsyncAction('Could not save the snapshot', async snapshotUrl => {
    const result = await mediaFiles.saveFile({
      url: snapshotUrl,
      fileName: `${deviceName} ${formatFileTimestamp(Date.now())}.jpg`,
      mimeType: 'image/jpeg',
    });
    if (result === 'completed') {
      showToast('success', 'Snapshot saved');
    }
  });
}
