import type { DeviceRule, Mode } from '@lintel/domain';
import sql, { type Sql } from 'sql-template-tag';
import { toJsonArray } from '../core/db/commonQueries';
import type { Queryable } from '../core/db/database';

const DEVICE_RULES = toJsonArray(sql`
  SELECT device_id AS "deviceId", motion, record, notify
  FROM mode_device_rules WHERE mode_id = modes.id ORDER BY device_id`);

export function buildModesSelect(locationId: Sql | string): Sql {
  return sql`
    SELECT id, location_id AS "locationId", name, kind, ${DEVICE_RULES} AS "deviceRules"
    FROM modes WHERE location_id = ${locationId} ORDER BY creation_order`;
}

export function selectModes(
  db: Queryable,
  locationId: string,
): Promise<Mode[]> {
  return db.query(buildModesSelect(locationId));
}

export async function insertMode(
  db: Queryable,
  mode: Omit<Mode, 'deviceRules'>,
): Promise<void> {
  await db.query(sql`
    INSERT INTO modes (id, location_id, name, kind)
    VALUES (${mode.id}, ${mode.locationId}, ${mode.name}, ${mode.kind})`);
}

export async function updateModeName(
  db: Queryable,
  modeId: string,
  name: string,
): Promise<void> {
  await db.query(sql`UPDATE modes SET name = ${name} WHERE id = ${modeId}`);
}

export async function upsertDeviceRules(
  db: Queryable,
  rules: (DeviceRule & { modeId: string })[],
): Promise<void> {
  await db.query(sql`
    INSERT INTO mode_device_rules (mode_id, device_id, motion, record, notify)
    SELECT * FROM json_to_recordset(${JSON.stringify(rules)})
      AS rule("modeId" uuid, "deviceId" uuid, motion boolean, record boolean, notify boolean)
    ON CONFLICT (mode_id, device_id) DO UPDATE
      SET motion = excluded.motion, record = excluded.record, notify = excluded.notify`);
}

export function selectModeUsage(
  db: Queryable,
  { id, locationId }: Mode,
): Promise<{ isActive: boolean; isScheduled: boolean }> {
  return db.queryOne(sql`
    SELECT current_mode_id = ${id} AS "isActive",
      EXISTS (SELECT FROM schedule_rules WHERE location_id = l.id AND mode_id = ${id}) AS "isScheduled"
    FROM locations l WHERE id = ${locationId}`);
}

export async function deleteMode(db: Queryable, modeId: string): Promise<void> {
  await db.query(sql`DELETE FROM modes WHERE id = ${modeId}`);
}
