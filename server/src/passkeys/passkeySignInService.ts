import type {
  PasskeyChallenge,
  PasskeyResponse,
  SignInResult,
} from '@lintel/domain';
import {
  type AuthenticationResponseJSON,
  generateAuthenticationOptions,
  verifyAuthenticationResponse,
} from '@simplewebauthn/server';
import { signInUser } from '../accounts/sessionService';
import type { Context } from '../core/context';
import { ApiError } from '../core/errors';
import {
  CHALLENGE_LIMIT,
  redeemChallenge,
  storeChallenge,
} from './challengeService';
import { findCredential, updateCredentialUse } from './passkeyQueries';
import { getRelyingPartyId } from './relyingParty';

export async function startPasskeySignIn(
  context: Context,
  clientAddress: string,
): Promise<PasskeyChallenge> {
  await context.rateLimiter.consume(CHALLENGE_LIMIT, clientAddress);
  const options = await generateAuthenticationOptions({
    rpID: getRelyingPartyId(context.config),
    userVerification: 'required',
  });
  return storeChallenge(context, null, options);
}

export async function verifyPasskeySignIn(
  context: Context,
  input: PasskeyResponse & { phoneName: string },
): Promise<SignInResult> {
  const expectations = await redeemChallenge(context, null, input.challengeId);
  const credential = await findCredential(context.db, input.credential.id);
  const verification =
    credential &&
    (await verifyAuthenticationResponse({
      ...expectations,
      credential,
      // The library validates the structure and throws when it is malformed.
      response: input.credential as unknown as AuthenticationResponseJSON,
    }).catch(() => null));
  if (!credential || !verification?.verified) {
    throw new ApiError(
      'invalidCredentials',
      'That passkey was not recognised. Sign in with an emailed code instead.',
    );
  }
  await updateCredentialUse(
    context.db,
    credential.id,
    verification.authenticationInfo.newCounter,
    context.clock.now(),
  );
  return signInUser(context, credential.email, input.phoneName);
}
