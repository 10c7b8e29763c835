import { SECOND_MS } from '@lintel/domain';
import type { AppConnection } from '../apps/appConnection';
import type { Context } from '../core/context';
import { createImageUrlBuilder } from '../media/mediaUrls';
import { recordDelivery } from './outboxService';
import {
  deletePendingPush,
  selectPendingPushes,
  selectSessionsWithPendingPushes,
} from './pushQueries';

const MIN_RESEND_DELAY_MS = 10 * SECOND_MS;

interface PushSubscription {
  sessionId: string;
  pushToken: string;
  /** When to send each unacknowledged push again, by alert id. */
  resendTimesMs: Map<string, number>;
}

/** Delivers the outbox to the phones that have subscribed on this server. */
export class PushDispatcher {
  private readonly subscriptions = new WeakMap<
    AppConnection,
    PushSubscription
  >();

  constructor(private readonly context: Context) {}

  subscribe(connection: AppConnection, pushToken: string): Promise<void> {
    const { sessionId } = connection.caller;
    const subscription = { sessionId, pushToken, resendTimesMs: new Map() };
    this.subscriptions.set(connection, subscription);
    return this.sendPushes(connection, subscription);
  }

  async acknowledgePush(
    connection: AppConnection,
    alertId: string,
  ): Promise<void> {
    const { db } = this.context;
    if (await deletePendingPush(db, connection.caller.sessionId, alertId)) {
      await recordDelivery(db, alertId, 'push');
    }
    this.subscriptions.get(connection)?.resendTimesMs.delete(alertId);
  }

  schedulePushes(connections: AppConnection[]): void {
    for (const connection of connections) {
      const subscription = this.subscriptions.get(connection);
      if (subscription) {
        connection.queue.enqueue(() =>
          this.sendPushes(connection, subscription),
        );
      }
    }
  }

  /** Covers pushes that were not acknowledged and notifications that the bus lost. */
  async retryPushes(connections: AppConnection[]): Promise<void> {
    const { db, clock } = this.context;
    const sessionIds = await selectSessionsWithPendingPushes(
      db,
      connections.flatMap(
        connection => this.subscriptions.get(connection)?.sessionId ?? [],
      ),
      clock.now(),
    );
    this.schedulePushes(
      connections.filter(({ caller }) => sessionIds.has(caller.sessionId)),
    );
  }

  private async sendPushes(
    connection: AppConnection,
    subscription: PushSubscription,
  ): Promise<void> {
    const { resendTimesMs, sessionId } = subscription;
    const now = this.context.clock.now();
    const nowMs = now.getTime();
    for (const [alertId, resendTimeMs] of resendTimesMs) {
      if (resendTimeMs <= nowMs) {
        resendTimesMs.delete(alertId);
      }
    }

    const pushes = await selectPendingPushes(
      this.context.db,
      subscription,
      [...resendTimesMs.keys()],
      now,
    );
    const buildImageUrl = createImageUrlBuilder(this.context, sessionId);
    for (const { imageKey, ...push } of pushes) {
      const imageUrl = imageKey && buildImageUrl(imageKey);
      connection.sendMessage({ type: 'push', message: { ...push, imageUrl } });
      // Waiting for as long as the alert is old doubles the delay with every attempt.
      const ageMs = nowMs - Date.parse(push.createdAt);
      resendTimesMs.set(push.id, nowMs + Math.max(ageMs, MIN_RESEND_DELAY_MS));
    }
  }
}
