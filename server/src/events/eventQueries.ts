import type { CameraEvent, EventDetail } from '@lintel/domain';
import sql, { empty, type Sql } from 'sql-template-tag';
import type { Queryable } from '../core/db/database';

export type EventRow<Event extends CameraEvent = CameraEvent> = Omit<
  Event,
  'clipKey' | 'thumbKey' | 'thumbUrl'
> & { thumbnailVersion: number };

/** An open case holds the event. Expects `events` as `e`. */
export const IS_HELD = sql`EXISTS (SELECT FROM held_events h WHERE h.event_id = e.id)`;

/** The devices whose events the user can see. */
export function buildSourcesSelect(userId: string | Sql, now: Date | Sql): Sql {
  return sql`
    SELECT d.id AS device_id, d.name AS device_name, l.id AS location_id, l.name AS location_name,
      m.id AS membership_id, p.entitled_until > ${now} AS entitled
    FROM memberships m
    JOIN locations l ON l.id = m.location_id
    JOIN subscriptions p ON p.user_id = l.owner_id
    JOIN devices d ON d.location_id = l.id
    WHERE m.user_id = ${userId}`;
}

/** One row of `buildSourcesSelect` with an `event_id`, if the user can see that event. */
export function buildEventSourceSelect(
  userId: string | Sql,
  eventId: string,
  now: Date,
): Sql {
  return sql`
    SELECT s.*, e.id AS event_id, ${IS_HELD} AS held
    FROM events e JOIN (${buildSourcesSelect(userId, now)}) s USING (device_id, location_id)
    WHERE e.id = ${eventId} AND (e.expires_at > ${now} OR ${IS_HELD})`;
}

/** Newest first. `sources` has the columns of `buildSourcesSelect` and an `event_id`. */
export function buildEventsSelect(sources: Sql, extraColumns = empty): Sql {
  return sql`
    SELECT e.id, e.device_id AS "deviceId", s.device_name AS "deviceName", e.location_id AS "locationId",
      s.location_name AS "locationName", iso_timestamp(e.started_at) AS "startedAt",
      iso_timestamp(e.expires_at) AS "expiresAt", e.duration_sec AS "durationSec", e.labels,
      e.package_removed AS "packageRemoved", e.zone_id AS "zoneId", e.thumbnail_version AS "thumbnailVersion",
      CASE WHEN e.clip_state = 'none' OR s.entitled OR ${IS_HELD} THEN e.clip_state ELSE 'locked' END AS "clipState",
      r.reviewed IS TRUE AS reviewed, r.missed IS TRUE AS missed ${extraColumns}
    FROM (${sources}) s
    JOIN events e ON e.id = s.event_id AND e.location_id = s.location_id
    LEFT JOIN event_recipients r ON r.event_id = s.event_id AND r.membership_id = s.membership_id
    ORDER BY e.started_at DESC, e.id DESC`;
}

export function findEventDetail(
  db: Queryable,
  userId: string,
  eventId: string,
  now: Date,
): Promise<EventRow<EventDetail> | null> {
  const detailColumns = sql`, e.zone_name AS "zoneName",
    (r.decision - 'notifiedLabels')
      || jsonb_build_object('modeName', e.mode_name, 'deliveredBy', r.delivered_by) AS notification`;
  return db.queryOptional(
    buildEventsSelect(
      buildEventSourceSelect(userId, eventId, now),
      detailColumns,
    ),
  );
}

export async function upsertReviewed(
  db: Queryable,
  userId: string,
  eventId: string,
  reviewed: boolean,
): Promise<void> {
  await db.query(sql`
    INSERT INTO event_recipients (event_id, membership_id, device_id, started_at, labels, missed, reviewed)
    SELECT e.id, m.id, e.device_id, e.started_at, e.labels, false, ${reviewed}
    FROM events e JOIN memberships m USING (location_id)
    WHERE e.id = ${eventId} AND m.user_id = ${userId}
    FOR KEY SHARE OF e
    ON CONFLICT (event_id, membership_id) DO UPDATE SET missed = false, reviewed = excluded.reviewed`);
}

/** Returns null, and deletes nothing, when an open case holds the event. */
export function deleteUnheldEvent(
  db: Queryable,
  eventId: string,
): Promise<{ timeZone: string } | null> {
  return db.queryOptional(sql`
    WITH deleted AS (
      DELETE FROM events e WHERE id = ${eventId} AND NOT ${IS_HELD} RETURNING id, expires_at, location_id
    ), marker AS (
      INSERT INTO deleted_events (id, expires_at) SELECT id, expires_at FROM deleted
    )
    SELECT l.time_zone AS "timeZone" FROM deleted JOIN locations l ON l.id = deleted.location_id`);
}
