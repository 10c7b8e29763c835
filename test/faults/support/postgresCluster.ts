import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';
import {
  type BackgroundProcess,
  runCommand,
  startProcess,
} from '../../support/childProcess';
import { waitUntil } from '../../support/waitUntil';

const START_TIMEOUT_MS = 120_000;

async function readOutput(command: string, ...args: string[]) {
  return (await runCommand(command, args)).stdout.trim();
}

/** PostgreSQL refuses to run as root. */
async function getClusterOwner() {
  const userArguments = process.getuid!() === 0 ? ['postgres'] : [];
  return {
    uid: Number(await readOutput('id', '-u', ...userArguments)),
    gid: Number(await readOutput('id', '-g', ...userArguments)),
  };
}

async function acceptsConnections(url: string) {
  const client = new pg.Client(url);
  try {
    await client.connect();
    return true;
  } catch {
    return false;
  } finally {
    await client.end();
  }
}

/** A PostgreSQL server that a test may stop. It listens only on a socket in its own private directory. */
export async function startPostgresCluster() {
  const binaryDirectory = await readOutput('pg_config', '--bindir');
  const directory = await mkdtemp(path.join(tmpdir(), 'lintel-postgres-'));
  const options = { ...(await getClusterOwner()), cwd: directory, env: {} };
  await chown(directory, options.uid, options.gid);
  await runCommand(
    path.join(binaryDirectory, 'initdb'),
    [
      '--username=lintel',
      '--auth=trust',
      '--encoding=UTF8',
      '--no-sync',
      directory,
    ],
    options,
  );

  const url = `postgres://lintel@localhost:5432/postgres?host=${directory}`;
  let postmaster: BackgroundProcess;
  async function start() {
    postmaster = await startProcess(
      path.join(binaryDirectory, 'postgres'),
      ['-D', directory, '-k', directory, '--listen_addresses='],
      {
        ...options,
        stdio: 'ignore',
      },
    );
    await waitUntil(
      'PostgreSQL accepts connections',
      () => acceptsConnections(url),
      START_TIMEOUT_MS,
    );
  }
  await start();

  /** An `immediate` stop skips the checkpoint, so the next start runs crash recovery. */
  const stop = (mode: 'fast' | 'immediate') =>
    postmaster.kill(mode === 'fast' ? 'SIGINT' : 'SIGQUIT');
  return {
    url,
    start,
    stop,
    async close() {
      await stop('immediate');
      await rm(directory, { recursive: true });
    },
  };
}
