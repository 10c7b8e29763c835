import type { ScheduleRule, ScheduleRuleInput } from '@lintel/domain';

interface RuleConflicts {
  /** Days on which a newer rule sets another mode at the same time. */
  skippedDays: number[];
  /** Days on which the rule takes precedence over an older one with another mode. */
  overridingDays: number[];
}

/** `savedRules` must be oldest first. A `rule` without an id counts as the newest. */
export function findRuleConflicts(
  rule: ScheduleRuleInput & { id?: string },
  savedRules: ScheduleRule[],
): RuleConflicts {
  const rules: ScheduleRuleInput[] = rule.id
    ? savedRules.map(saved => (saved.id === rule.id ? rule : saved))
    : [...savedRules, rule];
  const conflicts: RuleConflicts = { skippedDays: [], overridingDays: [] };

  for (const day of rule.days) {
    const simultaneousRules = rules.filter(
      ({ days, startTime }) =>
        startTime === rule.startTime && days.includes(day),
    );
    const newestRule = simultaneousRules.at(-1) ?? rule;
    if (newestRule.modeId !== rule.modeId) {
      conflicts.skippedDays.push(day);
    } else if (
      newestRule === rule &&
      simultaneousRules.some(({ modeId }) => modeId !== rule.modeId)
    ) {
      conflicts.overridingDays.push(day);
    }
  }
  return conflicts;
}
