import { SECOND_MS } from '@lintel/domain';
import { useEffect, useState } from 'react';
import { authService } from '../../api/services/authService';
import { isExpectedError } from '../../utils/errors';
import { useApiCall } from '../useApiCall';
import { useServices } from '../useServices';
import { useCredentials } from '../useSession';

const RETRY_DELAY_MS = 5 * SECOND_MS;

/** Starts push delivery and stores the current token on the server, retrying until both succeed. */
export function usePushRegistration(): void {
  const { push, crashReporter } = useServices();
  const credentials = useCredentials();
  const registerPushToken = useApiCall(authService.endpoints.registerPushToken);
  const [rotatedToken, setRotatedToken] = useState<string | null>(null);

  useEffect(() => push.onTokenChange(setRotatedToken), [push]);

  useEffect(() => {
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    let isCancelled = false;

    async function registerPhone(): Promise<void> {
      try {
        const token =
          rotatedToken ?? (credentials && (await push.register(credentials)));
        if (token && !isCancelled) {
          await registerPushToken({ body: { token } });
        }
      } catch (error) {
        if (!isExpectedError(error)) {
          crashReporter.reportError(error);
        }
        if (!isCancelled) {
          retryTimer = setTimeout(() => void registerPhone(), RETRY_DELAY_MS);
        }
      }
    }

    void registerPhone();
    // Delivery continues after unmounting. Only the end of the session unregisters.
    return () => {
      isCancelled = true;
      clearTimeout(retryTimer);
    };
  }, [crashReporter, credentials, push, registerPushToken, rotatedToken]);
}
