import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { createThemedStyles, radii } from '../../theme';
import { Row, type RowProps } from './Row';

interface SwitchRowProps extends Omit<
  RowProps,
  'value' | 'onPress' | 'trailing'
> {
  value: boolean;
  onValueChange(value: boolean): void;
}

/** The whole row is the switch, so the track is drawn rather than nested as a second control. */
export function SwitchRow({
  value,
  onValueChange,
  ...props
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Row
      role="switch"
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <Animated.View
            style={[styles.thumb, value && styles.thumbOn, THUMB_TRANSITION]}
          />
        </View>
      }
      {...props}
    />
  );
}

const THUMB_TRANSITION = {
  transitionProperty: 'transform',
  transitionDuration: 150,
} as const;

const useStyles = createThemedStyles(colors => ({
  track: {
    width: 50,
    padding: 2,
    borderRadius: radii.round,
    backgroundColor: colors.neutralAccent,
  },
  trackOn: { backgroundColor: colors.primaryFill },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: radii.round,
    backgroundColor: colors.onFill,
    transform: [{ translateX: 0 }],
  },
  thumbOn: { transform: [{ translateX: 20 }] },
}));
