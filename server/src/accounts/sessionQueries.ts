import type { Session } from '@lintel/domain';
import sql from 'sql-template-tag';
import type { UserCaller } from '../access/callers';
import type { Queryable } from '../core/db/database';

export async function insertSession(
  db: Queryable,
  userId: string,
  tokenHash: Buffer,
  phoneName: string,
  now: Date,
): Promise<void> {
  await db.query(sql`
    INSERT INTO sessions (user_id, token_hash, phone_name, created_at, last_seen_at)
    VALUES (${userId}, ${tokenHash}, ${phoneName}, ${now}, ${now})`);
}

export function selectSessions(
  db: Queryable,
  { userId, sessionId }: UserCaller,
): Promise<Session[]> {
  return db.query(sql`
    SELECT id, phone_name AS "phoneName", created_at AS "createdAt", last_seen_at AS "lastSeenAt",
      id = ${sessionId} AS current
    FROM sessions WHERE user_id = ${userId}
    ORDER BY current DESC, last_seen_at DESC`);
}

export function deleteSession(
  db: Queryable,
  userId: string,
  sessionId: string,
): Promise<{ id: string } | null> {
  return db.queryOptional(
    sql`DELETE FROM sessions WHERE id = ${sessionId} AND user_id = ${userId} RETURNING id`,
  );
}
