import {
  computePublicKeyMac,
  deriveClaimToken,
  type Hub,
} from '@lintel/domain';
import { pairingService } from '../../api/services/pairingService';
import { hasErrorReason, UserFacingError } from '../../utils/errors';
import { useApiCall } from '../useApiCall';
import { usePreference } from '../usePreference';

/** Returns a function that claims a hub and pins its key. It resolves to null while the hub is not online. */
export function useClaimHub(): (pairingCode: string) => Promise<Hub | null> {
  const claimHub = useApiCall(pairingService.endpoints.claimHub);
  const [pinnedKeys, setPinnedKeys] = usePreference('hubPublicKeys');

  return async pairingCode => {
    const body = { claimToken: deriveClaimToken(pairingCode) };
    const hub = await claimHub({ body }).catch((error: unknown) =>
      hasErrorReason(error, 'notFound') ? null : Promise.reject(error),
    );
    if (!hub?.online) {
      return null;
    }
    if (hub.publicKeyMac !== computePublicKeyMac(pairingCode, hub.publicKey)) {
      throw new UserFacingError(
        'The server sent a key that doesn’t match this hub’s code. Tell whoever runs your server.',
      );
    }
    setPinnedKeys({ ...pinnedKeys, [hub.id]: hub.publicKey });
    return hub;
  };
}
