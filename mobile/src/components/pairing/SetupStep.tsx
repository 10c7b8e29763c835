import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Screen, Text } from '../common';

const STEPS = ['type', 'hub', 'camera', 'name'] as const;

interface SetupStepProps {
  step: (typeof STEPS)[number];
  heading: string;
  message: string;
  footer?: ReactNode;
  showsOfflineBanner?: boolean;
  children: ReactNode;
}

/** The frame of every screen of Add Device. */
export function SetupStep({
  step,
  heading,
  message,
  children,
  ...screenProps
}: SetupStepProps): ReactElement {
  const styles = useStyles();
  const stepIndex = STEPS.indexOf(step);
  return (
    <Screen title="Add device" {...screenProps}>
      <View
        accessible
        role="progressbar"
        aria-label={`Step ${stepIndex + 1} of ${STEPS.length}`}
        style={styles.progress}
      >
        {STEPS.map((name, index) => (
          <View
            key={name}
            style={[styles.segment, index <= stepIndex && styles.reached]}
          />
        ))}
      </View>
      <View style={styles.introduction}>
        <Text role="heading" variant="screen">
          {heading}
        </Text>
        <Text color="textMuted">{message}</Text>
      </View>
      {children}
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  progress: { flexDirection: 'row', gap: spacing.xs },
  segment: {
    flex: 1,
    height: 4,
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  reached: { backgroundColor: colors.primary },
  introduction: { gap: spacing.xs, marginVertical: spacing.sm },
}));
