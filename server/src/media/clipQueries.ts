import type { Label } from '@lintel/domain';
import sql, { empty, type Sql } from 'sql-template-tag';
import type { Queryable, Transaction } from '../core/db/database';

type ClipState = 'none' | 'uploading' | 'ready';

export interface EventMedia {
  eventId: string;
  locationId: string;
  ownerId: string;
  labels: Label[];
  startedAt: string;
  clipState: ClipState;
  chunkCount: number;
  byteCount: number;
  isCompleted: boolean;
}

function buildEventMediaSelect(eventId: string, condition = empty): Sql {
  return sql`
    SELECT e.id AS "eventId", e.location_id AS "locationId", e.started_at AS "startedAt",
      (SELECT owner_id FROM locations WHERE id = e.location_id) AS "ownerId", e.labels,
      e.clip_state AS "clipState", coalesce(u.chunk_count, 0) AS "chunkCount",
      coalesce(u.byte_count, 0) AS "byteCount", u.completed IS TRUE AS "isCompleted"
    FROM events e LEFT JOIN clip_uploads u ON u.event_id = e.id
    WHERE e.id = ${eventId} ${condition}`;
}

export function findEventMedia(
  db: Queryable,
  eventId: string,
): Promise<EventMedia | null> {
  return db.queryOptional(buildEventMediaSelect(eventId));
}

export function findHubEventMedia(
  db: Queryable,
  hubId: string,
  eventId: string,
): Promise<EventMedia | null> {
  const isFromHub = sql`AND (SELECT hub_id FROM devices WHERE id = e.device_id) = ${hubId}`;
  return db.queryOptional(buildEventMediaSelect(eventId, isFromHub));
}

/** Every change to a clip's rows takes the event's row lock first. */
export async function lockEventMedia(
  tx: Transaction,
  eventId: string,
): Promise<EventMedia | null> {
  await tx.query(
    sql`SELECT 1 FROM events WHERE id = ${eventId} FOR NO KEY UPDATE`,
  );
  return findEventMedia(tx, eventId);
}

export async function updateClipState(
  tx: Transaction,
  eventId: string,
  clipState: ClipState,
): Promise<void> {
  await tx.query(
    sql`UPDATE events SET clip_state = ${clipState} WHERE id = ${eventId}`,
  );
}

export async function addUploadedChunk(
  tx: Transaction,
  eventId: string,
  byteCount: number,
  timeoutAt: Date,
): Promise<void> {
  await tx.query(sql`
    INSERT INTO clip_uploads AS u (event_id, chunk_count, byte_count, timeout_at)
    VALUES (${eventId}, 1, ${byteCount}, ${timeoutAt})
    ON CONFLICT (event_id) DO UPDATE SET chunk_count = u.chunk_count + 1,
      byte_count = u.byte_count + excluded.byte_count, timeout_at = excluded.timeout_at`);
}

/**
 * Clears the upload's timeout, and sets the expiry of the files that its latest remux supersedes.
 * Chunks are kept until the upload is completed, since a hub that was only cut off resumes it.
 */
export async function settleUpload(
  tx: Transaction,
  eventId: string,
  isCompleted: boolean,
  expiresAt: Date,
): Promise<void> {
  await tx.query(sql`
    WITH upload AS (
      UPDATE clip_uploads SET timeout_at = NULL, completed = completed OR ${isCompleted}
      WHERE event_id = ${eventId} RETURNING *
    )
    UPDATE media_files f SET expires_at = ${expiresAt}
    FROM upload JOIN media_files latest
      ON latest.event_id = upload.event_id AND latest.kind = 'clip' AND latest.chunk_index = upload.chunk_count - 1
    WHERE f.event_id = ${eventId} AND f.expires_at IS NULL AND f.name <> latest.name
      AND (f.kind = 'clip' OR (f.kind = 'chunk' AND upload.completed))`);
}

export async function deleteUpload(
  tx: Transaction,
  eventId: string,
): Promise<void> {
  await tx.query(sql`
    WITH upload AS (DELETE FROM clip_uploads WHERE event_id = ${eventId})
    DELETE FROM media_files WHERE event_id = ${eventId} AND kind = 'chunk'`);
}

export function claimTimedOutUpload(
  db: Queryable,
  retryAt: Date,
  now: Date,
): Promise<{ eventId: string } | null> {
  return db.queryOptional(sql`
    UPDATE clip_uploads SET timeout_at = ${retryAt}
    WHERE event_id = (
      SELECT event_id FROM clip_uploads WHERE timeout_at <= ${now}
      ORDER BY timeout_at LIMIT 1 FOR UPDATE SKIP LOCKED)
    RETURNING event_id AS "eventId"`);
}
