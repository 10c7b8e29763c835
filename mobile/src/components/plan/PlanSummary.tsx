import type { Subscription } from '@lintel/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { describePlan } from '../../utils/plan/describePlan';
import { Icon, Text } from '../common';

export function PlanSummary({
  subscription,
}: {
  subscription: Subscription;
}): ReactElement {
  const styles = useStyles();
  const { name, term } = describePlan(subscription);
  return (
    <View
      accessible
      style={[styles.summary, subscription.entitled && styles.entitled]}
    >
      <View style={styles.icon}>
        <Icon name="workspace-premium" size={sizes.iconLarge} color="onFill" />
      </View>
      <View style={styles.text}>
        <Text variant="screen" color="onFill">
          {name}
        </Text>
        <Text variant="secondary" color="onFill">
          {term}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.neutralFill,
  },
  entitled: { backgroundColor: colors.primaryFill },
  icon: {
    padding: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.onFillSubtle,
  },
  text: { flex: 1 },
}));
