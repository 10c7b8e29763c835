import { HOUR_MS, routes } from '@lintel/domain';
import type { FeatureHost } from '../featureHost';
import { expireHistory, listHistory } from './historyService';

export function registerHistory({
  context,
  handleRoute,
  addSweep,
}: FeatureHost): void {
  handleRoute(routes.listHistory, ({ caller, query }) =>
    listHistory(context, caller.locationId, query),
  );
  addSweep({
    name: 'historyExpiry',
    intervalMs: HOUR_MS,
    run: () => expireHistory(context),
  });
}
