import { setTimeout as sleep } from 'node:timers/promises';
import {
  deriveHotspotCredentials,
  type WifiCredentials,
  type WifiFailure,
} from '@lintel/domain';
import type { Logger } from 'pino';
import { receiveWifiCredentials } from './hotspotServer';
import type { PairingEnvironment } from './pairingEnvironment';

interface WifiSetupOptions {
  environment: Pick<PairingEnvironment, 'wifi' | 'hotspotAddress'>;
  pairingCode: string;
  /** How long a joined network has to reach the server. */
  serverTimeoutMs: number;
  onJoin(): void;
  /** Aborts when the hub reaches the server, by any interface, or stops. */
  signal: AbortSignal;
  logger: Logger;
}

async function collectCredentials(
  { environment, pairingCode, signal, logger }: WifiSetupOptions,
  lastFailure: WifiFailure | null,
): Promise<WifiCredentials> {
  const { wifi, hotspotAddress: address } = environment;
  const hotspot = deriveHotspotCredentials(pairingCode);
  try {
    await wifi.startHotspot(hotspot);
    logger.info({ ssid: hotspot.ssid, lastFailure }, 'Opened the hotspot');
    return await receiveWifiCredentials({
      address,
      pairingCode,
      lastFailure,
      signal,
    });
  } finally {
    await wifi.stopHotspot();
  }
}

/** On a hub without a network, alternates between the hotspot and a join until `signal` aborts. */
export async function runWifiSetup(options: WifiSetupOptions): Promise<void> {
  const { environment, serverTimeoutMs, signal, logger } = options;
  const { wifi } = environment;
  try {
    if (await wifi.hasNetworkConnection(signal)) {
      return;
    }
    let failure: WifiFailure | null = null;
    while (!signal.aborted) {
      // After a restart, a stored network that does not reach the server would suppress the hotspot.
      await wifi.forgetNetwork();
      failure = await wifi.joinNetwork(
        await collectCredentials(options, failure),
      );
      if (!failure) {
        options.onJoin();
        await sleep(serverTimeoutMs, undefined, { signal });
        failure = 'serverUnreachable';
      }
    }
  } catch (error) {
    if (!signal.aborted) {
      logger.error({ err: error }, 'Wi-Fi setup failed; use a network cable');
    }
  }
}
