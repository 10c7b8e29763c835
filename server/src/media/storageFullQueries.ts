import sql from 'sql-template-tag';
import type { Transaction } from '../core/db/database';

/** Returns the owners of the hub's locations who have not been alerted after `alertedBefore`. */
export function claimStorageFullAlerts(
  tx: Transaction,
  hubId: string,
  alertedBefore: Date,
  now: Date,
): Promise<{ userId: string }[]> {
  return tx.query(sql`
    INSERT INTO storage_full_alerts AS a (user_id, alerted_at)
    SELECT DISTINCT m.user_id, ${now}::timestamptz
    FROM devices d JOIN memberships m USING (location_id)
    WHERE d.hub_id = ${hubId} AND m.role = 'owner' AND m.user_id IS NOT NULL
    ORDER BY m.user_id
    ON CONFLICT (user_id) DO UPDATE SET alerted_at = excluded.alerted_at WHERE a.alerted_at <= ${alertedBefore}
    RETURNING user_id AS "userId"`);
}
