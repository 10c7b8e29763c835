import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, sizes } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  selected: boolean;
  onPress(): void;
  /** A `button` chip opens a list of options and shows an arrow. */
  role?: 'checkbox' | 'radio' | 'button';
  accessibilityLabel?: string;
  disabled?: boolean;
}

export function Chip({
  label,
  selected,
  role = 'checkbox',
  accessibilityLabel = label,
  ...props
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = selected ? 'onFill' : 'text';
  const opensOptions = role === 'button';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={opensOptions ? undefined : selected}
      style={styles.target}
      {...props}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        <Text
          variant="secondary"
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {opensOptions && <Icon name="expand-more" size={16} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: 240,
    justifyContent: 'center',
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: 36,
    paddingHorizontal: 10,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: {
    backgroundColor: colors.primaryFill,
    borderColor: colors.primaryFill,
  },
  label: { flexShrink: 1 },
}));
