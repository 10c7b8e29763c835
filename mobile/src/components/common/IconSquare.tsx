import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, tints } from '../../theme';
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
  return (
    <View
      style={[
        styles.square,
        round && styles.round,
        { width: size, height: size, backgroundColor: tints[tint].background },
      ]}
    >
      <Icon name={icon} size={size / 2} tint={tint} />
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
