import type { SignInResult } from '@lintel/domain';
import { signInUser } from '../accounts/sessionService';
import type { Context } from '../core/context';
import type { SignInAttempt } from './authLimits';
import { deleteExpiredSignInCodes } from './authQueries';
import { composeCodeMail } from './codeMail';
import { redeemCode, sendCode } from './codeService';

const CODE_PURPOSE = 'signInCode';

export function sendSignInCode(
  context: Context,
  attempt: SignInAttempt,
): Promise<void> {
  return sendCode(context, CODE_PURPOSE, attempt, codes =>
    composeCodeMail(attempt.email, 'Your Lintel sign-in code', codes),
  );
}

export async function verifySignInCode(
  context: Context,
  attempt: SignInAttempt & { code: string; phoneName: string },
): Promise<SignInResult> {
  await redeemCode(context, CODE_PURPOSE, attempt);
  return signInUser(context, attempt.email, attempt.phoneName);
}

export function purgeSignInCodes({ db, clock }: Context): Promise<void> {
  return deleteExpiredSignInCodes(db, clock.now());
}
