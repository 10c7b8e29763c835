import { addMilliseconds, DAY_MS, type DeliveryState } from '@lintel/domain';
import sql, { type Sql } from 'sql-template-tag';
import type { Queryable } from '../core/db/database';
import { HAS_NEWER_ALARM } from './signalQueries';

/** By then the alarm centre has long finished with the alarm. */
const MAX_CANCEL_CALL_AGE_MS = DAY_MS;

/** The cancellations that an agent must phone through. A call could cancel a newer alarm by mistake. */
export function buildUndeliveredCancelsSelect(now: Date): Sql {
  return sql`
    SELECT case_id, account, created_at FROM receiver_signals s
    WHERE kind = 'cancel' AND state = 'failed' AND NOT ${HAS_NEWER_ALARM}
      AND created_at > ${addMilliseconds(now, -MAX_CANCEL_CALL_AGE_MS)}`;
}

export function findCancelSignal(
  db: Queryable,
  caseId: string,
): Promise<{
  id: number;
  state: DeliveryState;
  hasNewerAlarm: boolean;
} | null> {
  return db.queryOptional(sql`
    SELECT id, state, ${HAS_NEWER_ALARM} AS "hasNewerAlarm"
    FROM receiver_signals s WHERE case_id = ${caseId} AND kind = 'cancel'`);
}
