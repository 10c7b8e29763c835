import { setMaxListeners } from 'node:events';
import { join } from 'node:path';
import type { Logger } from 'pino';
import { openCameraRegistry } from './cameras/cameraRegistry';
import type { HubClock } from './clock';
import type { DetectionEngine } from './detection';
import { DeviceManager } from './devices/deviceManager';
import { startSnapshotUploads } from './devices/snapshotUploads';
import { registerControlCommands } from './live/controlCommands';
import { registerStreamCommands } from './live/streamCommands';
import { registerTalkCommands } from './live/talkCommands';
import { registerCameraCommands } from './pairing/cameraCommands';
import { loadHubIdentity } from './pairing/hubIdentity';
import { startPairing } from './pairing/pairing';
import type { PairingEnvironment } from './pairing/pairingEnvironment';
import { EventClock } from './recording/eventClock';
import { Spool } from './spool/spool';
import { CommandRegistry } from './uplink/commandRegistry';
import { startEventDelivery } from './uplink/eventDelivery';
import { createMediaClient } from './uplink/mediaClient';
import { Uplink } from './uplink/uplink';

interface HubDependencies {
  serverUrl: string;
  dataDirectory: string;
  spoolMaxBytes: number;
  clock: HubClock;
  /** The caller closes it, so several hubs in one process can share it. */
  detection: DetectionEngine;
  pairingEnvironment: PairingEnvironment;
  logger: Logger;
}

interface Hub {
  pairingCode: string;
  close(): Promise<void>;
}

/** Resolves once the stored mode runs. The server and the cameras connect in the background. */
export async function startHub(dependencies: HubDependencies): Promise<Hub> {
  const { serverUrl, dataDirectory, detection, logger } = dependencies;
  const controller = new AbortController();
  const { signal } = controller;
  // Each upload in flight adds a listener.
  setMaxListeners(0, signal);

  const identity = await loadHubIdentity(dataDirectory);
  const cameras = await openCameraRegistry(dataDirectory, logger);
  const eventClock = new EventClock(dependencies.clock);
  const spool = new Spool({
    directory: join(dataDirectory, 'spool'),
    maxBytes: dependencies.spoolMaxBytes,
    logger,
  });
  await spool.load();
  const devices = new DeviceManager({
    dataDirectory,
    cameras,
    detection,
    spool,
    eventClock,
    logger,
  });
  await devices.restoreConfig();

  const credentials = { serverUrl, token: identity.token };
  const commands = new CommandRegistry();
  const uplink = new Uplink({ credentials, commands, logger });
  const mediaClient = createMediaClient(credentials, signal);

  uplink.on('config', config => {
    eventClock.synchronize(new Date(config.serverTime));
    void devices.applyConfig(config.devices);
  });
  devices.on('status', statuses =>
    uplink.send({ type: 'status', devices: statuses }),
  );
  startEventDelivery({
    spool,
    uplink,
    mediaClient,
    eventClock,
    logger,
    signal,
  });
  startSnapshotUploads(devices, uplink, mediaClient, signal);
  registerStreamCommands({ commands, devices, uplink, credentials });
  registerControlCommands(commands, devices);
  const closeTalkChannels = registerTalkCommands(commands, devices);
  const environment = dependencies.pairingEnvironment;
  registerCameraCommands({
    commands,
    cameras,
    keyPair: identity.keyPair,
    discoveryTarget: environment.discoveryTarget,
    onConnectionSaved: deviceId => void devices.restartWorker(deviceId),
  });
  const pairing = startPairing({
    serverUrl,
    dataDirectory,
    identity,
    environment,
    uplink,
    cameras,
    logger,
  });
  const uplinkClosed = uplink.run(signal);

  return {
    pairingCode: identity.pairingCode,
    async close() {
      controller.abort();
      await uplinkClosed;
      await pairing.close();
      await closeTalkChannels();
      await devices.close();
      await spool.close();
    },
  };
}
