import { locationService } from '../../api/services/locationService';
import { useApiCall } from '../useApiCall';
import { type AsyncAction, useAsyncAction } from '../useAsyncAction';

export function useSetScheduleEnabled(
  locationId: string,
): AsyncAction<[enabled: boolean]> {
  const setScheduleEnabled = useApiCall(
    locationService.endpoints.setScheduleEnabled,
  );
  return useAsyncAction('Could not change the schedule', enabled =>
    setScheduleEnabled({ params: { locationId }, body: { enabled } }),
  );
}
