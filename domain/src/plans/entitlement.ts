import { DAY_MS } from '../durations';
import type { Subscription } from './subscription';

export type PlanTerms = Pick<
  Subscription,
  'tier' | 'trialEndsAt' | 'renewsAt' | 'cancelled'
>;

/** Returns null when no end is scheduled: no plan, or a paid plan that renews. */
export function getPlanEnd(plan: PlanTerms): Date | null {
  if (plan.tier === 'trial') {
    return new Date(plan.trialEndsAt);
  }
  if (plan.tier === 'paid' && plan.cancelled && plan.renewsAt) {
    return new Date(plan.renewsAt);
  }
  return null;
}

export function isEntitled(plan: PlanTerms, now: Date): boolean {
  const end = getPlanEnd(plan);
  return end ? now < end : plan.tier === 'paid';
}

export function countPlanDaysLeft(plan: PlanTerms, now: Date): number | null {
  const end = getPlanEnd(plan);
  return (
    end && Math.max(0, Math.ceil((end.getTime() - now.getTime()) / DAY_MS))
  );
}
