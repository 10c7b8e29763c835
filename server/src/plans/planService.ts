import {
  addMilliseconds,
  countPlanDaysLeft,
  DAY_MS,
  getPlanEnd,
  isEntitled,
  type Subscription,
} from '@lintel/domain';
import { locationChanged, userChanged } from '../core/changes';
import type { Context } from '../core/context';
import type { Transaction } from '../core/db/database';
import { requireFound } from '../core/errors';
import { refreshDeviceConfigs } from '../devices/deviceStateService';
import { lockOwnedLocations } from '../locations/locationQueries';
import {
  findSubscription,
  lockSubscription,
  selectUpgradeRequests,
  type SubscriptionRow,
  upsertSubscription,
} from './planQueries';

export const BILLING_PERIOD_DAYS = 30;

export function describeSubscription(
  row: SubscriptionRow,
  now: Date,
): Subscription {
  const entitled = isEntitled(row, now);
  // A plan that has just lapsed is reported as such before the sweep has stored that.
  const plan = entitled ? row : endPlan(row);
  return { ...plan, entitled, daysLeft: countPlanDaysLeft(plan, now) };
}

export function endPlan(row: SubscriptionRow): SubscriptionRow {
  return { ...row, tier: 'none', renewsAt: null, cancelled: false };
}

/** The only writer of a plan's terms. It updates the devices whose configuration depends on them. */
export async function saveSubscription(
  tx: Transaction,
  row: SubscriptionRow,
  now: Date,
): Promise<void> {
  await upsertSubscription(
    tx,
    row,
    getPlanEnd(row) ?? (isEntitled(row, now) ? 'infinity' : '-infinity'),
  );
  const locationIds = await lockOwnedLocations(tx, row.userId);
  await refreshDeviceConfigs(tx, locationIds, now);
  tx.publish(userChanged, { userId: row.userId, topics: ['subscription'] });
  for (const locationId of locationIds) {
    tx.publish(locationChanged, {
      locationId,
      topics: ['locations', 'devices', 'events', 'monitoring'],
    });
  }
}

export function startTrial(
  tx: Transaction,
  userId: string,
  trialDays: number,
  now: Date,
): Promise<void> {
  const trialEndsAt = addMilliseconds(now, trialDays * DAY_MS).toISOString();
  return saveSubscription(
    tx,
    {
      userId,
      tier: 'trial',
      trialEndsAt,
      renewsAt: null,
      cancelled: false,
      upgradeRequestedAt: null,
    },
    now,
  );
}

function changeSubscription(
  { db, clock }: Context,
  userId: string,
  change: (row: SubscriptionRow, now: Date) => SubscriptionRow,
): Promise<Subscription> {
  const now = clock.now();
  return db.runTransaction(async tx => {
    const row = change(
      requireFound(await lockSubscription(tx, userId), 'account'),
      now,
    );
    await saveSubscription(tx, row, now);
    return describeSubscription(row, now);
  });
}

export async function getSubscription(
  { db, clock }: Context,
  userId: string,
): Promise<Subscription> {
  return describeSubscription(
    requireFound(await findSubscription(db, userId), 'account'),
    clock.now(),
  );
}

export function requestUpgrade(
  context: Context,
  userId: string,
): Promise<Subscription> {
  return changeSubscription(context, userId, (row, now) => {
    const isRenewing = row.tier === 'paid' && !row.cancelled;
    return isRenewing
      ? row
      : {
          ...row,
          upgradeRequestedAt: row.upgradeRequestedAt ?? now.toISOString(),
        };
  });
}

export function cancelSubscription(
  context: Context,
  userId: string,
): Promise<Subscription> {
  return changeSubscription(context, userId, row => ({
    ...row,
    cancelled: row.tier === 'paid',
    upgradeRequestedAt: null,
  }));
}

/** For operators only. The plan renews every BILLING_PERIOD_DAYS until it is cancelled or revoked. */
export function grantPaidPlan(
  context: Context,
  userId: string,
): Promise<Subscription> {
  return changeSubscription(context, userId, (row, now) => ({
    ...row,
    tier: 'paid',
    renewsAt: addMilliseconds(now, BILLING_PERIOD_DAYS * DAY_MS).toISOString(),
    cancelled: false,
    upgradeRequestedAt: null,
  }));
}

/** For operators only. It ends the plan now; the lapse sweep then tells the user. */
export function revokePlan(
  context: Context,
  userId: string,
): Promise<Subscription> {
  return changeSubscription(context, userId, (row, now) =>
    row.tier === 'paid'
      ? { ...row, cancelled: true, renewsAt: now.toISOString() }
      : { ...row, trialEndsAt: now.toISOString() },
  );
}

export function declineUpgradeRequest(
  context: Context,
  userId: string,
): Promise<Subscription> {
  return changeSubscription(context, userId, row => ({
    ...row,
    upgradeRequestedAt: null,
  }));
}

export function listUpgradeRequests({
  db,
}: Context): Promise<{ email: string; requestedAt: string }[]> {
  return selectUpgradeRequests(db);
}
