import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';
import { sizes, spacing, type Tint } from '../../theme';
import { Icon, type IconName } from './Icon';
import { IconSquare } from './IconSquare';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface RowProps extends AccessibilityProps {
  title: string;
  subtitle?: string;
  /** A highlighted line below the subtitle. */
  warning?: string;
  /** Muted text at the end of the row. */
  value?: string;
  icon?: IconName;
  tint?: Tint;
  /** Replaces the chevron of a pressable row; null removes it. */
  trailing?: ReactNode;
  /** Truncates the title and the subtitle, which otherwise wrap. */
  numberOfLines?: number;
  destructive?: boolean;
  disabled?: boolean;
  onPress?(): void;
}

export function Row({
  title,
  subtitle,
  warning,
  value,
  icon,
  destructive = false,
  tint = destructive ? 'red' : 'blue',
  onPress,
  trailing = onPress && <Icon name="chevron-right" color="textMuted" />,
  disabled,
  numberOfLines,
  ...accessibilityProps
}: RowProps): ReactElement {
  const content = (
    <>
      {icon && <IconSquare icon={icon} tint={tint} />}
      <View style={styles.text}>
        <Text
          variant="bodyStrong"
          numberOfLines={numberOfLines}
          color={destructive ? 'danger' : 'text'}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            numberOfLines={numberOfLines}
            variant="secondary"
            color="textMuted"
          >
            {subtitle}
          </Text>
        ) : null}
        {warning ? (
          <Text variant="secondary" color="warning">
            {warning}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text
          variant="secondary"
          color="textMuted"
          align="right"
          style={styles.value}
        >
          {value}
        </Text>
      ) : null}
      {trailing}
    </>
  );

  if (!onPress) {
    return (
      <View style={styles.row} {...accessibilityProps}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={[title, subtitle, warning, value].filter(Boolean).join(', ')}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}
      {...accessibilityProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  value: { maxWidth: '45%' },
});
