import { useEffect } from 'react';
import { sessionRestored } from '../../store/slices/sessionSlice';
import { useServices } from '../useServices';
import { useAppDispatch } from '../useStore';

/** Loads the stored session at launch. An unreadable one leads to Sign in. */
export function useRestoreSession(): void {
  const dispatch = useAppDispatch();
  const { sessionStore, crashReporter } = useServices();

  useEffect(() => {
    void sessionStore
      .loadSession()
      .catch((error: unknown) => {
        crashReporter.reportError(error);
        return null;
      })
      .then(session => dispatch(sessionRestored(session)));
  }, [crashReporter, dispatch, sessionStore]);
}
