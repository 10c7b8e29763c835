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
  /** Each truncates its text, which otherwise wraps. */
  maxTitleLines?: number;
  maxSubtitleLines?: number;
  destructive?: boolean;
  disabled?: boolean;
  onPress?(): void;
}

function Chevron(): ReactElement {
  return (
    <View style={styles.chevron}>
      <Icon name="chevron-right" color="textMuted" />
    </View>
  );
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
  trailing = onPress && <Chevron />,
  disabled,
  maxTitleLines,
  maxSubtitleLines,
  ...accessibilityProps
}: RowProps): ReactElement {
  const content = (
    <>
      {icon && <IconSquare icon={icon} tint={tint} />}
      <View style={styles.body}>
        <View style={styles.text}>
          <Text
            variant="bodyStrong"
            numberOfLines={maxTitleLines}
            color={destructive ? 'danger' : 'text'}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text
              numberOfLines={maxSubtitleLines}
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
          <Text variant="secondary" color="textMuted">
            {value}
          </Text>
        ) : null}
      </View>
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
  // The value wraps below the text when large type leaves no room beside it.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingVertical: 3,
  },
  text: { flexGrow: 1, flexBasis: '55%' },
  // The glyph fills a third of its box.
  chevron: { marginHorizontal: -spacing.sm },
});
