import { authService } from '../../api/services/authService';
import { showToast } from '../../utils/toast';
import { useApiCall } from '../useApiCall';
import { type AsyncAction, useAsyncAction } from '../useAsyncAction';
import { usePreference } from '../usePreference';
import { useServices } from '../useServices';

/** Runs the WebAuthn registration ceremony and reports the result in a toast. */
export function useCreatePasskey(): AsyncAction {
  const { passkeys, phone } = useServices();
  const [, setShouldOfferPasskey] = usePreference('shouldOfferPasskey');
  const startRegistration = useApiCall(
    authService.endpoints.startPasskeyRegistration,
  );
  const createPasskey = useApiCall(authService.endpoints.createPasskey);

  return useAsyncAction('Could not add the passkey', async () => {
    const { challengeId, options } = await startRegistration();
    const credential = await passkeys.createCredential(options);
    if (credential) {
      await createPasskey({
        body: { challengeId, credential, name: phone.name },
      });
      setShouldOfferPasskey(false);
      showToast('success', 'Passkey added');
    }
  });
}
