import type { User } from '@lintel/domain';
import { authService } from '../api/services/authService';
import type { StoredSession } from '../services';
import { sessionEnded } from '../store/slices/sessionSlice';
import { type QueryResult, useApiCall } from './useApiCall';
import { useAppDispatch, useAppSelector } from './useStore';

/** Returns null while signed out. */
export function useCredentials(): StoredSession | null {
  return useAppSelector(state => state.session.credentials);
}

export function useProfile(): QueryResult<User> {
  return authService.useGetProfileQuery();
}

/** Returns a function that revokes the session and clears the account's data from the phone. */
export function useSignOut(): () => Promise<void> {
  const dispatch = useAppDispatch();
  const revokeSession = useApiCall(authService.endpoints.signOut);
  return async () => {
    // Signing out must also work offline, so a failed revocation does not stop it.
    await revokeSession().catch(() => undefined);
    dispatch(sessionEnded('signedOut'));
  };
}
