import {
  type CameraLogin,
  cameraLoginSchema,
  type CameraProbe,
  type Hub,
  sealCameraLogin,
} from '@lintel/domain';
import { pairingService } from '../../api/services/pairingService';
import { UserFacingError } from '../../utils/errors';
import { useApiCall } from '../useApiCall';
import { usePreference } from '../usePreference';
import { type SchemaForm, useSchemaForm } from '../useSchemaForm';

export type CameraLoginForm = SchemaForm<CameraLogin, CameraLogin>;

interface CameraLoginOptions {
  hub: Hub;
  address?: string;
  onProbed(probe: CameraProbe): Promise<void> | void;
}

/** Submitting seals the login to the hub's key and has the hub try it. */
export function useCameraLoginForm({
  hub,
  address = '',
  onProbed,
}: CameraLoginOptions): CameraLoginForm {
  const probeCamera = useApiCall(pairingService.endpoints.probeCamera);
  const [pinnedKeys] = usePreference('hubPublicKeys');

  return useSchemaForm({
    schema: cameraLoginSchema,
    defaultValues: { address, username: 'admin', password: '' },
    async onSubmit(login) {
      const pinnedKey = pinnedKeys[hub.id];
      if (pinnedKey && pinnedKey !== hub.publicKey) {
        throw new UserFacingError(
          'The hub’s key has changed since you scanned its code, so the password was not sent. Scan the code again.',
        );
      }
      const body = { sealedLogin: sealCameraLogin(hub.publicKey, login) };
      await onProbed(await probeCamera({ params: { hubId: hub.id }, body }));
    },
  });
}

export function useReconnectForm(
  hub: Hub,
  deviceId: string,
  onReconnected: () => void,
): CameraLoginForm {
  const reconnectDevice = useApiCall(pairingService.endpoints.reconnectDevice);
  return useCameraLoginForm({
    hub,
    async onProbed({ probeId }) {
      await reconnectDevice({ params: { deviceId }, body: { probeId } });
      onReconnected();
    },
  });
}
