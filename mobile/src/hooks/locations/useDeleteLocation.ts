import type { Location } from '@lintel/domain';
import { locationService } from '../../api/services/locationService';
import { showToast } from '../../utils/toast';
import { useApiCall } from '../useApiCall';
import type { AsyncAction } from '../useAsyncAction';
import { useConfirmedAction } from '../useConfirmedAction';

export function useDeleteLocation(
  location: Location,
  onDeleted: () => void,
): AsyncAction {
  const deleteLocation = useApiCall(locationService.endpoints.deleteLocation);
  return useConfirmedAction(
    {
      title: `Delete ${location.name}?`,
      message:
        'Its devices, schedule, events and clips are deleted for everyone who shares it. This can’t be undone.',
      confirmLabel: 'Delete',
      failureTitle: 'Could not delete the location',
    },
    async () => {
      await deleteLocation({ params: { locationId: location.id } });
      showToast('success', `${location.name} deleted`);
      onDeleted();
    },
  );
}
