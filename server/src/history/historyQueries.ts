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
