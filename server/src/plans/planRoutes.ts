import { MINUTE_MS, routes, SECOND_MS } from '@lintel/domain';
import type { FeatureHost } from '../featureHost';
import {
  endLapsedPlan,
  renewPaidPlans,
  warnOfEndingPlan,
} from './planExpiryService';
import {
  cancelSubscription,
  getSubscription,
  requestUpgrade,
} from './planService';

export function registerPlans({
  context,
  handleRoute,
  addSweep,
}: FeatureHost): void {
  handleRoute(routes.getSubscription, ({ caller }) =>
    getSubscription(context, caller.userId),
  );
  handleRoute(routes.requestUpgrade, ({ caller }) =>
    requestUpgrade(context, caller.userId),
  );
  handleRoute(routes.cancelSubscription, ({ caller }) =>
    cancelSubscription(context, caller.userId),
  );

  addSweep({
    name: 'lapsedPlans',
    intervalMs: 10 * SECOND_MS,
    run: () => endLapsedPlan(context),
  });
  addSweep({
    name: 'planWarnings',
    intervalMs: MINUTE_MS,
    run: () => warnOfEndingPlan(context),
  });
  addSweep({
    name: 'planRenewals',
    intervalMs: MINUTE_MS,
    run: () => renewPaidPlans(context),
  });
}
