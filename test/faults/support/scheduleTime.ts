import { MINUTE_MS } from '@lintel/domain';
import type { ApiClient } from '../../../dev/api/apiClient';

/** Leaves time to create a rule before it is due. */
const LEAD_TIME_MS = 15_000;

/** Production servers use the system clock, so their schedules can only be tested in real time. */
export function getNextMinuteMs() {
  return Math.ceil((Date.now() + LEAD_TIME_MS) / MINUTE_MS) * MINUTE_MS;
}

/** The location's time zone must be UTC. */
export function createRuleAt(
  owner: ApiClient,
  locationId: string,
  modeId: string,
  dueAtMs: number,
) {
  const dueAt = new Date(dueAtMs);
  return owner.call('createScheduleRule', {
    params: { locationId },
    body: {
      days: [dueAt.getUTCDay()],
      startTime: dueAt.toISOString().slice(11, 16),
      modeId,
    },
  });
}
