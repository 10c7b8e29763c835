import { randomUUID } from 'node:crypto';
import {
  BUILT_IN_MODE_KINDS,
  BUILT_IN_MODE_NAMES,
  type Location,
  type LocationInput,
  MAX_LOCATIONS_PER_OWNER,
  type Page,
} from '@lintel/domain';
import { normalizeTimeZone } from '@lintel/domain/scheduleTiming';
import type { LocationCaller, UserCaller } from '../access/callers';
import { requireNoOpenCase } from '../cases/deletionGuards';
import {
  accessGranted,
  accessRevoked,
  hubConfigChanged,
  locationChanged,
} from '../core/changes';
import type { Context } from '../core/context';
import type { Transaction } from '../core/db/database';
import { ApiError } from '../core/errors';
import { recordHistory } from '../history/historyService';
import { insertMembership } from '../members/memberQueries';
import { updateCurrentModes } from '../modes/armingQueries';
import { insertMode } from '../modes/modeQueries';
import { runScheduleEdit } from '../schedules/scheduleFiringService';
import {
  deleteLocations,
  insertLocation,
  lockOwnedLocations,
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

export function createLocation(
  { db, clock }: Context,
  caller: UserCaller,
  input: LocationInput,
): Promise<Location> {
  const { userId, email, displayName } = caller;
  const now = clock.now();
  const locationId = randomUUID();
  const disarmedModeId = randomUUID();
  return db.runTransaction(async tx => {
    if (
      (await lockOwnedLocations(tx, userId)).length >= MAX_LOCATIONS_PER_OWNER
    ) {
      throw new ApiError(
        'conflict',
        `An account can own at most ${MAX_LOCATIONS_PER_OWNER} locations.`,
      );
    }
    const timeZone = normalizeTimeZone(input.timeZone);
    await insertLocation(tx, {
      ...input,
      timeZone,
      id: locationId,
      ownerId: userId,
      currentModeId: disarmedModeId,
    });
    for (const kind of BUILT_IN_MODE_KINDS) {
      const id = kind === 'disarmed' ? disarmedModeId : randomUUID();
      await insertMode(tx, {
        id,
        locationId,
        kind,
        name: BUILT_IN_MODE_NAMES[kind],
      });
    }
    await updateCurrentModes(
      tx,
      [{ locationId, modeId: disarmedModeId }],
      'user',
      now,
    );
    await insertMembership(tx, {
      locationId,
      userId,
      email,
      role: 'owner',
    });
    await recordHistory(
      tx,
      { locationId, displayName },
      'location',
      `Created ${input.name}`,
      now,
    );
    tx.publish(accessGranted, { userId, locationId });
    return selectLocation(tx, { userId, locationId }, now);
  });
}

export async function editLocation(
  context: Context,
  caller: LocationCaller,
  input: LocationInput,
): Promise<Location> {
  const { locationId } = caller;
  // A new time zone moves the schedule's next occurrence.
  await runScheduleEdit(context, locationId, async (tx, now) => {
    await updateLocation(tx, locationId, {
      ...input,
      timeZone: normalizeTimeZone(input.timeZone),
    });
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
