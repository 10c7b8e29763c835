import { SECOND_MS, type Snooze } from '@lintel/domain';
import { locationService } from '../../api/services/locationService';
import { useApiCall } from '../useApiCall';
import { type AsyncAction, useAsyncAction } from '../useAsyncAction';
import { useNow } from '../useNow';
import { useAppSelector } from '../useStore';

const EXPIRY_CHECK_INTERVAL_MS = 15 * SECOND_MS;

export interface SnoozeTarget {
  locationId: string;
  /** Undefined for the whole location. */
  deviceId?: string;
}

interface SnoozeActions {
  start: AsyncAction<[durationMinutes: number]>;
  end: AsyncAction;
}

export function useActiveSnoozes(): Snooze[] {
  const snoozes = useAppSelector(state => state.dashboard.data?.snoozes) ?? [];
  const nowMs = useNow(EXPIRY_CHECK_INTERVAL_MS);
  return snoozes.filter(({ until }) => Date.parse(until) > nowMs);
}

export function useSnoozeActions({
  locationId,
  deviceId,
}: SnoozeTarget): SnoozeActions {
  const startSnooze = useApiCall(locationService.endpoints.startSnooze);
  const endSnooze = useApiCall(locationService.endpoints.endSnooze);
  const params = { locationId };
  return {
    start: useAsyncAction('Could not snooze alerts', durationMinutes =>
      startSnooze({ params, body: { deviceId, durationMinutes } }),
    ),
    end: useAsyncAction('Could not resume alerts', () =>
      endSnooze({ params, query: { deviceId } }),
    ),
  };
}
