import { randomInt, randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import getPort from 'get-port';
import { ApiClient, UserClient } from '../../dev/api/apiClient';
import { AdjustableClock } from '../../dev/clock/adjustableClock';
import { createTemporaryDatabase } from '../../dev/database/postgres';
import { startMailCatcher } from '../../dev/mail/mailCatcher';
import { signInUser } from '../../server/src/accounts/sessionService';
import { parseConfig } from '../../server/src/core/config';
import type { ServerDependencies } from '../../server/src/core/context';
import { createLogger } from '../../server/src/core/logger';
import { createDependencies } from '../../server/src/dependencies';
import { type RunningServer, startServer } from '../../server/src/server';

export interface TestServerOptions {
  settings?: Record<string, string>;
  wrapDependencies?(dependencies: ServerDependencies): ServerDependencies;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Below the ephemeral range, so that no outgoing connection takes the port during a restart. */
export function findRestartablePort() {
  return getPort({ host: '127.0.0.1', port: randomInt(10_000, 32_000) });
}

/** The real server in this process, with its own database, media directory, inbox and clock. */
export async function startTestServer({
  settings,
  wrapDependencies = dependencies => dependencies,
}: TestServerOptions = {}) {
  const [database, mail, mediaDirectory, port] = await Promise.all([
    createTemporaryDatabase(),
    startMailCatcher(),
    mkdtemp(path.join(tmpdir(), 'lintel-media-')),
    findRestartablePort(),
  ]);
  const url = `http://localhost:${port}`;
  const clock = new AdjustableClock();
  const logLines: string[] = [];
  const environment = {
    DATABASE_URL: database.url,
    DATABASE_POOL_SIZE: '6',
    SMTP_URL: mail.smtpUrl,
    MAIL_FROM: 'Lintel <lintel@example.com>',
    PUBLIC_URL: url,
    SECRET_KEY: randomUUID(),
    MEDIA_DIR: mediaDirectory,
    ...settings,
  };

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
    /** Skips the mailed code, which only the sign-in tests need. */
    async signIn(email = `${randomUUID()}@example.com`) {
      const { token, user } = await signInUser(
        primary.context,
        email,
        'Test phone',
      );
      return new UserClient(url, token, user);
    },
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
      await Promise.all([
        database.drop(),
        mail.close(),
        rm(mediaDirectory, { recursive: true }),
      ]);
    },
  };
}
