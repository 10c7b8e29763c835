import type { DeliveryState, ReceiverHealth } from '@lintel/domain';
import sql from 'sql-template-tag';
import type { Queryable, Transaction } from '../core/db/database';

export interface Signal {
  id: number;
  caseId: string | null;
  kind: 'alarm' | 'cancel';
  account: string;
  eventCode: string;
  createdAt: string;
  state: DeliveryState;
  /** A cancellation that has failed, and whose account has a newer alarm. */
  isSuperseded: boolean;
}

/** The HandOff of `cases` as `c`, or null. */
export const HAND_OFF = sql`(
  SELECT json_build_object(
    'state', s.state,
    'cancelState', (SELECT state FROM receiver_signals WHERE case_id = c.id AND kind = 'cancel'))
  FROM receiver_signals s WHERE s.case_id = c.id AND s.kind = 'alarm' ORDER BY s.id DESC LIMIT 1)`;

/** Expects `receiver_signals` as `s`. */
export const HAS_NEWER_ALARM = sql`EXISTS (
  SELECT FROM receiver_signals newer WHERE newer.account = s.account AND newer.id > s.id AND newer.kind = 'alarm')`;

export async function insertAlarmSignal(
  tx: Transaction,
  caseId: string,
  eventCode: string,
  now: Date,
): Promise<void> {
  await tx.query(sql`
    INSERT INTO receiver_signals (case_id, kind, account, event_code, created_at, next_attempt_at)
    SELECT c.id, 'alarm', l.receiver_account, ${eventCode}, ${now}, ${now}
    FROM cases c JOIN locations l ON l.id = c.location_id WHERE c.id = ${caseId}`);
}

/** Deletes the case's signals that were never attempted, and stops retrying the others. */
export async function withdrawSignals(
  tx: Transaction,
  caseId: string,
): Promise<void> {
  await tx.query(
    sql`DELETE FROM receiver_signals WHERE case_id = ${caseId} AND attempt_count = 0`,
  );
  await tx.query(
    sql`UPDATE receiver_signals SET next_attempt_at = NULL WHERE case_id = ${caseId}`,
  );
}

/** Addresses the account of the case's latest signal. Inserts nothing when it has none. */
export async function insertCancelSignal(
  tx: Transaction,
  caseId: string,
  eventCode: string,
  now: Date,
): Promise<void> {
  await tx.query(sql`
    INSERT INTO receiver_signals (case_id, kind, account, event_code, created_at, next_attempt_at)
    SELECT case_id, 'cancel', account, ${eventCode}, ${now}, ${now}
    FROM receiver_signals WHERE case_id = ${caseId} ORDER BY id DESC LIMIT 1`);
}

/**
 * A signal waits until its account's earlier ones are received or have failed, so a cancellation
 * never overtakes its alarm. It does not wait for their retries, which can last an hour.
 */
export function leaseDueSignals(
  db: Queryable,
  limit: number,
  leasedUntil: Date,
  now: Date,
): Promise<Signal[]> {
  return db.query(sql`
    WITH due AS (
      SELECT id FROM receiver_signals s
      WHERE s.next_attempt_at <= ${now} AND (s.leased_until IS NULL OR s.leased_until <= ${now})
        AND NOT EXISTS (
          SELECT 1 FROM receiver_signals earlier
          WHERE earlier.account = s.account AND earlier.id < s.id
            AND (earlier.leased_until > ${now}
              OR (earlier.state = 'sending' AND earlier.next_attempt_at IS NOT NULL)))
      ORDER BY s.attempt_count, s.id LIMIT ${limit} FOR UPDATE SKIP LOCKED
    )
    UPDATE receiver_signals s SET leased_until = ${leasedUntil}, attempt_count = attempt_count + 1
    FROM due WHERE s.id = due.id
    RETURNING s.id, case_id AS "caseId", kind, account, event_code AS "eventCode",
      created_at AS "createdAt", state,
      kind = 'cancel' AND state = 'failed' AND ${HAS_NEWER_ALARM} AS "isSuperseded"`);
}

/**
 * A signal that was withdrawn during the attempt gets no retry. Returns false,
 * and changes nothing, when the signal has been marked received meanwhile.
 */
export async function finishSignalAttempt(
  db: Queryable,
  signalId: number,
  result: { state: DeliveryState; error: string | null; retryAt: Date | null },
): Promise<boolean> {
  const rows = await db.query(sql`
    UPDATE receiver_signals SET state = ${result.state}, last_error = ${result.error}, leased_until = NULL,
      next_attempt_at = CASE WHEN next_attempt_at IS NOT NULL THEN ${result.retryAt}::timestamptz END
    WHERE id = ${signalId} AND state <> 'received' RETURNING 1`);
  return rows.length > 0;
}

export async function deleteOrphanedSignals(db: Queryable): Promise<void> {
  await db.query(
    sql`DELETE FROM receiver_signals WHERE case_id IS NULL AND next_attempt_at IS NULL`,
  );
}

export function selectLatestSignals(
  db: Queryable,
  limit: number,
): Promise<ReceiverHealth['signals']> {
  return db.query(sql`
    SELECT id, created_at AS "createdAt", account AS "accountNumber", event_code AS "eventCode", state,
      next_attempt_at IS NOT NULL AS retrying, last_error AS "lastError", kind,
      (SELECT type FROM cases WHERE cases.id = case_id) AS "caseType"
    FROM receiver_signals ORDER BY id DESC LIMIT ${limit}`);
}
