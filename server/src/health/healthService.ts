import { addMilliseconds, MINUTE_MS } from '@lintel/domain';
import { enqueueAlerts } from '../alerts/outboxService';
import type { Context } from '../core/context';
import { buildProblemAlert, buildResolvedAlert } from './healthAlerts';
import {
  deleteResolvedProblems,
  insertNewProblems,
  markProblemsResolved,
  tryLockHealthCheck,
} from './healthQueries';

/** Outlasts a hub's restart and its longest reconnect delay. */
const OFFLINE_GRACE_PERIOD_MS = MINUTE_MS;

/**
 * Alerts households of new and of resolved problems. Hubs could not report before
 * `availableSince`, so nothing counts as offline until a grace period after it.
 */
export function checkHealth(
  { db, clock }: Context,
  availableSince: Date,
): Promise<void> {
  const now = clock.now();
  const graceStart = addMilliseconds(now, -OFFLINE_GRACE_PERIOD_MS);
  return db.runTransaction(async tx => {
    if (!(await tryLockHealthCheck(tx))) {
      return;
    }
    await deleteResolvedProblems(tx, graceStart);
    const resolved = await markProblemsResolved(tx, now);
    const raised = await insertNewProblems(
      tx,
      availableSince <= graceStart ? graceStart : null,
    );
    await enqueueAlerts(
      tx,
      [...resolved.map(buildResolvedAlert), ...raised.map(buildProblemAlert)],
      now,
    );
  });
}
