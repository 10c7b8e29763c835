import { LABELS, type NotificationPref, type Snooze } from '@lintel/domain';
import sql, { type Sql } from 'sql-template-tag';
import type { Queryable } from '../core/db/database';

export function selectNotificationPrefs(
  db: Queryable,
  userId: string,
): Promise<NotificationPref[]> {
  return db.query(sql`
    SELECT ${userId}::uuid AS "userId", item.label, p.enabled IS NOT FALSE AS enabled
    FROM unnest(${LABELS}::text[]) WITH ORDINALITY AS item(label, position)
    LEFT JOIN notification_prefs p ON p.user_id = ${userId} AND p.label = item.label
    ORDER BY item.position`);
}

export async function upsertNotificationPref(
  db: Queryable,
  { userId, label, enabled }: NotificationPref,
): Promise<void> {
  await db.query(sql`
    INSERT INTO notification_prefs (user_id, label, enabled) VALUES (${userId}, ${label}, ${enabled})
    ON CONFLICT (user_id, label) DO UPDATE SET enabled = excluded.enabled`);
}

export function buildSnoozesSelect(userId: Sql, now: Sql): Sql {
  return sql`
    SELECT location_id AS "locationId", device_id AS "deviceId", iso_timestamp(ends_at) AS until
    FROM snoozes WHERE user_id = ${userId} AND ends_at > ${now} ORDER BY ends_at`;
}

export async function upsertSnooze(
  db: Queryable,
  userId: string,
  { locationId, deviceId, until }: Snooze,
): Promise<void> {
  await db.query(sql`
    INSERT INTO snoozes (user_id, location_id, device_id, ends_at)
    VALUES (${userId}, ${locationId}, ${deviceId}, ${until})
    ON CONFLICT (user_id, coalesce(device_id, location_id)) DO UPDATE SET ends_at = excluded.ends_at`);
}

export async function deleteSnooze(
  db: Queryable,
  userId: string,
  { locationId, deviceId }: Omit<Snooze, 'until'>,
): Promise<void> {
  await db.query(sql`
    DELETE FROM snoozes
    WHERE user_id = ${userId} AND location_id = ${locationId} AND device_id IS NOT DISTINCT FROM ${deviceId}`);
}
