import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { Card, Icon, Text } from '../common';

interface FeatureCardProps {
  features: string[];
  isAvailable: boolean;
}

export function FeatureCard({
  features,
  isAvailable,
}: FeatureCardProps): ReactElement {
  return (
    <Card>
      {features.map(feature => (
        <View key={feature} style={styles.feature}>
          <Icon
            name={isAvailable ? 'check-circle' : 'lock'}
            color={isAvailable ? 'success' : 'textMuted'}
            size={sizes.iconSmall}
          />
          <Text style={styles.text}>{feature}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  feature: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
