import type { ActivityZone, Page } from '@lintel/domain';
import { deviceService } from '../../api/services/deviceService';
import type { QueryResult } from '../useApiCall';

export function useZones(deviceId: string): QueryResult<Page<ActivityZone>> {
  return deviceService.useListZonesQuery({ params: { deviceId } });
}
