import type { AppConnection } from '../apps/appConnection';
import { locationChanged } from '../core/changes';
import type { Context } from '../core/context';
import { defineChannel } from '../core/db/bus';
import { createNotFoundError, requireFound } from '../core/errors';
import { findDevice } from '../devices/deviceQueries';
import { findHubEventMedia } from './clipQueries';
import { storeFile } from './fileService';
import { replaceSnapshot, replaceThumbnail } from './imageQueries';
import { buildSnapshotKey } from './mediaKeys';
import { createImageUrlBuilder } from './mediaUrls';
import { consumeUploadQuota } from './uploadQuotaService';

interface StoredSnapshot {
  locationId: string;
  deviceId: string;
  key: string;
  takenAt: string;
}

export const snapshotStored = defineChannel<StoredSnapshot>('snapshotStored');

export async function storeSnapshot(
  context: Context,
  hubId: string,
  deviceId: string,
  jpeg: Buffer,
): Promise<void> {
  const now = context.clock.now();
  const device = await findDevice(context.db, deviceId, now);
  if (device?.hubId !== hubId) {
    throw createNotFoundError('device');
  }
  const { locationId } = device;
  const key = buildSnapshotKey(deviceId, now);
  await storeFile(context, { kind: 'snapshot', id: deviceId }, jpeg, tx => {
    tx.publish(snapshotStored, {
      locationId,
      deviceId,
      key,
      takenAt: now.toISOString(),
    });
    return replaceSnapshot(tx, deviceId, key, now);
  });
}

export function sendSnapshot(
  context: Context,
  connections: AppConnection[],
  { deviceId, key, takenAt }: StoredSnapshot,
): void {
  for (const connection of connections) {
    if (connection.isForeground) {
      const url = createImageUrlBuilder(
        context,
        connection.caller.sessionId,
      )(key);
      connection.sendMessage({
        type: 'snapshot',
        deviceId,
        snapshot: { key, url, takenAt },
      });
    }
  }
}

export async function storeThumbnail(
  context: Context,
  hubId: string,
  eventId: string,
  jpeg: Buffer,
): Promise<void> {
  const media = requireFound(
    await findHubEventMedia(context.db, hubId, eventId),
    'event',
  );
  const { locationId } = media;
  await consumeUploadQuota(context, media, jpeg.length);
  await storeFile(context, { kind: 'thumbnail', id: eventId }, jpeg, tx => {
    tx.publish(locationChanged, { locationId, topics: ['events'] });
    return replaceThumbnail(tx, eventId);
  });
}
