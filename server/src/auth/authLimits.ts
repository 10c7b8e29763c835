import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SIGN_IN_CODE_TTL_MINUTES,
} from '@lintel/domain';
import type { RateLimit } from '../core/rateLimiter';

export interface SignInAttempt {
  email: string;
  clientAddress: string;
}

interface SignInLimit extends RateLimit {
  getKey(attempt: SignInAttempt): string;
}

const getPairKey = ({ email, clientAddress }: SignInAttempt): string =>
  `${email} ${clientAddress}`;
const getClientKey = ({ clientAddress }: SignInAttempt): string =>
  clientAddress;
const getEmailKey = ({ email }: SignInAttempt): string => email;

const TOO_MANY_REQUESTS = { message: 'Too many codes were requested.' };
const TOO_MANY_GUESSES = {
  message: 'Too many wrong codes were entered.',
  advice: 'To sign in now, enter the long code at the end of the email.',
};

export const CODE_REQUEST_LIMITS: SignInLimit[] = [
  {
    name: 'codeRequestPair',
    getKey: getPairKey,
    maxCount: 10,
    windowMs: 15 * MINUTE_MS,
    ...TOO_MANY_REQUESTS,
  },
  {
    name: 'codeRequestClient',
    getKey: getClientKey,
    maxCount: 300,
    windowMs: HOUR_MS,
    ...TOO_MANY_REQUESTS,
  },
];

/** The window is shorter than a code's lifetime, so a mailbox that is at this limit holds valid codes. */
export const CODE_MAIL_LIMIT: RateLimit = {
  name: 'codeMail',
  maxCount: 10,
  windowMs: (SIGN_IN_CODE_TTL_MINUTES / 2) * MINUTE_MS,
  ...TOO_MANY_REQUESTS,
};

/** Checked in order, so that a single client is stopped before it can use up the e-mail address's own limit. */
export const CODE_GUESS_LIMITS: SignInLimit[] = [
  {
    name: 'codeGuessPair',
    getKey: getPairKey,
    maxCount: 5,
    windowMs: 15 * MINUTE_MS,
    ...TOO_MANY_GUESSES,
  },
  {
    name: 'codeGuessPairDaily',
    getKey: getPairKey,
    maxCount: 15,
    windowMs: DAY_MS,
    ...TOO_MANY_GUESSES,
  },
  {
    name: 'codeGuessClient',
    getKey: getClientKey,
    maxCount: 100,
    windowMs: HOUR_MS,
    ...TOO_MANY_GUESSES,
  },
  {
    name: 'codeGuessEmail',
    getKey: getEmailKey,
    maxCount: 40,
    windowMs: DAY_MS,
    ...TOO_MANY_GUESSES,
  },
];
