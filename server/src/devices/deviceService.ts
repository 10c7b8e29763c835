import {
  type Device,
  type DeviceInput,
  getDefaultDeviceRule,
  MAX_DEVICES_PER_HUB,
  MAX_DEVICES_PER_LOCATION,
  type Mode,
  type Page,
} from '@lintel/domain';
import type { LocationCaller } from '../access/callers';
import { requireNoHeldEvents } from '../cases/deletionGuards';
import { hubConfigChanged, locationChanged } from '../core/changes';
import type { Context } from '../core/context';
import type { Transaction } from '../core/db/database';
import { ApiError, requireFound } from '../core/errors';
import { recordHistory } from '../history/historyService';
import { lockHubs } from '../hubs/hubQueries';
import { lockHubLocations } from '../locations/locationQueries';
import { runLocationTransaction } from '../locations/locationTransaction';
import {
  createImageUrlBuilder,
  type ImageUrlBuilder,
} from '../media/mediaUrls';
import { selectModes, upsertDeviceRules } from '../modes/modeQueries';
import {
  deleteDevice,
  type DeviceRow,
  findDevice,
  insertDevice,
  type NewDevice,
  selectHubDevices,
  selectLocationDevices,
  updateDevice,
} from './deviceQueries';
import { refreshDeviceConfigs } from './deviceStateService';

export function addSnapshotUrl(
  row: DeviceRow,
  buildImageUrl: ImageUrlBuilder,
): Device {
  return {
    ...row,
    snapshot: row.snapshot && {
      ...row.snapshot,
      url: buildImageUrl(row.snapshot.key),
    },
  };
}

function publishDeviceChange(tx: Transaction, locationId: string): void {
  tx.publish(locationChanged, {
    locationId,
    topics: ['locations', 'devices', 'events', 'hubs', 'monitoring'],
  });
}

function resetDeviceRules(
  tx: Transaction,
  modes: Mode[],
  device: Pick<Device, 'id' | 'type' | 'placement'>,
): Promise<void> {
  return upsertDeviceRules(
    tx,
    modes.map(mode => ({
      ...getDefaultDeviceRule(mode.kind, device),
      modeId: mode.id,
    })),
  );
}

async function getDevice(
  context: Context,
  caller: LocationCaller,
  deviceId: string,
): Promise<Device> {
  const row = requireFound(
    await findDevice(context.db, deviceId, context.clock.now()),
    'device',
  );
  return addSnapshotUrl(row, createImageUrlBuilder(context, caller.sessionId));
}

export async function listDevices(
  context: Context,
  caller: LocationCaller,
): Promise<Page<Device>> {
  const rows = await selectLocationDevices(
    context.db,
    caller.locationId,
    context.clock.now(),
  );
  const buildImageUrl = createImageUrlBuilder(context, caller.sessionId);
  return { items: rows.map(row => addSnapshotUrl(row, buildImageUrl)) };
}

/** The calling service has verified that `caller` may use `device.hubId`. */
export async function createDevice(
  context: Context,
  caller: LocationCaller,
  device: NewDevice,
): Promise<Device> {
  const { locationId } = caller;
  await runLocationTransaction(context, locationId, async (tx, now) => {
    if (
      (await selectLocationDevices(tx, locationId, now)).length >=
      MAX_DEVICES_PER_LOCATION
    ) {
      throw new ApiError(
        'conflict',
        `A location can have at most ${MAX_DEVICES_PER_LOCATION} devices.`,
      );
    }
    if (
      (await selectHubDevices(tx, device.hubId, now)).length >=
      MAX_DEVICES_PER_HUB
    ) {
      throw new ApiError(
        'conflict',
        `A hub can serve at most ${MAX_DEVICES_PER_HUB} devices.`,
      );
    }
    await insertDevice(tx, locationId, device, now);
    await resetDeviceRules(tx, await selectModes(tx, locationId), device);
    await refreshDeviceConfigs(tx, [locationId], now);
    await recordHistory(tx, caller, 'device', `Added ${device.name}`, now);
    publishDeviceChange(tx, locationId);
  });
  return getDevice(context, caller, device.id);
}

export async function editDevice(
  context: Context,
  caller: LocationCaller,
  deviceId: string,
  input: DeviceInput,
): Promise<Device> {
  const { locationId } = caller;
  await runLocationTransaction(context, locationId, async (tx, now) => {
    const stored = requireFound(await findDevice(tx, deviceId, now), 'device');
    await updateDevice(tx, deviceId, input);
    if (input.name !== stored.name) {
      await recordHistory(
        tx,
        caller,
        'device',
        `Renamed ${stored.name} to ${input.name}`,
        now,
      );
    }
    if (input.placement !== stored.placement) {
      const homeModes = (await selectModes(tx, locationId)).filter(
        mode => mode.kind === 'home',
      );
      await resetDeviceRules(tx, homeModes, { ...stored, ...input });
      await refreshDeviceConfigs(tx, [locationId], now);
      await recordHistory(
        tx,
        caller,
        'device',
        `Marked ${input.name} as ${input.placement}`,
        now,
      );
    }
    publishDeviceChange(tx, locationId);
  });
  return getDevice(context, caller, deviceId);
}

async function removeLockedDevice(
  tx: Transaction,
  device: DeviceRow,
  displayName: string,
  now: Date,
): Promise<void> {
  const { locationId, hubId } = device;
  await requireNoHeldEvents(tx, device);
  await deleteDevice(tx, device.id);
  await recordHistory(
    tx,
    { locationId, displayName },
    'deletion',
    `Removed ${device.name} and its events`,
    now,
  );
  tx.publish(hubConfigChanged, { hubId });
  publishDeviceChange(tx, locationId);
}

export function removeDevice(
  context: Context,
  caller: LocationCaller,
  deviceId: string,
): Promise<void> {
  return runLocationTransaction(context, caller.locationId, async (tx, now) => {
    const device = requireFound(await findDevice(tx, deviceId, now), 'device');
    await removeLockedDevice(tx, device, caller.displayName, now);
  });
}

export async function removeHubDevices(
  tx: Transaction,
  hubId: string,
  displayName: string,
  now: Date,
): Promise<void> {
  await lockHubLocations(tx, hubId);
  await lockHubs(tx, [hubId]);
  for (const device of await selectHubDevices(tx, hubId, now)) {
    await removeLockedDevice(tx, device, displayName, now);
  }
}
