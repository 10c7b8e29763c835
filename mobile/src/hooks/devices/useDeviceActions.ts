import type { Device, DeviceInput } from '@lintel/domain';
import { deviceService } from '../../api/services/deviceService';
import { showToast } from '../../utils/toast';
import { useApiCall } from '../useApiCall';
import type { AsyncAction } from '../useAsyncAction';
import { useConfirmedAction } from '../useConfirmedAction';
import { useScreenExit } from '../useScreenExit';

export function useUpdateDevice({
  id,
  name,
  placement,
}: Device): (changes: Partial<DeviceInput>) => Promise<Device> {
  const updateDevice = useApiCall(deviceService.endpoints.updateDevice);
  return changes =>
    updateDevice({
      params: { deviceId: id },
      body: { name, placement, ...changes },
    });
}

export function useRemoveDevice({ id, name }: Device): AsyncAction {
  const { returnToTabs } = useScreenExit();
  const deleteDevice = useApiCall(deviceService.endpoints.deleteDevice);
  return useConfirmedAction(
    {
      title: `Remove ${name}?`,
      message:
        'It stops protecting this location, and its events, clips and zones are deleted. This can’t be undone.',
      confirmLabel: 'Remove',
      failureTitle: 'Could not remove the device',
    },
    async () => {
      await deleteDevice({ params: { deviceId: id } });
      showToast('success', `${name} removed`);
      // The previous screen may be this device's Live View.
      returnToTabs();
    },
  );
}
