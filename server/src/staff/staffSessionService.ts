import { addMilliseconds, HOUR_MS } from '@lintel/domain';
import type { SignInAttempt } from '../auth/authLimits';
import { composeCodeMail } from '../auth/codeMail';
import {
  createWrongCodeError,
  redeemCode,
  sendCode,
} from '../auth/codeService';
import { queueChanged } from '../cases/caseStepService';
import type { Context } from '../core/context';
import type { Mail } from '../core/mail';
import { generateToken, hashToken } from '../core/tokens';
import { findStaffByEmail } from './staffQueries';
import {
  deleteExpiredStaffSessions,
  deleteStaffSession,
  insertStaffSession,
  updateSessionDuty,
} from './staffSessionQueries';

const CODE_PURPOSE = 'staffSignInCode';
/** A 12-hour shift with its handover. */
const SESSION_DURATION_MS = 13 * HOUR_MS;

function composeNoAccountMail(email: string): Mail {
  return {
    to: email,
    subject: 'Signing in to the Lintel console',
    text: [
      'Someone asked to sign in to the Lintel monitoring console with this address, but it has no staff account.',
      'If that was you, ask an operator to add you. Otherwise you can ignore this email.',
    ].join('\n\n'),
  };
}

/** Every address gets a mail, so neither the answer nor its timing reveals who is on the staff. */
export async function sendStaffCode(
  context: Context,
  attempt: SignInAttempt,
): Promise<void> {
  const { email } = attempt;
  const staffMember = await findStaffByEmail(context.db, email);
  await sendCode(context, CODE_PURPOSE, attempt, codes =>
    staffMember
      ? composeCodeMail(email, 'Your Lintel console sign-in code', codes)
      : composeNoAccountMail(email),
  );
}

/** Returns the token of a new session for a staff member whose identity has been proven. */
export async function openStaffSession(
  { db, clock }: Context,
  staffId: string,
): Promise<string> {
  const now = clock.now();
  const token = generateToken();
  await insertStaffSession(
    db,
    {
      staffId,
      tokenHash: hashToken(token),
      expiresAt: addMilliseconds(now, SESSION_DURATION_MS),
    },
    now,
  );
  return token;
}

export async function verifyStaffCode(
  context: Context,
  attempt: SignInAttempt & { code: string },
): Promise<{ token: string }> {
  await redeemCode(context, CODE_PURPOSE, attempt);
  const staffMember = await findStaffByEmail(context.db, attempt.email);
  if (!staffMember) {
    throw createWrongCodeError();
  }
  return { token: await openStaffSession(context, staffMember.id) };
}

export async function setOnDuty(
  { db, bus }: Context,
  sessionId: string,
  onDuty: boolean,
): Promise<void> {
  await updateSessionDuty(db, sessionId, onDuty);
  bus.publish(queueChanged, null);
}

export async function signOutStaff(
  { db, bus }: Context,
  sessionId: string,
): Promise<void> {
  await deleteStaffSession(db, sessionId);
  bus.publish(queueChanged, null);
}

export function purgeStaffSessions({ db, clock }: Context): Promise<void> {
  return deleteExpiredStaffSessions(db, clock.now());
}
