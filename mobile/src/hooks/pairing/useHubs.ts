import type { DiscoveredCamera, Hub, Page } from '@lintel/domain';
import { pairingService } from '../../api/services/pairingService';
import { formatList } from '../../utils/text';
import { showToast } from '../../utils/toast';
import { type QueryResult, useApiCall } from '../useApiCall';
import type { AsyncAction } from '../useAsyncAction';
import { useConfirmedAction } from '../useConfirmedAction';

export function useHubs(): QueryResult<Page<Hub>> {
  return pairingService.useListHubsQuery();
}

export function useDiscoveredCameras(
  hubId: string,
): QueryResult<Page<DiscoveredCamera>> {
  return pairingService.useDiscoverCamerasQuery(
    { params: { hubId } },
    { refetchOnMountOrArgChange: true },
  );
}

export function useRemoveHub(hub: Hub): AsyncAction {
  const deleteHub = useApiCall(pairingService.endpoints.deleteHub);
  const deviceNames = formatList(hub.devices.map(({ name }) => name));

  return useConfirmedAction(
    {
      title: `Remove ${hub.name}?`,
      message: deviceNames
        ? `This also removes ${deviceNames}, and deletes the events and clips recorded there.`
        : 'Anyone who has its code can then pair it.',
      confirmLabel: 'Remove',
      failureTitle: 'Could not remove the hub',
    },
    async () => {
      await deleteHub({ params: { hubId: hub.id } });
      showToast('success', `${hub.name} removed`);
    },
  );
}
