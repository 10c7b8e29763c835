import { addMilliseconds, DAY_MS } from '@lintel/domain';
import type { AlertContent } from '../alerts/outboxQueries';
import { enqueueAlerts } from '../alerts/outboxService';
import type { Context } from '../core/context';
import { ApiError } from '../core/errors';
import { StorageFullError } from '../core/storage/storage';
import { claimStorageFullAlerts } from './storageFullQueries';

const ALERT_INTERVAL_MS = DAY_MS;

const STORAGE_FULL_ALERT: AlertContent = {
  category: 'health',
  title: 'Video storage is full',
  body: 'New clips wait on your hub until there is room. Alerts, arming and Emergency still work. Tell whoever runs your Lintel server.',
  collapseKey: 'storageFull',
  sound: true,
  target: { type: 'settings' },
};

/** Awaits a hub's upload. If storage is full, alerts the owners and fails with `storageFull`. */
export async function reportFullStorage(
  { db, clock, logger }: Context,
  hubId: string,
  upload: Promise<void>,
): Promise<void> {
  try {
    await upload;
  } catch (err) {
    if (!(err instanceof StorageFullError)) {
      throw err;
    }
    logger.error({ err }, 'Media storage is full');
    const now = clock.now();
    await db.runTransaction(async tx => {
      const owners = await claimStorageFullAlerts(
        tx,
        hubId,
        addMilliseconds(now, -ALERT_INTERVAL_MS),
        now,
      );
      await enqueueAlerts(
        tx,
        owners.map(owner => ({ ...owner, ...STORAGE_FULL_ALERT })),
        now,
      );
    });
    throw new ApiError('storageFull', "The server's video storage is full.");
  }
}
