import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { lightTints, radii, spacing, type Tint } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface PillProps {
  label: string;
  tint: Tint;
  icon?: IconName;
}

/** Light in both themes, because it is also drawn on pictures. */
export const Pill = memo(function PillContent({
  label,
  tint,
  icon,
}: PillProps): ReactElement {
  const { background, foreground } = lightTints[tint];
  return (
    <View style={[styles.pill, { backgroundColor: background }]}>
      {icon && <Icon name={icon} size={14} tintColor={foreground} />}
      <Text
        variant="captionStrong"
        style={[styles.label, { color: foreground }]}
      >
        {label}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1 },
});
