import type { SignInResult } from '@lintel/domain';
import { authService } from '../../api/services/authService';
import { preferencesChanged } from '../../store/slices/preferencesSlice';
import { sessionStarted } from '../../store/slices/sessionSlice';
import { useApiCall } from '../useApiCall';
import { useServices } from '../useServices';
import { useAppDispatch } from '../useStore';

interface SignIn {
  requestCode(email: string): Promise<void>;
  signInWithCode(email: string, code: string): Promise<void>;
  /** Resolves without a session when the user cancels the system prompt. */
  signInWithPasskey(): Promise<void>;
}

export function useSignIn(serverUrl: string): SignIn {
  const dispatch = useAppDispatch();
  const { passkeys, phone } = useServices();
  const { endpoints } = authService;
  const requestSignInCode = useApiCall(endpoints.requestSignInCode);
  const verifySignInCode = useApiCall(endpoints.verifySignInCode);
  const startPasskeySignIn = useApiCall(endpoints.startPasskeySignIn);
  const verifyPasskeySignIn = useApiCall(endpoints.verifyPasskeySignIn);

  function startSession({ token, isNewUser }: SignInResult): void {
    dispatch(sessionStarted({ serverUrl, token }));
    dispatch(
      preferencesChanged({
        shouldOfferPasskey: isNewUser && passkeys.isSupported(),
      }),
    );
  }

  return {
    requestCode: email => requestSignInCode({ body: { email } }),
    async signInWithCode(email, code) {
      const body = { email, code, phoneName: phone.name };
      startSession(await verifySignInCode({ body }));
    },
    async signInWithPasskey() {
      const { challengeId, options } = await startPasskeySignIn();
      const credential = await passkeys.getCredential(options);
      if (credential) {
        const body = { challengeId, credential, phoneName: phone.name };
        startSession(await verifyPasskeySignIn({ body }));
      }
    },
  };
}
