import { MINUTE_MS, SECOND_MS } from '@lintel/domain';
import { dashboardService } from '../../api/services/dashboardService';
import { useIsForeground } from '../useIsForeground';
import { useAppSelector } from '../useStore';

const RETRY_INTERVAL_MS = 5 * SECOND_MS;
/** The socket reports changes at once. Polling bounds the age of the data if a report is lost. */
const REFRESH_INTERVAL_MS = MINUTE_MS;

/** Subscribes to the Dashboard query, whose responses fill `dashboardSlice`. */
export function useDashboardSync(): void {
  const isForeground = useIsForeground();
  const intervalMs = useAppSelector(({ connection }) =>
    connection.serverStatus === 'reachable'
      ? REFRESH_INTERVAL_MS
      : RETRY_INTERVAL_MS,
  );
  dashboardService.endpoints.getDashboard.useQuerySubscription(undefined, {
    pollingInterval: isForeground ? intervalMs : 0,
  });
}
