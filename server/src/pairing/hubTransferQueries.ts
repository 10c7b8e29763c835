import sql from 'sql-template-tag';
import type { Transaction } from '../core/db/database';

export interface MemberHub {
  hubId: string;
  memberName: string;
  locationName: string;
  creatorId: string;
  /** The hub also serves a location that another user created. */
  isShared: boolean;
}

/** The user's hubs that serve a device at the location. */
export function lockMemberHubs(
  tx: Transaction,
  userId: string,
  locationId: string,
): Promise<MemberHub[]> {
  return tx.query(sql`
    SELECT h.id AS "hubId", u.display_name AS "memberName", l.name AS "locationName", l.owner_id AS "creatorId",
      EXISTS (
        SELECT FROM devices d JOIN locations other ON other.id = d.location_id
        WHERE d.hub_id = h.id AND other.owner_id <> l.owner_id) AS "isShared"
    FROM hubs h JOIN users u ON u.id = h.owner_id JOIN locations l ON l.id = ${locationId}
    WHERE h.owner_id = ${userId} AND h.id IN (SELECT hub_id FROM devices WHERE location_id = l.id)
    ORDER BY h.id FOR NO KEY UPDATE OF h`);
}
