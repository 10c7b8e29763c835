import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';
import { createThemedStyles, radii, spacing } from '../../theme';

interface SkeletonProps {
  /** The height of each placeholder block. */
  heights?: number[];
}

const PULSE_ANIMATION: CSSAnimationProperties = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.45 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

export function Skeleton({
  heights = [84, 84, 84],
}: SkeletonProps): ReactElement {
  const styles = useStyles();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.skeleton, PULSE_ANIMATION]}
    >
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  skeleton: { gap: spacing.md },
  block: { borderRadius: radii.card, backgroundColor: colors.border },
}));
