import type { Location, ScheduleRuleInput } from '@lintel/domain';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useDevices } from '../../hooks/useDevices';
import { useServices } from '../../hooks/useServices';
import { describeMode } from '../../utils/modes/describeMode';
import { formatTimeZone } from '../../utils/timeZones';
import { Card, Field, MODE_APPEARANCES, RadioRow } from '../common';
import { DayPicker } from './DayPicker';

interface RuleFieldsProps {
  location: Location;
  control: Control<ScheduleRuleInput>;
}

export function RuleFields({
  location,
  control,
}: RuleFieldsProps): ReactElement {
  const { TimePicker } = useServices();
  const devices = useDevices(location.id);
  const days = useController({ control, name: 'days' });
  const startTime = useController({ control, name: 'startTime' });
  const modeId = useController({ control, name: 'modeId' });

  return (
    <>
      <Field label="Days" error={days.fieldState.error?.message}>
        <DayPicker days={days.field.value} onChange={days.field.onChange} />
      </Field>
      <Field
        label="Start time"
        hint={`The time at ${location.name} (${formatTimeZone(location.timeZone)})`}
        error={startTime.fieldState.error?.message}
      >
        <TimePicker
          accessibilityLabel="Start time"
          value={startTime.field.value}
          onChange={startTime.field.onChange}
        />
      </Field>
      <Field label="Switch to" error={modeId.fieldState.error?.message}>
        <Card variant="rows" role="radiogroup" aria-label="Switch to">
          {location.modes.map(mode => (
            <RadioRow
              key={mode.id}
              {...MODE_APPEARANCES[mode.kind]}
              title={mode.name}
              subtitle={describeMode(mode, devices)}
              selected={mode.id === modeId.field.value}
              onPress={() => modeId.field.onChange(mode.id)}
            />
          ))}
        </Card>
      </Field>
    </>
  );
}
