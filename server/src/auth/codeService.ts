import { randomInt } from 'node:crypto';
import {
  addMilliseconds,
  MINUTE_MS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_TTL_MINUTES,
} from '@lintel/domain';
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
  deleteSignInCodes,
  insertSignInCode,
} from './authQueries';

/** `purpose` is part of the hash, so a household's code cannot open a staff session, nor the reverse. */
function hashCode(
  { signer }: Context,
  purpose: string,
  email: string,
  code: string,
): string {
  return signer.computeMac(purpose, `${email} ${code}`);
}

export function composeCodeMail(
  email: string,
  subject: string,
  code: string,
): Mail {
  return {
    to: email,
    subject,
    text: [
      `Your Lintel code is ${code}`,
      `It works once, for the next ${SIGN_IN_CODE_TTL_MINUTES} minutes. Nobody from Lintel will ask you for it.`,
      'If you did not ask for a code, you can ignore this email.',
    ].join('\n\n'),
  };
}

export function createWrongCodeError(): ApiError {
  return new ApiError(
    'invalidCredentials',
    'That code is wrong or has expired.',
    { field: 'code' },
  );
}

export async function sendCode(
  context: Context,
  purpose: string,
  attempt: SignInAttempt,
  composeMail: (code: string) => Mail,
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
  await insertSignInCode(
    db,
    email,
    hashCode(context, purpose, email, code),
    expiresAt,
  );
  try {
    await mailer.sendMail(composeMail(code));
  } catch (err) {
    logger.error({ err }, 'Could not send a sign-in code through SMTP_URL');
    throw new ApiError(
      'unavailable',
      'We could not send the email. Check the address and try again.',
    );
  }
}

/** Uses the code up. Throws unless it was sent to the address for `purpose`. */
export async function redeemCode(
  context: Context,
  purpose: string,
  attempt: SignInAttempt & { code: string },
): Promise<void> {
  const { db, clock, rateLimiter } = context;
  const { email, code } = attempt;
  // Counted before the check, so that parallel guesses cannot exceed the limit.
  for (const limit of CODE_GUESS_LIMITS) {
    await rateLimiter.consume(limit, limit.getKey(attempt));
  }
  const codeHash = hashCode(context, purpose, email, code);
  if (!(await consumeSignInCode(db, email, codeHash, clock.now()))) {
    throw createWrongCodeError();
  }
  await Promise.all([
    deleteSignInCodes(db, email),
    ...CODE_GUESS_LIMITS.map(limit =>
      rateLimiter.refund(limit, limit.getKey(attempt)),
    ),
  ]);
}
