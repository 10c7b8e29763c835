import type {
  Page,
  Passkey,
  PasskeyChallenge,
  PasskeyResponse,
} from '@lintel/domain';
import {
  generateRegistrationOptions,
  type RegistrationResponseJSON,
  verifyRegistrationResponse,
} from '@simplewebauthn/server';
import type { UserCaller } from '../access/callers';
import { userChanged } from '../core/changes';
import type { Context } from '../core/context';
import { ApiError, requireFound } from '../core/errors';
import {
  CHALLENGE_LIMIT,
  redeemChallenge,
  storeChallenge,
} from './challengeService';
import {
  deletePasskey,
  insertPasskey,
  selectCredentialIds,
  selectPasskeys,
} from './passkeyQueries';
import { getRelyingPartyId } from './relyingParty';

const MAX_PASSKEYS_PER_USER = 20;

export async function listPasskeys(
  { db }: Context,
  userId: string,
): Promise<Page<Passkey>> {
  return { items: await selectPasskeys(db, userId) };
}

export async function startPasskeyRegistration(
  context: Context,
  caller: UserCaller,
): Promise<PasskeyChallenge> {
  await context.rateLimiter.consume(CHALLENGE_LIMIT, caller.userId);
  const excludeCredentials = await selectCredentialIds(
    context.db,
    caller.userId,
  );
  if (excludeCredentials.length >= MAX_PASSKEYS_PER_USER) {
    throw new ApiError(
      'conflict',
      `You can have at most ${MAX_PASSKEYS_PER_USER} passkeys. Remove one first.`,
    );
  }
  const options = await generateRegistrationOptions({
    rpName: 'Lintel',
    rpID: getRelyingPartyId(context.config),
    userID: Buffer.from(caller.userId),
    userName: caller.email,
    userDisplayName: caller.displayName,
    excludeCredentials,
    authenticatorSelection: {
      residentKey: 'required',
      userVerification: 'required',
    },
  });
  return storeChallenge(context, caller.userId, options);
}

export async function createPasskey(
  context: Context,
  userId: string,
  input: PasskeyResponse & { name: string },
): Promise<Passkey> {
  const verification = await verifyRegistrationResponse({
    ...(await redeemChallenge(context, userId, input.challengeId)),
    // The library validates the structure and throws when it is malformed.
    response: input.credential as unknown as RegistrationResponseJSON,
  }).catch(() => null);
  if (!verification?.verified) {
    throw new ApiError(
      'invalidCredentials',
      'That passkey could not be verified by this server.',
    );
  }
  const { credential } = verification.registrationInfo;
  const passkey = await insertPasskey(
    context.db,
    userId,
    input.name,
    credential,
    context.clock.now(),
  );
  if (!passkey) {
    throw new ApiError('conflict', 'That passkey has already been added.');
  }
  context.bus.publish(userChanged, { userId, topics: ['account'] });
  return passkey;
}

export async function removePasskey(
  { db, bus }: Context,
  userId: string,
  passkeyId: string,
): Promise<void> {
  requireFound(await deletePasskey(db, userId, passkeyId), 'passkey');
  bus.publish(userChanged, { userId, topics: ['account'] });
}
