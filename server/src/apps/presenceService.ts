import { addMilliseconds, SECOND_MS } from '@lintel/domain';
import type { Context } from '../core/context';
import { defineChannel } from '../core/db/bus';
import type { AppConnection } from './appConnection';
import type { AppGateway } from './appGateway';
import { claimSnapshotRequests, updateForegroundLeases } from './appQueries';

export const PRESENCE_INTERVAL_MS = 10 * SECOND_MS;
const FOREGROUND_LEASE_MS = 25 * SECOND_MS;
const MIN_SNAPSHOT_INTERVAL_MS = 5 * SECOND_MS;

export const snapshotsRequested = defineChannel<{
  hubId: string;
  deviceIds: string[];
}>('snapshotsRequested');

/** Extends the foreground leases of `connections` and requests snapshots for their Dashboards. */
export async function renewPresence(
  { db, bus, clock }: Context,
  connections: AppConnection[],
): Promise<void> {
  const now = clock.now();
  const foreground = connections.filter(connection => connection.isForeground);
  if (foreground.length === 0) {
    return;
  }
  const sessionIds = foreground.map(({ caller }) => caller.sessionId);
  await updateForegroundLeases(
    db,
    sessionIds,
    addMilliseconds(now, FOREGROUND_LEASE_MS),
    now,
  );

  const watchedLocationIds = foreground.flatMap(connection =>
    connection.watchedLocationIds.filter(locationId =>
      connection.locationIds.has(locationId),
    ),
  );
  const requestedBefore = addMilliseconds(now, -MIN_SNAPSHOT_INTERVAL_MS);
  for (const request of await claimSnapshotRequests(
    db,
    watchedLocationIds,
    requestedBefore,
    now,
  )) {
    bus.publish(snapshotsRequested, request);
  }
}

export async function updatePresence(
  context: Context,
  apps: AppGateway,
  connection: AppConnection,
  presence: { foreground: boolean; watchedLocationIds: string[] },
): Promise<void> {
  connection.isForeground = presence.foreground;
  connection.watchedLocationIds = presence.watchedLocationIds;

  const { userId, sessionId } = connection.caller;
  // After a reconnect, the phone's dead socket closes later than its new one opens.
  const isSessionInForeground = apps
    .listUserConnections(userId)
    .some(other => other.caller.sessionId === sessionId && other.isForeground);
  if (isSessionInForeground) {
    await renewPresence(context, [connection]);
  } else {
    await updateForegroundLeases(
      context.db,
      [sessionId],
      null,
      context.clock.now(),
    );
  }
}
