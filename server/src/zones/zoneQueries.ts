import type { ActivityZone } from '@lintel/domain';
import sql from 'sql-template-tag';
import type { Queryable, Transaction } from '../core/db/database';

export function selectZones(
  db: Queryable,
  deviceId: string,
): Promise<ActivityZone[]> {
  return db.query(sql`
    SELECT id, device_id AS "deviceId", name, polygon FROM zones WHERE device_id = ${deviceId} ORDER BY position`);
}

export async function overwriteZones(
  tx: Transaction,
  deviceId: string,
  zones: ActivityZone[],
): Promise<void> {
  await tx.query(sql`DELETE FROM zones WHERE device_id = ${deviceId}`);
  await tx.query(sql`
    INSERT INTO zones (device_id, id, name, polygon, position)
    SELECT ${deviceId}, (zone->>'id')::uuid, zone->>'name', zone->'polygon', position
    FROM jsonb_array_elements(${JSON.stringify(zones)}) WITH ORDINALITY AS item(zone, position)`);
}
