import type { User } from '@lintel/domain';
import { authService } from '../api/services/authService';
import type { StoredSession } from '../services';
import { revocationDeferred } from '../store/slices/revocationsSlice';
import {
  sessionEnded,
  sessionEndFailed,
  sessionEndRequested,
} from '../store/slices/sessionSlice';
import { showToast } from '../utils/toast';
import { useRequestRevocation } from './auth/useRevocations';
import type { QueryResult } from './useApiCall';
import { useAppDispatch, useAppSelector } from './useStore';

/** Returns null while signed out. */
export function useCredentials(): StoredSession | null {
  return useAppSelector(state => state.session.credentials);
}

export function useProfile(): QueryResult<User> {
  return authService.useGetProfileQuery();
}

/** Returns a function that ends the session on the phone once `request` has ended it on the server. */
export function useEndSession(): (
  request: () => Promise<void>,
) => Promise<void> {
  const dispatch = useAppDispatch();
  return async request => {
    dispatch(sessionEndRequested());
    try {
      await request();
    } catch (error) {
      dispatch(sessionEndFailed());
      throw error;
    }
    dispatch(sessionEnded('signedOut'));
  };
}

/** Returns a function that revokes the session and clears the account's data from the phone. It works offline too. */
export function useSignOut(): () => Promise<void> {
  const dispatch = useAppDispatch();
  const credentials = useCredentials();
  const requestRevocation = useRequestRevocation();
  const endSession = useEndSession();

  async function revokeSession(): Promise<void> {
    if (credentials && !(await requestRevocation(credentials))) {
      dispatch(revocationDeferred(credentials));
      showToast(
        'warning',
        'Signed out on this phone',
        'Lintel tells your server the next time the app is open and online.',
      );
    }
  }

  return () => endSession(revokeSession);
}
