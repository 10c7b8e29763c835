import type { Invitation, Membership, Role } from '@lintel/domain';
import sql, { type Sql } from 'sql-template-tag';
import type { Queryable } from '../core/db/database';

interface NewMembership {
  locationId: string;
  /** Null creates a pending invitation. */
  userId: string | null;
  email: string;
  role: Role;
  inviterName: string;
}

const MEMBERSHIP_COLUMNS = sql`
  id, user_id AS "userId", location_id AS "locationId", role, invited_email AS "invitedEmail",
  (SELECT display_name FROM users WHERE users.id = user_id) AS "displayName",
  CASE WHEN user_id IS NULL THEN 'pending' ELSE 'active' END AS status`;

export function selectMemberships(
  db: Queryable,
  locationId: string,
): Promise<Membership[]> {
  return db.query(sql`
    SELECT ${MEMBERSHIP_COLUMNS} FROM memberships WHERE location_id = ${locationId} ORDER BY creation_order`);
}

export function insertMembership(
  db: Queryable,
  { locationId, userId, email, role, inviterName }: NewMembership,
): Promise<Membership> {
  return db.queryOne(sql`
    INSERT INTO memberships (location_id, user_id, invited_email, role, inviter_name)
    VALUES (${locationId}, ${userId}, ${email}, ${role}, ${inviterName})
    RETURNING ${MEMBERSHIP_COLUMNS}`);
}

export async function updateMembership(
  db: Queryable,
  { id, userId, role }: Membership,
): Promise<void> {
  await db.query(
    sql`UPDATE memberships SET user_id = ${userId}, role = ${role} WHERE id = ${id}`,
  );
}

export async function deleteMembership(
  db: Queryable,
  membershipId: string,
): Promise<void> {
  await db.query(sql`DELETE FROM memberships WHERE id = ${membershipId}`);
}

export function findPendingMembership(
  db: Queryable,
  membershipId: string,
  email: string,
): Promise<Membership | null> {
  return db.queryOptional(sql`
    SELECT ${MEMBERSHIP_COLUMNS} FROM memberships
    WHERE id = ${membershipId} AND invited_email = ${email} AND user_id IS NULL`);
}

export function buildInvitationsSelect(email: string): Sql {
  return sql`
    SELECT m.id, l.name AS "locationName", m.inviter_name AS "inviterName", m.role
    FROM memberships m JOIN locations l ON l.id = m.location_id
    WHERE m.invited_email = ${email} AND m.user_id IS NULL ORDER BY m.creation_order`;
}

export function selectInvitations(
  db: Queryable,
  email: string,
): Promise<Invitation[]> {
  return db.query(buildInvitationsSelect(email));
}
