import { createServer } from 'node:http';
import path from 'node:path';
import { checkFfmpeg } from '../../hub/src/capture/ffmpegCheck';
import { parseConfig } from '../../server/src/core/config';
import { createDependencies } from '../../server/src/dependencies';
import { listen } from '../../server/src/http/listen';
import { startServer } from '../../server/src/server';
import { APP_DEV_PATH, createAppDevServer } from '../browser/appServer';
import { createAppUrl } from '../browser/browserConfig';
import { buildConsoleIfChanged } from '../console/consoleBuild';
import { createTestStaff } from '../console/testStaff';
import { ensureDatabase } from '../database/postgres';
import {
  type SimulatedHome,
  startSampleCameras,
  startSampleHub,
} from '../homes/sampleHomes';
import type { SimulatedHub } from '../homes/simulatedHub';
import { startMailCatcher } from '../mail/mailCatcher';
import { findFreePort } from '../network/freePort';
import { startLoopbackReceiver } from '../receiver/loopbackReceiver';
import { SAMPLE_OWNER } from '../seed/sampleHousehold';
import { findSampleOwnerId, seedHousehold } from '../seed/seedHousehold';
import { createSimulatorApp } from '../simulator/simulatorApp';
import { describeSimulation } from '../simulator/simulatorState';
import { startDevDetection } from './devDetection';
import {
  DEV_DATA_DIRECTORY,
  type DevState,
  loadDevState,
  saveDevState,
} from './devState';

const PREFERRED_PORTS = { simulator: 3000, server: 8080 };

/** Registers a resource to be closed at exit, and returns it. */
type TrackResource = <Resource extends { close(): unknown }>(
  resource: Resource,
) => Resource;

async function startServices(
  state: DevState,
  databaseUrl: string,
  track: TrackResource,
): Promise<string> {
  const simulation = await startSampleCameras(
    DEV_DATA_DIRECTORY,
    state.cameraPorts,
  );
  const mail = track(await startMailCatcher());
  const receiver = track(await startLoopbackReceiver());

  const simulatorServer = createServer();
  const appServer = track(await createAppDevServer(simulatorServer));
  const simulatorPort = await findFreePort(PREFERRED_PORTS.simulator);
  const simulatorUrl = `http://localhost:${simulatorPort}`;

  const serverPort =
    process.env.PORT || String(await findFreePort(PREFERRED_PORTS.server));
  const serverUrl = `http://localhost:${serverPort}`;
  const dependencies = createDependencies(
    parseConfig({
      DATABASE_URL: databaseUrl,
      SMTP_URL: mail.smtpUrl,
      MAIL_FROM: 'Lintel <lintel@example.com>',
      PUBLIC_URL: serverUrl,
      PORT: serverPort,
      SECRET_KEY: state.secretKey,
      MEDIA_DIR: path.join(DEV_DATA_DIRECTORY, 'media'),
      PASSKEY_ORIGINS: simulatorUrl,
      RECEIVER_URL: receiver.url,
      LOG_LEVEL: process.env.LOG_LEVEL || 'error',
    }),
  );
  const { logger } = dependencies;

  const notices: string[] = [];
  const detection = track(
    await startDevDetection(logger, message => {
      console.warn(message);
      notices.push(message);
    }),
  );

  if ((await findSampleOwnerId(dependencies)) !== state.seededOwnerId) {
    console.log('Creating the sample homes…');
    await saveDevState({
      ...state,
      seededOwnerId: await seedHousehold(
        dependencies,
        simulation.homes,
        detection,
      ),
    });
  }
  const { context } = track(await startServer(dependencies));
  await createTestStaff(context);

  const startHub = (home: SimulatedHome): Promise<SimulatedHub> =>
    startSampleHub(context, home, detection).then(track);
  const pairedHubs = await Promise.all(simulation.homes.map(startHub));
  const spareHub = await startHub(simulation.spareHome);

  const simulatorApp = await createSimulatorApp({
    serveApp: appServer.middlewares,
    uploadDirectory: DEV_DATA_DIRECTORY,
    cameras: [...pairedHubs, spareHub].flatMap(hub => hub.network.cameras),
    getState: async () => ({
      ...(await describeSimulation(
        simulation,
        spareHub.pairingCode,
        mail,
        receiver,
      )),
      appUrl: createAppUrl(simulatorUrl + APP_DEV_PATH, {
        serverUrl,
        hotspotUrl: spareHub.network.hotspotUrl,
      }),
      consoleUrl: `${serverUrl}/console/`,
      notices,
    }),
  });
  simulatorServer.on('request', simulatorApp);
  await listen(simulatorServer, '127.0.0.1', simulatorPort);
  track(simulatorServer);
  console.log(
    `Server: ${serverUrl}\nSign in as ${SAMPLE_OWNER.email}. The code arrives in the page's inbox.`,
  );
  return simulatorUrl;
}

/** Starts every part on loopback and returns the simulator page's URL. */
export async function startEnvironment(track: TrackResource): Promise<string> {
  await checkFfmpeg();
  const state = await loadDevState();
  const databaseUrl = await ensureDatabase(state.databaseName);
  if (state.seededOwnerId === null) {
    console.log(
      "Rendering the cameras' scenes and building the console. The first start takes a few minutes…",
    );
  }
  const [url] = await Promise.all([
    startServices(state, databaseUrl, track),
    buildConsoleIfChanged(),
  ]);
  return url;
}
