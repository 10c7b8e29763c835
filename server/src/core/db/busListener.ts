import { setTimeout as delay } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from '../logger';
import { type Bus, busReconnected, NOTIFY_CHANNEL } from './bus';
import { buildConnectionConfig } from './pool';

const RECONNECT_DELAY_MS = 500;

/** Feeds other servers' messages into `bus` until the returned function is called. */
export async function startBusListener(
  databaseUrl: string,
  bus: Bus,
  logger: Logger,
): Promise<() => Promise<void>> {
  let isStopped = false;
  let client: pg.Client;
  let reconnecting = Promise.resolve();

  async function connect(): Promise<void> {
    client = new pg.Client(buildConnectionConfig(databaseUrl));
    client.on('error', err => logger.warn({ err }, 'LISTEN connection failed'));
    client.on(
      'notification',
      ({ payload }) => payload && bus.receiveNotification(payload),
    );
    await client.connect();
    await client.query(`LISTEN ${NOTIFY_CHANNEL}`);
    client.once('end', () => {
      reconnecting = reconnect();
    });
  }

  async function reconnect(): Promise<void> {
    while (!isStopped) {
      try {
        await connect();
        bus.dispatchLocally({
          channelName: busReconnected.name,
          payload: null,
        });
        return;
      } catch {
        await client.end();
        await delay(RECONNECT_DELAY_MS);
      }
    }
  }

  await connect();
  return async () => {
    isStopped = true;
    await reconnecting;
    await client.end();
  };
}
