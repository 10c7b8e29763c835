import type { Context } from '../core/context';
import { advanceRenewalDates, lockLapsedSubscription } from './planQueries';
import { BILLING_PERIOD_DAYS, endPlan, saveSubscription } from './planService';

/** Ends one lapsed plan. Resolves to false when there is none. */
export function endLapsedPlan({ db, clock }: Context): Promise<boolean> {
  const now = clock.now();
  return db.runTransaction(async tx => {
    const row = await lockLapsedSubscription(tx, now);
    if (row) {
      await saveSubscription(tx, endPlan(row), now);
    }
    return row !== null;
  });
}

export function renewPaidPlans({ db, clock }: Context): Promise<void> {
  return advanceRenewalDates(db, BILLING_PERIOD_DAYS, clock.now());
}
