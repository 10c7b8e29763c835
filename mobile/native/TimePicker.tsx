import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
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
    value: parseTimeOfDay(value),
    onValueChange: (_event: unknown, date: Date) =>
      onChange(format(date, 'HH:mm')),
  } as const;

  if (Platform.OS === 'android') {
    const label = formatTime(pickerProps.value);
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
