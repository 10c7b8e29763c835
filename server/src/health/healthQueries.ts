import { LOW_BATTERY_PCT } from '@lintel/domain';
import sql, { type Sql } from 'sql-template-tag';
import type { Queryable, Transaction } from '../core/db/database';

/** Above LOW_BATTERY_PCT, so that a level that wavers around it is reported once. */
const RECHARGED_BATTERY_PCT = LOW_BATTERY_PCT + 10;

export interface HealthProblem {
  kind: 'locationOffline' | 'deviceOffline' | 'batteryLow' | 'recordingFailed';
  locationId: string;
  locationName: string;
  /** The device fields are null for `locationOffline`. */
  deviceId: string | null;
  deviceName: string | null;
  batteryPct: number | null;
}

const IS_RECORDING_FAILED = sql`(d.reported_state->'recordingFailed')::boolean`;

function selectProblems(
  tx: Transaction,
  statement: Sql,
): Promise<HealthProblem[]> {
  return tx.query(sql`
    WITH problem AS (${statement} RETURNING kind, location_id, device_id)
    SELECT problem.kind, l.id AS "locationId", l.name AS "locationName",
      d.id AS "deviceId", d.name AS "deviceName", d.battery_pct AS "batteryPct"
    FROM problem
    JOIN locations l ON l.id = problem.location_id
    LEFT JOIN devices d ON d.id = problem.device_id`);
}

/** Returns false while another server runs the check. */
export async function tryLockHealthCheck(tx: Transaction): Promise<boolean> {
  const { isLocked } = await tx.queryOne<{ isLocked: boolean }>(
    sql`SELECT pg_try_advisory_xact_lock(hashtext('healthCheck')) AS "isLocked"`,
  );
  return isLocked;
}

/** A camera is reported by itself only while its location is neither offline nor just back online. */
export function insertNewProblems(
  tx: Transaction,
  offlineBefore: Date | null,
): Promise<HealthProblem[]> {
  return selectProblems(
    tx,
    sql`
      INSERT INTO health_problems (kind, location_id, device_id)
      WITH checked AS (
        SELECT d.*, (SELECT bool_or(online) FROM devices WHERE location_id = d.location_id) AS location_online
        FROM devices d WHERE needs_health_check
      )
      SELECT 'locationOffline', location_id, NULL::uuid FROM checked WHERE NOT location_online
      GROUP BY location_id HAVING max(last_seen_at) <= ${offlineBefore}
      UNION ALL
      SELECT 'deviceOffline', location_id, id FROM checked d
      WHERE NOT online AND last_seen_at <= ${offlineBefore} AND location_online
        AND NOT EXISTS (
          SELECT FROM health_problems p WHERE p.location_id = d.location_id AND p.kind = 'locationOffline')
      UNION ALL
      SELECT 'batteryLow', location_id, id FROM checked WHERE online AND battery_pct <= ${LOW_BATTERY_PCT}
      UNION ALL
      SELECT 'recordingFailed', location_id, id FROM checked d WHERE online AND ${IS_RECORDING_FAILED}
      EXCEPT
      SELECT kind, location_id, device_id FROM health_problems`,
  );
}

export function markProblemsResolved(
  tx: Transaction,
  now: Date,
): Promise<HealthProblem[]> {
  return selectProblems(
    tx,
    sql`
      UPDATE health_problems p SET resolved_at = ${now}
      WHERE resolved_at IS NULL AND EXISTS (
        SELECT FROM devices d
        WHERE d.location_id = p.location_id AND d.id = coalesce(p.device_id, d.id) AND d.online
          AND CASE p.kind
            WHEN 'batteryLow' THEN d.battery_pct >= ${RECHARGED_BATTERY_PCT}
            WHEN 'recordingFailed' THEN NOT ${IS_RECORDING_FAILED}
            ELSE true
          END)`,
  );
}

export async function deleteResolvedProblems(
  db: Queryable,
  resolvedBefore: Date,
): Promise<void> {
  await db.query(
    sql`DELETE FROM health_problems WHERE resolved_at <= ${resolvedBefore}`,
  );
}
