import { randomUUID } from 'node:crypto';
import type { ActivityZone, Page, ZoneInput } from '@lintel/domain';
import type { LocationCaller } from '../access/callers';
import { locationChanged } from '../core/changes';
import type { Context } from '../core/context';
import { ApiError, requireFound } from '../core/errors';
import { hasChanges } from '../core/hasChanges';
import { findDevice } from '../devices/deviceQueries';
import { refreshDeviceConfigs } from '../devices/deviceStateService';
import { recordHistory } from '../history/historyService';
import { runLocationTransaction } from '../locations/locationTransaction';
import { overwriteZones, selectZones } from './zoneQueries';

export async function listZones(
  { db }: Context,
  deviceId: string,
): Promise<Page<ActivityZone>> {
  return { items: await selectZones(db, deviceId) };
}

/** A retried request lacks the ids that its first attempt gave to new zones. */
function areZonesStored(
  storedZones: ActivityZone[],
  inputs: ZoneInput[],
): boolean {
  return (
    storedZones.length === inputs.length &&
    storedZones.every((zone, index) => !hasChanges(zone, inputs[index] ?? {}))
  );
}

export async function replaceZones(
  context: Context,
  caller: LocationCaller,
  deviceId: string,
  inputs: ZoneInput[],
): Promise<Page<ActivityZone>> {
  const { locationId } = caller;
  const zones = inputs.map(input => ({
    ...input,
    id: input.id ?? randomUUID(),
    deviceId,
  }));
  if (new Set(zones.map(zone => zone.id)).size < zones.length) {
    throw new ApiError('validation', 'List each zone once.', {
      field: 'zones',
    });
  }
  return runLocationTransaction(context, locationId, async (tx, now) => {
    const device = requireFound(await findDevice(tx, deviceId, now), 'device');
    if (!device.supportsZones) {
      throw new ApiError(
        'unprocessable',
        `${device.name} does not support activity zones.`,
      );
    }
    const storedZones = await selectZones(tx, deviceId);
    if (areZonesStored(storedZones, inputs)) {
      return { items: storedZones };
    }
    await overwriteZones(tx, deviceId, zones);
    await refreshDeviceConfigs(tx, [locationId], now);
    await recordHistory(
      tx,
      caller,
      'device',
      `Changed the activity zones of ${device.name}`,
      now,
    );
    tx.publish(locationChanged, { locationId, topics: ['zones', 'devices'] });
    return { items: zones };
  });
}
