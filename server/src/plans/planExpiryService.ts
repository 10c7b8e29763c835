import { countPlanDaysLeft, type PlanTerms } from '@lintel/domain';
import { enqueueAlerts } from '../alerts/outboxService';
import type { Context } from '../core/context';
import type { Transaction } from '../core/db/database';
import {
  advanceRenewalDates,
  claimPlanWarning,
  lockLapsedSubscription,
} from './planQueries';
import { BILLING_PERIOD_DAYS, endPlan, saveSubscription } from './planService';
import { lockOwnedLocations } from '../locations/locationQueries';

/** Ascending, so that a plan that is past both thresholds gets one warning. */
const WARNING_DAYS = [1, 7];

async function sendPlanAlert(
  tx: Transaction,
  plan: PlanTerms & { userId: string },
  status: string,
  now: Date,
): Promise<void> {
  const { userId, tier } = plan;
  // The plan of someone who is only a member covers nothing.
  if ((await lockOwnedLocations(tx, userId)).length === 0) {
    return;
  }
  await enqueueAlerts(
    tx,
    [
      {
        userId,
        category: 'account',
        title: `Your Lintel ${tier === 'trial' ? 'trial' : 'plan'} ${status}`,
        body: 'Video history, object detection, activity zones, monitoring and emergency response need a plan.',
        collapseKey: 'plan',
        sound: true,
        target: { type: 'plan' },
      },
    ],
    now,
  );
}

/** Warns one user whose plan is about to end. Resolves to false when there is none. */
export function warnOfEndingPlan({ db, clock }: Context): Promise<boolean> {
  const now = clock.now();
  return db.runTransaction(async tx => {
    for (const thresholdDays of WARNING_DAYS) {
      const plan = await claimPlanWarning(tx, thresholdDays, now);
      if (plan) {
        const daysLeft = countPlanDaysLeft(plan, now);
        await sendPlanAlert(
          tx,
          plan,
          daysLeft === 1 ? 'ends within a day' : `ends in ${daysLeft} days`,
          now,
        );
        return true;
      }
    }
    return false;
  });
}

/** Ends one lapsed plan. Resolves to false when there is none. */
export function endLapsedPlan({ db, clock }: Context): Promise<boolean> {
  const now = clock.now();
  return db.runTransaction(async tx => {
    const plan = await lockLapsedSubscription(tx, now);
    if (plan) {
      await saveSubscription(tx, endPlan(plan), now);
      await sendPlanAlert(tx, plan, 'has ended', now);
    }
    return plan !== null;
  });
}

export function renewPaidPlans({ db, clock }: Context): Promise<void> {
  return advanceRenewalDates(db, BILLING_PERIOD_DAYS, clock.now());
}
