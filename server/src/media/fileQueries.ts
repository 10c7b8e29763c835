import sql from 'sql-template-tag';
import type { Queryable } from '../core/db/database';

export interface StoredFile {
  name: string;
  byteCount: number;
}

/** What a file holds. */
export interface FileRole {
  kind: 'snapshot' | 'thumbnail' | 'chunk' | 'clip';
  /** The device's id for a snapshot, otherwise the event's. */
  id: string;
  chunkIndex?: number;
}

export async function upsertTombstone(
  db: Queryable,
  name: string,
  deleteAt: Date,
): Promise<void> {
  await db.query(sql`
    INSERT INTO media_tombstones (name, delete_at) VALUES (${name}, ${deleteAt})
    ON CONFLICT (name) DO UPDATE SET delete_at = excluded.delete_at`);
}

/** Replaces the file's tombstone with its row. Throws if a sweep has claimed the tombstone meanwhile. */
export async function insertFile(
  db: Queryable,
  { name, byteCount, kind, id, chunkIndex = 0 }: StoredFile & FileRole,
  deleteAt: Date,
): Promise<void> {
  const [deviceId, eventId] = kind === 'snapshot' ? [id, null] : [null, id];
  await db.queryOne(sql`
    WITH tombstone AS (
      DELETE FROM media_tombstones WHERE name = ${name} AND delete_at = ${deleteAt} RETURNING name
    )
    INSERT INTO media_files (name, kind, device_id, event_id, chunk_index, byte_count)
    SELECT name, ${kind}, ${deviceId}, ${eventId}, ${chunkIndex}, ${byteCount} FROM tombstone
    RETURNING name`);
}

/** The one file with that role or, for `chunk`, the chunks from 0 to `chunkIndex`. */
export function selectFiles(
  db: Queryable,
  { kind, id, chunkIndex = 0 }: FileRole,
): Promise<StoredFile[]> {
  return db.query(sql`
    SELECT name, byte_count AS "byteCount" FROM media_files
    WHERE ${kind === 'snapshot' ? sql`device_id` : sql`event_id`} = ${id} AND kind = ${kind}
      AND chunk_index BETWEEN ${kind === 'chunk' ? 0 : chunkIndex} AND ${chunkIndex}
    ORDER BY chunk_index`);
}

/** Returns the number of rows deleted. */
export async function deleteExpiredFiles(
  db: Queryable,
  limit: number,
  now: Date,
): Promise<number> {
  const rows = await db.query(sql`
    DELETE FROM media_files WHERE name = ANY(ARRAY(
      SELECT name FROM media_files WHERE expires_at <= ${now} LIMIT ${limit} FOR UPDATE SKIP LOCKED))
    RETURNING 1`);
  return rows.length;
}

/** `isInUse` is true when an upload's commit succeeded but its response was lost. */
export function claimTombstones(
  db: Queryable,
  limit: number,
  retryAt: Date,
  now: Date,
): Promise<{ name: string; isInUse: boolean }[]> {
  return db.query(sql`
    UPDATE media_tombstones t SET delete_at = ${retryAt} WHERE name = ANY(ARRAY(
      SELECT name FROM media_tombstones WHERE delete_at <= ${now}
      ORDER BY delete_at LIMIT ${limit} FOR UPDATE SKIP LOCKED))
    RETURNING name, (SELECT true FROM media_files WHERE name = t.name) IS TRUE AS "isInUse"`);
}

export async function deleteTombstones(
  db: Queryable,
  names: string[],
): Promise<void> {
  await db.query(sql`DELETE FROM media_tombstones WHERE name = ANY(${names})`);
}
