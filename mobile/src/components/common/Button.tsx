import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  type ColorName,
  createThemedStyles,
  radii,
  sizes,
  spacing,
  useTheme,
} from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  primary: 'onFill',
  secondary: 'primary',
  danger: 'onFill',
  dangerOutline: 'danger',
  text: 'primary',
} satisfies Record<string, ColorName>;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: IconName;
  /** Reduces the height and limits text scaling, for use inside a row or a card. */
  compact?: boolean;
  loading?: boolean;
  disabled?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** The label and handler of a button that a component renders for its caller. */
export type ButtonAction = Pick<
  ButtonProps,
  'label' | 'onPress' | 'icon' | 'loading' | 'disabled'
>;

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact = false,
  loading = false,
  disabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={onPress}
      style={[styles.button, compact && styles.compact, styles[variant], style]}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !loading && (
        <Icon name={icon} size={sizes.iconSmall} color={color} />
      )}
      <Text
        variant={compact ? 'bodyStrong' : 'card'}
        color={color}
        align="center"
        maxFontSizeMultiplier={compact ? 1.4 : undefined}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => {
  const outline = {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
  };
  return {
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      minHeight: sizes.control,
      minWidth: sizes.touchTarget,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      borderRadius: radii.control,
    },
    compact: { minHeight: sizes.touchTarget },
    label: { flexShrink: 1 },
    primary: { backgroundColor: colors.primaryFill },
    secondary: outline,
    danger: { backgroundColor: colors.dangerFill },
    dangerOutline: outline,
    text: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
  };
});
