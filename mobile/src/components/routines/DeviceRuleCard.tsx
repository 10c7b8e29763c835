import type { ModeInput } from '@lintel/domain';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useDevice } from '../../hooks/useDevices';
import { describeDeviceKind } from '../../utils/devices/deviceText';
import { Card, DEVICE_ICONS, Divider, Row, SwitchRow } from '../common';

const SETTINGS = [
  { name: 'motion', title: 'Detect motion' },
  { name: 'record', title: 'Record' },
  { name: 'notify', title: 'Notify' },
] as const;

interface DeviceRuleCardProps {
  control: Control<ModeInput>;
  ruleIndex: number;
}

export function DeviceRuleCard({
  control,
  ruleIndex,
}: DeviceRuleCardProps): ReactElement | null {
  const { field } = useController({
    control,
    name: `deviceRules.${ruleIndex}`,
  });
  const rule = field.value;
  const device = useDevice(rule.deviceId);
  if (!device) {
    return null;
  }
  const noteWithoutMotion =
    device.type === 'doorbell'
      ? 'Only when the bell rings'
      : 'Does nothing until motion is on';

  return (
    <Card variant="rows">
      <Row
        icon={DEVICE_ICONS[device.type]}
        tint={rule.motion ? 'blue' : 'gray'}
        title={device.name}
        subtitle={describeDeviceKind(device)}
      />
      <Divider />
      {SETTINGS.map(({ name, title }) => {
        const note = rule[name] && !rule.motion ? noteWithoutMotion : undefined;
        return (
          <SwitchRow
            key={name}
            title={title}
            subtitle={note}
            aria-label={`${device.name}: ${title}`}
            accessibilityHint={note}
            value={rule[name]}
            onValueChange={value => field.onChange({ ...rule, [name]: value })}
          />
        );
      })}
    </Card>
  );
}
