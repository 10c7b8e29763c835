import { routes, SECOND_MS } from '@lintel/domain';
import type { FeatureHost } from '../featureHost';
import { fireDueSchedules } from './scheduleFiringService';
import {
  createRule,
  editRule,
  listRules,
  removeRule,
  setScheduleEnabled,
} from './scheduleService';

export function registerSchedules({
  context,
  hubs,
  handleRoute,
  addSweep,
}: FeatureHost): void {
  handleRoute(routes.setScheduleEnabled, ({ caller, body }) =>
    setScheduleEnabled(context, caller, body.enabled),
  );
  handleRoute(routes.listScheduleRules, ({ caller }) =>
    listRules(context, caller.locationId),
  );
  handleRoute(routes.createScheduleRule, ({ caller, body }) =>
    createRule(context, caller, body),
  );
  handleRoute(routes.updateScheduleRule, ({ caller, params, body }) =>
    editRule(context, caller, params.ruleId, body),
  );
  handleRoute(routes.deleteScheduleRule, ({ caller, params }) =>
    removeRule(context, caller, params.ruleId),
  );
  addSweep({
    name: 'schedules',
    intervalMs: SECOND_MS,
    async run() {
      // Otherwise a user's confirmation would queue behind those of all earlier batches.
      await hubs.waitForStatusBacklog();
      return fireDueSchedules(context);
    },
  });
}
