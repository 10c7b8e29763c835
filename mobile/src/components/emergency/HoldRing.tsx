import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../theme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const RING = { cx: 50, cy: 50, r: 47.9, strokeWidth: 4.2, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;
const RESET_DURATION_MS = 150;

interface HoldRingProps {
  isFilling: boolean;
  durationMs: number;
}

export function HoldRing({
  isFilling,
  durationMs,
}: HoldRingProps): ReactElement {
  const { colors } = useTheme();
  const emptyLength = useSharedValue(CIRCUMFERENCE);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: emptyLength.get(),
  }));

  useEffect(() => {
    emptyLength.set(
      withTiming(isFilling ? 0 : CIRCUMFERENCE, {
        duration: isFilling ? durationMs : RESET_DURATION_MS,
        easing: Easing.linear,
        // A ring that filled at once would suggest that the hold is complete.
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [durationMs, emptyLength, isFilling]);

  return (
    <Svg aria-hidden viewBox="0 0 100 100" style={styles.ring}>
      <Circle {...RING} stroke={colors.border} />
      <AnimatedCircle
        {...RING}
        stroke={colors.dangerAccent}
        strokeDasharray={CIRCUMFERENCE}
        animatedProps={animatedProps}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', inset: 0, transform: [{ rotate: '-90deg' }] },
});
