import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pino } from 'pino';
import { createStandInDetector } from '../../dev/detection/standInDetector';
import {
  type HomeNetworkOptions,
  startHomeNetwork,
} from '../../dev/wifi/homeNetwork';
import { createSystemClock } from '../../hub/src/clock';
import { startDetectionEngine } from '../../hub/src/detection';
import { startHub } from '../../hub/src/hub';

/** A real hub on its first start, in a simulated home. */
export async function startUnpairedHub(options: HomeNetworkOptions) {
  const network = await startHomeNetwork(options);
  const dataDirectory = await mkdtemp(join(tmpdir(), 'lintel-hub-'));
  const logLines: string[] = [];
  const logger = pino(
    { level: 'debug' },
    { write: line => logLines.push(line) },
  );
  const detection = startDetectionEngine({
    logger,
    loadDetector: async () => createStandInDetector(),
  });
  const dependencies = {
    ...network.hubDependencies,
    dataDirectory,
    spoolMaxBytes: 64 * 1024 * 1024,
    clock: await createSystemClock(),
    detection,
    logger,
  };
  let hub = await startHub(dependencies);

  return {
    network,
    dataDirectory,
    logLines,
    get pairingCode() {
      return hub.pairingCode;
    },
    async restart(whileStopped?: () => unknown) {
      await hub.close();
      await whileStopped?.();
      hub = await startHub(dependencies);
    },
    async close() {
      await hub.close();
      await detection.close();
      await network.close();
      await rm(dataDirectory, { recursive: true });
    },
  };
}
