import sql, { type Sql } from 'sql-template-tag';
import type { Queryable } from '../core/db/database';
import { IS_HELD } from './eventQueries';

/** Their media rows cascade, which writes the tombstones. Returns the number deleted. */
async function deleteEvents(db: Queryable, idsSelect: Sql): Promise<number> {
  const rows = await db.query(
    sql`DELETE FROM events WHERE id = ANY(ARRAY(${idsSelect})) RETURNING 1`,
  );
  return rows.length;
}

export function deleteExpiredEvents(
  db: Queryable,
  limit: number,
  now: Date,
): Promise<number> {
  return deleteEvents(
    db,
    sql`SELECT id FROM events e WHERE expires_at <= ${now} AND NOT ${IS_HELD}
      ORDER BY expires_at LIMIT ${limit} FOR UPDATE SKIP LOCKED`,
  );
}

export async function deleteExpiredDeletionMarkers(
  db: Queryable,
  now: Date,
): Promise<void> {
  await db.query(sql`DELETE FROM deleted_events WHERE expires_at <= ${now}`);
}

export function deletePurgedEvents(
  db: Queryable,
  limit: number,
): Promise<number> {
  return deleteEvents(
    db,
    sql`SELECT batch.id FROM event_purges p
      CROSS JOIN LATERAL (
        SELECT id FROM events e WHERE device_id = p.device_id AND NOT ${IS_HELD}
        ORDER BY started_at LIMIT ${limit} FOR UPDATE SKIP LOCKED) batch
      LIMIT ${limit}`,
  );
}

export async function deleteFinishedPurges(db: Queryable): Promise<void> {
  await db.query(sql`
    DELETE FROM event_purges p WHERE NOT EXISTS (SELECT FROM events WHERE device_id = p.device_id)`);
}
