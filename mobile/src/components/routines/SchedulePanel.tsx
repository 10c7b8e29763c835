import {
  type Location,
  MAX_SCHEDULE_RULES_PER_LOCATION,
  type ScheduleRule,
} from '@lintel/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useScheduleRules } from '../../hooks/routines/useScheduleRules';
import { findRuleConflicts } from '../../utils/routines/ruleConflicts';
import { AddButton, Card, EmptyState, QueryContent } from '../common';
import { RuleRow } from './RuleRow';
import { ScheduleCard } from './ScheduleCard';

interface ScheduleProps {
  location: Location;
  rules: ScheduleRule[];
}

function Schedule({ location, rules }: ScheduleProps): ReactElement {
  const navigation = useNavigation();
  const rulesByTime = [...rules].sort((a, b) =>
    a.startTime.localeCompare(b.startTime),
  );

  function openNewRule(): void {
    navigation.navigate('ScheduleRule', { locationId: location.id });
  }

  if (rules.length === 0) {
    return (
      <EmptyState
        icon="schedule"
        title="No schedule yet"
        message={`Add rules, and ${location.name} arms and disarms by itself.`}
        action={{ label: 'Add rule', icon: 'add', onPress: openNewRule }}
      />
    );
  }
  return (
    <>
      <ScheduleCard location={location} rules={rules} />
      <Card variant="rows">
        {rulesByTime.map(rule => (
          <RuleRow
            key={rule.id}
            location={location}
            rule={rule}
            skippedDays={findRuleConflicts(rule, rules).skippedDays}
          />
        ))}
      </Card>
      <AddButton
        label="Add rule"
        isAtLimit={rules.length >= MAX_SCHEDULE_RULES_PER_LOCATION}
        limitMessage={`A schedule can have at most ${MAX_SCHEDULE_RULES_PER_LOCATION} rules.`}
        onPress={openNewRule}
      />
    </>
  );
}

export function SchedulePanel({
  location,
}: {
  location: Location;
}): ReactElement {
  const query = useScheduleRules(location.id);
  return (
    <QueryContent query={query} skeletonHeights={[270, 200, 52]}>
      {rules => <Schedule location={location} rules={rules} />}
    </QueryContent>
  );
}
