import { format } from 'date-fns/format';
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
      fileName: `${deviceName} ${format(Date.now(), 'yyyy-MM-dd HH.mm.ss')}.jpg`,
      mimeType: 'image/jpeg',
    });
    if (result === 'completed') {
      showToast('success', 'Snapshot saved');
    }
  });
}
