import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

export const PLAN_FEATURES = [
  '30 days of video history',
  'Person, package, vehicle and animal alerts',
  'Activity zones',
  'Monitoring and emergency response',
];

interface FeatureListProps {
  features: string[];
  isLocked?: boolean;
}

export function FeatureList({
  features,
  isLocked = false,
}: FeatureListProps): ReactElement[] {
  return features.map(feature => (
    <View key={feature} style={styles.feature}>
      <Icon
        name={isLocked ? 'lock' : 'check-circle'}
        color={isLocked ? 'textMuted' : 'success'}
        size={sizes.iconSmall}
      />
      <Text variant="secondary" style={styles.text}>
        {feature}
      </Text>
    </View>
  ));
}

const styles = StyleSheet.create({
  feature: { flexDirection: 'row', gap: spacing.md },
  text: { flexShrink: 1 },
});
