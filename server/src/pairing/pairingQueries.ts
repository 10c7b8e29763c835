import type { CameraDescription, Hub, HubRegistration } from '@lintel/domain';
import sql, { type Sql } from 'sql-template-tag';
import type { Queryable } from '../core/db/database';

interface NewHub extends Omit<HubRegistration, 'token' | 'claimToken'> {
  tokenHash: Buffer;
  claimTokenHash: Buffer;
}

function buildHubsSelect(condition: Sql, now: Date): Sql {
  return sql`
    SELECT h.id, r.name, r.public_key AS "publicKey", r.public_key_mac AS "publicKeyMac",
      h.server_id IS NOT NULL AS online,
      CASE WHEN h.server_id IS NULL THEN coalesce(h.disconnected_at, h.created_at) ELSE ${now} END
        AS "lastSeenAt",
      (SELECT coalesce(json_agg(
          json_build_object('id', d.id, 'locationId', d.location_id, 'name', d.name)
          ORDER BY d.creation_order), '[]')
        FROM devices d WHERE d.hub_id = h.id) AS devices
    FROM hubs h JOIN hub_registrations r ON r.hub_id = h.id
    WHERE ${condition} ORDER BY h.created_at, h.id`;
}

export function selectOwnedHubs(
  db: Queryable,
  ownerId: string,
  now: Date,
): Promise<Hub[]> {
  return db.query(buildHubsSelect(sql`h.owner_id = ${ownerId}`, now));
}

export function findOwnedHub(
  db: Queryable,
  ownerId: string,
  hubId: string,
  now: Date,
): Promise<Hub | null> {
  return db.queryOptional(
    buildHubsSelect(sql`h.owner_id = ${ownerId} AND h.id = ${hubId}`, now),
  );
}

/** Keeps the newest `maxCount` unclaimed hubs, and returns the deleted ones. */
export function deleteExcessUnclaimedHubs(
  db: Queryable,
  maxCount: number,
): Promise<{ hubId: string }[]> {
  return db.query(sql`
    DELETE FROM hubs WHERE owner_id IS NULL AND id = ANY(ARRAY(
      SELECT id FROM hubs WHERE owner_id IS NULL ORDER BY created_at DESC OFFSET ${maxCount}))
    RETURNING id AS "hubId"`);
}

/** Does nothing when either token is already registered. */
export async function insertHub(
  db: Queryable,
  hub: NewHub,
  now: Date,
): Promise<void> {
  await db.query(sql`
    WITH inserted AS (
      INSERT INTO hubs (token_hash, created_at)
      SELECT ${hub.tokenHash}, ${now}
      WHERE NOT EXISTS (SELECT FROM hub_registrations WHERE claim_token_hash = ${hub.claimTokenHash})
      ON CONFLICT DO NOTHING
      RETURNING id
    )
    INSERT INTO hub_registrations (hub_id, claim_token_hash, name, public_key, public_key_mac)
    SELECT id, ${hub.claimTokenHash}, ${hub.name}, ${hub.publicKey}, ${hub.publicKeyMac}
    FROM inserted`);
}

export function lockHubByClaimToken(
  db: Queryable,
  claimTokenHash: Buffer,
): Promise<{ id: string; ownerId: string | null } | null> {
  return db.queryOptional(sql`
    SELECT h.id, h.owner_id AS "ownerId"
    FROM hubs h JOIN hub_registrations r ON r.hub_id = h.id
    WHERE r.claim_token_hash = ${claimTokenHash}
    FOR NO KEY UPDATE OF h`);
}

export async function updateHubOwner(
  db: Queryable,
  hubId: string,
  ownerId: string | null,
): Promise<void> {
  await db.query(
    sql`UPDATE hubs SET owner_id = ${ownerId} WHERE id = ${hubId}`,
  );
}

export async function deleteUnclaimedHubs(
  db: Queryable,
  offlineSince: Date,
): Promise<void> {
  await db.query(sql`
    DELETE FROM hubs
    WHERE owner_id IS NULL AND server_id IS NULL
      AND coalesce(disconnected_at, created_at) < ${offlineSince}`);
}

export async function updateCameraDescription(
  db: Queryable,
  deviceId: string,
  { model, firmware, supportsZones, capabilities }: CameraDescription,
): Promise<void> {
  // Zones that the user can no longer see would still suppress notifications.
  await db.query(sql`
    WITH removed_zones AS (
      DELETE FROM zones WHERE device_id = ${deviceId} AND NOT ${supportsZones}
    )
    UPDATE devices SET model = ${model}, firmware = ${firmware},
      supports_zones = ${supportsZones}, capabilities = ${JSON.stringify(capabilities)}
    WHERE id = ${deviceId}`);
}
