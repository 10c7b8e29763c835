import type { Device, DeviceInput, Snapshot } from '@lintel/domain';
import sql, { type Sql } from 'sql-template-tag';
import type { Queryable } from '../core/db/database';

export interface DeviceRow extends Omit<Device, 'snapshot'> {
  snapshot: Omit<Snapshot, 'url'> | null;
}

export type NewDevice = Pick<
  Device,
  | 'id'
  | 'hubId'
  | 'type'
  | 'name'
  | 'placement'
  | 'model'
  | 'firmware'
  | 'supportsZones'
  | 'capabilities'
>;

const HAS_DESIRED_VERSION = sql`d.reported_version IS NOT DISTINCT FROM d.desired_version`;

/** The hub runs a mode with motion on, but cannot analyze the video. Expects `devices` as `d`. */
export const IS_DETECTION_FAILED = sql`((${HAS_DESIRED_VERSION}
  AND d.desired_config @> '{"motion": true}' AND d.reported_state @> '{"motion": false}') IS TRUE)`;

/** Expects `devices` as `d`. */
export const IS_CONFIRMED = sql`(d.online AND ${HAS_DESIRED_VERSION} AND NOT ${IS_DETECTION_FAILED})`;

function buildDevicesSelect(condition: Sql, now: Date | Sql): Sql {
  return sql`
    SELECT d.id, d.location_id AS "locationId", d.hub_id AS "hubId", d.type, d.model, d.name,
      d.placement, d.supports_zones AS "supportsZones", d.capabilities, d.online,
      d.battery_pct AS "batteryPct", d.firmware, d.reported_state AS reported,
      ${IS_CONFIRMED} AS confirmed,
      iso_timestamp(CASE WHEN d.online THEN ${now} ELSE d.last_seen_at END) AS "lastSeenAt",
      CASE WHEN d.snapshot_key IS NOT NULL THEN
        json_build_object('key', d.snapshot_key, 'takenAt', iso_timestamp(d.snapshot_at))
      END AS snapshot
    FROM devices d WHERE ${condition} ORDER BY d.creation_order`;
}

export function buildUserDevicesSelect(userId: Sql, now: Sql): Sql {
  return buildDevicesSelect(
    sql`d.location_id IN (SELECT location_id FROM memberships WHERE user_id = ${userId})`,
    now,
  );
}

export function selectLocationDevices(
  db: Queryable,
  locationId: string,
  now: Date,
): Promise<DeviceRow[]> {
  return db.query(buildDevicesSelect(sql`d.location_id = ${locationId}`, now));
}

export function selectHubDevices(
  db: Queryable,
  hubId: string,
  now: Date,
): Promise<DeviceRow[]> {
  return db.query(buildDevicesSelect(sql`d.hub_id = ${hubId}`, now));
}

export function findDevice(
  db: Queryable,
  deviceId: string,
  now: Date,
): Promise<DeviceRow | null> {
  return db.queryOptional(buildDevicesSelect(sql`d.id = ${deviceId}`, now));
}

export async function insertDevice(
  db: Queryable,
  locationId: string,
  device: NewDevice,
  now: Date,
): Promise<void> {
  await db.query(sql`
    INSERT INTO devices (id, location_id, hub_id, type, name, placement, model, firmware,
      supports_zones, capabilities, last_seen_at)
    VALUES (${device.id}, ${locationId}, ${device.hubId}, ${device.type}, ${device.name},
      ${device.placement}, ${device.model}, ${device.firmware}, ${device.supportsZones},
      ${JSON.stringify(device.capabilities)}, ${now})`);
}

export async function updateDevice(
  db: Queryable,
  deviceId: string,
  input: DeviceInput,
): Promise<void> {
  await db.query(
    sql`UPDATE devices SET name = ${input.name}, placement = ${input.placement} WHERE id = ${deviceId}`,
  );
}

export async function deleteDevice(
  db: Queryable,
  deviceId: string,
): Promise<void> {
  await db.query(sql`DELETE FROM devices WHERE id = ${deviceId}`);
}
