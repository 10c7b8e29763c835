import type { ReceiverHealth } from '@lintel/domain';
import sql from 'sql-template-tag';
import type { Config } from '../core/config';
import type { Queryable } from '../core/db/database';

export type ReceiverLink = ReceiverHealth['links'][number] & {
  clockOffsetMs: number;
};

/** The configured receivers, primary first. */
export function selectLinks(
  db: Queryable,
  config: Config,
): Promise<ReceiverLink[]> {
  return db.query(sql`
    SELECT configured.role, url, coalesce(k.clock_offset_ms, 0) AS "clockOffsetMs", k.reachable,
      k.last_error AS "lastError", k.last_acknowledged_at AS "lastAcknowledgedAt"
    FROM (VALUES ('primary', ${config.RECEIVER_URL}), ('backup', ${config.RECEIVER_BACKUP_URL})) configured(role, url)
    LEFT JOIN receiver_links k USING (url)
    WHERE url IS NOT NULL ORDER BY configured.role = 'backup'`);
}

export async function upsertLinkState(
  db: Queryable,
  link: Pick<ReceiverLink, 'url' | 'clockOffsetMs' | 'reachable' | 'lastError'>,
  now: Date,
): Promise<void> {
  await db.query(sql`
    INSERT INTO receiver_links AS k (url, clock_offset_ms, reachable, last_error, last_acknowledged_at)
    VALUES (${link.url}, ${link.clockOffsetMs}, ${link.reachable}, ${link.lastError},
      ${link.lastError === null ? now : null})
    ON CONFLICT (url) DO UPDATE SET clock_offset_ms = excluded.clock_offset_ms,
      reachable = excluded.reachable, last_error = excluded.last_error,
      last_acknowledged_at = coalesce(excluded.last_acknowledged_at, k.last_acknowledged_at)`);
}

/** Returns true on one server in each interval. */
export async function claimHeartbeat(
  db: Queryable,
  url: string,
  intervalSec: number,
  now: Date,
): Promise<boolean> {
  const rows = await db.query(sql`
    INSERT INTO receiver_links AS k (url, last_heartbeat_at) VALUES (${url}, ${now})
    ON CONFLICT (url) DO UPDATE SET last_heartbeat_at = excluded.last_heartbeat_at
    WHERE k.last_heartbeat_at <= excluded.last_heartbeat_at - ${intervalSec} * interval '1 second'
    RETURNING url`);
  return rows.length > 0;
}
