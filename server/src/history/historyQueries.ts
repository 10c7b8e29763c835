import type { HistoryEntry } from '@lintel/domain';
import sql from 'sql-template-tag';
import type { Queryable } from '../core/db/database';

export interface NewHistoryEntry extends Omit<HistoryEntry, 'id' | 'at'> {
  locationId: string;
}

export async function insertHistoryEntries(
  db: Queryable,
  entries: NewHistoryEntry[],
  now: Date,
): Promise<void> {
  await db.query(sql`
    INSERT INTO history_entries (location_id, created_at, category, actor_name, text)
    SELECT "locationId", ${now}, category, "actorName", text
    FROM json_to_recordset(${JSON.stringify(entries)})
      AS entry("locationId" uuid, category text, "actorName" text, text text)`);
}

export function selectHistoryEntries(
  db: Queryable,
  locationId: string,
  beforeOrder: number,
  limit: number,
): Promise<(HistoryEntry & { creationOrder: number })[]> {
  return db.query(sql`
    SELECT id, created_at AS at, category, actor_name AS "actorName", text, creation_order AS "creationOrder"
    FROM history_entries WHERE location_id = ${locationId} AND creation_order < ${beforeOrder}
    ORDER BY creation_order DESC LIMIT ${limit}`);
}

/** Returns the number deleted. */
export async function deleteOldHistoryEntries(
  db: Queryable,
  createdBefore: Date,
  limit: number,
): Promise<number> {
  const rows = await db.query(sql`
    DELETE FROM history_entries WHERE ctid = ANY(ARRAY(
      SELECT ctid FROM history_entries WHERE created_at < ${createdBefore}
      ORDER BY created_at LIMIT ${limit} FOR UPDATE SKIP LOCKED))
    RETURNING 1`);
  return rows.length;
}

/**
 * Returns the number deleted. A location keeps its last change to a mode other than `away`,
 * however old, because `findAlarmFacts` counts the armed time from the change that follows it.
 */
export async function deleteOldModeChanges(
  db: Queryable,
  supersededBefore: Date,
  limit: number,
): Promise<number> {
  const rows = await db.query(sql`
    DELETE FROM mode_changes WHERE ctid = ANY(ARRAY(
      SELECT ctid FROM mode_changes c
      WHERE changed_at < ${supersededBefore} AND (changed_at, id) < (
        SELECT changed_at, id FROM mode_changes
        WHERE location_id = c.location_id AND changed_at < ${supersededBefore} AND mode_kind <> 'away'
        ORDER BY changed_at DESC, id DESC LIMIT 1)
      ORDER BY changed_at DESC LIMIT ${limit} FOR UPDATE SKIP LOCKED))
    RETURNING 1`);
  return rows.length;
}
