import type { Location, ScheduleRule } from '@lintel/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { findMode } from '../../utils/modes/describeMode';
import { parseTimeOfDay } from '../../utils/routines/timeOfDay';
import { formatDays } from '../../utils/routines/weekdays';
import { joinDetails } from '../../utils/text';
import { MODE_APPEARANCES, Row } from '../common';

interface RuleRowProps {
  location: Location;
  rule: ScheduleRule;
  skippedDays: number[];
}

export function RuleRow({
  location,
  rule,
  skippedDays,
}: RuleRowProps): ReactElement {
  const navigation = useNavigation();
  const { formatTime } = useTimeFormat();
  const mode = findMode(location, rule.modeId);
  return (
    <Row
      {...MODE_APPEARANCES[mode?.kind ?? 'custom']}
      title={joinDetails(
        formatTime(parseTimeOfDay(rule.startTime)),
        mode?.name,
      )}
      subtitle={formatDays(rule.days)}
      warning={
        skippedDays.length > 0
          ? `${formatDays(skippedDays)}: a newer rule runs instead`
          : undefined
      }
      onPress={() =>
        navigation.navigate('ScheduleRule', {
          locationId: location.id,
          ruleId: rule.id,
        })
      }
    />
  );
}
