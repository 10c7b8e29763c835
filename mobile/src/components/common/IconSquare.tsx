import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, useTheme } from '../../theme';
import { Icon, type IconAppearance } from './Icon';

interface IconSquareProps extends IconAppearance {
  size?: number;
  round?: boolean;
}

export function IconSquare({
  icon,
  tint,
  size = 48,
  round = false,
}: IconSquareProps): ReactElement {
  const { background, foreground } = useTheme().tints[tint];
  return (
    <View
      style={[
        styles.square,
        round && styles.round,
        { width: size, height: size, backgroundColor: background },
      ]}
    >
      <Icon name={icon} size={size / 2} tintColor={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  square: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  round: { borderRadius: radii.round },
});
