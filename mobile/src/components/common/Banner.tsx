import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, tints } from '../../theme';
import type { ButtonAction } from './Button';
import { Icon, type IconAppearance } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps extends IconAppearance {
  title?: string;
  message: string;
  action?: Pick<ButtonAction, 'label' | 'onPress' | 'disabled'>;
}

/** A tinted notice about a condition that lasts. */
export function Banner({
  icon,
  tint,
  title,
  message,
  action,
}: BannerProps): ReactElement {
  const textStyle = { color: tints[tint].foreground };
  return (
    <View
      role="alert"
      style={[styles.banner, { backgroundColor: tints[tint].background }]}
    >
      <Icon name={icon} size={sizes.iconSmall} tint={tint} />
      <View style={styles.text}>
        {title ? (
          <Text variant="secondaryStrong" style={textStyle}>
            {title}
          </Text>
        ) : null}
        <Text variant="secondary" style={textStyle}>
          {message}
        </Text>
      </View>
      {action && (
        <Touchable
          disabled={action.disabled}
          onPress={action.onPress}
          style={styles.action}
        >
          <Text variant="secondaryStrong" style={textStyle}>
            {action.label}
          </Text>
        </Touchable>
      )}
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
  text: { flex: 1, paddingVertical: spacing.md },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '35%',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
