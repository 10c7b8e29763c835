import { addMilliseconds, SECOND_MS } from '@lintel/domain';
import { defineChannel } from '../core/db/bus';
import type { Transaction } from '../core/db/database';
import { insertAlerts, type NewAlert } from './outboxQueries';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 30 * SECOND_MS;

export const pushesPending = defineChannel<{ userId: string }>('pushesPending');

/**
 * Once `tx` commits, each alert is pushed to its users' phones until they acknowledge it.
 * One with `sound` is mailed to a user whose phones all stay silent.
 */
export async function enqueueAlerts(
  tx: Transaction,
  alerts: NewAlert[],
  now: Date,
): Promise<void> {
  if (alerts.length === 0) {
    return;
  }
  const mailAt = addMilliseconds(now, ACKNOWLEDGEMENT_TIMEOUT_MS);
  for (const user of await insertAlerts(tx, alerts, mailAt, now)) {
    tx.publish(pushesPending, user);
  }
}
