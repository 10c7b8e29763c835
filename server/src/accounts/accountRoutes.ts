import { routes } from '@lintel/domain';
import type { FeatureHost } from '../featureHost';
import { deleteAccount, getUserByEmail, renameUser } from './accountService';
import { listSessions, revokeSession } from './sessionService';

export function registerAccounts({ context, handleRoute }: FeatureHost): void {
  handleRoute(routes.getProfile, ({ caller }) =>
    getUserByEmail(context, caller.email),
  );
  handleRoute(routes.updateProfile, ({ caller, body }) =>
    renameUser(context, caller.userId, body.displayName),
  );
  handleRoute(routes.deleteAccount, ({ caller }) =>
    deleteAccount(context, caller),
  );
  handleRoute(routes.listSessions, ({ caller }) =>
    listSessions(context, caller),
  );
  handleRoute(routes.revokeSession, ({ caller, params }) =>
    revokeSession(context, caller.userId, params.sessionId),
  );
  handleRoute(routes.signOut, ({ caller }) =>
    revokeSession(context, caller.userId, caller.sessionId),
  );
}
