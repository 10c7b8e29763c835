import {
  SECOND_MS,
  SIREN_DURATION_SEC,
  type ControlState,
  type Device,
} from '@lintel/domain';
import { liveService } from '../../api/services/liveService';
import { useApiCall } from '../useApiCall';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useConfirm } from '../useConfirm';
import { useAppDispatch } from '../useStore';

const IDLE_POLL_INTERVAL_MS = 5 * SECOND_MS;
const UNKNOWN_STATE: ControlState = {
  sirenOn: false,
  sirenRemainingSec: 0,
  lightOn: false,
};

interface DeviceControls extends ControlState {
  /** The last poll failed, so `sirenRemainingSec` has stopped counting. */
  isStale: boolean;
  toggleSiren: AsyncAction;
  toggleLight: AsyncAction;
}

/** The siren and light, as the camera last confirmed them. The hub times the siren's stop. */
export function useDeviceControls(
  device: Device,
  isEnabled: boolean,
): DeviceControls {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const setSiren = useApiCall(liveService.endpoints.setSiren);
  const setLight = useApiCall(liveService.endpoints.setLight);
  const params = { deviceId: device.id };

  const { currentData: state = UNKNOWN_STATE, error } =
    liveService.endpoints.getControls.useQueryState({ params });
  liveService.endpoints.getControls.useQuerySubscription(
    { params },
    {
      skip:
        !isEnabled || !(device.capabilities.siren || device.capabilities.light),
      pollingInterval: state.sirenOn ? SECOND_MS : IDLE_POLL_INTERVAL_MS,
    },
  );

  function storeState(value: ControlState): void {
    dispatch(
      liveService.util.upsertQueryEntries(
        [{ endpointName: 'getControls', arg: { params }, value }],
        { ignoreEarlierFetches: true },
      ),
    );
  }

  function confirmSiren(): Promise<boolean> {
    return confirm({
      title: 'Sound the siren?',
      message: `${device.name} will sound a loud siren for ${SIREN_DURATION_SEC} seconds. This does not call for help.`,
      confirmLabel: 'Sound siren',
      destructive: true,
    });
  }

  const toggleSiren = useAsyncAction(
    state.sirenOn ? 'Could not stop the siren' : 'Could not sound the siren',
    async () => {
      if (state.sirenOn || (await confirmSiren())) {
        storeState(await setSiren({ params, body: { on: !state.sirenOn } }));
      }
    },
  );
  const toggleLight = useAsyncAction('Could not switch the light', async () =>
    storeState(await setLight({ params, body: { on: !state.lightOn } })),
  );

  return { ...state, isStale: error !== undefined, toggleSiren, toggleLight };
}
