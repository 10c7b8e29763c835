import sql, { type Sql } from 'sql-template-tag';
import type { BatchedQuery } from '../core/db/batchedQueries';
import type { Database, Queryable } from '../core/db/database';
import type { HubCaller, LocationCaller, UserCaller } from './callers';

/** For each kind of id that a route can start with, the expression for its location. */
const LOCATION_OF = {
  locationId: (id: string | null): Sql => sql`${id}::uuid`,
  deviceId: (id: string | null): Sql =>
    sql`(SELECT location_id FROM devices WHERE id = ${id})`,
  eventId: (id: string | null): Sql =>
    sql`(SELECT location_id FROM events WHERE id = ${id})`,
  caseId: (id: string | null): Sql =>
    sql`(SELECT location_id FROM cases WHERE id = ${id})`,
};

export interface ResourceReference {
  idName: keyof typeof LOCATION_OF;
  id: string | null;
}

const USER_COLUMNS = sql`
  s.id AS "sessionId", u.id AS "userId", u.email, u.display_name AS "displayName"`;

const USER_CALLER_QUERY: BatchedQuery<{ tokenHashHex: string }, UserCaller> = {
  inputColumns: sql`"tokenHashHex" text`,
  select: sql`
    SELECT ${USER_COLUMNS}
    FROM sessions s JOIN users u ON u.id = s.user_id
    WHERE s.token_hash = decode(input."tokenHashHex", 'hex')`,
};

export function findUserCaller(
  db: Database,
  tokenHash: Buffer,
): Promise<UserCaller | null> {
  return db.queryBatched(USER_CALLER_QUERY, {
    tokenHashHex: tokenHash.toString('hex'),
  });
}

/** Null for an unknown token. `locationId` is null when the user is not a member. */
export function findLocationCaller(
  db: Queryable,
  tokenHash: Buffer,
  resource: ResourceReference,
  now: Date,
): Promise<LocationCaller | { locationId: null } | null> {
  return db.queryOptional(sql`
    SELECT ${USER_COLUMNS}, l.id AS "locationId", m.role, p.entitled_until > ${now} AS entitled
    FROM sessions s
    JOIN users u ON u.id = s.user_id
    LEFT JOIN memberships m
      ON m.user_id = u.id AND m.location_id = ${LOCATION_OF[resource.idName](resource.id)}
    LEFT JOIN locations l ON l.id = m.location_id
    LEFT JOIN subscriptions p ON p.user_id = l.owner_id
    WHERE s.token_hash = ${tokenHash}`);
}

export function findHubCaller(
  db: Queryable,
  tokenHash: Buffer,
): Promise<HubCaller | null> {
  return db.queryOptional(
    sql`SELECT id AS "hubId", owner_id AS "ownerId" FROM hubs WHERE token_hash = ${tokenHash}`,
  );
}
