import { useDashboardSync } from '../hooks/dashboard/useDashboardSync';
import { usePushNavigation } from '../hooks/push/usePushNavigation';
import { usePushRegistration } from '../hooks/push/usePushRegistration';
import { usePushToasts } from '../hooks/push/usePushToasts';
import { useServerUpdates } from '../hooks/useServerUpdates';

/** The background work of a session. Mount it once the navigator is ready. */
export function SessionEffects(): null {
  useDashboardSync();
  useServerUpdates();
  usePushRegistration();
  usePushNavigation();
  usePushToasts();
  return null;
}
