import { MINUTE_MS, routes, SECOND_MS } from '@lintel/domain';
import { locationChanged } from '../core/changes';
import { busReconnected } from '../core/db/bus';
import type { FeatureHost } from '../featureHost';
import {
  getMonitoring,
  getMonitoringStatus,
  setMonitoring,
} from './monitoringService';
import {
  queueAllLocations,
  reportProtectionChanges,
} from './protectionService';
import { setSafeWord } from './safeWordService';

/** Checks the locations that have changed. The bus can lose a message, so all are checked now and then. */
function registerProtectionChecks({ context, addSweep }: FeatureHost): void {
  const queuedLocationIds = new Set<string>();
  context.bus.subscribe(locationChanged, ({ locationId, topics }) => {
    if (topics.includes('devices') || topics.includes('monitoring')) {
      queuedLocationIds.add(locationId);
    }
  });
  context.bus.subscribe(busReconnected, () =>
    queueAllLocations(context, queuedLocationIds),
  );
  addSweep({
    name: 'monitoringAudit',
    intervalMs: 10 * MINUTE_MS,
    run: () => queueAllLocations(context, queuedLocationIds),
  });
  addSweep({
    name: 'monitoringProtection',
    intervalMs: 15 * SECOND_MS,
    run: () => reportProtectionChanges(context, queuedLocationIds),
  });
}

export function registerMonitoring(host: FeatureHost): void {
  const { context, handleRoute } = host;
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
  registerProtectionChecks(host);
}
