import type { Location } from '@lintel/domain';
import { type ReactElement, useState } from 'react';
import {
  DestructiveButton,
  Screen,
  SubmitButton,
} from '../../components/common';
import { LocationGate } from '../../components/locations/LocationGate';
import { RuleConflictNotice } from '../../components/routines/RuleConflictNotice';
import { RuleFields } from '../../components/routines/RuleFields';
import {
  useRuleEditor,
  useScheduleRules,
} from '../../hooks/routines/useScheduleRules';
import type { ScreenProps } from '../../navigation/types';

interface RuleFormProps {
  title: string;
  location: Location;
  ruleId?: string;
}

function RuleForm({ title, location, ruleId }: RuleFormProps): ReactElement {
  // The Routines tab opens this screen only after it has loaded the rules.
  const savedRules = useScheduleRules(location.id).data ?? [];
  // Read once, so that a deletion on another phone does not turn the edit into a new rule.
  const [rule] = useState(savedRules.find(({ id }) => id === ruleId));
  const { form, deletion } = useRuleEditor(location, rule);

  return (
    <Screen
      title={title}
      footer={
        <>
          <RuleConflictNotice
            rule={{ ...form.watch(), id: ruleId }}
            savedRules={savedRules}
          />
          <SubmitButton label="Save" form={form} />
        </>
      }
    >
      <RuleFields location={location} control={form.control} />
      {rule && <DestructiveButton label="Delete rule" action={deletion} />}
    </Screen>
  );
}

export function ScheduleRuleScreen({
  route,
}: ScreenProps<'ScheduleRule'>): ReactElement {
  const { locationId, ruleId } = route.params;
  const title = ruleId ? 'Edit rule' : 'New rule';
  return (
    <LocationGate locationId={locationId} title={title}>
      {location => (
        <RuleForm title={title} location={location} ruleId={ruleId} />
      )}
    </LocationGate>
  );
}
