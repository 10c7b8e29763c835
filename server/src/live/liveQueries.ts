import sql from 'sql-template-tag';
import type { Queryable } from '../core/db/database';

/** False once the session, the membership or the device has been deleted. */
export async function hasDeviceAccess(
  db: Queryable,
  sessionId: string,
  deviceId: string,
): Promise<boolean> {
  const row = await db.queryOptional(sql`
    SELECT 1 FROM sessions s
    JOIN memberships m ON m.user_id = s.user_id
    JOIN devices d ON d.location_id = m.location_id
    WHERE s.id = ${sessionId} AND d.id = ${deviceId}`);
  return row !== null;
}
