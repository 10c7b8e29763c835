import { routes, SECOND_MS } from '@lintel/domain';
import type { FeatureHost } from '../featureHost';
import {
  cancelCase,
  createCase,
  getCase,
  getResponderAvailability,
  listCases,
} from './caseService';
import { applyCaseDeadlines } from './deadlineService';

export function registerCases({
  context,
  handleRoute,
  addSweep,
}: FeatureHost): void {
  handleRoute(routes.getResponderAvailability, () =>
    getResponderAvailability(context),
  );
  handleRoute(routes.createCase, ({ caller, body }) =>
    createCase(context, caller, body),
  );
  handleRoute(routes.getCase, ({ params }) => getCase(context, params.caseId));
  handleRoute(routes.cancelCase, ({ caller, params }) =>
    cancelCase(context, caller, params.caseId),
  );
  handleRoute(routes.listCases, ({ caller, query }) =>
    listCases(context, caller.locationId, query),
  );
  addSweep({
    name: 'caseDeadlines',
    intervalMs: SECOND_MS,
    run: () => applyCaseDeadlines(context),
  });
}
