import type { StaffMember } from '@lintel/domain';
import sql from 'sql-template-tag';
import type { StaffCaller } from '../access/callers';
import type { Queryable } from '../core/db/database';
import { STAFF_COLUMNS } from './staffQueries';

export async function insertStaffSession(
  db: Queryable,
  session: { staffId: string; tokenHash: Buffer; expiresAt: Date },
  now: Date,
): Promise<void> {
  await db.query(sql`
    INSERT INTO staff_sessions (staff_id, token_hash, expires_at, last_seen_at)
    VALUES (${session.staffId}, ${session.tokenHash}, ${session.expiresAt}, ${now})`);
}

/** Authenticates a request and records it as the session's heartbeat. Null for an unknown or expired token. */
export function touchStaffSession(
  db: Queryable,
  tokenHash: Buffer,
  now: Date,
): Promise<StaffCaller | null> {
  return db.queryOptional(sql`
    UPDATE staff_sessions s SET last_seen_at = ${now} FROM staff_members m
    WHERE m.id = s.staff_id AND s.token_hash = ${tokenHash} AND s.expires_at > ${now}
    RETURNING s.id AS "sessionId", m.id AS "staffId", m.display_name AS "displayName", m.role`);
}

export function findSessionStaffMember(
  db: Queryable,
  sessionId: string,
  now: Date,
): Promise<StaffMember | null> {
  return db.queryOptional(sql`
    SELECT ${STAFF_COLUMNS}, s.on_duty AS "onDuty"
    FROM staff_sessions s JOIN staff_members m ON m.id = s.staff_id
    WHERE s.id = ${sessionId} AND s.expires_at > ${now}`);
}

export async function updateSessionDuty(
  db: Queryable,
  sessionId: string,
  onDuty: boolean,
): Promise<void> {
  await db.query(
    sql`UPDATE staff_sessions SET on_duty = ${onDuty} WHERE id = ${sessionId}`,
  );
}

export async function deleteStaffSession(
  db: Queryable,
  sessionId: string,
): Promise<void> {
  await db.query(sql`DELETE FROM staff_sessions WHERE id = ${sessionId}`);
}

export async function deleteExpiredStaffSessions(
  db: Queryable,
  now: Date,
): Promise<void> {
  await db.query(sql`DELETE FROM staff_sessions WHERE expires_at <= ${now}`);
}
