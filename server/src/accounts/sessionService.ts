import {
  MAX_DISPLAY_NAME_LENGTH,
  type Page,
  type Session,
  type SignInResult,
} from '@lintel/domain';
import type { UserCaller } from '../access/callers';
import { accessRevoked, userChanged } from '../core/changes';
import type { Context } from '../core/context';
import { requireFound } from '../core/errors';
import { generateToken, hashToken } from '../core/tokens';
import { startTrial } from '../plans/planService';
import { findUserByEmail, insertUser } from './accountQueries';
import { deleteSession, insertSession, selectSessions } from './sessionQueries';

/** Opens a session for an address whose control has been proven, creating the account if it is new. */
export function signInUser(
  { db, clock, config }: Context,
  email: string,
  phoneName: string,
): Promise<SignInResult> {
  const now = clock.now();
  const displayName = email
    .replace(/@.*/, '')
    .slice(0, MAX_DISPLAY_NAME_LENGTH);
  return db.runTransaction(async tx => {
    const newUser = await insertUser(tx, email, displayName, now);
    if (newUser) {
      await startTrial(tx, newUser.id, config.TRIAL_DAYS, now);
    }
    const user =
      newUser ?? requireFound(await findUserByEmail(tx, email), 'account');
    const token = generateToken();
    await insertSession(tx, user.id, hashToken(token), phoneName, now);
    tx.publish(userChanged, { userId: user.id, topics: ['account'] });
    return { token, user, isNewUser: newUser !== null };
  });
}

export async function listSessions(
  { db }: Context,
  caller: UserCaller,
): Promise<Page<Session>> {
  return { items: await selectSessions(db, caller) };
}

export function revokeSession(
  { db }: Context,
  userId: string,
  sessionId: string,
): Promise<void> {
  return db.runTransaction(async tx => {
    requireFound(await deleteSession(tx, userId, sessionId), 'phone');
    tx.publish(accessRevoked, { userId, sessionId });
    tx.publish(userChanged, { userId, topics: ['account'] });
  });
}
