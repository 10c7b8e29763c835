import { EMERGENCY_TYPES } from '@lintel/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  createThemedStyles,
  radii,
  shadows,
  sizes,
  spacing,
  useTheme,
} from '../../theme';
import { Icon, type IconName, Text, Touchable } from '../common';

export type EmergencyType = (typeof EMERGENCY_TYPES)[number];

const TYPE_APPEARANCES: Record<
  EmergencyType,
  { name: string; icon: IconName }
> = {
  police: { name: 'Police', icon: 'local-police' },
  fire: { name: 'Fire', icon: 'local-fire-department' },
  medical: { name: 'Medical', icon: 'medical-services' },
};

interface EmergencyTypePickerProps {
  value: EmergencyType | null;
  disabled: boolean;
  onChange(type: EmergencyType): void;
}

export function EmergencyTypePicker({
  value,
  disabled,
  onChange,
}: EmergencyTypePickerProps): ReactElement {
  const styles = useStyles();
  const { tints } = useTheme();
  return (
    <View role="radiogroup" aria-label="Kind of help" style={styles.group}>
      {EMERGENCY_TYPES.map(type => {
        const { name, icon } = TYPE_APPEARANCES[type];
        const isSelected = type === value;
        return (
          <Touchable
            key={type}
            role="radio"
            aria-label={name}
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onChange(type)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <Icon
              name={icon}
              size={sizes.iconLarge}
              tintColor={isSelected ? tints.red.foreground : undefined}
            />
            <Text
              variant="bodyStrong"
              maxFontSizeMultiplier={1.3}
              style={isSelected && styles.selectedName}
            >
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors, tints) => ({
  group: { flexDirection: 'row', gap: spacing.md },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 14,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  selectedOption: {
    borderColor: tints.red.foreground,
    backgroundColor: tints.red.background,
  },
  selectedName: { color: tints.red.foreground },
}));
