import { randomUUID } from 'node:crypto';
import {
  type DeviceRule,
  getDefaultDeviceRule,
  MAX_MODES_PER_LOCATION,
  type Mode,
  type ModeInput,
} from '@lintel/domain';
import type { LocationCaller } from '../access/callers';
import { locationChanged } from '../core/changes';
import type { Context } from '../core/context';
import type { Transaction } from '../core/db/database';
import { ApiError, requireFound } from '../core/errors';
import { hasChanges } from '../core/hasChanges';
import { selectLocationDevices } from '../devices/deviceQueries';
import { refreshDeviceConfigs } from '../devices/deviceStateService';
import { recordHistory } from '../history/historyService';
import { runLocationTransaction } from '../locations/locationTransaction';
import {
  deleteMode,
  insertMode,
  selectModes,
  selectModeUsage,
  updateModeName,
  upsertDeviceRules,
} from './modeQueries';

function requireUniqueName(otherModes: Mode[], name: string): void {
  if (otherModes.some(mode => mode.name.toLowerCase() === name.toLowerCase())) {
    throw new ApiError('conflict', 'Another mode already has that name.', {
      field: 'name',
    });
  }
}

/** `baseRules` has one rule for each of the location's devices. */
function overrideRules(
  baseRules: DeviceRule[],
  overrides: DeviceRule[],
): DeviceRule[] {
  const rulesByDevice = new Map(baseRules.map(rule => [rule.deviceId, rule]));
  for (const rule of overrides) {
    requireFound(rulesByDevice.get(rule.deviceId), 'device');
    rulesByDevice.set(rule.deviceId, rule);
  }
  return [...rulesByDevice.values()];
}

async function saveDeviceRules(
  tx: Transaction,
  { id, locationId, deviceRules }: Mode,
  now: Date,
): Promise<void> {
  await upsertDeviceRules(
    tx,
    deviceRules.map(rule => ({ ...rule, modeId: id })),
  );
  await refreshDeviceConfigs(tx, [locationId], now);
  tx.publish(locationChanged, {
    locationId,
    topics: ['locations', 'devices', 'monitoring'],
  });
}

export function createMode(
  context: Context,
  caller: LocationCaller,
  input: ModeInput,
): Promise<Mode> {
  const { locationId } = caller;
  return runLocationTransaction(context, locationId, async (tx, now) => {
    const modes = await selectModes(tx, locationId);
    if (modes.length >= MAX_MODES_PER_LOCATION) {
      throw new ApiError(
        'conflict',
        `A location can have at most ${MAX_MODES_PER_LOCATION} modes.`,
      );
    }
    requireUniqueName(modes, input.name);
    const devices = await selectLocationDevices(tx, locationId, now);
    const defaultRules = devices.map(device =>
      getDefaultDeviceRule('custom', device),
    );
    const mode: Mode = {
      id: randomUUID(),
      locationId,
      name: input.name,
      kind: 'custom',
      deviceRules: overrideRules(defaultRules, input.deviceRules),
    };
    await insertMode(tx, mode);
    await saveDeviceRules(tx, mode, now);
    await recordHistory(
      tx,
      caller,
      'mode',
      `Created the mode ${mode.name}`,
      now,
    );
    return mode;
  });
}

export function editMode(
  context: Context,
  caller: LocationCaller,
  modeId: string,
  input: ModeInput,
): Promise<Mode> {
  return runLocationTransaction(context, caller.locationId, async (tx, now) => {
    const modes = await selectModes(tx, caller.locationId);
    const stored = requireFound(
      modes.find(({ id }) => id === modeId),
      'mode',
    );
    if (stored.kind !== 'custom' && input.name !== stored.name) {
      throw new ApiError('validation', 'Built-in modes cannot be renamed.', {
        field: 'name',
      });
    }
    requireUniqueName(
      modes.filter(other => other !== stored),
      input.name,
    );
    const mode = {
      ...stored,
      name: input.name,
      deviceRules: overrideRules(stored.deviceRules, input.deviceRules),
    };
    if (!hasChanges(stored, mode)) {
      return stored;
    }
    await updateModeName(tx, modeId, mode.name);
    await saveDeviceRules(tx, mode, now);
    await recordHistory(
      tx,
      caller,
      'mode',
      `Edited the mode ${mode.name}`,
      now,
    );
    return mode;
  });
}

export function removeMode(
  context: Context,
  caller: LocationCaller,
  modeId: string,
): Promise<void> {
  const { locationId } = caller;
  return runLocationTransaction(context, locationId, async (tx, now) => {
    const modes = await selectModes(tx, locationId);
    const mode = requireFound(
      modes.find(({ id }) => id === modeId),
      'mode',
    );
    if (mode.kind !== 'custom') {
      throw new ApiError('conflict', 'Built-in modes cannot be deleted.');
    }
    const { isActive, isScheduled } = await selectModeUsage(tx, mode);
    if (isActive) {
      throw new ApiError(
        'conflict',
        `${mode.name} is the current mode. Switch to another one first.`,
      );
    }
    if (isScheduled) {
      throw new ApiError(
        'conflict',
        `The schedule uses ${mode.name}. Change or delete those rules first.`,
      );
    }
    await deleteMode(tx, modeId);
    await recordHistory(
      tx,
      caller,
      'deletion',
      `Deleted the mode ${mode.name}`,
      now,
    );
    tx.publish(locationChanged, { locationId, topics: ['locations'] });
  });
}
