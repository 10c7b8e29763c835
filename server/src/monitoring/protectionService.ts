import {
  addMilliseconds,
  MINUTE_MS,
  MONITORING_PROBLEM_MESSAGES,
} from '@lintel/domain';
import type { NewAlert } from '../alerts/outboxQueries';
import { enqueueAlerts } from '../alerts/outboxService';
import type { Context } from '../core/context';
import {
  lockProtectionChanges,
  type ProtectionRow,
  selectMonitoredLocationIds,
  updateProtectionRows,
} from './monitoringQueries';

/** Long enough for a hub or a router to restart without alarming the household. */
const GRACE_PERIOD_MS = 2 * MINUTE_MS;
const BATCH_SIZE = 200;

/** Returns no alert for a problem that has just begun, or that ended before the household was told. */
function buildProtectionAlerts(row: ProtectionRow): NewAlert[] {
  const { locationId, locationName, problem } = row;
  const alert = {
    locationId,
    category: 'health',
    collapseKey: `monitoring:${locationId}`,
    target: { type: 'location', locationId },
  } as const;
  if (problem && row.unprotectedSince) {
    return [
      {
        ...alert,
        title: `Monitoring is not protecting ${locationName}`,
        body: MONITORING_PROBLEM_MESSAGES[problem],
        sound: true,
      },
    ];
  }
  if (row.notified && row.state === 'active') {
    return [
      {
        ...alert,
        title: `Monitoring is protecting ${locationName} again`,
        body: 'A monitored camera can detect people.',
        sound: false,
      },
    ];
  }
  return [];
}

export async function queueAllLocations(
  { db }: Context,
  queuedLocationIds: Set<string>,
): Promise<void> {
  for (const locationId of await selectMonitoredLocationIds(db)) {
    queuedLocationIds.add(locationId);
  }
}

function checkLocations(
  { db, clock }: Context,
  locationIds: string[],
): Promise<boolean> {
  const now = clock.now();
  return db.runTransaction(async tx => {
    const rows = await lockProtectionChanges(
      tx,
      { locationIds, notifyBefore: addMilliseconds(now, -GRACE_PERIOD_MS) },
      BATCH_SIZE,
      now,
    );
    await enqueueAlerts(tx, rows.flatMap(buildProtectionAlerts), now);
    await updateProtectionRows(
      tx,
      rows.map(row => ({
        ...row,
        unprotectedSince:
          row.problem && (row.unprotectedSince ?? now.toISOString()),
        notified: row.problem !== null && row.unprotectedSince !== null,
      })),
    );
    return Math.max(locationIds.length, rows.length) >= BATCH_SIZE;
  });
}

/** Takes one batch out of `queuedLocationIds` and checks it. Resolves to true when more may remain. */
export async function reportProtectionChanges(
  context: Context,
  queuedLocationIds: Set<string>,
): Promise<boolean> {
  const locationIds = [...queuedLocationIds].slice(0, BATCH_SIZE);
  // Removed first, so that a change during the check queues its location again.
  locationIds.forEach(locationId => queuedLocationIds.delete(locationId));
  try {
    return await checkLocations(context, locationIds);
  } catch (error) {
    locationIds.forEach(locationId => queuedLocationIds.add(locationId));
    throw error;
  }
}
