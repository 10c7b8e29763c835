import type { Subscription, Tier } from '@lintel/domain';
import { useState } from 'react';
import { planService } from '../../api/services/planService';
import { type QueryResult, useApiCall } from '../useApiCall';
import { type AsyncAction, useAsyncAction } from '../useAsyncAction';
import { useConfirmedAction } from '../useConfirmedAction';
import { useServices } from '../useServices';

const { endpoints } = planService;

export function useSubscription(): QueryResult<Subscription> {
  // `daysLeft` changes with time alone, which no socket message reports.
  return endpoints.getSubscription.useQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
}

interface PlanActions {
  /** What Billing reported after the latest action. Only the server's tier takes effect. */
  billingTier: Tier | null;
  purchase: AsyncAction;
  withdrawal: AsyncAction;
  cancellation: AsyncAction;
}

export function usePlanActions(): PlanActions {
  const { refetch } = endpoints.getSubscription.useQuerySubscription();
  const billing = useServices().createBilling({
    getSubscription: () => refetch().unwrap(),
    requestUpgrade: useApiCall(endpoints.requestUpgrade),
    cancelSubscription: useApiCall(endpoints.cancelSubscription),
  });
  const [billingTier, setBillingTier] = useState<Tier | null>(null);

  const purchase = useAsyncAction('Could not upgrade', async () => {
    await billing.purchase();
    setBillingTier(await billing.getTier());
  });
  const withdrawal = useAsyncAction('Could not withdraw the request', () =>
    billing.cancel(),
  );
  const cancellation = useConfirmedAction(
    {
      title: 'Cancel your plan?',
      message:
        'It runs until its renewal date. After that, monitoring, emergency response, video history, object alerts and zones stop at every location you created.',
      confirmLabel: 'Cancel plan',
      cancelLabel: 'Keep plan',
      failureTitle: 'Could not cancel the plan',
    },
    () => billing.cancel(),
  );

  return { billingTier, purchase, withdrawal, cancellation };
}
