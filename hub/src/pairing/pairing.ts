import type { Logger } from 'pino';
import type { CameraRegistry } from '../cameras/cameraRegistry';
import type { ServerMessage, Uplink } from '../uplink/uplink';
import { type HubIdentity, openIdentityFile } from './hubIdentity';
import type { PairingEnvironment } from './pairingEnvironment';
import { registerHub } from './registerHub';
import { runWifiSetup } from './wifiSetup';

const SERVER_TIMEOUT_MS = 45_000;

interface PairingOptions {
  serverUrl: string;
  dataDirectory: string;
  identity: HubIdentity;
  environment: PairingEnvironment;
  uplink: Uplink;
  cameras: CameraRegistry;
  logger: Logger;
}

/** Brings an unclaimed hub online, registers it, and follows its claim state. */
export function startPairing(options: PairingOptions): {
  close(): Promise<void>;
} {
  const { serverUrl, identity, environment, uplink, cameras, logger } = options;
  const { pairingCode } = identity;
  const identityFile = openIdentityFile(options.dataDirectory);
  const wifiSetupController = new AbortController();
  let isClaimed = identity.claimed;
  let hasRegistered = false;
  let wifiSetup = Promise.resolve();
  let pendingSteps = Promise.resolve();

  function enqueueStep(step: () => Promise<void> | void): void {
    pendingSteps = pendingSteps.then(step).catch((error: unknown) => {
      logger.warn({ err: error }, 'Pairing step failed');
    });
  }

  async function setClaimed(claimed: boolean): Promise<void> {
    if (claimed !== isClaimed) {
      await identityFile.write({ ...identity, claimed });
      isClaimed = claimed;
      if (!claimed) {
        await environment.showPairingCode(pairingCode);
      }
    }
  }

  async function applyConfig(config: ServerMessage<'config'>): Promise<void> {
    if (config.claimed || isClaimed) {
      await cameras.retainConnections(
        config.devices.map(({ deviceId }) => deviceId),
      );
    }
    await setClaimed(config.claimed);
  }

  async function renewRegistration(): Promise<void> {
    // A server that lost its database has not released the hub. Clearing the
    // claim first keeps the cameras' passwords for when the database is restored.
    await setClaimed(false);
    await registerHub(serverUrl, environment.hubName, identity);
    logger.info('Registered with the server, which did not know the token');
    // Only once: behind a proxy that drops the token, this would be a busy loop.
    if (!hasRegistered) {
      hasRegistered = true;
      uplink.skipRetryDelay();
    }
  }

  uplink.on('unauthenticated', () => enqueueStep(renewRegistration));
  uplink.on('config', config => enqueueStep(() => applyConfig(config)));
  uplink.on('connect', () => wifiSetupController.abort());

  if (!isClaimed) {
    enqueueStep(() => environment.showPairingCode(pairingCode));
    wifiSetup = runWifiSetup({
      environment,
      pairingCode,
      serverTimeoutMs: SERVER_TIMEOUT_MS,
      onJoin: () => uplink.skipRetryDelay(),
      signal: wifiSetupController.signal,
      logger,
    });
  }

  return {
    async close() {
      wifiSetupController.abort();
      await Promise.all([wifiSetup, pendingSteps]);
    },
  };
}
