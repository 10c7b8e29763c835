import { randomUUID } from 'node:crypto';
import pg from 'pg';
import type { Logger } from '../logger';

export const NOTIFY_CHANNEL = 'lintel';

/** A typed topic. Payloads hold ids only: PostgreSQL limits a notification to 8,000 bytes. */
interface Channel<Payload> {
  name: string;
  /** Never set; it only carries the type. */
  payloadType?: Payload;
}

export function defineChannel<Payload>(name: string): Channel<Payload> {
  return { name };
}

/** Fires locally when the listener has reconnected. Messages may have been lost meanwhile. */
export const busReconnected = defineChannel<null>('busReconnected');

export interface BusMessage {
  channelName: string;
  payload: unknown;
}

type Handler<Payload> = (payload: Payload) => void | Promise<void>;

/**
 * Wakes subscribers on every server through NOTIFY. Delivery is at most once,
 * so the state that a message announces must also be readable from rows.
 */
export class Bus {
  private readonly originId = randomUUID();
  private readonly handlers = new Map<string, Set<Handler<never>>>();

  constructor(
    private readonly pool: pg.Pool,
    private readonly logger: Logger,
  ) {}

  /** Returns the unsubscribe function. */
  subscribe<Payload>(
    channel: Channel<Payload>,
    handler: Handler<Payload>,
  ): () => void {
    const handlers = this.handlers.get(channel.name) ?? new Set();
    this.handlers.set(channel.name, handlers.add(handler));
    return () => handlers.delete(handler);
  }

  /** Publishes at once. Inside a transaction use `Transaction.publish`. */
  publish<Payload>(channel: Channel<Payload>, payload: Payload): void {
    const message = { channelName: channel.name, payload };
    this.dispatchLocally(message);
    this.pool
      .query(this.buildNotifyStatement(message))
      .catch((err: unknown) =>
        this.logger.warn({ err, channel: channel.name }, 'NOTIFY failed'),
      );
  }

  buildNotifyStatement(message: BusMessage): string {
    const envelope = JSON.stringify({ ...message, originId: this.originId });
    return `NOTIFY ${NOTIFY_CHANNEL}, ${pg.escapeLiteral(envelope)};`;
  }

  receiveNotification(envelope: string): void {
    const message = JSON.parse(envelope) as BusMessage & { originId: string };
    if (message.originId !== this.originId) {
      this.dispatchLocally(message);
    }
  }

  dispatchLocally({ channelName, payload }: BusMessage): void {
    for (const handler of this.handlers.get(channelName) ?? []) {
      Promise.resolve(payload as never)
        .then(handler)
        .catch((err: unknown) =>
          this.logger.error({ err, channel: channelName }, 'Subscriber failed'),
        );
    }
  }
}

export type Publisher = Pick<Bus, 'publish'>;
