import {
  addMilliseconds,
  MINUTE_MS,
  type PasskeyChallenge,
} from '@lintel/domain';
import type { Context } from '../core/context';
import { ApiError } from '../core/errors';
import {
  consumeChallenge,
  deleteExpiredChallenges,
  insertChallenge,
} from './passkeyQueries';
import { getRelyingPartyId, listExpectedOrigins } from './relyingParty';

const CHALLENGE_TTL_MS = 5 * MINUTE_MS;

export const CHALLENGE_LIMIT = {
  name: 'passkeyChallenge',
  maxCount: 100,
  windowMs: 15 * MINUTE_MS,
  message: 'There were too many passkey attempts.',
};

interface Expectations {
  expectedChallenge: string;
  expectedOrigin: string[];
  expectedRPID: string;
}

export async function storeChallenge(
  { db, clock }: Context,
  userId: string | null,
  options: { challenge: string },
): Promise<PasskeyChallenge> {
  const { id } = await insertChallenge(
    db,
    userId,
    options.challenge,
    addMilliseconds(clock.now(), CHALLENGE_TTL_MS),
  );
  return { challengeId: id, options: { ...options } };
}

/** A challenge can be redeemed once. Returns what the authenticator's response must match. */
export async function redeemChallenge(
  { db, clock, config }: Context,
  userId: string | null,
  challengeId: string,
): Promise<Expectations> {
  const row = await consumeChallenge(db, challengeId, userId, clock.now());
  if (!row) {
    throw new ApiError(
      'invalidCredentials',
      'That passkey request has expired. Try again.',
    );
  }
  return {
    expectedChallenge: row.challenge,
    expectedOrigin: listExpectedOrigins(config),
    expectedRPID: getRelyingPartyId(config),
  };
}

export function purgeChallenges({ db, clock }: Context): Promise<void> {
  return deleteExpiredChallenges(db, clock.now());
}
