import {
  APP_HEARTBEAT_INTERVAL_MS,
  APP_SOCKET_PATH,
  MAX_APP_MESSAGE_BYTES,
} from '@lintel/domain';
import {
  accessGranted,
  accessRevoked,
  locationChanged,
  userChanged,
} from '../core/changes';
import { busReconnected } from '../core/db/bus';
import type { FeatureHost } from '../featureHost';
import {
  PRESENCE_INTERVAL_MS,
  renewPresence,
  snapshotsRequested,
  updatePresence,
} from './presenceService';

export function registerAppSocket({
  context,
  apps,
  hubs,
  sockets,
  addSweep,
  onClose,
}: FeatureHost): void {
  const { bus } = context;
  sockets.addEndpoint({
    path: APP_SOCKET_PATH,
    maxMessageBytes: MAX_APP_MESSAGE_BYTES,
    // The first message authenticates.
    authorize: async () => null,
    accept: socket => apps.acceptSocket(socket),
  });
  apps.handleMessage('presence', (connection, message) =>
    updatePresence(context, apps, connection, message),
  );

  bus.subscribe(locationChanged, ({ locationId, topics }) =>
    apps
      .listLocationConnections(locationId)
      .forEach(connection => connection.sendChange(topics)),
  );
  bus.subscribe(userChanged, ({ userId, topics }) =>
    apps
      .listUserConnections(userId)
      .forEach(connection => connection.sendChange(topics)),
  );
  bus.subscribe(accessGranted, ({ userId, locationId }) =>
    apps.grantLocation(userId, locationId),
  );
  bus.subscribe(accessRevoked, ({ userId, sessionId, locationId }) =>
    locationId
      ? apps.revokeLocation(userId, locationId)
      : apps.revokeSessions(userId, sessionId),
  );
  bus.subscribe(snapshotsRequested, ({ hubId, deviceIds }) =>
    hubs
      .findConnection(hubId)
      ?.sendMessage({ type: 'requestSnapshots', deviceIds }),
  );
  // Revocations may have been missed. Reconnecting authenticates every app again.
  bus.subscribe(busReconnected, () =>
    apps.listConnections().forEach(({ socket }) => socket.terminate()),
  );

  addSweep({
    name: 'presence',
    intervalMs: PRESENCE_INTERVAL_MS,
    run: () => renewPresence(context, apps.listConnections()),
  });
  const heartbeatTimer = setInterval(
    () => apps.sendHeartbeats(),
    APP_HEARTBEAT_INTERVAL_MS,
  );
  onClose(() => clearInterval(heartbeatTimer));
}
