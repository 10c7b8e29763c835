import type { PushMessage } from '@lintel/domain';
import sql from 'sql-template-tag';
import type { Queryable } from '../core/db/database';

/** One user, one member of a location, or with `locationId` alone the whole household. */
type Audience =
  | { userId: string; locationId?: string }
  | { userId?: undefined; locationId: string };

export type DeliveryChannel = 'push' | 'email';

export type AlertContent = Omit<PushMessage, 'id' | 'imageUrl' | 'createdAt'>;

export type NewAlert = Audience &
  AlertContent & {
    /** Random by default. Only an alert to one user can set it. */
    id?: string;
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
      INSERT INTO alerts (id, created_at, user_id, location_id, category, title, body, image_key, collapse_key,
        sound, target, target_event_id, reported_event_ids, mail_at, mail_is_limited)
      SELECT coalesce(a.id, gen_random_uuid()), ${now}, recipient.user_id,
        a."locationId", a.category, a.title, a.body, a."imageKey",
        a."collapseKey", a.sound, a.target, (a.target->>'eventId')::uuid, a."reportedEventIds",
        CASE WHEN a.sound THEN ${mailAt}::timestamptz END, a."isMailLimited" IS TRUE
      FROM json_to_recordset(${JSON.stringify(alerts)}) AS a(id uuid, "userId" uuid, "locationId" uuid, category text,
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

export async function cancelAlertMail(
  db: Queryable,
  alertId: string,
): Promise<void> {
  await db.query(
    sql`UPDATE alerts SET mail_at = NULL WHERE id = ${alertId} AND mail_at IS NOT NULL`,
  );
}

/** The first channel that reached the user is kept. */
export async function updateDeliveredBy(
  db: Queryable,
  alertId: string,
  channel: DeliveryChannel,
): Promise<void> {
  await db.query(sql`
    UPDATE event_recipients r SET delivered_by = ${channel}
    FROM alerts a JOIN memberships m USING (user_id, location_id)
    WHERE a.id = ${alertId} AND r.event_id = ANY(a.reported_event_ids) AND r.membership_id = m.id
      AND r.delivered_by IS NULL`);
}

/** Returns the number deleted. */
export async function deleteOldAlerts(
  db: Queryable,
  createdBefore: Date,
  limit: number,
): Promise<number> {
  const rows = await db.query(sql`
    DELETE FROM alerts WHERE id = ANY(ARRAY(
      SELECT id FROM alerts WHERE created_at < ${createdBefore}
      ORDER BY created_at LIMIT ${limit} FOR UPDATE SKIP LOCKED))
    RETURNING 1`);
  return rows.length;
}
