import { routes } from '@lintel/domain';
import type { FeatureHost } from '../featureHost';
import { listHistory } from './historyService';

export function registerHistory({ context, handleRoute }: FeatureHost): void {
  handleRoute(routes.listHistory, ({ caller, query }) =>
    listHistory(context, caller.locationId, query),
  );
}
