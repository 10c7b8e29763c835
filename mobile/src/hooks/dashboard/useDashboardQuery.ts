import type { Dashboard } from '@lintel/domain';
import { dashboardService } from '../../api/services/dashboardService';
import type { QueryResult } from '../useApiCall';

const { getDashboard } = dashboardService.endpoints;

/** The request state, for the first load. Afterwards screens read `dashboardSlice`. */
export function useDashboardQuery(): QueryResult<Dashboard> {
  return getDashboard.useQuery();
}

/** Unlike `useDashboardQuery`, it causes no render when a request starts or ends. */
export function useRefetchDashboard(): () => Promise<unknown> {
  return getDashboard.useQuerySubscription().refetch;
}
