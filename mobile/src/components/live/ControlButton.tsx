import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { darkColors, radii, spacing, type ColorName } from '../../theme';
import { Icon, Spinner, Text, Touchable, type IconName } from '../common';

interface ControlButtonProps {
  icon: IconName;
  label: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  /** Makes the button a switch. */
  checked?: boolean;
  fill?: ColorName;
  /** Hides the label. */
  compact: boolean;
  loading?: boolean;
  disabled?: boolean;
  onPress(): void;
}

export function ControlButton({
  icon,
  label,
  accessibilityLabel = label,
  checked,
  fill = checked ? 'primaryFill' : 'neutralFill',
  compact,
  loading = false,
  disabled = false,
  onPress,
}: ControlButtonProps): ReactElement {
  return (
    <Touchable
      role={checked === undefined ? 'button' : 'switch'}
      aria-label={accessibilityLabel}
      aria-checked={checked}
      disabled={disabled || loading}
      onPress={onPress}
      style={[styles.button, !compact && styles.labelledButton]}
    >
      <View style={[styles.square, { backgroundColor: darkColors[fill] }]}>
        {loading ? (
          <Spinner color="onFill" />
        ) : (
          <Icon name={icon} color="onFill" />
        )}
      </View>
      {!compact && (
        <Text variant="caption" align="center" maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', gap: spacing.sm },
  labelledButton: { flex: 1, maxWidth: 112 },
  square: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});
