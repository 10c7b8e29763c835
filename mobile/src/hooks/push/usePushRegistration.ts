import { useEffect, useState } from 'react';
import { authService } from '../../api/services/authService';
import { reportUnexpectedError } from '../../utils/errors';
import { getRetryDelayMs } from '../../utils/retryDelay';
import { useApiCall } from '../useApiCall';
import { useServices } from '../useServices';
import { useCredentials } from '../useSession';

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

    async function registerPhone(retryCount: number): Promise<void> {
      try {
        const token =
          rotatedToken ?? (credentials && (await push.register(credentials)));
        if (token && !isCancelled) {
          await registerPushToken({ body: { token } });
        }
      } catch (error) {
        reportUnexpectedError(crashReporter, error);
        if (!isCancelled) {
          retryTimer = setTimeout(
            () => void registerPhone(retryCount + 1),
            getRetryDelayMs(retryCount),
          );
        }
      }
    }

    void registerPhone(0);
    // Delivery continues after unmounting. Only the end of the session unregisters.
    return () => {
      isCancelled = true;
      clearTimeout(retryTimer);
    };
  }, [crashReporter, credentials, push, registerPushToken, rotatedToken]);
}
