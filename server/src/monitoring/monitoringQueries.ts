import type {
  Monitoring,
  MonitoringProblem,
  MonitoringSettings,
} from '@lintel/domain';
import sql, { type Sql } from 'sql-template-tag';
import type { Queryable, Transaction } from '../core/db/database';
import { IS_DETECTION_FAILED } from '../devices/deviceQueries';

/** Joins the MonitoringStatus as `status`. Expects `locations` as `l` and `monitoring_settings` as `s`. */
function buildStatusJoin(now: Date): Sql {
  return sql`
    JOIN subscriptions p ON p.user_id = l.owner_id
    CROSS JOIN LATERAL (
      SELECT CASE
        WHEN count(*) = 0 THEN 'noCameras'
        WHEN NOT bool_or(d.online) THEN 'camerasOffline'
        WHEN NOT bool_or(d.online AND NOT ${IS_DETECTION_FAILED}
          AND d.reported_state @> '{"objectDetectionAvailable": true}') THEN 'noDetection'
      END AS problem
      FROM devices d
      JOIN mode_device_rules r ON r.device_id = d.id AND r.motion
      JOIN modes m ON m.id = r.mode_id AND m.kind = 'away'
      WHERE d.location_id = l.id AND d.id <> ALL(s.excluded_device_ids)
    ) cameras
    CROSS JOIN LATERAL (
      SELECT
        CASE
          WHEN NOT l.monitoring_enabled THEN 'off'
          WHEN p.entitled_until <= ${now} THEN 'paused'
          WHEN cameras.problem IS NOT NULL THEN 'notProtecting'
          ELSE 'active'
        END AS state,
        CASE WHEN l.monitoring_enabled AND p.entitled_until > ${now} THEN cameras.problem END AS problem
    ) status`;
}

export function selectMonitoring(
  db: Queryable,
  locationId: string,
  now: Date,
): Promise<Monitoring> {
  return db.queryOne(sql`
    SELECT l.monitoring_enabled AS enabled, status.state, status.problem,
      coalesce(s.exit_delay_sec, 0) AS "exitDelaySec", coalesce(s.zones_only, false) AS "zonesOnly",
      coalesce(s.excluded_device_ids, '{}')::text[] AS "excludedDeviceIds", coalesce(s.contacts, '[]') AS contacts,
      coalesce(s.entry_notes, '') AS "entryNotes", s.safe_word_hash IS NOT NULL AS "hasSafeWord"
    FROM locations l LEFT JOIN monitoring_settings s ON s.location_id = l.id ${buildStatusJoin(now)}
    WHERE l.id = ${locationId}`);
}

/** Ids of devices that are not at the location are dropped. */
export async function upsertMonitoringSettings(
  tx: Transaction,
  locationId: string,
  settings: MonitoringSettings,
): Promise<void> {
  await tx.query(
    sql`UPDATE locations SET monitoring_enabled = ${settings.enabled} WHERE id = ${locationId}`,
  );
  await tx.query(sql`
    INSERT INTO monitoring_settings (location_id, exit_delay_sec, zones_only, excluded_device_ids, contacts, entry_notes)
    VALUES (${locationId}, ${settings.exitDelaySec}, ${settings.zonesOnly},
      ARRAY(SELECT id FROM devices WHERE location_id = ${locationId} AND id = ANY(${settings.excludedDeviceIds})),
      ${JSON.stringify(settings.contacts)}, ${settings.entryNotes})
    ON CONFLICT (location_id) DO UPDATE SET exit_delay_sec = excluded.exit_delay_sec,
      zones_only = excluded.zones_only, excluded_device_ids = excluded.excluded_device_ids,
      contacts = excluded.contacts, entry_notes = excluded.entry_notes`);
}

export async function upsertSafeWordHash(
  tx: Transaction,
  locationId: string,
  safeWordHash: string | null,
): Promise<void> {
  await tx.query(sql`
    INSERT INTO monitoring_settings (location_id, safe_word_hash) VALUES (${locationId}, ${safeWordHash})
    ON CONFLICT (location_id) DO UPDATE SET safe_word_hash = excluded.safe_word_hash`);
}

export async function findSafeWordHash(
  db: Queryable,
  locationId: string,
): Promise<string | null> {
  const row = await db.queryOptional<{ hash: string | null }>(sql`
    SELECT safe_word_hash AS hash FROM monitoring_settings WHERE location_id = ${locationId}`);
  return row?.hash ?? null;
}

export interface ProtectionRow extends Pick<Monitoring, 'state'> {
  locationId: string;
  locationName: string;
  problem: MonitoringProblem | null;
  unprotectedSince: string | null;
  notified: boolean;
}

export async function selectMonitoredLocationIds(
  db: Queryable,
): Promise<string[]> {
  const rows = await db.query<{ id: string }>(
    sql`SELECT location_id AS id FROM monitoring_settings`,
  );
  return rows.map(row => row.id);
}

/**
 * Those of `locationIds` that have lost or regained protection, and any location
 * that has been without it since `notifyBefore` and is not yet told.
 */
export function lockProtectionChanges(
  tx: Transaction,
  { locationIds, notifyBefore }: { locationIds: string[]; notifyBefore: Date },
  maxOverdueCount: number,
  now: Date,
): Promise<ProtectionRow[]> {
  const isOverdue = sql`(NOT unprotected_notified AND unprotected_since <= ${notifyBefore})`;
  return tx.query(sql`
    SELECT l.id AS "locationId", l.name AS "locationName", status.state, status.problem,
      s.unprotected_since AS "unprotectedSince", s.unprotected_notified AS notified
    FROM monitoring_settings s JOIN locations l ON l.id = s.location_id ${buildStatusJoin(now)}
    WHERE s.location_id = ANY(${locationIds}::uuid[] || ARRAY(
        SELECT location_id FROM monitoring_settings WHERE ${isOverdue} LIMIT ${maxOverdueCount}))
      AND ((status.problem IS NULL) <> (s.unprotected_since IS NULL) OR ${isOverdue})
    FOR UPDATE OF s SKIP LOCKED`);
}

export async function updateProtectionRows(
  tx: Transaction,
  rows: ProtectionRow[],
): Promise<void> {
  await tx.query(sql`
    UPDATE monitoring_settings s SET unprotected_since = r."unprotectedSince", unprotected_notified = r.notified
    FROM json_to_recordset(${JSON.stringify(rows)})
      AS r("locationId" uuid, "unprotectedSince" timestamptz, notified boolean)
    WHERE s.location_id = r."locationId"`);
}
