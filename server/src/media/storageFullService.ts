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

const QUOTA_ALERT: AlertContent = {
  ...STORAGE_FULL_ALERT,
  title: 'Daily video limit reached',
  body: 'Some new clips wait on your hub for up to a day. Alerts, arming and Emergency still work. Whoever runs your Lintel server can raise the limit.',
};

function alertOwners(
  { db, clock }: Context,
  hubId: string,
  alert: AlertContent,
): Promise<void> {
  const now = clock.now();
  return db.runTransaction(async tx => {
    const owners = await claimStorageFullAlerts(
      tx,
      hubId,
      addMilliseconds(now, -ALERT_INTERVAL_MS),
      now,
    );
    await enqueueAlerts(
      tx,
      owners.map(owner => ({ ...owner, ...alert })),
      now,
    );
  });
}

/** Awaits a hub's upload, and alerts the owners if storage is full or their quota is used up. */
export async function reportFullStorage(
  context: Context,
  hubId: string,
  upload: Promise<void>,
): Promise<void> {
  try {
    await upload;
  } catch (err) {
    if (err instanceof StorageFullError) {
      context.logger.error({ err }, 'Media storage is full');
      await alertOwners(context, hubId, STORAGE_FULL_ALERT);
      throw new ApiError('storageFull', "The server's video storage is full.");
    }
    if (err instanceof ApiError && err.reason === 'rateLimited') {
      await alertOwners(context, hubId, QUOTA_ALERT);
    }
    throw err;
  }
}
