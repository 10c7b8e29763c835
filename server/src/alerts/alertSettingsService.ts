import { randomUUID } from 'node:crypto';
import {
  addMilliseconds,
  HOUR_MS,
  MINUTE_MS,
  type NotificationPref,
  type Page,
  type Snooze,
} from '@lintel/domain';
import type { LocationCaller, UserCaller } from '../access/callers';
import { userChanged } from '../core/changes';
import type { Context } from '../core/context';
import { createNotFoundError } from '../core/errors';
import type { RateLimit } from '../core/rateLimiter';
import { findDevice } from '../devices/deviceQueries';
import { runLocationTransaction } from '../locations/locationTransaction';
import {
  deleteSnooze,
  selectNotificationPrefs,
  upsertNotificationPref,
  upsertSnooze,
} from './alertSettingsQueries';
import { enqueueAlerts, pushesPending } from './outboxService';
import { updatePushToken } from './pushQueries';

const TEST_ALERT_LIMIT: RateLimit = {
  name: 'testAlert',
  maxCount: 30,
  windowMs: HOUR_MS,
  message: 'You have sent a lot of test alerts.',
};

export async function registerPushToken(
  { db, bus }: Context,
  { sessionId, userId }: UserCaller,
  token: string,
): Promise<void> {
  await updatePushToken(db, sessionId, token);
  // The phone's socket may have subscribed with this token already.
  bus.publish(pushesPending, { userId });
}

export async function sendTestAlert(
  { db, clock, rateLimiter }: Context,
  userId: string,
): Promise<{ alertId: string }> {
  await rateLimiter.consume(TEST_ALERT_LIMIT, userId);
  const alert = {
    id: randomUUID(),
    userId,
    // The phone then uses the channel and the sound of real events.
    category: 'event',
    title: 'Test alert from Lintel',
    body: 'Alerts from your cameras will reach you this way.',
    collapseKey: 'test',
    sound: true,
    target: { type: 'settings' },
  } as const;
  await db.runTransaction(tx => enqueueAlerts(tx, [alert], clock.now()));
  return { alertId: alert.id };
}

export async function listNotificationPrefs(
  { db }: Context,
  userId: string,
): Promise<Page<NotificationPref>> {
  return { items: await selectNotificationPrefs(db, userId) };
}

export async function setNotificationPref(
  { db, bus }: Context,
  pref: NotificationPref,
): Promise<NotificationPref> {
  await upsertNotificationPref(db, pref);
  bus.publish(userChanged, {
    userId: pref.userId,
    topics: ['notificationPrefs'],
  });
  return pref;
}

export function startSnooze(
  context: Context,
  { userId, locationId }: LocationCaller,
  deviceId: string | null,
  durationMinutes: number,
): Promise<Snooze> {
  return runLocationTransaction(context, locationId, async (tx, now) => {
    if (
      deviceId &&
      (await findDevice(tx, deviceId, now))?.locationId !== locationId
    ) {
      throw createNotFoundError('device');
    }
    const until = addMilliseconds(now, durationMinutes * MINUTE_MS);
    const snooze = { locationId, deviceId, until: until.toISOString() };
    await upsertSnooze(tx, userId, snooze);
    tx.publish(userChanged, { userId, topics: ['snoozes'] });
    return snooze;
  });
}

export async function endSnooze(
  { db, bus }: Context,
  { userId, locationId }: LocationCaller,
  deviceId: string | null,
): Promise<void> {
  await deleteSnooze(db, userId, { locationId, deviceId });
  bus.publish(userChanged, { userId, topics: ['snoozes'] });
}
