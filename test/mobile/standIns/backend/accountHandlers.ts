import { createId } from '../fixtureBuilders';
import { type BackendState, SESSION, SIGN_IN_CODE } from '../fixtures';
import {
  appendItem,
  BackendError,
  removeById,
  type RouteHandlers,
} from './routeHandler';

function createChallenge() {
  return { challengeId: createId(), options: { challenge: 'challenge' } };
}

function createSignInResult({ user, locations }: BackendState) {
  return { token: SESSION.token, user, isNewUser: locations.length === 0 };
}

export const accountHandlers: RouteHandlers = {
  requestSignInCode() {},
  verifySignInCode({ body }, state) {
    if (body.code !== SIGN_IN_CODE) {
      throw new BackendError(
        'invalidCredentials',
        'That code is wrong or has expired.',
        'code',
      );
    }
    return createSignInResult(state);
  },
  startPasskeySignIn: createChallenge,
  verifyPasskeySignIn: (_request, state) => createSignInResult(state),
  signOut() {},

  getProfile: (_request, { user }) => user,
  updateProfile: ({ body }, { user }) => Object.assign(user, body),
  deleteAccount() {},

  listSessions: (_request, { sessions }) => ({ items: sessions }),
  revokeSession: ({ params }, { sessions }) =>
    removeById(sessions, params.sessionId),

  listPasskeys: (_request, { passkeys }) => ({ items: passkeys }),
  startPasskeyRegistration: createChallenge,
  createPasskey: ({ body }, { passkeys }) =>
    appendItem(passkeys, {
      id: createId(),
      name: body.name,
      createdAt: new Date().toISOString(),
      lastUsedAt: null,
    }),
  deletePasskey: ({ params }, { passkeys }) =>
    removeById(passkeys, params.passkeyId),

  getSubscription: (_request, { subscription }) => subscription,
  requestUpgrade: (_request, { subscription }) =>
    Object.assign(subscription, {
      upgradeRequestedAt: new Date().toISOString(),
    }),
  cancelSubscription: (_request, { subscription }) =>
    Object.assign(subscription, {
      cancelled: subscription.tier === 'paid',
      upgradeRequestedAt: null,
    }),
};
