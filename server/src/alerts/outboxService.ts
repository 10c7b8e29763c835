import { addMilliseconds, DAY_MS, SECOND_MS } from '@lintel/domain';
import type { Context } from '../core/context';
import { defineChannel } from '../core/db/bus';
import type { Queryable, Transaction } from '../core/db/database';
import {
  cancelAlertMail,
  deleteOldAlerts,
  type DeliveryChannel,
  insertAlerts,
  type NewAlert,
  updateDeliveredBy,
} from './outboxQueries';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 30 * SECOND_MS;
const ALERT_RETENTION_MS = DAY_MS;
const EXPIRY_BATCH_SIZE = 1000;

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

/** Not a transaction: holding both row locks could deadlock with the event's deletion. */
export async function recordDelivery(
  db: Queryable,
  alertId: string,
  channel: DeliveryChannel,
): Promise<void> {
  await cancelAlertMail(db, alertId);
  await updateDeliveredBy(db, alertId, channel);
}

/** Deletes one batch. Resolves to true when more may remain. */
export async function expireAlerts({ db, clock }: Context): Promise<boolean> {
  const createdBefore = addMilliseconds(clock.now(), -ALERT_RETENTION_MS);
  return (
    (await deleteOldAlerts(db, createdBefore, EXPIRY_BATCH_SIZE)) ===
    EXPIRY_BATCH_SIZE
  );
}
