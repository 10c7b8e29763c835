import { isAgentGrantValid } from '../cases/videoAccessQueries';
import type { Context } from '../core/context';
import { hasDeviceAccess } from './liveQueries';

const CHECK_INTERVAL_MS = 1000;
const MAX_PENDING_CHECK_COUNT = 3;

type GrantCheck = (
  context: Context,
  grantId: string,
  deviceId: string,
) => Promise<boolean>;

/** For each kind of viewer, the check of its `grantId`. */
const GRANT_CHECKS = {
  member: ({ db }, sessionId, deviceId) =>
    hasDeviceAccess(db, sessionId, deviceId),
  agent: ({ db, clock }, grantId, deviceId) =>
    isAgentGrantValid(db, grantId, deviceId, clock.now()),
} satisfies Record<string, GrantCheck>;

/** Names the stored row that allows a viewer to watch a device. */
export interface LiveGrant {
  kind: keyof typeof GRANT_CHECKS;
  grantId: string;
  deviceId: string;
}

export function isGrantValid(
  context: Context,
  { kind, grantId, deviceId }: LiveGrant,
): Promise<boolean> {
  return GRANT_CHECKS[kind](context, grantId, deviceId);
}

/**
 * Calls `onRevoked` when the grant is no longer valid or cannot be checked. It polls, because
 * a notification can be lost. Returns a function that stops watching.
 */
export function watchGrant(
  context: Context,
  grant: LiveGrant,
  onRevoked: () => void,
): () => void {
  let pendingCheckCount = 0;

  async function checkGrant(): Promise<void> {
    const isValid =
      ++pendingCheckCount <= MAX_PENDING_CHECK_COUNT &&
      (await isGrantValid(context, grant).catch(() => false));
    pendingCheckCount--;
    if (!isValid) {
      onRevoked();
    }
  }

  const timer = setInterval(() => void checkGrant(), CHECK_INTERVAL_MS);
  return () => clearInterval(timer);
}
