import type { ReactElement } from 'react';
import type { TimePickerProps } from '../../../mobile/src/services';
import { useTheme } from '../../../mobile/src/theme';

export function TimePicker({
  value,
  onChange,
  accessibilityLabel,
}: TimePickerProps): ReactElement {
  const { colors, isDark } = useTheme();
  const themeStyle = {
    color: colors.text,
    background: colors.border,
    colorScheme: isDark ? 'dark' : 'light',
  };
  return (
    <input
      type="time"
      className="time-picker"
      aria-label={accessibilityLabel}
      style={themeStyle}
      value={value}
      onChange={({ target }) => target.value && onChange(target.value)}
    />
  );
}
