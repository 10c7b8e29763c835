import type { Logger } from 'pino';
import { createSystemClock } from '../../hub/src/clock';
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
}

export interface SimulatedHub {
  pairingCode: string;
  network: HomeNetwork;
  /** Also closes the cameras in `network.cameras`. */
  close(): Promise<void>;
}

/** The real hub on a simulated home network. */
export async function startSimulatedHub({
  dataDirectory,
  detection,
  logger,
  ...networkOptions
}: SimulatedHubOptions): Promise<SimulatedHub> {
  const network = await startHomeNetwork(networkOptions);
  const hub = await startHub({
    ...network.hubDependencies,
    dataDirectory,
    spoolMaxBytes: SPOOL_MAX_BYTES,
    clock: await createSystemClock(),
    detection,
    logger,
  });
  return {
    pairingCode: hub.pairingCode,
    network,
    async close() {
      await hub.close();
      await Promise.all([
        network.close(),
        ...network.cameras.map(camera => camera.close()),
      ]);
    },
  };
}
