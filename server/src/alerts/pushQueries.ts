import { addMilliseconds, MINUTE_MS, type PushMessage } from '@lintel/domain';
import sql, { type Sql } from 'sql-template-tag';
import type { Queryable } from '../core/db/database';

/** A phone that was away for longer gets only the newest alert of each collapse key. */
const STALE_ALERT_AGE_MS = 10 * MINUTE_MS;
const MAX_PUSHES_PER_READ = 200;

interface PushRow extends Omit<PushMessage, 'imageUrl'> {
  imageKey: string | null;
}

export async function updatePushToken(
  db: Queryable,
  sessionId: string,
  token: string,
): Promise<void> {
  await db.query(
    sql`UPDATE sessions SET push_token = ${token} WHERE id = ${sessionId}`,
  );
}

function buildDeliverableSelect(now: Date): Sql {
  return sql`
    SELECT p.session_id, a.* FROM pending_pushes p JOIN alerts a ON a.id = p.alert_id
    WHERE a.created_at > ${addMilliseconds(now, -STALE_ALERT_AGE_MS)} OR NOT EXISTS (
      SELECT FROM alerts newer
      WHERE newer.user_id = a.user_id AND newer.collapse_key = a.collapse_key
        AND newer.creation_order > a.creation_order)`;
}

/** Oldest first. Empty unless `pushToken` is the one that the session has registered. */
export function selectPendingPushes(
  db: Queryable,
  { sessionId, pushToken }: { sessionId: string; pushToken: string },
  excludedIds: string[],
  now: Date,
): Promise<PushRow[]> {
  return db.query(sql`
    SELECT id, category, title, body, image_key AS "imageKey", collapse_key AS "collapseKey", sound, target,
      created_at AS "createdAt"
    FROM (${buildDeliverableSelect(now)}) push
    WHERE session_id = (SELECT id FROM sessions WHERE id = ${sessionId} AND push_token = ${pushToken})
      AND id <> ALL(${excludedIds})
    ORDER BY creation_order LIMIT ${MAX_PUSHES_PER_READ}`);
}

export async function selectSessionsWithPendingPushes(
  db: Queryable,
  sessionIds: string[],
  now: Date,
): Promise<Set<string>> {
  const rows = await db.query<{ id: string }>(sql`
    SELECT DISTINCT session_id AS id FROM (${buildDeliverableSelect(now)}) push
    WHERE session_id = ANY(${sessionIds})`);
  return new Set(rows.map(row => row.id));
}

/** Returns false when the alert was not pending for the session. */
export async function deletePendingPush(
  db: Queryable,
  sessionId: string,
  alertId: string,
): Promise<boolean> {
  const rows = await db.query(sql`
    DELETE FROM pending_pushes WHERE alert_id = ${alertId} AND session_id = ${sessionId} RETURNING 1`);
  return rows.length > 0;
}
