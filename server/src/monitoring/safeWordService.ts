import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import type { LocationCaller } from '../access/callers';
import { locationChanged } from '../core/changes';
import type { Context } from '../core/context';
import { ApiError } from '../core/errors';
import { recordHistory } from '../history/historyService';
import { runLocationTransaction } from '../locations/locationTransaction';
import { findSafeWordHash, upsertSafeWordHash } from './monitoringQueries';

const HASH_FORMAT = 'scrypt-v1';
const SALT_BYTES = 16;
const HASH_BYTES = 32;

const deriveKey = promisify<string, string, number, Buffer>(scrypt);

/** An agent types what they hear, so case, accents, spaces and punctuation do not count. */
function normalizeSafeWord(safeWord: string): string {
  return safeWord
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

async function hashSafeWord(safeWord: string, salt: string): Promise<string> {
  const key = await deriveKey(normalizeSafeWord(safeWord), salt, HASH_BYTES);
  return [HASH_FORMAT, salt, key.toString('hex')].join(':');
}

/** Null removes the safe word. */
export async function setSafeWord(
  context: Context,
  caller: LocationCaller,
  safeWord: string | null,
): Promise<void> {
  if (safeWord !== null && normalizeSafeWord(safeWord) === '') {
    throw new ApiError(
      'validation',
      'Choose a word that can be said over the phone.',
      { field: 'safeWord' },
    );
  }
  const { locationId } = caller;
  const hash =
    safeWord &&
    (await hashSafeWord(safeWord, randomBytes(SALT_BYTES).toString('hex')));
  await runLocationTransaction(context, locationId, async (tx, now) => {
    await upsertSafeWordHash(tx, locationId, hash);
    await recordHistory(
      tx,
      caller,
      'monitoring',
      hash ? 'Set the safe word' : 'Removed the safe word',
      now,
    );
    tx.publish(locationChanged, { locationId, topics: ['monitoring'] });
  });
}

export async function verifySafeWord(
  { db }: Context,
  locationId: string,
  safeWord: string,
): Promise<boolean> {
  const storedHash = await findSafeWordHash(db, locationId);
  if (!storedHash) {
    throw new ApiError('conflict', 'This location has no safe word.');
  }
  const [, salt = ''] = storedHash.split(':');
  return timingSafeEqual(
    Buffer.from(await hashSafeWord(safeWord, salt)),
    Buffer.from(storedHash),
  );
}
