import type { Logger } from 'pino';
import { createSystemClock, type HubClock } from '../../hub/src/clock';
import type { DetectionEngine } from '../../hub/src/detection';
import { startHub } from '../../hub/src/hub';
import {
  type HomeNetwork,
  type HomeNetworkOptions,
  startHomeNetwork,
} from '../wifi/homeNetwork';

const SPOOL_MAX_BYTES = 512 * 1024 * 1024;

export interface SimulatedHubOptions extends HomeNetworkOptions {
  dataDirectory: string;
  detection: DetectionEngine;
  logger: Logger;
  clock?: HubClock;
  spoolMaxBytes?: number;
}

export interface SimulatedHub {
  pairingCode: string;
  network: HomeNetwork;
  /** Stops the hub and starts it again on the same data directory. */
  restart(whileStopped?: () => unknown): Promise<void>;
  /** Also closes the cameras in `network.cameras`. */
  close(): Promise<void>;
}

/** The real hub on a simulated home network. */
export async function startSimulatedHub({
  dataDirectory,
  detection,
  logger,
  clock,
  spoolMaxBytes = SPOOL_MAX_BYTES,
  ...networkOptions
}: SimulatedHubOptions): Promise<SimulatedHub> {
  const network = await startHomeNetwork(networkOptions);
  const dependencies = {
    ...network.hubDependencies,
    dataDirectory,
    spoolMaxBytes,
    clock: clock ?? (await createSystemClock()),
    detection,
    logger,
  };
  let hub = await startHub(dependencies);
  return {
    get pairingCode() {
      return hub.pairingCode;
    },
    network,
    async restart(whileStopped) {
      await hub.close();
      await whileStopped?.();
      hub = await startHub(dependencies);
    },
    async close() {
      await hub.close();
      await Promise.all([
        network.close(),
        ...network.cameras.map(camera => camera.close()),
      ]);
    },
  };
}
