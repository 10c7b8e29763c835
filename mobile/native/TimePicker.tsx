import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '../src/components/common';
import { useTimeFormat } from '../src/hooks/useTimeFormat';
import type { TimePickerProps } from '../src/services';
import { useTheme } from '../src/theme';
import { parseTimeOfDay } from '../src/utils/routines/timeOfDay';

export function TimePicker({
  value,
  onChange,
  accessibilityLabel,
}: TimePickerProps): ReactElement {
  const { isDark } = useTheme();
  const { formatTime } = useTimeFormat();
  const pickerProps = {
    mode: 'time',
    // After the phone changes time zone, Hermes and the native picker disagree on local time.
    timeZoneName: 'UTC',
    value: new Date(`2000-01-01T${value}:00Z`),
    onValueChange: (_event: unknown, date: Date) =>
      onChange(date.toISOString().slice(11, 16)),
  } as const;

  if (Platform.OS === 'android') {
    const label = formatTime(parseTimeOfDay(value));
    return (
      <Button
        variant="secondary"
        icon="schedule"
        label={label}
        accessibilityLabel={`${accessibilityLabel}, ${label}`}
        onPress={() => DateTimePickerAndroid.open(pickerProps)}
      />
    );
  }
  return (
    <DateTimePicker
      {...pickerProps}
      display="spinner"
      themeVariant={isDark ? 'dark' : 'light'}
      accessibilityLabel={accessibilityLabel}
      style={styles.wheels}
    />
  );
}

const styles = StyleSheet.create({ wheels: { alignSelf: 'center' } });
