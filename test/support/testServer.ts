import { ApiClient } from '../../dev/api/apiClient';
import { AdjustableClock } from '../../dev/clock/adjustableClock';
import { parseConfig } from '../../server/src/core/config';
import type { ServerDependencies } from '../../server/src/core/context';
import { createLogger } from '../../server/src/core/logger';
import { createDependencies } from '../../server/src/dependencies';
import { type RunningServer, startServer } from '../../server/src/server';
import { createServerEnvironment, signInDirectly } from './serverEnvironment';

export interface TestServerOptions {
  settings?: Record<string, string>;
  wrapDependencies?(dependencies: ServerDependencies): ServerDependencies;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The real server in this process, with its own database, media directory, inbox and clock. */
export async function startTestServer({
  settings,
  wrapDependencies = dependencies => dependencies,
}: TestServerOptions = {}) {
  const shared = await createServerEnvironment(settings);
  const { url, port, mail, mediaDirectory, environment } = shared;
  const clock = new AdjustableClock();
  const logLines: string[] = [];

  function captureLogLine(line: string) {
    logLines.push(line);
    if (process.env.PRINT_SERVER_LOG) {
      process.stderr.write(line);
    }
  }

  const instances = new Set<RunningServer>();
  async function startInstance(instancePort: number) {
    const config = parseConfig({ ...environment, PORT: String(instancePort) });
    const logger = createLogger('debug', { write: captureLogLine });
    const instance = await startServer(
      wrapDependencies({ ...createDependencies(config), clock, logger }),
    );
    instances.add(instance);
    return instance;
  }
  async function stopInstance(instance: RunningServer) {
    instances.delete(instance);
    await instance.close();
  }

  let primary = await startInstance(port);
  return {
    url,
    clock,
    mail,
    logLines,
    environment,
    mediaDirectory,
    anonymous: new ApiClient(url),
    get context() {
      return primary.context;
    },
    signIn: (email?: string) => signInDirectly(primary.context, url, email),
    runSweeps: () => primary.runSweeps(),
    /** Moves the clock, then runs the periodic work that has fallen due. */
    async advanceTime(durationMs: number) {
      clock.advance(durationMs);
      await primary.runSweeps();
    },
    async restart(whileStopped?: () => unknown) {
      await stopInstance(primary);
      await whileStopped?.();
      primary = await startInstance(port);
    },
    /** Another server on the same database, storage and clock. */
    async startPeer() {
      const peer = await startInstance(0);
      return {
        ...peer,
        url: `http://localhost:${peer.port}`,
        close: () => stopInstance(peer),
      };
    },
    async close() {
      await Promise.all([...instances].map(stopInstance));
      await shared.close();
    },
  };
}
