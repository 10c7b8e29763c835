import {
  addMilliseconds,
  QUEUE_POLL_TIMEOUT_MS,
  type StaffInput,
  type StaffMember,
  type StaffRole,
} from '@lintel/domain';
import sql, { type Sql } from 'sql-template-tag';
import type { Queryable } from '../core/db/database';

/** An open console polls without a pause, so this much silence means that it has gone. */
const PRESENCE_TIMEOUT_MS = 3 * QUEUE_POLL_TIMEOUT_MS;

/** Expects `staff_members` as `m`. */
export const STAFF_COLUMNS = sql`m.id, m.email, m.display_name AS "displayName", m.role`;

function buildOnDutySelect(now: Date): Sql {
  return sql`
    SELECT DISTINCT staff_id AS id FROM staff_sessions
    WHERE on_duty AND expires_at > ${now} AND last_seen_at > ${addMilliseconds(now, -PRESENCE_TIMEOUT_MS)}`;
}

export async function selectOnDutyStaffIds(
  db: Queryable,
  now: Date,
): Promise<string[]> {
  const rows = await db.query<{ id: string }>(buildOnDutySelect(now));
  return rows.map(row => row.id);
}

export function selectStaff(db: Queryable, now: Date): Promise<StaffMember[]> {
  return db.query(sql`
    SELECT ${STAFF_COLUMNS}, m.id IN (${buildOnDutySelect(now)}) AS "onDuty"
    FROM staff_members m ORDER BY lower(m.display_name), m.email`);
}

export function findStaffByEmail(
  db: Queryable,
  email: string,
): Promise<{ id: string } | null> {
  return db.queryOptional(
    sql`SELECT id FROM staff_members WHERE email = ${email}`,
  );
}

/** Null when the address already has a staff account. */
export function insertStaffMember(
  db: Queryable,
  input: StaffInput,
  now: Date,
): Promise<StaffMember | null> {
  return db.queryOptional(sql`
    INSERT INTO staff_members AS m (email, display_name, role, created_at)
    VALUES (${input.email}, ${input.displayName}, ${input.role}, ${now})
    ON CONFLICT (email) DO NOTHING RETURNING ${STAFF_COLUMNS}, false AS "onDuty"`);
}

export function updateStaffRole(
  db: Queryable,
  staffId: string,
  role: StaffRole,
): Promise<{ id: string } | null> {
  return db.queryOptional(
    sql`UPDATE staff_members SET role = ${role} WHERE id = ${staffId} RETURNING id`,
  );
}

export function deleteStaffMember(
  db: Queryable,
  staffId: string,
): Promise<{ id: string } | null> {
  return db.queryOptional(
    sql`DELETE FROM staff_members WHERE id = ${staffId} RETURNING id`,
  );
}
