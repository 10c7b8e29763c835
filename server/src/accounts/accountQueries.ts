import type { User } from '@lintel/domain';
import sql from 'sql-template-tag';
import type { Queryable } from '../core/db/database';

const USER_COLUMNS = sql`id, email, display_name AS "displayName", created_at AS "createdAt"`;

/** Returns null when the address already has an account. */
export function insertUser(
  db: Queryable,
  email: string,
  displayName: string,
  now: Date,
): Promise<User | null> {
  return db.queryOptional(sql`
    INSERT INTO users (email, display_name, created_at) VALUES (${email}, ${displayName}, ${now})
    ON CONFLICT (email) DO NOTHING
    RETURNING ${USER_COLUMNS}`);
}

export function findUserByEmail(
  db: Queryable,
  email: string,
): Promise<User | null> {
  return db.queryOptional(
    sql`SELECT ${USER_COLUMNS} FROM users WHERE email = ${email}`,
  );
}

export function updateDisplayName(
  db: Queryable,
  userId: string,
  displayName: string,
): Promise<User> {
  return db.queryOne(
    sql`UPDATE users SET display_name = ${displayName} WHERE id = ${userId} RETURNING ${USER_COLUMNS}`,
  );
}

export function selectAccountLocations(
  db: Queryable,
  userId: string,
): Promise<{ ownedLocationIds: string[]; joinedLocationIds: string[] }> {
  return db.queryOne(sql`
    SELECT
      ARRAY(SELECT id::text FROM locations WHERE owner_id = ${userId}) AS "ownedLocationIds",
      ARRAY(
        SELECT l.id::text FROM memberships m JOIN locations l ON l.id = m.location_id
        WHERE m.user_id = ${userId} AND l.owner_id <> m.user_id) AS "joinedLocationIds"`);
}

export async function selectOwnedHubIds(
  db: Queryable,
  userId: string,
): Promise<string[]> {
  const rows = await db.query<{ id: string }>(
    sql`SELECT id FROM hubs WHERE owner_id = ${userId}`,
  );
  return rows.map(row => row.id);
}

export async function deleteUser(db: Queryable, userId: string): Promise<void> {
  await db.query(sql`DELETE FROM users WHERE id = ${userId}`);
}
