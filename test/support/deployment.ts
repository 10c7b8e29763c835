import { findFreePort } from '../../dev/network/freePort';
import { parseConfig } from '../../server/src/core/config';
import { openContext } from '../../server/src/core/openContext';
import { createDependencies } from '../../server/src/dependencies';
import { createServerEnvironment, signInDirectly } from './serverEnvironment';
import { buildServerBundle, ServerProcess } from './serverProcess';

export type Deployment = Awaited<ReturnType<typeof startDeployment>>;

/** Production servers, each in its own process, on one database and one storage. */
export async function startDeployment({
  serverCount = 1,
  settings,
}: { serverCount?: number; settings?: Record<string, string> } = {}) {
  const [bundle, shared] = await Promise.all([
    buildServerBundle(),
    createServerEnvironment(settings),
  ]);
  const { environment, mail, mediaDirectory } = shared;
  const peerPorts = await Promise.all(
    Array.from({ length: serverCount - 1 }, () => findFreePort()),
  );
  const servers = [shared.port, ...peerPorts].map(
    port => new ServerProcess(bundle.directory, environment, port),
  );
  await Promise.all(servers.map(server => server.start()));

  const { context, close: closeContext } = await openContext(
    createDependencies(
      parseConfig({
        ...environment,
        DATABASE_POOL_SIZE: '2',
        LOG_LEVEL: 'silent',
      }),
    ),
  );
  const url = environment.PUBLIC_URL;
  return {
    url,
    servers,
    environment,
    mail,
    mediaDirectory,
    bundleDirectory: bundle.directory,
    /** For seeding and inspection from this process. It serves nothing and runs no sweeps. */
    context,
    signIn: (email?: string) => signInDirectly(context, url, email),
    async close() {
      await Promise.all(servers.map(server => server.kill('SIGTERM')));
      await closeContext();
      await Promise.all([shared.close(), bundle.close()]);
    },
  };
}
