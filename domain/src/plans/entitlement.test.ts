import fc from 'fast-check';
import { expect, it } from 'vitest';
import { countPlanDaysLeft, isEntitled, type PlanTerms } from './entitlement';

const NOW = '2027-01-08T12:00:00.000Z';
const LATER = '2027-01-08T12:00:00.001Z';

it.each<[string, Partial<PlanTerms>, boolean]>([
  ['a trial before its end', { tier: 'trial', trialEndsAt: LATER }, true],
  ['a trial at its end', { tier: 'trial', trialEndsAt: NOW }, false],
  [
    'no plan, whatever the trial date',
    { tier: 'none', trialEndsAt: LATER },
    false,
  ],
  ['a paid plan at its renewal', { tier: 'paid', renewsAt: NOW }, true],
  [
    'a cancelled plan before renewsAt',
    { tier: 'paid', cancelled: true, renewsAt: LATER },
    true,
  ],
  [
    'a cancelled plan at renewsAt',
    { tier: 'paid', cancelled: true, renewsAt: NOW },
    false,
  ],
])('decides entitlement for %s', (_name, terms, expected) => {
  const plan: PlanTerms = {
    tier: 'none',
    trialEndsAt: NOW,
    renewsAt: null,
    cancelled: false,
    ...terms,
  };
  expect(isEntitled(plan, new Date(NOW))).toBe(expected);
});

it('counts days left exactly while a trial is entitled', () => {
  const date = fc.date({
    min: new Date('2026-12-01'),
    max: new Date('2027-02-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(date, date, (end, now) => {
      const plan: PlanTerms = {
        tier: 'trial',
        trialEndsAt: end.toISOString(),
        renewsAt: null,
        cancelled: false,
      };
      return countPlanDaysLeft(plan, now)! > 0 === isEntitled(plan, now);
    }),
  );
});
