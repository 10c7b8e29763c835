import type { Subscription } from '@lintel/domain';
import type { ReactElement } from 'react';
import {
  Card,
  FeatureList,
  PLAN_FEATURES,
  QueryContent,
  Screen,
  Section,
} from '../../components/common';
import { PlanControls } from '../../components/plan/PlanControls';
import { PlanSummary } from '../../components/plan/PlanSummary';
import { useSubscription } from '../../hooks/plan/usePlan';

const FREE_FEATURES = [
  'Live view, talk, siren and light',
  'Motion and doorbell alerts',
  'Modes and schedules',
];

function PlanDetails({
  subscription,
}: {
  subscription: Subscription;
}): ReactElement {
  const { entitled } = subscription;
  return (
    <>
      <PlanSummary subscription={subscription} />
      <PlanControls subscription={subscription} />
      <Section
        title={entitled ? 'Included' : 'A plan adds'}
        footnote="Your plan covers every location you created, for everyone there. A location shared with you uses its creator’s plan."
      >
        <Card>
          <FeatureList features={PLAN_FEATURES} isLocked={!entitled} />
        </Card>
      </Section>
      <Section title="Always free">
        <Card>
          <FeatureList features={FREE_FEATURES} />
        </Card>
      </Section>
    </>
  );
}

export function PlanScreen(): ReactElement {
  const query = useSubscription();
  return (
    <Screen title="Plan">
      <QueryContent query={query} skeletonHeights={[88, 200, 140]}>
        {subscription => <PlanDetails subscription={subscription} />}
      </QueryContent>
    </Screen>
  );
}
