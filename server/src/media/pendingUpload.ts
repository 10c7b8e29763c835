import { setTimeout as delay } from 'node:timers/promises';
import { LATE_EVENT_AGE_MS, SECOND_MS } from '@lintel/domain';
import type { Context } from '../core/context';
import { findEventMedia } from './clipQueries';

const WAIT_TIMEOUT_MS = 2 * SECOND_MS;
const POLL_INTERVAL_MS = 40;

/**
 * A push is sent before the event's media is stored. So when `selectRows` finds
 * nothing for a recent event, it is repeated for up to WAIT_TIMEOUT_MS.
 */
export async function waitForUpload<Row>(
  { db, clock }: Context,
  eventId: string,
  selectRows: () => Promise<Row[]>,
): Promise<Row[]> {
  let rows = await selectRows();
  if (rows.length > 0) {
    return rows;
  }
  const event = await findEventMedia(db, eventId);
  if (
    !event ||
    clock.now().getTime() - Date.parse(event.startedAt) > LATE_EVENT_AGE_MS
  ) {
    return rows;
  }
  const timeout = AbortSignal.timeout(WAIT_TIMEOUT_MS);
  while (rows.length === 0 && !timeout.aborted) {
    await delay(POLL_INTERVAL_MS);
    rows = await selectRows();
  }
  return rows;
}
