import { type Hub, MAX_HUBS_PER_OWNER, type Page } from '@lintel/domain';
import type { UserCaller } from '../access/callers';
import { hubConfigChanged, userChanged } from '../core/changes';
import type { Context } from '../core/context';
import type { Queryable, Transaction } from '../core/db/database';
import { ApiError, requireFound } from '../core/errors';
import { hashToken } from '../core/tokens';
import { removeHubDevices } from '../devices/deviceService';
import {
  findOwnedHub,
  lockHubByClaimToken,
  selectOwnedHubs,
  updateHubOwner,
} from './pairingQueries';

function publishOwnerChange(
  tx: Transaction,
  hubId: string,
  userId: string,
): void {
  tx.publish(hubConfigChanged, { hubId });
  tx.publish(userChanged, { userId, topics: ['hubs'] });
}

export async function requireOwnedHub(
  db: Queryable,
  { userId }: UserCaller,
  hubId: string,
  now: Date,
): Promise<Hub> {
  return requireFound(await findOwnedHub(db, userId, hubId, now), 'hub');
}

export async function listHubs(
  { db, clock }: Context,
  { userId }: UserCaller,
): Promise<Page<Hub>> {
  return { items: await selectOwnedHubs(db, userId, clock.now()) };
}

/** Needs no limit on guesses, because the token is derived from 128 random bits. */
export function claimHub(
  { db, clock }: Context,
  caller: UserCaller,
  claimToken: string,
): Promise<Hub> {
  const { userId } = caller;
  const now = clock.now();
  return db.runTransaction(async tx => {
    const hub = await lockHubByClaimToken(tx, hashToken(claimToken));
    if (!hub) {
      throw new ApiError('notFound', 'No hub with that code is online yet.');
    }
    if (hub.ownerId === null) {
      if (
        (await selectOwnedHubs(tx, userId, now)).length >= MAX_HUBS_PER_OWNER
      ) {
        throw new ApiError(
          'conflict',
          `An account can have at most ${MAX_HUBS_PER_OWNER} hubs.`,
        );
      }
      // A device that was added during the release would keep the former owner's access.
      await removeHubDevices(tx, hub.id, 'Lintel', now);
      await updateHubOwner(tx, hub.id, userId);
      publishOwnerChange(tx, hub.id, userId);
    } else if (hub.ownerId !== userId) {
      throw new ApiError(
        'conflict',
        'This hub belongs to another account. Ask its owner to remove it, or reset the hub.',
      );
    }
    return requireOwnedHub(tx, caller, hub.id, now);
  });
}

export function releaseHub(
  { db, clock }: Context,
  caller: UserCaller,
  hubId: string,
): Promise<void> {
  const now = clock.now();
  return db.runTransaction(async tx => {
    await requireOwnedHub(tx, caller, hubId, now);
    await removeHubDevices(tx, hubId, caller.displayName, now);
    await updateHubOwner(tx, hubId, null);
    publishOwnerChange(tx, hubId, caller.userId);
  });
}
