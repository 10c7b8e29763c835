import type {
  Monitoring,
  MonitoringSettings,
  MonitoringStatus,
} from '@lintel/domain';
import { createEntitlementError } from '../access/accessService';
import type { LocationCaller } from '../access/callers';
import { locationChanged } from '../core/changes';
import type { Context } from '../core/context';
import { hasChanges } from '../core/hasChanges';
import { recordHistory } from '../history/historyService';
import { runLocationTransaction } from '../locations/locationTransaction';
import {
  selectMonitoring,
  upsertMonitoringSettings,
} from './monitoringQueries';

export function getMonitoring(
  { db, clock }: Context,
  locationId: string,
): Promise<Monitoring> {
  return selectMonitoring(db, locationId, clock.now());
}

export async function getMonitoringStatus(
  context: Context,
  locationId: string,
): Promise<MonitoringStatus> {
  const { state, problem } = await getMonitoring(context, locationId);
  return { state, problem };
}

export function setMonitoring(
  context: Context,
  caller: LocationCaller,
  settings: MonitoringSettings,
): Promise<Monitoring> {
  const { locationId } = caller;
  return runLocationTransaction(context, locationId, async (tx, now) => {
    const stored = await selectMonitoring(tx, locationId, now);
    if (!hasChanges(stored, settings)) {
      return stored;
    }
    const isSwitched = settings.enabled !== stored.enabled;
    if (isSwitched && settings.enabled && !caller.entitled) {
      throw createEntitlementError();
    }
    await upsertMonitoringSettings(tx, locationId, settings);
    const text = isSwitched
      ? `Turned monitoring ${settings.enabled ? 'on' : 'off'}`
      : 'Changed the monitoring settings';
    await recordHistory(tx, caller, 'monitoring', text, now);
    tx.publish(locationChanged, {
      locationId,
      topics: ['monitoring', 'locations'],
    });
    return selectMonitoring(tx, locationId, now);
  });
}
