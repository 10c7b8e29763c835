import type { DeviceStatus } from '@lintel/domain';
import sql from 'sql-template-tag';
import type { Queryable, Transaction } from '../core/db/database';
import type { HubConnectionKey } from '../hubs/hubQueries';

// Statements that update several devices lock them in id order, which rules out deadlocks.

/**
 * Returns the hubs whose devices changed. `modeId` is part of the configuration
 * so that a device confirms every change of mode, even to equal rules.
 */
export function updateDesiredConfigs(
  tx: Transaction,
  locationIds: string[],
  now: Date,
): Promise<{ hubId: string }[]> {
  return tx.query(sql`
    WITH desired AS (
      SELECT d.id, jsonb_build_object(
        'modeId', r.mode_id,
        'motion', r.motion,
        'record', r.record AND plan.entitled,
        'detectObjects', plan.entitled,
        'zones', (
          SELECT coalesce(jsonb_agg(jsonb_build_object('id', z.id, 'polygon', z.polygon) ORDER BY z.position), '[]')
          FROM zones z WHERE z.device_id = d.id AND plan.entitled)) AS config
      FROM locations l
      JOIN LATERAL (
        SELECT entitled_until > ${now} AS entitled FROM subscriptions WHERE user_id = l.owner_id) plan ON true
      JOIN devices d ON d.location_id = l.id
      JOIN mode_device_rules r ON r.mode_id = l.current_mode_id AND r.device_id = d.id
      WHERE l.id = ANY(${locationIds})
      ORDER BY d.id FOR NO KEY UPDATE OF d
    ), updated AS (
      UPDATE devices d SET desired_config = desired.config, desired_version = d.desired_version + 1,
        zones_confirmed_at = CASE WHEN d.desired_config->'zones' = desired.config->'zones' THEN d.zones_confirmed_at END
      FROM desired WHERE d.id = desired.id AND d.desired_config IS DISTINCT FROM desired.config
      RETURNING d.hub_id
    )
    SELECT DISTINCT hub_id AS "hubId" FROM updated`);
}

/**
 * Ignores other hubs' devices. Returns the locations that changed, or null when
 * `connectionId` is not the hub's current connection.
 */
export function updateReportedStates(
  db: Queryable,
  { hubId, connectionId }: HubConnectionKey,
  statuses: DeviceStatus[],
  now: Date,
): Promise<{ locationIds: string[] } | null> {
  const reports = statuses.map(
    ({ deviceId, configVersion, online, batteryPct, ...state }) => ({
      deviceId,
      configVersion,
      online,
      batteryPct,
      state,
    }),
  );
  return db.queryOptional(sql`
    WITH hub AS (
      SELECT id FROM hubs WHERE id = ${hubId} AND connection_id = ${connectionId} FOR SHARE
    ), locked AS (
      SELECT id FROM devices WHERE hub_id = (SELECT id FROM hub) ORDER BY id FOR NO KEY UPDATE
    ), updated AS (
      UPDATE devices d SET reported_version = r."configVersion", reported_state = r.state,
        online = r.online, battery_pct = r."batteryPct",
        last_seen_at = CASE WHEN d.online OR r.online THEN ${now} ELSE d.last_seen_at END,
        zones_confirmed_at = coalesce(
          d.zones_confirmed_at, CASE WHEN r."configVersion" = d.desired_version THEN ${now}::timestamptz END)
      FROM locked JOIN json_to_recordset(${JSON.stringify(reports)})
        AS r("deviceId" uuid, "configVersion" integer, online boolean, "batteryPct" smallint, state jsonb)
        ON r."deviceId" = locked.id
      WHERE d.id = locked.id AND (d.reported_version, d.reported_state, d.online, d.battery_pct)
        IS DISTINCT FROM (r."configVersion", r.state, r.online, r."batteryPct")
      RETURNING d.location_id
    )
    SELECT ARRAY(SELECT DISTINCT location_id::text FROM updated) AS "locationIds" FROM hub`);
}
