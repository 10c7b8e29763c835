import type { Invitation, Membership, Role } from '@lintel/domain';
import sql, { type Sql } from 'sql-template-tag';
import type { Queryable } from '../core/db/database';

interface NewMembership {
  locationId: string;
  /** Null creates a pending invitation. */
  userId: string | null;
  email: string;
  role: Role;
  /** Set only for a pending invitation. */
  inviterId?: string;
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
  { locationId, userId, email, role, inviterId }: NewMembership,
): Promise<Membership> {
  return db.queryOne(sql`
    INSERT INTO memberships (location_id, user_id, invited_email, role, inviter_id)
    VALUES (${locationId}, ${userId}, ${email}, ${role}, ${inviterId})
    RETURNING ${MEMBERSHIP_COLUMNS}`);
}

export async function activateMembership(
  db: Queryable,
  membershipId: string,
  userId: string,
): Promise<void> {
  await db.query(
    sql`UPDATE memberships SET user_id = ${userId}, inviter_id = NULL WHERE id = ${membershipId}`,
  );
}

export async function updateMemberRole(
  db: Queryable,
  membershipId: string,
  role: Role,
): Promise<void> {
  await db.query(
    sql`UPDATE memberships SET role = ${role} WHERE id = ${membershipId}`,
  );
}

export async function deleteMembership(
  db: Queryable,
  membershipId: string,
): Promise<void> {
  await db.query(sql`DELETE FROM memberships WHERE id = ${membershipId}`);
}

export function deleteSentInvitations(
  db: Queryable,
  { userId, locationId }: Membership,
): Promise<Membership[]> {
  return db.query(sql`
    DELETE FROM memberships WHERE location_id = ${locationId} AND inviter_id = ${userId}
    RETURNING ${MEMBERSHIP_COLUMNS}`);
}

/** The membership is pending or active. */
export function findInvitedMembership(
  db: Queryable,
  membershipId: string,
  email: string,
): Promise<Membership | null> {
  return db.queryOptional(sql`
    SELECT ${MEMBERSHIP_COLUMNS} FROM memberships
    WHERE id = ${membershipId} AND invited_email = ${email}`);
}

const INVITATION_COLUMNS = sql`m.id, l.name AS "locationName", u.display_name AS "inviterName", m.role`;

const PENDING_INVITATIONS = sql`
  memberships m JOIN locations l ON l.id = m.location_id
  JOIN users u ON u.id = m.inviter_id AND m.user_id IS NULL`;

export function findInvitation(
  db: Queryable,
  membershipId: string,
): Promise<(Invitation & { email: string }) | null> {
  return db.queryOptional(sql`
    SELECT ${INVITATION_COLUMNS}, m.invited_email AS email FROM ${PENDING_INVITATIONS} WHERE m.id = ${membershipId}`);
}

export function buildInvitationsSelect(email: string | Sql): Sql {
  return sql`
    SELECT ${INVITATION_COLUMNS} FROM ${PENDING_INVITATIONS}
    WHERE m.invited_email = ${email} ORDER BY m.creation_order`;
}

export function selectInvitations(
  db: Queryable,
  email: string,
): Promise<Invitation[]> {
  return db.query(buildInvitationsSelect(email));
}
