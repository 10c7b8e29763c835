import type { ArmingResult } from '@lintel/domain';
import type { LocationCaller } from '../access/callers';
import { cancelAlarmOnDisarm } from '../cases/alarmService';
import { locationChanged } from '../core/changes';
import type { Context } from '../core/context';
import type { Transaction } from '../core/db/database';
import { readUntil } from '../core/db/readUntil';
import { ApiError, requireFound } from '../core/errors';
import { refreshDeviceConfigs } from '../devices/deviceStateService';
import {
  insertHistoryEntries,
  type NewHistoryEntry,
} from '../history/historyQueries';
import { runLocationTransaction } from '../locations/locationTransaction';
import {
  type ArmingState,
  findArmingState,
  updateCurrentModes,
} from './armingQueries';

const CONFIRMATION_TIMEOUT_MS = 2000;

/** Carries mode changes, made with `updateCurrentModes`, to the history, the hubs and the apps. */
export async function propagateModeChanges(
  tx: Transaction,
  changes: Omit<NewHistoryEntry, 'category'>[],
  now: Date,
): Promise<void> {
  const locationIds = changes.map(({ locationId }) => locationId);
  await Promise.all([
    insertHistoryEntries(
      tx,
      changes.map(change => ({ ...change, category: 'mode' })),
      now,
    ),
    refreshDeviceConfigs(tx, locationIds, now),
  ]);
  for (const locationId of locationIds) {
    tx.publish(locationChanged, {
      locationId,
      topics: ['locations', 'devices', 'history'],
    });
  }
}

/** Resolves when no online device is unconfirmed, or at the timeout. */
function waitForConfirmations(
  { db, bus }: Context,
  locationId: string,
): Promise<ArmingState> {
  return readUntil({
    subscribe: onChange =>
      bus.subscribe(locationChanged, change => {
        if (change.locationId === locationId) {
          onChange();
        }
      }),
    read: async () =>
      requireFound(await findArmingState(db, locationId), 'location'),
    isDone: ({ devices }) =>
      devices.every(device => device.confirmed || !device.online),
    timeoutMs: CONFIRMATION_TIMEOUT_MS,
  });
}

export async function setLocationMode(
  context: Context,
  caller: LocationCaller,
  modeId: string,
): Promise<ArmingResult> {
  const { locationId, displayName } = caller;
  await runLocationTransaction(context, locationId, async (tx, now) => {
    const [applied] = await updateCurrentModes(
      tx,
      [{ locationId, modeId }],
      'user',
      now,
    );
    const mode = requireFound(applied, 'mode');
    if (!mode.wasCurrent) {
      await propagateModeChanges(
        tx,
        [{ locationId, actorName: displayName, text: `Set ${mode.name}` }],
        now,
      );
    }
    if (mode.kind === 'disarmed') {
      await cancelAlarmOnDisarm(tx, caller, now);
    }
  });

  const { currentModeId, nextScheduledChange, devices } =
    await waitForConfirmations(context, locationId);
  if (currentModeId !== modeId) {
    throw new ApiError(
      'conflict',
      'The mode was changed again just now. Check it before you retry.',
    );
  }
  const listDevices = (
    matches: (device: (typeof devices)[number]) => boolean,
  ): ArmingResult['offlineDevices'] =>
    devices.filter(matches).map(({ id, name }) => ({ id, name }));
  return {
    locationId,
    modeId,
    confirmedDevices: listDevices(device => device.confirmed),
    unconfirmedDevices: listDevices(
      device => device.online && !device.confirmed,
    ),
    offlineDevices: listDevices(device => !device.online),
    nextScheduledChange,
  };
}
