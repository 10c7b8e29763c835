import { randomInt } from 'node:crypto';
import {
  addMilliseconds,
  MINUTE_MS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_TTL_MINUTES,
  type SignInResult,
} from '@lintel/domain';
import { signInUser } from '../accounts/sessionService';
import type { Context } from '../core/context';
import { ApiError } from '../core/errors';
import type { Mail } from '../core/mail';
import {
  CODE_GUESS_LIMITS,
  CODE_REQUEST_LIMITS,
  type SignInAttempt,
} from './authLimits';
import {
  consumeSignInCode,
  deleteExpiredSignInCodes,
  deleteSignInCodes,
  insertSignInCode,
} from './authQueries';

function hashCode({ signer }: Context, email: string, code: string): string {
  return signer.computeMac('signInCode', `${email} ${code}`);
}

function composeCodeMail(email: string, code: string): Mail {
  return {
    to: email,
    subject: 'Your Lintel sign-in code',
    text: [
      `Your Lintel code is ${code}`,
      `It works once, for the next ${SIGN_IN_CODE_TTL_MINUTES} minutes. Nobody from Lintel will ask you for it.`,
      'If you did not ask for a code, you can ignore this email.',
    ].join('\n\n'),
  };
}

export async function sendSignInCode(
  context: Context,
  attempt: SignInAttempt,
): Promise<void> {
  const { db, clock, mailer, rateLimiter, logger } = context;
  for (const limit of CODE_REQUEST_LIMITS) {
    await rateLimiter.consume(limit, limit.getKey(attempt));
  }
  const { email } = attempt;
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0',
  );
  const expiresAt = addMilliseconds(
    clock.now(),
    SIGN_IN_CODE_TTL_MINUTES * MINUTE_MS,
  );
  await insertSignInCode(db, email, hashCode(context, email, code), expiresAt);
  try {
    await mailer.sendMail(composeCodeMail(email, code));
  } catch (err) {
    logger.error({ err }, 'Could not send a sign-in code through SMTP_URL');
    throw new ApiError(
      'unavailable',
      'We could not send the email. Check the address and try again.',
    );
  }
}

export async function verifySignInCode(
  context: Context,
  attempt: SignInAttempt & { code: string; phoneName: string },
): Promise<SignInResult> {
  const { db, clock, rateLimiter } = context;
  const { email, code, phoneName } = attempt;
  // Counted before the check, so that parallel guesses cannot exceed the limit.
  for (const limit of CODE_GUESS_LIMITS) {
    await rateLimiter.consume(limit, limit.getKey(attempt));
  }
  if (
    !(await consumeSignInCode(
      db,
      email,
      hashCode(context, email, code),
      clock.now(),
    ))
  ) {
    throw new ApiError(
      'invalidCredentials',
      'That code is wrong or has expired.',
      { field: 'code' },
    );
  }
  await Promise.all([
    deleteSignInCodes(db, email),
    ...CODE_GUESS_LIMITS.map(limit =>
      rateLimiter.refund(limit, limit.getKey(attempt)),
    ),
  ]);
  return signInUser(context, email, phoneName);
}

export function purgeSignInCodes({ db, clock }: Context): Promise<void> {
  return deleteExpiredSignInCodes(db, clock.now());
}
