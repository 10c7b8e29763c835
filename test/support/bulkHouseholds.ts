import { randomUUID } from 'node:crypto';
import { BUILT_IN_MODE_NAMES } from '@lintel/domain';
import sql from 'sql-template-tag';
import type { Context } from '../../server/src/core/context';
import { generateToken } from '../../server/src/core/tokens';
import { updateDesiredConfigs } from '../../server/src/devices/deviceStateQueries';
import { LOCATION_INPUT } from './household';

export type BulkHousehold = ReturnType<typeof buildHousehold>;

function buildHousehold(deviceCount: number) {
  return {
    userId: randomUUID(),
    sessionToken: generateToken(),
    locationId: randomUUID(),
    modeIds: { away: randomUUID(), home: randomUUID(), disarmed: randomUUID() },
    hubId: randomUUID(),
    hubToken: generateToken(),
    deviceIds: Array.from({ length: deviceCount }, () => randomUUID()),
  };
}

function buildInsert(households: BulkHousehold[], now: Date) {
  const { name, timeZone, countryCode, dispatchAddress } = LOCATION_INPUT;
  return sql`
    WITH household AS (
      SELECT *, "userId" || '@example.com' AS email, ${now}::timestamptz AS created_at
      FROM json_to_recordset(${JSON.stringify(households)}) AS item("userId" uuid, "sessionToken" text,
        "locationId" uuid, "modeIds" json, "hubId" uuid, "hubToken" text, "deviceIds" uuid[])
    ), new_users AS (
      INSERT INTO users (id, email, display_name, created_at)
      SELECT "userId", email, 'Owner', created_at FROM household
    ), new_sessions AS (
      INSERT INTO sessions (user_id, token_hash, phone_name, created_at, last_seen_at)
      SELECT "userId", sha256("sessionToken"::bytea), 'Test phone', created_at, created_at FROM household
    ), new_subscriptions AS (
      INSERT INTO subscriptions (user_id, tier, trial_ends_at, cancelled, entitled_until)
      SELECT "userId", 'trial', created_at + '30 days', false, created_at + '30 days' FROM household
    ), new_locations AS (
      INSERT INTO locations (id, owner_id, name, time_zone, country_code, dispatch_address, current_mode_id)
      SELECT "locationId", "userId", ${name}, ${timeZone}, ${countryCode}, ${dispatchAddress},
        ("modeIds"->>'disarmed')::uuid
      FROM household
    ), new_memberships AS (
      INSERT INTO memberships (location_id, user_id, role, invited_email)
      SELECT "locationId", "userId", 'owner', email FROM household
    ), new_modes AS (
      INSERT INTO modes (id, location_id, name, kind)
      SELECT mode.value::uuid, "locationId", ${JSON.stringify(BUILT_IN_MODE_NAMES)}::json->>mode.key, mode.key
      FROM household, json_each_text("modeIds") mode
      RETURNING *
    ), new_mode_changes AS (
      INSERT INTO mode_changes (location_id, changed_at, mode_id, mode_name, mode_kind, source)
      SELECT location_id, ${now}, id, name, kind, 'user' FROM new_modes WHERE kind = 'disarmed'
    ), new_hubs AS (
      INSERT INTO hubs (id, owner_id, token_hash, created_at)
      SELECT "hubId", "userId", sha256("hubToken"::bytea), created_at FROM household
    ), new_devices AS (
      INSERT INTO devices (id, location_id, hub_id, type, name, placement, model, firmware, supports_zones,
        capabilities, last_seen_at)
      SELECT unnest("deviceIds"), "locationId", "hubId", 'camera', 'Front Door', 'outdoor', 'Test camera', '1.0',
        true, '{"talk": false, "siren": false, "light": false}', created_at
      FROM household
    )
    INSERT INTO mode_device_rules (mode_id, device_id, motion, record, notify)
    SELECT mode.value::uuid, unnest("deviceIds"), mode.key <> 'disarmed', mode.key <> 'disarmed', mode.key <> 'disarmed'
    FROM household, json_each_text("modeIds") mode`;
}

/** Each has a signed-in owner on a trial, a disarmed location, and a claimed hub with outdoor cameras. */
export async function insertBulkHouseholds(
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  householdCount: number,
  { deviceCount = 1 } = {},
) {
  const households = Array.from({ length: householdCount }, () =>
    buildHousehold(deviceCount),
  );
  await db.query(buildInsert(households, clock.now()));
  // Autovacuum would do this within a minute, as the tables of a real database grow.
  await db.query(sql`ANALYZE`);
  await db.runTransaction(tx =>
    updateDesiredConfigs(
      tx,
      households.map(({ locationId }) => locationId),
      clock.now(),
    ),
  );
  return households;
}
