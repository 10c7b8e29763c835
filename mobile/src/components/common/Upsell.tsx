import type { Location } from '@lintel/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '../../hooks/useSession';
import { spacing } from '../../theme';
import { Button } from './Button';
import { FeatureList, PLAN_FEATURES } from './FeatureList';
import { IconSquare } from './IconSquare';
import { Text } from './Text';

interface UpsellProps {
  /** Names the feature: "Activity zones need a plan". */
  title: string;
  /** The location whose owner lacks the plan. */
  location?: Location;
  onDismiss(): void;
  /** Called before navigating to the Plan screen. */
  onOpenPlan?(): void;
}

export function Upsell({
  title,
  location,
  onDismiss,
  onOpenPlan,
}: UpsellProps): ReactElement {
  const navigation = useNavigation();
  const { data: user } = useProfile();
  // An invited owner has the role, but the plan is that of `ownerId`.
  const canUpgrade =
    !location ||
    (user ? location.ownerId === user.id : location.role === 'owner');

  function openPlan(): void {
    onOpenPlan?.();
    navigation.navigate('Plan');
  }

  return (
    <View style={styles.upsell}>
      <View style={styles.heading}>
        <IconSquare icon="workspace-premium" tint="blue" size={72} round />
        <Text role="heading" variant="section" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {canUpgrade
            ? 'One plan covers every location you own.'
            : `Ask the owner of ${location.name} to upgrade their plan.`}
        </Text>
      </View>
      <View style={styles.features}>
        <FeatureList features={PLAN_FEATURES} />
      </View>
      {canUpgrade && <Button label="See plan" onPress={openPlan} />}
      <Button
        label={canUpgrade ? 'Not now' : 'OK'}
        variant="secondary"
        onPress={onDismiss}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  upsell: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  heading: { alignItems: 'center', gap: spacing.sm },
  features: {
    alignSelf: 'center',
    maxWidth: '100%',
    gap: spacing.sm,
    marginVertical: spacing.sm,
  },
});
