import { routes } from '@lintel/domain';
import type { FeatureHost } from '../featureHost';
import { getDashboard } from './dashboardService';

export function registerDashboard({ context, handleRoute }: FeatureHost): void {
  handleRoute(routes.getDashboard, ({ caller }) =>
    getDashboard(context, caller),
  );
}
