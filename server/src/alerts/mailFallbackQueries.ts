import sql from 'sql-template-tag';
import type { Queryable } from '../core/db/database';

export interface DueMail {
  alertId: string;
  email: string;
  title: string;
  body: string;
  createdAt: string;
  /** Null for an alert about the account. */
  timeZone: string | null;
  isLimited: boolean;
}

/**
 * Claims round-robin by location, so that one home's backlog does not delay another's mail.
 * Claiming sets the time of the next attempt, which doubles the alert's age up to 15 minutes.
 */
export function claimDueMails(
  db: Queryable,
  limit: number,
  now: Date,
): Promise<DueMail[]> {
  const priority = sql`category = 'case' DESC, mail_at`;
  return db.query(sql`
    UPDATE alerts a
    SET mail_at = ${now}::timestamptz + least(${now}::timestamptz - created_at, interval '15 minutes')
    WHERE id = ANY(ARRAY(
      SELECT id FROM alerts JOIN (
        SELECT id, row_number() OVER (
          PARTITION BY coalesce(location_id, user_id) ORDER BY ${priority}) AS position
        FROM alerts WHERE mail_at <= ${now}) due USING (id)
      WHERE mail_at <= ${now}
      ORDER BY position, ${priority} LIMIT ${limit} FOR NO KEY UPDATE OF alerts SKIP LOCKED))
    RETURNING id AS "alertId", title, body, created_at AS "createdAt", mail_is_limited AS "isLimited",
      (SELECT email FROM users WHERE id = a.user_id) AS email,
      (SELECT time_zone FROM locations WHERE id = a.location_id) AS "timeZone"`);
}

/** Returns false when another limited alert of that member was mailed after `windowStart`. */
export async function claimLimitedMail(
  db: Queryable,
  alertId: string,
  windowStart: Date,
  now: Date,
): Promise<boolean> {
  const rows = await db.query(sql`
    INSERT INTO limited_mails AS last (user_id, location_id, alert_id, mailed_at)
    SELECT user_id, location_id, id, ${now} FROM alerts WHERE id = ${alertId}
    ON CONFLICT (user_id, location_id) DO UPDATE SET alert_id = excluded.alert_id, mailed_at = excluded.mailed_at
      WHERE last.mailed_at <= ${windowStart} OR last.alert_id = excluded.alert_id
    RETURNING 1`);
  return rows.length > 0;
}
