import type { Subscription } from '@lintel/domain';
import type { ReactElement } from 'react';
import { usePlanActions } from '../../hooks/plan/usePlan';
import { formatDate } from '../../utils/time';
import { Banner, Button } from '../common';

export function PlanControls({
  subscription: { tier, cancelled, upgradeRequestedAt },
}: {
  subscription: Subscription;
}): ReactElement {
  const { billingTier, purchase, withdrawal, cancellation } = usePlanActions();

  if (tier === 'paid' && !cancelled) {
    return (
      <Button
        label="Cancel plan"
        variant="dangerOutline"
        loading={cancellation.isPending}
        onPress={cancellation.run}
      />
    );
  }
  if (upgradeRequestedAt) {
    return (
      <>
        <Banner
          icon="hourglass-top"
          tint="blue"
          title={`Upgrade requested on ${formatDate(upgradeRequestedAt)}`}
          message="Your plan changes once the person who runs your Lintel server approves it."
        />
        <Button
          label="Withdraw request"
          variant="secondary"
          loading={withdrawal.isPending}
          onPress={withdrawal.run}
        />
      </>
    );
  }
  if (billingTier === 'paid' && tier !== 'paid') {
    return (
      <Banner
        icon="hourglass-top"
        tint="blue"
        title="Waiting for the server"
        message="Your plan changes once the server confirms the purchase."
      />
    );
  }
  return (
    <Button
      label={cancelled ? 'Renew plan' : 'Upgrade'}
      loading={purchase.isPending}
      onPress={purchase.run}
    />
  );
}
