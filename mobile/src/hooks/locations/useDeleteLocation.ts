import type { Location } from '@lintel/domain';
import { locationService } from '../../api/services/locationService';
import { showToast } from '../../utils/toast';
import { useApiCall } from '../useApiCall';
import { type AsyncAction, useAsyncAction } from '../useAsyncAction';
import { useConfirm } from '../useConfirm';

export function useDeleteLocation(
  location: Location,
  onDeleted: () => void,
): AsyncAction {
  const confirm = useConfirm();
  const deleteLocation = useApiCall(locationService.endpoints.deleteLocation);
  return useAsyncAction('Could not delete the location', async () => {
    const isConfirmed = await confirm({
      title: `Delete ${location.name}?`,
      message:
        'Its devices, schedule, events and clips are deleted for everyone who shares it. This can’t be undone.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isConfirmed) {
      await deleteLocation({ params: { locationId: location.id } });
      showToast('success', `${location.name} deleted`);
      onDeleted();
    }
  });
}
