import { randomUUID } from 'node:crypto';
import {
  BUILT_IN_MODE_KINDS,
  BUILT_IN_MODE_NAMES,
  type Location,
  MAX_LOCATIONS_PER_OWNER,
  type NewLocationInput,
} from '@lintel/domain';
import { normalizeTimeZone } from '@lintel/domain/scheduleTiming';
import type { UserCaller } from '../access/callers';
import { accessGranted } from '../core/changes';
import type { Context } from '../core/context';
import type { Transaction } from '../core/db/database';
import { ApiError } from '../core/errors';
import { recordHistory } from '../history/historyService';
import { insertMembership } from '../members/memberQueries';
import { updateCurrentModes } from '../modes/armingQueries';
import { insertMode } from '../modes/modeQueries';
import { lockSubscription } from '../plans/planQueries';
import {
  findLocationByIdempotencyKey,
  insertLocation,
  lockOwnedLocations,
  selectLocation,
} from './locationQueries';
import { editLocation } from './locationService';

async function addDisarmedLocation(
  tx: Transaction,
  { userId, email, displayName }: UserCaller,
  input: NewLocationInput,
  now: Date,
): Promise<string> {
  if (
    (await lockOwnedLocations(tx, userId)).length >= MAX_LOCATIONS_PER_OWNER
  ) {
    throw new ApiError(
      'conflict',
      `An account can own at most ${MAX_LOCATIONS_PER_OWNER} locations.`,
    );
  }
  const locationId = randomUUID();
  const disarmedModeId = randomUUID();
  await insertLocation(tx, {
    ...input,
    timeZone: normalizeTimeZone(input.timeZone),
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
  await insertMembership(tx, { locationId, userId, email, role: 'owner' });
  await recordHistory(
    tx,
    { locationId, displayName },
    'location',
    `Created ${input.name}`,
    now,
  );
  tx.publish(accessGranted, { userId, locationId });
  return locationId;
}

export async function createLocation(
  context: Context,
  caller: UserCaller,
  input: NewLocationInput,
): Promise<Location> {
  const { db, clock } = context;
  const { userId } = caller;
  const { idempotencyKey, ...details } = input;
  const { locationId, isRetry } = await db.runTransaction(async tx => {
    // Serializes the account's requests, also while it has no location to lock.
    await lockSubscription(tx, userId);
    const existing = await findLocationByIdempotencyKey(
      tx,
      userId,
      idempotencyKey,
    );
    return {
      locationId:
        existing?.id ??
        (await addDisarmedLocation(tx, caller, input, clock.now())),
      isRetry: existing !== null,
    };
  });
  // The user can have corrected the form between the attempts.
  return isRetry
    ? editLocation(context, { ...caller, locationId }, details)
    : selectLocation(db, { userId, locationId }, clock.now());
}
