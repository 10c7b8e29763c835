import type { ReceiverAccount } from '@lintel/domain';
import sql from 'sql-template-tag';
import { matchSearch } from '../core/db/commonQueries';
import type { Queryable } from '../core/db/database';

export function selectReceiverAccounts(
  db: Queryable,
  search: string,
  beforeOrder: number,
  limit: number,
): Promise<(ReceiverAccount & { creationOrder: number })[]> {
  return db.query(sql`
    SELECT l.id AS "locationId", l.name AS "locationName", u.email AS "ownerEmail",
      l.dispatch_address AS "dispatchAddress", l.receiver_account AS "accountNumber",
      l.creation_order AS "creationOrder"
    FROM locations l JOIN users u ON u.id = l.owner_id
    WHERE l.country_code = 'US' AND l.dispatch_address <> '' AND l.creation_order < ${beforeOrder}
      AND ${matchSearch(sql`concat_ws(' ', l.name, u.email, l.dispatch_address, l.receiver_account)`, search)}
    ORDER BY l.creation_order DESC LIMIT ${limit}`);
}

/** Throws a unique violation when another location has `accountNumber`. */
export function updateReceiverAccount(
  db: Queryable,
  locationId: string,
  accountNumber: string,
): Promise<{ id: string } | null> {
  return db.queryOptional(sql`
    UPDATE locations SET receiver_account = ${accountNumber} WHERE id = ${locationId} RETURNING id`);
}
