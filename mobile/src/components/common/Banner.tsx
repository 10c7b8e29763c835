import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, useTheme } from '../../theme';
import type { ButtonAction } from './Button';
import { Icon, type IconAppearance } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps extends IconAppearance {
  title?: string;
  message: string;
  action?: Pick<ButtonAction, 'label' | 'onPress' | 'disabled'>;
  /** For a banner that does not scroll, and would otherwise fill the screen. */
  maxFontSizeMultiplier?: number;
}

/** A tinted notice about a condition that lasts. */
export function Banner({
  icon,
  tint,
  title,
  message,
  action,
  maxFontSizeMultiplier,
}: BannerProps): ReactElement {
  const { background, foreground } = useTheme().tints[tint];
  const textProps = { maxFontSizeMultiplier, style: { color: foreground } };
  return (
    <View role="alert" style={[styles.banner, { backgroundColor: background }]}>
      <Icon name={icon} size={sizes.iconSmall} tintColor={foreground} />
      <View style={styles.content}>
        <View style={styles.text}>
          {title ? (
            <Text variant="secondaryStrong" {...textProps}>
              {title}
            </Text>
          ) : null}
          <Text variant="secondary" {...textProps}>
            {message}
          </Text>
        </View>
        {action && (
          <Touchable
            disabled={action.disabled}
            onPress={action.onPress}
            style={styles.action}
          >
            <Text
              variant="secondaryStrong"
              {...textProps}
              style={[textProps.style, styles.actionLabel]}
            >
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  // The action wraps below the text when the two do not fit side by side.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    paddingVertical: spacing.md,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
    marginVertical: -spacing.md,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
