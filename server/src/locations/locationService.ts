import type { Location, LocationInput, Page } from '@lintel/domain';
import { normalizeTimeZone } from '@lintel/domain/scheduleTiming';
import type { UserCaller } from '../access/callers';
import { requireNoOpenCase } from '../cases/deletionGuards';
import {
  accessRevoked,
  hubConfigChanged,
  locationChanged,
} from '../core/changes';
import type { Context } from '../core/context';
import type { Transaction } from '../core/db/database';
import { hasChanges } from '../core/hasChanges';
import { recordHistory } from '../history/historyService';
import { runScheduleEdit } from '../schedules/scheduleFiringService';
import {
  deleteLocations,
  selectLocation,
  selectLocations,
  updateLocation,
} from './locationQueries';
import { runLocationTransaction } from './locationTransaction';

export async function listLocations(
  { db, clock }: Context,
  userId: string,
): Promise<Page<Location>> {
  return { items: await selectLocations(db, userId, clock.now()) };
}

export async function editLocation(
  context: Context,
  caller: UserCaller & { locationId: string },
  input: LocationInput,
): Promise<Location> {
  const { locationId } = caller;
  const details = { ...input, timeZone: normalizeTimeZone(input.timeZone) };
  // A new time zone moves the schedule's next occurrence.
  await runScheduleEdit(context, locationId, async (tx, now) => {
    if (!hasChanges(await selectLocation(tx, caller, now), details)) {
      return;
    }
    await updateLocation(tx, locationId, details);
    await recordHistory(
      tx,
      caller,
      'location',
      `Edited the details of ${input.name}`,
      now,
    );
    tx.publish(locationChanged, {
      locationId,
      topics: ['events', 'monitoring'],
    });
  });
  return selectLocation(context.db, caller, context.clock.now());
}

/** The caller holds the locations' locks. */
export async function removeLocations(
  tx: Transaction,
  locationIds: string[],
): Promise<void> {
  await requireNoOpenCase(tx, locationIds);
  for (const { locationId, userIds, hubIds } of await deleteLocations(
    tx,
    locationIds,
  )) {
    userIds.forEach(userId =>
      tx.publish(accessRevoked, { userId, locationId }),
    );
    hubIds.forEach(hubId => tx.publish(hubConfigChanged, { hubId }));
  }
}

export function removeLocation(
  context: Context,
  locationId: string,
): Promise<void> {
  return runLocationTransaction(context, locationId, tx =>
    removeLocations(tx, [locationId]),
  );
}
