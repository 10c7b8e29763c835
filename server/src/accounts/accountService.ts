import type { User } from '@lintel/domain';
import type { UserCaller } from '../access/callers';
import {
  accessRevoked,
  hubConfigChanged,
  locationChanged,
  userChanged,
} from '../core/changes';
import type { Context } from '../core/context';
import { ApiError } from '../core/errors';
import { removeHubDevices } from '../devices/deviceService';
import { recordHistory } from '../history/historyService';
import { lockHubs } from '../hubs/hubQueries';
import { lockLocations } from '../locations/locationQueries';
import { removeLocations } from '../locations/locationService';
import { transferHubs } from '../pairing/hubTransferService';
import { lockSubscription } from '../plans/planQueries';
import {
  deleteUser,
  findUserByEmail,
  selectAccountLocations,
  selectOwnedHubIds,
  updateDisplayName,
} from './accountQueries';

export async function getUserByEmail(
  { db }: Context,
  email: string,
): Promise<User> {
  const user = await findUserByEmail(db, email);
  if (!user) {
    throw new ApiError('notFound', `No account has the address ${email}.`);
  }
  return user;
}

export async function renameUser(
  { db, bus }: Context,
  userId: string,
  displayName: string,
): Promise<User> {
  const user = await updateDisplayName(db, userId, displayName);
  bus.publish(userChanged, { userId, topics: ['account'] });
  return user;
}

/** A hub that serves only another user's locations passes to that user. The others become unclaimed. */
export function deleteAccount(
  { db, clock }: Context,
  caller: UserCaller,
): Promise<void> {
  const { userId, displayName } = caller;
  const now = clock.now();
  return db.runTransaction(async tx => {
    await lockSubscription(tx, userId);
    const { ownedLocationIds, joinedLocationIds } =
      await selectAccountLocations(tx, userId);
    await lockLocations(tx, [...ownedLocationIds, ...joinedLocationIds]);
    for (const locationId of joinedLocationIds) {
      await transferHubs(tx, userId, locationId);
      await recordHistory(
        tx,
        { locationId, displayName },
        'member',
        'Deleted their account',
        now,
      );
      tx.publish(locationChanged, { locationId, topics: ['members'] });
    }
    const hubIds = await selectOwnedHubIds(tx, userId);
    await lockHubs(tx, hubIds);
    await removeLocations(tx, ownedLocationIds);
    for (const hubId of hubIds) {
      await removeHubDevices(tx, hubId, displayName, now);
      tx.publish(hubConfigChanged, { hubId });
    }
    await deleteUser(tx, userId);
    tx.publish(accessRevoked, { userId });
  });
}
