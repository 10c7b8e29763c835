import sql from 'sql-template-tag';
import type { Queryable } from '../core/db/database';

export async function insertSignInCodes(
  db: Queryable,
  email: string,
  codeHashes: string[],
  expiresAt: Date,
): Promise<void> {
  await db.query(sql`
    INSERT INTO sign_in_codes (email, code_hash, expires_at)
    SELECT ${email}, unnest(${codeHashes}::text[]), ${expiresAt}
    ON CONFLICT (email, code_hash) DO UPDATE SET expires_at = excluded.expires_at`);
}

/** Returns true for exactly one of any concurrent callers with a valid code. */
export async function consumeSignInCode(
  db: Queryable,
  email: string,
  codeHash: string,
  now: Date,
): Promise<boolean> {
  const rows = await db.query(sql`
    DELETE FROM sign_in_codes WHERE email = ${email} AND code_hash = ${codeHash} AND expires_at > ${now}
    RETURNING email`);
  return rows.length > 0;
}

export async function deleteSignInCodes(
  db: Queryable,
  email: string,
): Promise<void> {
  await db.query(sql`DELETE FROM sign_in_codes WHERE email = ${email}`);
}

export async function deleteExpiredSignInCodes(
  db: Queryable,
  now: Date,
): Promise<void> {
  await db.query(sql`DELETE FROM sign_in_codes WHERE expires_at <= ${now}`);
}
