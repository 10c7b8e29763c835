import sql from 'sql-template-tag';
import type { Queryable, Transaction } from '../core/db/database';

export async function insertServer(
  db: Queryable,
  serverId: string,
  internalUrl: string,
): Promise<void> {
  await db.query(
    sql`INSERT INTO servers (id, internal_url) VALUES (${serverId}, ${internalUrl})`,
  );
}

/** Returns false when the server's row has been deleted. */
export async function updateHeartbeat(
  db: Queryable,
  serverId: string,
): Promise<boolean> {
  const rows = await db.query(
    sql`UPDATE servers SET heartbeat_at = now() WHERE id = ${serverId} RETURNING id`,
  );
  return rows.length > 0;
}

export async function lockExpiredServers(
  tx: Transaction,
  timeoutMs: number,
): Promise<string[]> {
  const rows = await tx.query<{ id: string }>(sql`
    SELECT id FROM servers WHERE heartbeat_at < now() - ${timeoutMs} * interval '1 millisecond'
    FOR UPDATE SKIP LOCKED`);
  return rows.map(row => row.id);
}

export async function deleteServers(
  db: Queryable,
  serverIds: string[],
): Promise<void> {
  await db.query(sql`DELETE FROM servers WHERE id = ANY(${serverIds})`);
}
