import type {
  EventReport,
  Label,
  NotifyRuleRecipient,
  NotifyRuleResult,
} from '@lintel/domain';
import sql, { type Sql } from 'sql-template-tag';
import { toJsonArray } from '../core/db/commonQueries';
import type { Transaction } from '../core/db/database';

export interface StoredDecision extends NotifyRuleResult {
  zoneName: string | null;
}

export interface RecipientRow extends Pick<
  NotifyRuleRecipient,
  'disabledLabels' | 'isSnoozed'
> {
  membershipId: string;
  userId: string;
  hasAppOpen: boolean;
  decision: StoredDecision | null;
  lastSounded: { label: Label; ageMs: number; collapseKey: string } | null;
}

/** Everything that a report is judged by. */
export interface ReportState {
  /** The event was deleted, or its id belongs to another device. */
  isRefused: boolean;
  /** Zero for a new event. */
  storedRevision: number;
  startedAt: string;
  thumbnailVersion: number;
  deviceName: string;
  locationId: string;
  locationName: string;
  monitoringEnabled: boolean;
  entitled: boolean;
  modeName: string;
  modeNotifies: boolean;
  /** Empty without a plan. */
  zones: { id: string; name: string }[];
  /** The hub had confirmed `zones` by the event's start. */
  areZonesConfirmed: boolean;
  recipients: RecipientRow[];
}

interface EventRecord
  extends
    EventReport,
    Pick<ReportState, 'locationId' | 'startedAt' | 'entitled' | 'modeName'> {
  expiresAt: Date;
  labels: Label[];
  zone?: { id: string; name: string };
}

export interface RecipientRecord {
  membershipId: string;
  /** Applies only to the event's first report. */
  missed: boolean;
  decision: StoredDecision | null;
  needsSummary?: boolean;
  soundedPush?: { label: Label; collapseKey: string };
}

/** Returns false when `deviceId` is not one of the hub's devices. */
export async function lockDeviceLocation(
  tx: Transaction,
  hubId: string,
  deviceId: string,
): Promise<boolean> {
  const rows = await tx.query(sql`
    SELECT 1 FROM locations
    WHERE id = (SELECT location_id FROM devices WHERE id = ${deviceId} AND hub_id = ${hubId})
    FOR NO KEY UPDATE`);
  return rows.length > 0;
}

/** Expects `devices` as `d` and `events` as `e`. */
function buildRecipientsSelect(now: Date): Sql {
  return sql`
    SELECT m.id AS "membershipId", m.user_id AS "userId",
      ARRAY(SELECT label FROM notification_prefs WHERE user_id = m.user_id AND NOT enabled) AS "disabledLabels",
      (SELECT bool_or(foreground_until > ${now}) FROM sessions WHERE user_id = m.user_id) IS TRUE AS "hasAppOpen",
      (SELECT bool_or(ends_at > ${now}) FROM snoozes
        WHERE user_id = m.user_id AND location_id = d.location_id AND coalesce(device_id, d.id) = d.id
      ) IS TRUE AS "isSnoozed",
      (SELECT decision FROM event_recipients WHERE event_id = e.id AND membership_id = m.id) AS decision,
      (SELECT json_build_object('label', label, 'collapseKey', collapse_key,
          'ageMs', 1000 * extract(epoch FROM ${now}::timestamptz - sounded_at))
        FROM sounded_pushes WHERE membership_id = m.id AND device_id = d.id) AS "lastSounded"
    FROM memberships m WHERE m.location_id = d.location_id AND m.user_id IS NOT NULL`;
}

/** `reportedStart` counts only for a new event. A mode that has since been deleted notifies. */
export function findReportState(
  tx: Transaction,
  report: EventReport,
  reportedStart: Date,
  now: Date,
): Promise<ReportState | null> {
  const zones = sql`SELECT id, name FROM zones WHERE device_id = d.id AND event.entitled`;
  return tx.queryOptional(sql`
    SELECT coalesce(e.device_id <> d.id, EXISTS (SELECT FROM deleted_events WHERE id = ${report.id})) AS "isRefused",
      coalesce(e.revision, 0) AS "storedRevision", coalesce(e.thumbnail_version, 0) AS "thumbnailVersion",
      event.started_at AS "startedAt", event.entitled, d.name AS "deviceName", l.id AS "locationId",
      l.name AS "locationName", l.monitoring_enabled AS "monitoringEnabled", mode.name AS "modeName",
      (SELECT notify FROM mode_device_rules WHERE mode_id = mode.id AND device_id = d.id)
        IS NOT FALSE AS "modeNotifies",
      ${toJsonArray(zones)} AS zones, (d.zones_confirmed_at <= event.started_at) IS TRUE AS "areZonesConfirmed",
      ${toJsonArray(buildRecipientsSelect(now))} AS recipients
    FROM devices d
    JOIN locations l ON l.id = d.location_id
    JOIN subscriptions p ON p.user_id = l.owner_id
    LEFT JOIN events e ON e.id = ${report.id}
    CROSS JOIN LATERAL (
      SELECT coalesce(e.started_at, ${reportedStart}) AS started_at,
        coalesce(e.entitled, p.entitled_until > ${now}) AS entitled) event
    CROSS JOIN LATERAL (
      (SELECT c.mode_id AS id, c.mode_name AS name FROM mode_changes c
        WHERE c.location_id = l.id AND c.changed_at <= event.started_at
        ORDER BY c.changed_at DESC, c.id DESC LIMIT 1)
      UNION ALL
      SELECT id, name FROM modes WHERE id = l.current_mode_id
      LIMIT 1) mode
    WHERE d.id = ${report.deviceId}`);
}

export async function upsertEvent(
  tx: Transaction,
  event: EventRecord,
  recipients: RecipientRecord[],
  now: Date,
): Promise<void> {
  const clipState = event.hasClip && event.entitled ? 'uploading' : 'none';
  const personOffsetSec = event.labels.includes('person')
    ? 0
    : event.durationSec;
  await tx.query(sql`
    WITH event AS (
      INSERT INTO events AS e (id, device_id, location_id, started_at, expires_at, mode_name, entitled,
        revision, duration_sec, person_offset_sec, labels, package_removed, zone_id, zone_name, clip_state)
      VALUES (${event.id}, ${event.deviceId}, ${event.locationId}, ${event.startedAt}, ${event.expiresAt},
        ${event.modeName}, ${event.entitled}, ${event.revision}, ${event.durationSec}, ${personOffsetSec},
        ${event.labels}, ${event.packageRemoved}, ${event.zone?.id}, ${event.zone?.name}, ${clipState})
      ON CONFLICT (id) DO UPDATE SET revision = excluded.revision, duration_sec = excluded.duration_sec,
        person_offset_sec = greatest(e.person_offset_sec, excluded.person_offset_sec),
        labels = excluded.labels, package_removed = excluded.package_removed,
        zone_id = excluded.zone_id, zone_name = excluded.zone_name,
        clip_state = CASE WHEN excluded.clip_state = 'none'
          AND NOT EXISTS (SELECT FROM clip_uploads WHERE event_id = ${event.id}) THEN 'none' ELSE e.clip_state END
      RETURNING id, device_id, started_at, labels
    ), recipient AS (
      SELECT * FROM event, json_to_recordset(${JSON.stringify(recipients)})
        AS item("membershipId" uuid, missed boolean, decision jsonb, "needsSummary" boolean, "soundedPush" json)
    ), sounded AS (
      INSERT INTO sounded_pushes (membership_id, device_id, label, collapse_key, sounded_at)
      SELECT "membershipId", device_id, "soundedPush"->>'label', "soundedPush"->>'collapseKey', ${now}
      FROM recipient WHERE "soundedPush" IS NOT NULL
      ON CONFLICT (membership_id, device_id) DO UPDATE
        SET label = excluded.label, collapse_key = excluded.collapse_key, sounded_at = excluded.sounded_at
    )
    INSERT INTO event_recipients AS r (event_id, membership_id, device_id, started_at, labels, missed,
      decision, summary_queued_at)
    SELECT id, "membershipId", device_id, started_at, labels, missed, decision,
      CASE WHEN "needsSummary" THEN ${now}::timestamptz END
    FROM recipient
    ON CONFLICT (event_id, membership_id) DO UPDATE SET labels = excluded.labels, decision = excluded.decision,
      summary_queued_at = coalesce(r.summary_queued_at, excluded.summary_queued_at)`);
}
