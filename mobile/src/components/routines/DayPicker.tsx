import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import {
  DAY_PRESETS,
  formatDays,
  toggleDay,
  WEEKDAYS,
} from '../../utils/routines/weekdays';
import { Chip, Text, Touchable } from '../common';

interface DayPickerProps {
  days: number[];
  onChange(days: number[]): void;
}

export function DayPicker({ days, onChange }: DayPickerProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      <View style={styles.days}>
        {WEEKDAYS.map(({ day, name, shortName }) => {
          const isSelected = days.includes(day);
          return (
            <Touchable
              key={day}
              role="checkbox"
              aria-label={name}
              aria-checked={isSelected}
              onPress={() => onChange(toggleDay(days, day))}
              style={styles.touchTarget}
            >
              <View style={[styles.day, isSelected && styles.selectedDay]}>
                <Text
                  variant="secondaryStrong"
                  color={isSelected ? 'onFill' : 'text'}
                  maxFontSizeMultiplier={1.2}
                >
                  {shortName}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
      <View style={styles.presets}>
        {DAY_PRESETS.map(preset => {
          const isSelected = formatDays(days) === preset.name;
          return (
            <Chip
              key={preset.name}
              label={preset.name}
              selected={isSelected}
              onPress={() => onChange(isSelected ? [] : preset.days)}
            />
          );
        })}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  // On a narrow phone the seven touch targets extend evenly into the screen's margins.
  days: {
    flexDirection: 'row',
    justifyContent: 'center',
    marginHorizontal: -2,
  },
  touchTarget: { flex: 1, minWidth: sizes.touchTarget },
  day: {
    marginHorizontal: 2,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.control,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedDay: {
    borderColor: colors.primaryFill,
    backgroundColor: colors.primaryFill,
  },
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
}));
