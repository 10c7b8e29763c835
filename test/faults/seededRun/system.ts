import { findFreePort } from '../../../dev/network/freePort';
import { startShapedLink } from '../../../dev/network/shapedLink';
import type { Teardown } from '../../support/teardown';
import { startLoopbackReceiver } from '../../../dev/receiver/loopbackReceiver';
import { enableMonitoring } from '../../support/cases';
import { type Deployment, startDeployment } from '../../support/deployment';
import {
  addMember,
  createLocation,
  insertHubWithDevices,
  listDevices,
  setMode,
} from '../../support/household';
import { startNginx } from '../support/nginx';
import { startPhone } from '../support/phone';
import { startPostgresCluster } from '../support/postgresCluster';
import { startSpoolHub } from '../support/spoolHub';
import { createSwitchableStorage } from '../support/switchableStorage';

const HOME_COUNT = 4;

export type System = Awaited<ReturnType<typeof startSystem>>;
export type Home = Awaited<ReturnType<typeof startHome>>;

/** A monitored home in Armed Away. Its owner has a phone, and its member is reached only by mail. */
async function startHome(
  teardown: Teardown,
  deployment: Deployment,
  proxyPort: number,
) {
  const [owner, member] = await Promise.all([
    deployment.signIn(),
    deployment.signIn(),
  ]);
  const location = await createLocation(owner, { timeZone: 'UTC' });
  await addMember(owner, location, member);
  const { hubToken } = await insertHubWithDevices(deployment, owner, location, [
    { type: 'doorbell' },
    { name: 'Living Room', placement: 'indoor' },
  ]);
  const [doorbell, indoorCamera] = await listDevices(owner, location);
  await setMode(owner, location, 'away');
  await enableMonitoring({ owner, locationId: location.id });

  const link = teardown.add(await startShapedLink(proxyPort));
  return {
    owner,
    member,
    location,
    locationId: location.id,
    doorbellId: doorbell!.id,
    indoorCameraId: indoorCamera!.id,
    link,
    hub: teardown.add(
      await startSpoolHub(link.url.replace('http:', 'https:'), hubToken),
    ),
    phone: teardown.add(await startPhone(owner)),
  };
}

/** Two servers behind nginx, on a private PostgreSQL cluster. */
export async function startSystem(teardown: Teardown) {
  const postgres = teardown.add(await startPostgresCluster());
  const storage = teardown.add(await createSwitchableStorage());
  const receiver = teardown.add(await startLoopbackReceiver());
  const port = await findFreePort();
  const deployment = teardown.add(
    await startDeployment({
      serverCount: 2,
      settings: {
        DATABASE_URL: postgres.url,
        MEDIA_DIR: storage.linkPath,
        PUBLIC_URL: `https://127.0.0.1:${port}`,
        RECEIVER_URL: receiver.url,
      },
    }),
  );
  teardown.add(
    await startNginx({
      port,
      serverPorts: deployment.servers.map(server => server.port),
    }),
  );
  const homes = await Promise.all(
    Array.from({ length: HOME_COUNT }, () =>
      startHome(teardown, deployment, port),
    ),
  );
  return { postgres, storage, receiver, deployment, homes };
}
