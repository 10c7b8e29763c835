import type { NewAlert } from '../alerts/outboxQueries';
import { enqueueAlerts } from '../alerts/outboxService';
import { userChanged } from '../core/changes';
import type { Transaction } from '../core/db/database';
import { lockMemberHubs, type MemberHub } from './hubTransferQueries';
import { updateHubOwner } from './pairingQueries';

/** Addresses whichever of the two users is left without control of the hub. */
function buildHubAlert(hub: MemberHub, userId: string): NewAlert {
  const alert = {
    category: 'account',
    collapseKey: `hubOwner:${hub.hubId}`,
    sound: true,
    target: { type: 'settings' },
  } as const;
  return hub.isShared
    ? {
        ...alert,
        userId: hub.creatorId,
        title: `${hub.memberName} still owns a hub at ${hub.locationName}`,
        body: 'It also serves another home, so they can still use it and remove its cameras. If the hub is yours, reset it and pair it again.',
      }
    : {
        ...alert,
        userId,
        title: `Your hub stays with ${hub.locationName}`,
        body: 'That household can still watch its cameras. To take the hub back, reset it and pair it again.',
      };
}

/**
 * Gives a departing owner's hubs to the location's creator. Otherwise they could still search the
 * home's network and remove its cameras with their events. The caller holds the location's lock.
 * Returns all their hubs at the location, including the shared ones, which stay theirs.
 */
export async function transferHubs(
  tx: Transaction,
  userId: string,
  locationId: string,
): Promise<MemberHub[]> {
  const hubs = await lockMemberHubs(tx, userId, locationId);
  for (const { hubId, creatorId } of hubs.filter(hub => !hub.isShared)) {
    await updateHubOwner(tx, hubId, creatorId);
    tx.publish(userChanged, { userId, topics: ['hubs'] });
    tx.publish(userChanged, { userId: creatorId, topics: ['hubs'] });
  }
  return hubs;
}

export function reportHubTransfers(
  tx: Transaction,
  userId: string,
  hubs: MemberHub[],
  now: Date,
): Promise<void> {
  return enqueueAlerts(
    tx,
    hubs.map(hub => buildHubAlert(hub, userId)),
    now,
  );
}
