import sql from 'sql-template-tag';
import type { Queryable } from '../core/db/database';

/** Returns the user's locations, or null when the session has been revoked. */
export function touchSession(
  db: Queryable,
  sessionId: string,
  now: Date,
): Promise<{ locationIds: string[] } | null> {
  return db.queryOptional(sql`
    UPDATE sessions s SET last_seen_at = ${now} WHERE id = ${sessionId}
    RETURNING ARRAY(SELECT location_id::text FROM memberships WHERE user_id = s.user_id) AS "locationIds"`);
}

export async function updateForegroundLeases(
  db: Queryable,
  sessionIds: string[],
  until: Date | null,
  now: Date,
): Promise<void> {
  await db.query(sql`
    UPDATE sessions SET foreground_until = ${until}, last_seen_at = ${now}
    WHERE id IN (SELECT id FROM sessions WHERE id = ANY(${sessionIds}) ORDER BY id FOR NO KEY UPDATE)`);
}

/** Marks the devices as requested, so that many viewers on many servers cause one snapshot. */
export function claimSnapshotRequests(
  db: Queryable,
  locationIds: string[],
  requestedBefore: Date,
  now: Date,
): Promise<{ hubId: string; deviceIds: string[] }[]> {
  return db.query(sql`
    WITH claimed AS (
      UPDATE devices SET snapshot_requested_at = ${now}
      WHERE id IN (
        SELECT id FROM devices
        WHERE location_id = ANY(${locationIds}) AND online AND snapshot_requested_at <= ${requestedBefore}
        FOR NO KEY UPDATE SKIP LOCKED)
      RETURNING id, hub_id
    )
    SELECT hub_id AS "hubId", array_agg(id::text) AS "deviceIds" FROM claimed GROUP BY hub_id`);
}
