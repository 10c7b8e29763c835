import { SECOND_MS } from '@lintel/domain';
import { useCallback, useEffect } from 'react';
import { authService } from '../../api/services/authService';
import type { StoredSession } from '../../services';
import {
  revocationCompleted,
  revocationsRestored,
} from '../../store/slices/revocationsSlice';
import { hasErrorReason } from '../../utils/errors';
import { useApiCall } from '../useApiCall';
import { useIsForeground } from '../useIsForeground';
import { useServices } from '../useServices';
import { useAppDispatch, useAppSelector } from '../useStore';

const RETRY_INTERVAL_MS = 30 * SECOND_MS;

/** Returns a stable function that resolves to whether the server confirmed that `session` has ended. */
export function useRequestRevocation(): (
  session: StoredSession,
) => Promise<boolean> {
  const signOut = useApiCall(authService.endpoints.signOut);
  return useCallback(
    session =>
      signOut(session).then(
        () => true,
        error => hasErrorReason(error, 'unauthenticated'),
      ),
    [signOut],
  );
}

/** Revokes the sessions that were signed out while their server was unreachable. */
export function useRetryRevocations(): void {
  const dispatch = useAppDispatch();
  const { sessionStore, crashReporter } = useServices();
  const requestRevocation = useRequestRevocation();
  const sessions = useAppSelector(state => state.revocations);
  const hasNetwork = useAppSelector(state => state.connection.hasNetwork);
  const isForeground = useIsForeground();

  useEffect(() => {
    sessionStore
      .loadPendingRevocations()
      .then(storedSessions => dispatch(revocationsRestored(storedSessions)))
      .catch(crashReporter.reportError);
  }, [crashReporter, dispatch, sessionStore]);

  useEffect(() => {
    if (sessions.length === 0 || !hasNetwork || !isForeground) {
      return;
    }
    async function revokeSession(session: StoredSession): Promise<void> {
      if (await requestRevocation(session)) {
        dispatch(revocationCompleted(session));
      }
    }
    const revokeSessions = (): void =>
      sessions.forEach(session => void revokeSession(session));

    revokeSessions();
    const timer = setInterval(revokeSessions, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, hasNetwork, isForeground, requestRevocation, sessions]);
}
