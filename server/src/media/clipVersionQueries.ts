import sql from 'sql-template-tag';
import type { Queryable } from '../core/db/database';
import type { ClipVersion } from './mediaUrls';

export interface LatestClipFile extends ClipVersion {
  name: string;
  isUploading: boolean;
  remuxCount: number;
}

/** At most one row: the last file of the longest version, the remuxed one if there is one. */
export function selectLatestClipFile(
  db: Queryable,
  eventId: string,
): Promise<LatestClipFile[]> {
  return db.query(sql`
    SELECT name, kind, chunk_index AS "chunkIndex",
      (SELECT clip_state = 'uploading' FROM events WHERE id = ${eventId}) AS "isUploading",
      count(*) FILTER (WHERE kind = 'clip') OVER () AS "remuxCount"
    FROM media_files
    WHERE event_id = ${eventId} AND kind IN ('chunk', 'clip')
    ORDER BY chunk_index DESC, kind = 'clip' DESC LIMIT 1`);
}

/** A time hides the event from the Feed and from missed counts; null shows it again. */
export function updateClipRecheckTime(
  db: Queryable,
  eventId: string,
  recheckAt: Date | null,
): Promise<{ locationId: string } | null> {
  return db.queryOptional(sql`
    WITH event AS (
      UPDATE events SET clip_recheck_at = ${recheckAt} WHERE id = ${eventId} RETURNING id, location_id
    ), recipients AS (
      UPDATE event_recipients SET missed = false WHERE event_id = (SELECT id FROM event)
    )
    SELECT location_id AS "locationId" FROM event`);
}

export function claimClipRecheck(
  db: Queryable,
  retryAt: Date,
  now: Date,
): Promise<{ id: string } | null> {
  return db.queryOptional(sql`
    UPDATE events SET clip_recheck_at = ${retryAt}
    WHERE id = (
      SELECT id FROM events WHERE clip_recheck_at <= ${now}
      ORDER BY clip_recheck_at LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED)
    RETURNING id`);
}
