import { dashboardService } from '../../api/services/dashboardService';

export function useDashboardSync(): void {
  dashboardService.endpoints.getDashboard.useQuerySubscription();
}
