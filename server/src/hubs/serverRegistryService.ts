import { locationChanged, userChanged } from '../core/changes';
import type { Context } from '../core/context';
import { defineChannel, type Publisher } from '../core/db/bus';
import type { Transaction } from '../core/db/database';
import type { Sweep } from '../core/sweeps';
import { type DisconnectedHub, markServerHubsDisconnected } from './hubQueries';
import {
  deleteServers,
  insertServer,
  lockExpiredServers,
  updateHeartbeat,
} from './serverRegistryQueries';

const HEARTBEAT_INTERVAL_MS = 3000;
const HEARTBEAT_TIMEOUT_MS = 15_000;

/** Another server found this one's heartbeat expired and marked its hubs disconnected. */
export const serverEvicted = defineChannel<{ serverId: string }>(
  'serverEvicted',
);

export function publishHubDisconnects(
  publisher: Publisher,
  hubs: DisconnectedHub[],
): void {
  for (const { ownerId, locationIds } of hubs) {
    locationIds.forEach(locationId =>
      publisher.publish(locationChanged, { locationId, topics: ['devices'] }),
    );
    if (ownerId) {
      publisher.publish(userChanged, { userId: ownerId, topics: ['hubs'] });
    }
  }
}

async function removeServers(
  tx: Transaction,
  serverIds: string[],
  now: Date,
): Promise<void> {
  if (serverIds.length > 0) {
    publishHubDisconnects(
      tx,
      await markServerHubsDisconnected(tx, serverIds, now),
    );
    await deleteServers(tx, serverIds);
  }
}

export function registerServer(
  { db, serverId }: Context,
  internalUrl: string,
): Promise<void> {
  return insertServer(db, serverId, internalUrl);
}

/** A failure is only logged: the row then expires like that of a killed server. */
export async function unregisterServer({
  db,
  serverId,
  clock,
  logger,
}: Context): Promise<void> {
  try {
    await db.runTransaction(tx => removeServers(tx, [serverId], clock.now()));
  } catch (err) {
    logger.warn({ err }, 'Could not delete the row in servers');
  }
}

/** Keeps this server's row alive, and marks the hubs of dead servers disconnected. */
export function createHeartbeatSweep(
  context: Context,
  internalUrl: string,
): Sweep {
  const { db, bus, serverId, clock } = context;
  return {
    name: 'serverHeartbeat',
    intervalMs: HEARTBEAT_INTERVAL_MS,
    async run() {
      if (!(await updateHeartbeat(db, serverId))) {
        await registerServer(context, internalUrl);
        bus.publish(serverEvicted, { serverId });
      }
      await db.runTransaction(async tx =>
        removeServers(
          tx,
          await lockExpiredServers(tx, HEARTBEAT_TIMEOUT_MS),
          clock.now(),
        ),
      );
    },
  };
}
