import { routes } from '@lintel/domain';
import type { FeatureHost } from '../featureHost';
import { listAccountPlans } from './accountPlanService';
import {
  declineUpgradeRequest,
  grantPaidPlan,
  revokePlan,
} from './planService';

export function registerAccountPlans({
  context,
  handleRoute,
}: FeatureHost): void {
  handleRoute(routes.listAccountPlans, ({ query }) =>
    listAccountPlans(context, query),
  );
  handleRoute(routes.grantPlan, ({ params }) =>
    grantPaidPlan(context, params.userId),
  );
  handleRoute(routes.revokePlan, ({ params }) =>
    revokePlan(context, params.userId),
  );
  handleRoute(routes.declineUpgradeRequest, ({ params }) =>
    declineUpgradeRequest(context, params.userId),
  );
}
