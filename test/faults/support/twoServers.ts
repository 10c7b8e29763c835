import { once } from 'node:events';
import { connect } from 'node:http2';
import { text } from 'node:stream/consumers';
import { findFreePort } from '../../../dev/network/freePort';
import type { Teardown } from '../../support/teardown';
import { startDeployment } from '../../support/deployment';
import { startSeaweedfs } from '../../support/seaweedfs';
import { startNginx } from './nginx';

/**
 * Two servers on SeaweedFS. Hubs and phones each have an nginx that prefers a different
 * server, so that everything between them has to cross from one server to the other.
 */
export async function startTwoServers(teardown: Teardown) {
  const seaweedfs = teardown.add(await startSeaweedfs());
  const publicPort = await findFreePort();
  const deployment = teardown.add(
    await startDeployment({
      serverCount: 2,
      settings: {
        ...seaweedfs.settings,
        PUBLIC_URL: `https://127.0.0.1:${publicPort}`,
      },
    }),
  );
  const [hubServer, phoneServer] = deployment.servers;
  const startProxy = async (port: number, serverPorts: number[]) =>
    teardown.add(
      await startNginx({ port, serverPorts, prefersFirstServer: true }),
    );
  return {
    seaweedfs,
    deployment,
    hubServer,
    phoneServer,
    hubProxy: await startProxy(await findFreePort(), [
      hubServer.port,
      phoneServer.port,
    ]),
    phoneProxy: await startProxy(publicPort, [
      phoneServer.port,
      hubServer.port,
    ]),
  };
}

export async function fetchTextOverHttp2(
  url: string,
  headers: Record<string, string>,
) {
  const { origin, pathname } = new URL(url);
  const session = connect(origin);
  await once(session, 'connect');
  return text(session.request({ ':path': pathname, ...headers })).finally(() =>
    session.close(),
  );
}
