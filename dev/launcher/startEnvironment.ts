import path from 'node:path';
import { checkFfmpeg } from '../../hub/src/capture/ffmpegCheck';
import { loadHubIdentity } from '../../hub/src/pairing/hubIdentity';
import { findHubCaller } from '../../server/src/access/accessQueries';
import { findUserByEmail } from '../../server/src/accounts/accountQueries';
import { parseConfig } from '../../server/src/core/config';
import type { ServerDependencies } from '../../server/src/core/context';
import { openContext } from '../../server/src/core/openContext';
import { hashToken } from '../../server/src/core/tokens';
import { createDependencies } from '../../server/src/dependencies';
import { startServer } from '../../server/src/server';
import { startAppDevServer } from '../browser/appServer';
import { createAppUrl } from '../browser/browserConfig';
import { buildConsoleIfChanged } from '../console/consoleBuild';
import { createTestStaff, TEST_STAFF } from '../console/testStaff';
import { ensureDatabase } from '../database/postgres';
import { type SimulatedHome, startSampleCameras } from '../homes/sampleHomes';
import { type SimulatedHub, startSimulatedHub } from '../homes/simulatedHub';
import { startMailCatcher } from '../mail/mailCatcher';
import { findFreePort } from '../network/freePort';
import { startLoopbackReceiver } from '../receiver/loopbackReceiver';
import { SAMPLE_MEMBER, SAMPLE_OWNER } from '../seed/sampleHousehold';
import { seedHousehold } from '../seed/seedHousehold';
import { startSimulatorServer } from '../simulator/simulatorServer';
import { describeSimulation } from '../simulator/simulatorState';
import { startDevDetection } from './devDetection';
import {
  DEV_DATA_DIRECTORY,
  type DevState,
  loadDevState,
  saveDevState,
} from './devState';

const PREFERRED_PORTS = { simulator: 3000, app: 5173, server: 8080 };
const MAX_LISTED_COUNT = 30;

/** Registers a resource to be closed at exit, and returns it. */
export type TrackResource = <Resource extends { close(): unknown }>(
  resource: Resource,
) => Resource;

function listLatest<Item>(items: Item[]): Item[] {
  return items.slice(-MAX_LISTED_COUNT).reverse();
}

async function findSampleOwnerId(
  dependencies: ServerDependencies,
): Promise<string | undefined> {
  const { context, close } = await openContext(dependencies);
  const owner = await findUserByEmail(context.db, SAMPLE_OWNER.email).finally(
    close,
  );
  return owner?.id;
}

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
  const appServer = track(await startAppDevServer(PREFERRED_PORTS.app));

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
      PASSKEY_ORIGINS: appServer.origin,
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
    console.log('Creating the sample homes. This happens once…');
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

  async function startHomeHub(home: SimulatedHome): Promise<SimulatedHub> {
    const { hubName, dataDirectory } = home;
    // A hub that has never reached the server still needs its Wi-Fi details.
    const { token } = await loadHubIdentity(dataDirectory);
    const needsWifi = !(await findHubCaller(context.db, hashToken(token)));
    const hub = track(
      await startSimulatedHub({
        serverUrl,
        hubName,
        dataDirectory,
        needsWifi,
        detection,
        logger,
      }),
    );
    hub.network.cameras.push(...home.cameras.map(({ camera }) => camera));
    return hub;
  }
  const pairedHubs = await Promise.all(simulation.homes.map(startHomeHub));
  const spareHub = await startHomeHub(simulation.spareHome);

  const simulator = await startSimulatorServer({
    port: await findFreePort(PREFERRED_PORTS.simulator),
    uploadDirectory: DEV_DATA_DIRECTORY,
    cameras: [...pairedHubs, spareHub].flatMap(hub => hub.network.cameras),
    getState: async () => ({
      ...(await describeSimulation(simulation, spareHub.pairingCode)),
      appUrl: createAppUrl(appServer.origin, {
        serverUrl,
        hotspotUrl: spareHub.network.hotspotUrl,
      }),
      consoleUrl: `${serverUrl}/console/`,
      notices,
      accounts: [
        { role: 'Owner', email: SAMPLE_OWNER.email },
        { role: 'Member', email: SAMPLE_MEMBER.email },
        { role: 'Agent (console)', email: TEST_STAFF.agent.email },
        { role: 'Operator (console)', email: TEST_STAFF.operator.email },
      ],
      mails: listLatest(mail.mails),
      receiverMessages: listLatest(
        receiver.messages.filter(({ token }) => token !== 'NULL'),
      ).map(({ data, response }) => `${data} (${response})`),
    }),
  });
  console.log(
    `Server: ${serverUrl}\nSign in as ${SAMPLE_OWNER.email}. The code arrives in the page's inbox.`,
  );
  return track(simulator).url;
}

/** Starts every part on loopback and returns the simulator page's URL. */
export async function startEnvironment(track: TrackResource): Promise<string> {
  await checkFfmpeg();
  const state = await loadDevState();
  const databaseUrl = await ensureDatabase(state.databaseName);
  const [url] = await Promise.all([
    startServices(state, databaseUrl, track),
    buildConsoleIfChanged(),
  ]);
  return url;
}
