import { randomInt } from 'node:crypto';
import {
  addMilliseconds,
  LONG_SIGN_IN_CODE_LENGTH,
  MINUTE_MS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_TTL_MINUTES,
} from '@lintel/domain';
import type { Context } from '../core/context';
import { ApiError } from '../core/errors';
import type { Mail } from '../core/mail';
import {
  CODE_GUESS_LIMITS,
  CODE_MAIL_LIMIT,
  CODE_REQUEST_LIMITS,
  type SignInAttempt,
} from './authLimits';
import {
  consumeSignInCode,
  deleteSignInCodes,
  insertSignInCodes,
} from './authQueries';
import type { MailedCodes } from './codeMail';

const CODE_PURPOSES = ['signInCode', 'staffSignInCode'] as const;
type CodePurpose = (typeof CODE_PURPOSES)[number];

function generateDigits(length: number): string {
  return Array.from({ length }, () => randomInt(10)).join('');
}

/** `purpose` is part of the hash, so a household's code cannot open a staff session, nor the reverse. */
function hashCode(
  { signer }: Context,
  purpose: CodePurpose,
  email: string,
  code: string,
): string {
  return signer.computeMac(purpose, `${email} ${code}`);
}

function getMailLimitKey(purpose: CodePurpose, email: string): string {
  return `${purpose} ${email}`;
}

export function createWrongCodeError(): ApiError {
  return new ApiError(
    'invalidCredentials',
    'That code is wrong or has expired.',
    { field: 'code' },
  );
}

/** Resolves once the mailbox holds a valid code for `purpose`. */
export async function sendCode(
  context: Context,
  purpose: CodePurpose,
  attempt: SignInAttempt,
  composeMail: (codes: MailedCodes) => Mail,
): Promise<void> {
  const { db, clock, mailer, rateLimiter, logger } = context;
  const { email } = attempt;
  for (const limit of CODE_REQUEST_LIMITS) {
    await rateLimiter.consume(limit, limit.getKey(attempt));
  }
  // A refusal would let strangers' requests block the sign-in. The owner can use the codes that they caused.
  const mailLimitKey = getMailLimitKey(purpose, email);
  if (!(await rateLimiter.tryConsume(CODE_MAIL_LIMIT, mailLimitKey))) {
    return;
  }

  const codes = {
    code: generateDigits(SIGN_IN_CODE_LENGTH),
    longCode: generateDigits(LONG_SIGN_IN_CODE_LENGTH),
  };
  await insertSignInCodes(
    db,
    email,
    Object.values(codes).map(code => hashCode(context, purpose, email, code)),
    addMilliseconds(clock.now(), SIGN_IN_CODE_TTL_MINUTES * MINUTE_MS),
  );
  try {
    await mailer.sendMail(composeMail(codes));
  } catch (err) {
    logger.error({ err }, 'Could not send a sign-in code through SMTP_URL');
    await rateLimiter.refund(CODE_MAIL_LIMIT, mailLimitKey);
    throw new ApiError(
      'unavailable',
      'We could not send the email. Check the address and try again.',
    );
  }
}

/** Uses up all the address's codes. Throws unless `attempt.code` was sent to it for `purpose`. */
export async function redeemCode(
  context: Context,
  purpose: CodePurpose,
  attempt: SignInAttempt & { code: string },
): Promise<void> {
  const { db, clock, rateLimiter } = context;
  const { email, code } = attempt;
  // Strangers could use up any limit, so the long code has none.
  const guessLimits =
    code.length === LONG_SIGN_IN_CODE_LENGTH ? [] : CODE_GUESS_LIMITS;

  // Counted before the check, so that parallel guesses cannot exceed the limit.
  for (const limit of guessLimits) {
    await rateLimiter.consume(limit, limit.getKey(attempt));
  }
  const codeHash = hashCode(context, purpose, email, code);
  if (!(await consumeSignInCode(db, email, codeHash, clock.now()))) {
    throw createWrongCodeError();
  }
  await deleteSignInCodes(db, email);
  await Promise.all([
    ...guessLimits.map(limit =>
      rateLimiter.refund(limit, limit.getKey(attempt)),
    ),
    // The mailbox no longer holds a valid code, so the next request must send one.
    ...CODE_PURPOSES.map(anyPurpose =>
      rateLimiter.reset(CODE_MAIL_LIMIT, getMailLimitKey(anyPurpose, email)),
    ),
  ]);
}
