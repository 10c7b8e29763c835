import type { PushMessage } from '@lintel/domain';
import sql from 'sql-template-tag';
import type { Queryable } from '../core/db/database';

/** One user, one member of a location, or with `locationId` alone the whole household. */
type Audience =
  | { userId: string; locationId?: string }
  | { userId?: undefined; locationId: string };

export type AlertContent = Omit<PushMessage, 'id' | 'imageUrl' | 'createdAt'>;

export type NewAlert = Audience &
  AlertContent & {
    /** A media key, which is signed for each phone at delivery. */
    imageKey?: string;
    reportedEventIds?: string[];
    isMailLimited?: boolean;
  };

/** Returns the users who got an alert. The row locks skip sessions and members that are being deleted. */
export function insertAlerts(
  db: Queryable,
  alerts: NewAlert[],
  mailAt: Date,
  now: Date,
): Promise<{ userId: string }[]> {
  return db.query(sql`
    WITH inserted AS (
      INSERT INTO alerts (created_at, user_id, location_id, category, title, body, image_key, collapse_key,
        sound, target, target_event_id, reported_event_ids, mail_at, mail_is_limited)
      SELECT ${now}, recipient.user_id, a."locationId", a.category, a.title, a.body, a."imageKey",
        a."collapseKey", a.sound, a.target, (a.target->>'eventId')::uuid, a."reportedEventIds",
        CASE WHEN a.sound THEN ${mailAt}::timestamptz END, a."isMailLimited" IS TRUE
      FROM json_to_recordset(${JSON.stringify(alerts)}) AS a("userId" uuid, "locationId" uuid, category text,
        title text, body text, "imageKey" text, "collapseKey" text, sound boolean, target jsonb,
        "reportedEventIds" uuid[], "isMailLimited" boolean)
      CROSS JOIN LATERAL (
        SELECT a."userId" AS user_id WHERE a."locationId" IS NULL
        UNION ALL
        SELECT user_id FROM (
          SELECT user_id FROM memberships
          WHERE location_id = a."locationId" AND user_id = coalesce(a."userId", user_id)
          FOR KEY SHARE) member
      ) recipient
      RETURNING id, user_id
    ), pushes AS (
      INSERT INTO pending_pushes (alert_id, session_id)
      SELECT inserted.id, s.id FROM inserted
      CROSS JOIN LATERAL (SELECT id FROM sessions WHERE user_id = inserted.user_id FOR KEY SHARE) s
    )
    SELECT DISTINCT user_id AS "userId" FROM inserted`);
}
