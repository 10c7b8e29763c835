import {
  type Device,
  type HubCommand,
  type ParsedRouteRequest,
  type Routes,
  saveCameraCommand,
} from '@lintel/domain';
import type { LocationCaller, UserCaller } from '../access/callers';
import { locationChanged } from '../core/changes';
import { ApiError, requireFound } from '../core/errors';
import { findDevice } from '../devices/deviceQueries';
import { createDevice, editDevice } from '../devices/deviceService';
import { refreshDeviceConfigs } from '../devices/deviceStateService';
import { recordHistory } from '../history/historyService';
import { type HubHost, sendHubCommand } from '../hubs/hubCommandService';
import { runLocationTransaction } from '../locations/locationTransaction';
import { requireOwnedHub } from './hubOwnershipService';
import { updateCameraDescription } from './pairingQueries';

type NewDeviceInput = ParsedRouteRequest<Routes['createDevice']>['body'];

export async function sendOwnerCommand<Params, Result>(
  host: HubHost,
  caller: UserCaller,
  hubId: string,
  command: HubCommand<Params, Result>,
  params: Params,
): Promise<Result> {
  const { db, clock } = host.context;
  await requireOwnedHub(db, caller, hubId, clock.now());
  return sendHubCommand(host, hubId, command, params);
}

/** The probe's id becomes the device's, so a retry after a lost response adds no second device. */
export async function addDevice(
  host: HubHost,
  caller: LocationCaller,
  { probeId, ...input }: NewDeviceInput,
): Promise<Device> {
  const { context } = host;
  const existing = await findDevice(context.db, probeId, context.clock.now());
  if (existing?.locationId === caller.locationId) {
    return editDevice(context, caller, existing.id, input);
  }
  if (existing) {
    throw new ApiError('conflict', 'This camera is at another location.');
  }
  // The hub stores the connection first, so that no device ever exists without one.
  const description = await sendOwnerCommand(
    host,
    caller,
    input.hubId,
    saveCameraCommand,
    { probeId, deviceId: probeId },
  );
  return createDevice(context, caller, {
    ...description,
    ...input,
    id: probeId,
  });
}

export async function reconnectDevice(
  host: HubHost,
  caller: LocationCaller,
  deviceId: string,
  probeId: string,
): Promise<void> {
  const { context } = host;
  const { hubId, locationId, name } = requireFound(
    await findDevice(context.db, deviceId, context.clock.now()),
    'device',
  );
  const description = await sendOwnerCommand(
    host,
    caller,
    hubId,
    saveCameraCommand,
    { probeId, deviceId },
  );
  await runLocationTransaction(context, locationId, async (tx, now) => {
    await updateCameraDescription(tx, deviceId, description);
    await refreshDeviceConfigs(tx, [locationId], now);
    await recordHistory(tx, caller, 'device', `Reconnected ${name}`, now);
    tx.publish(locationChanged, { locationId, topics: ['devices', 'zones'] });
  });
}
