import type { ScheduleRule, ScheduleRuleInput } from '@lintel/domain';
import type { ReactElement } from 'react';
import { findRuleConflicts } from '../../utils/routines/ruleConflicts';
import { formatDays } from '../../utils/routines/weekdays';
import { Banner } from '../common';

interface RuleConflictNoticeProps {
  rule: ScheduleRuleInput & { id?: string };
  savedRules: ScheduleRule[];
}

export function RuleConflictNotice({
  rule,
  savedRules,
}: RuleConflictNoticeProps): ReactElement | null {
  const { skippedDays, overridingDays } = findRuleConflicts(rule, savedRules);
  const sentences = [
    skippedDays.length > 0 &&
      `${formatDays(skippedDays)}: the newer rule runs, not this one.`,
    overridingDays.length > 0 &&
      `${formatDays(overridingDays)}: this rule runs, not the older one.`,
  ].filter(Boolean);

  if (sentences.length === 0) {
    return null;
  }
  return (
    <Banner
      icon="warning"
      tint="orange"
      title="Another rule has this time"
      message={sentences.join(' ')}
    />
  );
}
