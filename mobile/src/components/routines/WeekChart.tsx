import type { Location, ModeKind, ScheduleRule } from '@lintel/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { type ColorName, spacing, useTheme } from '../../theme';
import { findMode } from '../../utils/modes/describeMode';
import { parseTimeOfDay } from '../../utils/routines/timeOfDay';
import { WEEKDAYS } from '../../utils/routines/weekdays';
import { listModePeriods } from '../../utils/routines/weekTimeline';
import { Text } from '../common';

const DAY_LABEL_WIDTH = 40;

const MODE_COLORS: Record<ModeKind, ColorName> = {
  away: 'primaryFill',
  home: 'successAccent',
  disarmed: 'border',
  custom: 'warningAccent',
};

interface WeekChartProps {
  location: Location;
  rules: ScheduleRule[];
}

function AxisLabel({ text }: { text: string }): ReactElement {
  return (
    <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
      {text}
    </Text>
  );
}

function DayBar({
  location,
  rules,
  weekday,
}: WeekChartProps & { weekday: (typeof WEEKDAYS)[number] }): ReactElement {
  const { colors } = useTheme();
  const { formatTime } = useTimeFormat();
  const periods = listModePeriods(rules, weekday.day).flatMap(period => {
    const mode = findMode(location, period.modeId);
    return mode ? { ...period, mode } : [];
  });
  const descriptions = periods.map(
    ({ mode, startTime }) =>
      `${mode.name} from ${formatTime(parseTimeOfDay(startTime))}`,
  );

  return (
    <View
      accessible
      role="img"
      aria-label={`${weekday.name}: ${descriptions.join(', ')}`}
      style={styles.day}
    >
      <View style={styles.dayLabel}>
        <AxisLabel text={weekday.shortName} />
      </View>
      <View style={[styles.bar, !location.scheduleEnabled && styles.pausedBar]}>
        {periods.map(({ mode, startTime, durationMinutes }) => (
          <View
            key={startTime}
            style={{
              flex: durationMinutes,
              backgroundColor: colors[MODE_COLORS[mode.kind]],
            }}
          />
        ))}
      </View>
    </View>
  );
}

export function WeekChart(props: WeekChartProps): ReactElement {
  const { uses24HourClock } = useServices().phone;
  const timeLabels = uses24HourClock
    ? ['00:00', '12:00', '24:00']
    : ['12 AM', 'Noon', '12 AM'];
  return (
    <View style={styles.chart}>
      {WEEKDAYS.map(weekday => (
        <DayBar key={weekday.day} weekday={weekday} {...props} />
      ))}
      <View aria-hidden style={styles.timeAxis}>
        {timeLabels.map((text, index) => (
          <AxisLabel key={index} text={text} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 5 },
  day: { flexDirection: 'row', alignItems: 'center' },
  dayLabel: { width: DAY_LABEL_WIDTH },
  bar: {
    flex: 1,
    flexDirection: 'row',
    height: 14,
    borderRadius: spacing.xs,
    overflow: 'hidden',
  },
  pausedBar: { opacity: 0.35 },
  timeAxis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginLeft: DAY_LABEL_WIDTH,
  },
});
