import type { DeviceConfig } from '@lintel/domain';
import sql, { type Sql } from 'sql-template-tag';
import type { BatchedQuery } from '../core/db/batchedQueries';
import type { Database, Queryable, Transaction } from '../core/db/database';

/** One socket of one hub. */
export interface HubConnectionKey {
  hubId: string;
  connectionId: string;
}

export interface DisconnectedHub {
  ownerId: string | null;
  locationIds: string[];
}

/** Status reports lock a hub and then its devices, so a deletion of devices must do the same. */
export async function lockHubs(
  tx: Transaction,
  hubIds: string[],
): Promise<void> {
  await tx.query(
    sql`SELECT 1 FROM hubs WHERE id = ANY(${hubIds}) ORDER BY id FOR NO KEY UPDATE`,
  );
}

export function markHubConnected(
  db: Queryable,
  { hubId, connectionId }: HubConnectionKey,
  serverId: string,
): Promise<{ ownerId: string | null } | null> {
  return db.queryOptional(sql`
    UPDATE hubs SET server_id = ${serverId}, connection_id = ${connectionId}, disconnected_at = NULL
    WHERE id = ${hubId}
    RETURNING owner_id AS "ownerId"`);
}

function markDisconnected(
  db: Queryable,
  hubCondition: Sql,
  now: Date,
): Promise<DisconnectedHub[]> {
  return db.query(sql`
    WITH disconnected AS (
      UPDATE hubs SET server_id = NULL, connection_id = NULL, disconnected_at = ${now}
      WHERE ${hubCondition}
      RETURNING id, owner_id
    ), offline AS (
      UPDATE devices SET online = false, last_seen_at = ${now}
      WHERE id IN (
        SELECT id FROM devices WHERE online AND hub_id IN (SELECT id FROM disconnected)
        ORDER BY id FOR NO KEY UPDATE)
    )
    SELECT h.owner_id AS "ownerId",
      ARRAY(SELECT DISTINCT location_id::text FROM devices WHERE hub_id = h.id) AS "locationIds"
    FROM disconnected h`);
}

/** Does nothing when a newer connection has replaced this one. */
export function markHubDisconnected(
  db: Queryable,
  key: HubConnectionKey,
  now: Date,
): Promise<DisconnectedHub[]> {
  return markDisconnected(
    db,
    sql`id = ${key.hubId} AND connection_id = ${key.connectionId}`,
    now,
  );
}

export function markServerHubsDisconnected(
  db: Queryable,
  serverIds: string[],
  now: Date,
): Promise<DisconnectedHub[]> {
  return markDisconnected(db, sql`server_id = ANY(${serverIds})`, now);
}

interface HubConfig {
  claimed: boolean;
  devices: DeviceConfig[];
}

const HUB_CONFIG_QUERY: BatchedQuery<{ hubId: string }, HubConfig> = {
  inputColumns: sql`"hubId" uuid`,
  select: sql`
    SELECT h.owner_id IS NOT NULL AS claimed, (
      SELECT coalesce(jsonb_agg((d.desired_config - 'modeId')
        || jsonb_build_object('deviceId', d.id, 'version', d.desired_version)
        ORDER BY d.creation_order), '[]')
      FROM devices d WHERE d.hub_id = h.id) AS devices
    FROM hubs h WHERE h.id = input."hubId"`,
};

export function findHubConfig(
  db: Database,
  hubId: string,
): Promise<HubConfig | null> {
  return db.queryBatched(HUB_CONFIG_QUERY, { hubId });
}

export function findHubServer(
  db: Queryable,
  hubId: string,
): Promise<{ id: string; internalUrl: string } | null> {
  return db.queryOptional(sql`
    SELECT s.id, s.internal_url AS "internalUrl"
    FROM hubs h JOIN servers s ON s.id = h.server_id
    WHERE h.id = ${hubId}`);
}
