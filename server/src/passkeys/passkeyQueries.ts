import type { Passkey } from '@lintel/domain';
import type { WebAuthnCredential } from '@simplewebauthn/server';
import sql from 'sql-template-tag';
import type { Queryable } from '../core/db/database';

const PASSKEY_COLUMNS = sql`id, name, created_at AS "createdAt", last_used_at AS "lastUsedAt"`;

export function insertChallenge(
  db: Queryable,
  userId: string | null,
  challenge: string,
  expiresAt: Date,
): Promise<{ id: string }> {
  return db.queryOne(sql`
    INSERT INTO passkey_challenges (user_id, challenge, expires_at) VALUES (${userId}, ${challenge}, ${expiresAt})
    RETURNING id`);
}

export function consumeChallenge(
  db: Queryable,
  challengeId: string,
  userId: string | null,
  now: Date,
): Promise<{ challenge: string } | null> {
  return db.queryOptional(sql`
    DELETE FROM passkey_challenges
    WHERE id = ${challengeId} AND user_id IS NOT DISTINCT FROM ${userId} AND expires_at > ${now}
    RETURNING challenge`);
}

export async function deleteExpiredChallenges(
  db: Queryable,
  now: Date,
): Promise<void> {
  await db.query(
    sql`DELETE FROM passkey_challenges WHERE expires_at <= ${now}`,
  );
}

export function selectPasskeys(
  db: Queryable,
  userId: string,
): Promise<Passkey[]> {
  return db.query(
    sql`SELECT ${PASSKEY_COLUMNS} FROM passkeys WHERE user_id = ${userId} ORDER BY created_at`,
  );
}

export function selectCredentialIds(
  db: Queryable,
  userId: string,
): Promise<{ id: string }[]> {
  return db.query(
    sql`SELECT credential_id AS id FROM passkeys WHERE user_id = ${userId}`,
  );
}

/** Returns null when the credential is already registered. */
export function insertPasskey(
  db: Queryable,
  userId: string,
  name: string,
  credential: WebAuthnCredential,
  now: Date,
): Promise<Passkey | null> {
  return db.queryOptional(sql`
    INSERT INTO passkeys (user_id, name, credential_id, public_key, signature_count, created_at)
    VALUES (${userId}, ${name}, ${credential.id}, ${Buffer.from(credential.publicKey)}, ${credential.counter}, ${now})
    ON CONFLICT (credential_id) DO NOTHING
    RETURNING ${PASSKEY_COLUMNS}`);
}

export function findCredential(
  db: Queryable,
  credentialId: string,
): Promise<(WebAuthnCredential & { email: string }) | null> {
  return db.queryOptional(sql`
    SELECT p.credential_id AS id, p.public_key AS "publicKey", p.signature_count AS counter, u.email
    FROM passkeys p JOIN users u ON u.id = p.user_id
    WHERE p.credential_id = ${credentialId}`);
}

export async function updateCredentialUse(
  db: Queryable,
  credentialId: string,
  signatureCount: number,
  now: Date,
): Promise<void> {
  await db.query(sql`
    UPDATE passkeys SET signature_count = ${signatureCount}, last_used_at = ${now}
    WHERE credential_id = ${credentialId}`);
}

export function deletePasskey(
  db: Queryable,
  userId: string,
  passkeyId: string,
): Promise<{ id: string } | null> {
  return db.queryOptional(
    sql`DELETE FROM passkeys WHERE id = ${passkeyId} AND user_id = ${userId} RETURNING id`,
  );
}
