import { DAY_MS, HOUR_MS, MINUTE_MS } from '@lintel/domain';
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

const TOO_MANY_REQUESTS = 'Too many codes were requested.';
const TOO_MANY_GUESSES = 'Too many wrong codes were entered.';

// Each list is checked in order and ends with the e-mail address's own limit,
// so that a single client is stopped before it can use that one up.

export const CODE_REQUEST_LIMITS: SignInLimit[] = [
  {
    name: 'codeRequestPair',
    getKey: getPairKey,
    maxCount: 10,
    windowMs: 15 * MINUTE_MS,
    message: TOO_MANY_REQUESTS,
  },
  {
    name: 'codeRequestClient',
    getKey: getClientKey,
    maxCount: 300,
    windowMs: HOUR_MS,
    message: TOO_MANY_REQUESTS,
  },
  {
    name: 'codeRequestEmail',
    getKey: getEmailKey,
    maxCount: 25,
    windowMs: 15 * MINUTE_MS,
    message: TOO_MANY_REQUESTS,
  },
];

export const CODE_GUESS_LIMITS: SignInLimit[] = [
  {
    name: 'codeGuessPair',
    getKey: getPairKey,
    maxCount: 5,
    windowMs: 15 * MINUTE_MS,
    message: TOO_MANY_GUESSES,
  },
  {
    name: 'codeGuessPairDaily',
    getKey: getPairKey,
    maxCount: 15,
    windowMs: DAY_MS,
    message: TOO_MANY_GUESSES,
  },
  {
    name: 'codeGuessClient',
    getKey: getClientKey,
    maxCount: 100,
    windowMs: HOUR_MS,
    message: TOO_MANY_GUESSES,
  },
  {
    name: 'codeGuessEmail',
    getKey: getEmailKey,
    maxCount: 40,
    windowMs: DAY_MS,
    message: TOO_MANY_GUESSES,
  },
];
