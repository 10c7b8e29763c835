import { routes, SECOND_MS } from '@lintel/domain';
import type { FeatureHost } from '../featureHost';
import {
  getMonitoring,
  getMonitoringStatus,
  setMonitoring,
} from './monitoringService';
import { reportProtectionChanges } from './protectionService';
import { setSafeWord } from './safeWordService';

export function registerMonitoring({
  context,
  handleRoute,
  addSweep,
}: FeatureHost): void {
  handleRoute(routes.getMonitoringStatus, ({ caller }) =>
    getMonitoringStatus(context, caller.locationId),
  );
  handleRoute(routes.getMonitoring, ({ caller }) =>
    getMonitoring(context, caller.locationId),
  );
  handleRoute(routes.setMonitoring, ({ caller, body }) =>
    setMonitoring(context, caller, body),
  );
  handleRoute(routes.setSafeWord, ({ caller, body }) =>
    setSafeWord(context, caller, body.safeWord),
  );
  handleRoute(routes.deleteSafeWord, ({ caller }) =>
    setSafeWord(context, caller, null),
  );
  addSweep({
    name: 'monitoringProtection',
    intervalMs: 15 * SECOND_MS,
    run: () => reportProtectionChanges(context),
  });
}
