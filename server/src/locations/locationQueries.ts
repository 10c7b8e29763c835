import type { Location, LocationInput, NewLocationInput } from '@lintel/domain';
import sql, { empty, type Sql } from 'sql-template-tag';
import { toJsonArray } from '../core/db/commonQueries';
import type { Queryable, Transaction } from '../core/db/database';
import { buildModesSelect } from '../modes/modeQueries';

/** Expects `locations` as `l`. */
export const NEXT_SCHEDULED_CHANGE = sql`
  CASE WHEN l.next_schedule_at IS NOT NULL THEN
    json_build_object('at', iso_timestamp(l.next_schedule_at), 'modeId', l.next_schedule_mode_id)
  END`;

export function buildLocationsSelect(
  userId: string | Sql,
  now: Date | Sql,
  locationId?: string,
): Sql {
  return sql`
    SELECT l.id, l.owner_id AS "ownerId", l.name, l.time_zone AS "timeZone",
      l.country_code AS "countryCode", l.dispatch_address AS "dispatchAddress",
      l.current_mode_id AS "currentModeId", l.schedule_enabled AS "scheduleEnabled",
      l.monitoring_enabled AS "monitoringEnabled", m.role, p.entitled_until > ${now} AS entitled,
      ${NEXT_SCHEDULED_CHANGE} AS "nextScheduledChange",
      ${toJsonArray(buildModesSelect(sql`l.id`))} AS modes
    FROM memberships m
    JOIN locations l ON l.id = m.location_id
    JOIN subscriptions p ON p.user_id = l.owner_id
    WHERE m.user_id = ${userId} ${locationId ? sql`AND l.id = ${locationId}` : empty}
    ORDER BY l.creation_order`;
}

export function selectLocations(
  db: Queryable,
  userId: string,
  now: Date,
): Promise<Location[]> {
  return db.query(buildLocationsSelect(userId, now));
}

export function selectLocation(
  db: Queryable,
  { userId, locationId }: { userId: string; locationId: string },
  now: Date,
): Promise<Location> {
  return db.queryOne(buildLocationsSelect(userId, now, locationId));
}

/** Locks in id order to avoid deadlocks. Returns the ids that exist. */
async function lockWhere(tx: Transaction, condition: Sql): Promise<string[]> {
  const rows = await tx.query<{ id: string }>(
    sql`SELECT id FROM locations WHERE ${condition} ORDER BY id FOR NO KEY UPDATE`,
  );
  return rows.map(row => row.id);
}

export function lockLocations(
  tx: Transaction,
  locationIds: string[],
): Promise<string[]> {
  return lockWhere(tx, sql`id = ANY(${locationIds})`);
}

export function lockOwnedLocations(
  tx: Transaction,
  ownerId: string,
): Promise<string[]> {
  return lockWhere(tx, sql`owner_id = ${ownerId}`);
}

export function lockHubLocations(
  tx: Transaction,
  hubId: string,
): Promise<string[]> {
  return lockWhere(
    tx,
    sql`id IN (SELECT location_id FROM devices WHERE hub_id = ${hubId})`,
  );
}

export function findLocationByIdempotencyKey(
  db: Queryable,
  ownerId: string,
  idempotencyKey: string | undefined,
): Promise<{ id: string } | null> {
  return db.queryOptional(
    sql`SELECT id FROM locations WHERE owner_id = ${ownerId} AND idempotency_key = ${idempotencyKey}`,
  );
}

export async function insertLocation(
  db: Queryable,
  location: NewLocationInput &
    Pick<Location, 'id' | 'ownerId' | 'currentModeId'>,
): Promise<void> {
  await db.query(sql`
    INSERT INTO locations (id, owner_id, current_mode_id, name, time_zone, country_code, dispatch_address,
      idempotency_key)
    VALUES (${location.id}, ${location.ownerId}, ${location.currentModeId}, ${location.name},
      ${location.timeZone}, ${location.countryCode}, ${location.dispatchAddress}, ${location.idempotencyKey})`);
}

export async function updateLocation(
  db: Queryable,
  locationId: string,
  input: LocationInput,
): Promise<void> {
  await db.query(sql`
    UPDATE locations SET name = ${input.name}, time_zone = ${input.timeZone},
      country_code = ${input.countryCode}, dispatch_address = ${input.dispatchAddress}
    WHERE id = ${locationId}`);
}

/** Returns the members and hubs that each location had. */
export function deleteLocations(
  db: Queryable,
  locationIds: string[],
): Promise<{ locationId: string; userIds: string[]; hubIds: string[] }[]> {
  return db.query(sql`
    DELETE FROM locations l WHERE id = ANY(${locationIds})
    RETURNING id AS "locationId",
      ARRAY(SELECT user_id::text FROM memberships WHERE location_id = l.id AND user_id IS NOT NULL) AS "userIds",
      ARRAY(SELECT DISTINCT hub_id::text FROM devices WHERE location_id = l.id) AS "hubIds"`);
}
