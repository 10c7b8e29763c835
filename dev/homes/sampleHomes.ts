import path from 'node:path';
import type { LocationInput } from '@lintel/domain';
import type { DetectionEngine } from '../../hub/src/detection';
import { loadHubIdentity } from '../../hub/src/pairing/hubIdentity';
import { findHubCaller } from '../../server/src/access/accessQueries';
import type { Context } from '../../server/src/core/context';
import { hashToken } from '../../server/src/core/tokens';
import {
  type SimulatedCamera,
  startSimulatedCamera,
} from '../cameras/simulatedCamera';
import {
  SAMPLE_HOMES,
  type SampleCamera,
  SPARE_CAMERAS,
} from '../seed/sampleHousehold';
import { type SimulatedHub, startSimulatedHub } from './simulatedHub';

/** Each camera listens for RTSP and for HTTP. */
export const CAMERA_PORT_COUNT =
  2 *
  (SAMPLE_HOMES.flatMap(home => home.cameras).length + SPARE_CAMERAS.length);

export interface SimulatedHome {
  hubName: string;
  dataDirectory: string;
  cameras: (SampleCamera & { camera: SimulatedCamera })[];
}

export interface SampleSimulation {
  homes: (SimulatedHome & { location: LocationInput })[];
  /** Its hub is left unpaired, for trying Add Device. */
  spareHome: SimulatedHome;
}

/** Hubs store their cameras' addresses, so `cameraPorts` must be the same at every start. */
export async function startSampleCameras(
  dataDirectory: string,
  cameraPorts: number[],
): Promise<SampleSimulation> {
  const unusedPorts = [...cameraPorts];

  async function startHome(
    hubName: string,
    samples: SampleCamera[],
  ): Promise<SimulatedHome> {
    const cameras = samples.map(async sample => {
      const [rtspPort, httpPort] = unusedPorts.splice(0, 2);
      return {
        ...sample,
        camera: await startSimulatedCamera({ ...sample, rtspPort, httpPort }),
      };
    });
    return {
      hubName,
      dataDirectory: path.join(dataDirectory, 'hubs', hubName),
      cameras: await Promise.all(cameras),
    };
  }

  const homes = SAMPLE_HOMES.map(async ({ location, cameras }) => ({
    location,
    ...(await startHome(`${location.name} hub`, cameras)),
  }));
  return {
    homes: await Promise.all(homes),
    spareHome: await startHome('New hub', SPARE_CAMERAS),
  };
}

export async function startSampleHub(
  { config, db, logger }: Context,
  { hubName, dataDirectory, cameras }: SimulatedHome,
  detection: DetectionEngine,
): Promise<SimulatedHub> {
  // A hub that has never reached the server still needs its Wi-Fi details.
  const { token } = await loadHubIdentity(dataDirectory);
  const needsWifi = !(await findHubCaller(db, hashToken(token)));
  const hub = await startSimulatedHub({
    serverUrl: config.PUBLIC_URL,
    hubName,
    dataDirectory,
    needsWifi,
    detection,
    logger,
  });
  hub.network.cameras.push(...cameras.map(({ camera }) => camera));
  return hub;
}
