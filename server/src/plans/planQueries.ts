import type { PlanTerms, Subscription } from '@lintel/domain';
import sql from 'sql-template-tag';
import { matchSearch } from '../core/db/commonQueries';
import type { Queryable, Transaction } from '../core/db/database';

export type SubscriptionRow = Omit<Subscription, 'entitled' | 'daysLeft'>;

const SUBSCRIPTION_COLUMNS = sql`
  user_id AS "userId", tier, trial_ends_at AS "trialEndsAt", renews_at AS "renewsAt", cancelled,
  upgrade_requested_at AS "upgradeRequestedAt"`;

export function findSubscription(
  db: Queryable,
  userId: string,
): Promise<SubscriptionRow | null> {
  return db.queryOptional(
    sql`SELECT ${SUBSCRIPTION_COLUMNS} FROM subscriptions WHERE user_id = ${userId}`,
  );
}

export function lockSubscription(
  tx: Transaction,
  userId: string,
): Promise<SubscriptionRow | null> {
  return tx.queryOptional(
    sql`SELECT ${SUBSCRIPTION_COLUMNS} FROM subscriptions WHERE user_id = ${userId} FOR UPDATE`,
  );
}

export async function upsertSubscription(
  db: Queryable,
  row: SubscriptionRow,
  entitledUntil: Date | 'infinity' | '-infinity',
): Promise<void> {
  await db.query(sql`
    INSERT INTO subscriptions AS s (user_id, tier, trial_ends_at, renews_at, cancelled, upgrade_requested_at, entitled_until)
    VALUES (${row.userId}, ${row.tier}, ${row.trialEndsAt}, ${row.renewsAt}, ${row.cancelled},
      ${row.upgradeRequestedAt}, ${entitledUntil})
    ON CONFLICT (user_id) DO UPDATE SET
      tier = excluded.tier, trial_ends_at = excluded.trial_ends_at, renews_at = excluded.renews_at,
      cancelled = excluded.cancelled, upgrade_requested_at = excluded.upgrade_requested_at,
      entitled_until = excluded.entitled_until,
      warned_days_left = CASE WHEN s.entitled_until = excluded.entitled_until THEN s.warned_days_left END`);
}

export function lockLapsedSubscription(
  tx: Transaction,
  now: Date,
): Promise<SubscriptionRow | null> {
  return tx.queryOptional(sql`
    SELECT ${SUBSCRIPTION_COLUMNS} FROM subscriptions WHERE tier <> 'none' AND entitled_until <= ${now}
    LIMIT 1 FOR UPDATE SKIP LOCKED`);
}

/** Marks and returns one plan that ends within `daysLeft` days and has not had that warning. */
export function claimPlanWarning(
  tx: Transaction,
  daysLeft: number,
  now: Date,
): Promise<(PlanTerms & { userId: string }) | null> {
  return tx.queryOptional(sql`
    UPDATE subscriptions SET warned_days_left = ${daysLeft}
    WHERE user_id = (
      SELECT user_id FROM subscriptions
      WHERE tier <> 'none' AND entitled_until > ${now}
        AND entitled_until <= ${now}::timestamptz + ${daysLeft} * interval '24 hours'
        AND (warned_days_left IS NULL OR warned_days_left > ${daysLeft})
      LIMIT 1 FOR UPDATE SKIP LOCKED)
    RETURNING ${SUBSCRIPTION_COLUMNS}`);
}

export async function advanceRenewalDates(
  db: Queryable,
  periodDays: number,
  now: Date,
): Promise<void> {
  await db.query(sql`
    UPDATE subscriptions SET renews_at = renews_at + ${periodDays} * interval '24 hours'
    WHERE user_id IN (
      SELECT user_id FROM subscriptions WHERE NOT cancelled AND renews_at <= ${now} FOR UPDATE SKIP LOCKED)`);
}

export function selectUpgradeRequests(
  db: Queryable,
): Promise<{ email: string; requestedAt: string }[]> {
  return db.query(sql`
    SELECT u.email, s.upgrade_requested_at AS "requestedAt"
    FROM subscriptions s JOIN users u ON u.id = s.user_id
    WHERE s.upgrade_requested_at IS NOT NULL ORDER BY s.upgrade_requested_at`);
}

export function selectAccountPlans(
  db: Queryable,
  search: string,
  offset: number,
  limit: number,
): Promise<(SubscriptionRow & { email: string; displayName: string })[]> {
  const matches = sql`
    SELECT ${SUBSCRIPTION_COLUMNS}, u.email, u.display_name AS "displayName"
    FROM subscriptions s JOIN users u ON u.id = s.user_id
    WHERE ${matchSearch(sql`u.email || ' ' || u.display_name`, search)}`;
  // Each branch follows an index, so that a page does not sort every account.
  return db.query(sql`
    (${matches} AND s.upgrade_requested_at IS NOT NULL)
    UNION ALL
    (${matches} AND s.upgrade_requested_at IS NULL ORDER BY u.email LIMIT ${offset + limit})
    ORDER BY "upgradeRequestedAt" NULLS LAST, email OFFSET ${offset} LIMIT ${limit}`);
}
