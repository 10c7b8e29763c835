import { mkdir, mkdtemp, readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import type { DeviceConfig, Label } from '@lintel/domain';
import { build } from 'esbuild';
import { PROJECT_DIRECTORY } from '../../../dev/paths';
import {
  type BackgroundProcess,
  startProcess,
} from '../../support/childProcess';
import { waitUntil } from '../../support/waitUntil';

const START_TIMEOUT_MS = 120_000;

export interface Recording {
  id: string;
  deviceId: string;
  label: Label;
  chunks: Buffer[];
}

export type SpoolHubMessage =
  | { type: 'started' | 'disconnected' }
  | { type: 'configured'; configs: DeviceConfig[] }
  | { type: 'spooled'; id: string; chunkCount: number };

/** Controls a process that runs spoolHubMain.ts. */
class SpoolHub {
  /** The number of chunks that the hub has confirmed to be on its disk, by event id. */
  readonly spooledChunkCounts = new Map<string, number>();
  configs: DeviceConfig[] = [];
  isStarted = false;
  isConnected = false;
  private process: BackgroundProcess | undefined;

  constructor(
    private readonly directory: string,
    private readonly serverUrl: string,
    private readonly token: string,
  ) {}

  async start() {
    this.process = await startProcess(
      process.execPath,
      ['spoolHubMain.js', this.serverUrl, this.token, 'spool'],
      {
        cwd: this.directory,
        stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
        serialization: 'advanced',
      },
    );
    this.process.child.on('message', (message: SpoolHubMessage) =>
      this.handleMessage(message),
    );
    await waitUntil(
      'the hub has started',
      () => this.isStarted,
      START_TIMEOUT_MS,
    );
  }

  async kill() {
    this.isStarted = false;
    await this.process?.kill('SIGKILL');
    this.isConnected = false;
  }

  recordEvent(recording: Recording) {
    // The callback receives the EPIPE of a message that a kill overtakes.
    this.process!.child.send(recording, () => {});
  }

  async isSpoolEmpty() {
    return (await readdir(path.join(this.directory, 'spool'))).length === 0;
  }

  async close() {
    await this.kill();
    await rm(this.directory, { recursive: true });
  }

  private handleMessage(message: SpoolHubMessage) {
    switch (message.type) {
      case 'started':
        this.isStarted = true;
        break;
      case 'configured':
        this.isConnected = true;
        this.configs = message.configs;
        break;
      case 'disconnected':
        this.isConnected = false;
        break;
      case 'spooled':
        this.spooledChunkCounts.set(message.id, message.chunkCount);
    }
  }
}

/** The program is bundled, since it starts many times. */
export async function startSpoolHub(serverUrl: string, token: string) {
  const cacheDirectory = path.join(PROJECT_DIRECTORY, 'hub/.cache');
  await mkdir(cacheDirectory, { recursive: true });
  const directory = await mkdtemp(path.join(cacheDirectory, 'spool-hub-'));
  await build({
    entryPoints: [path.join(import.meta.dirname, 'spoolHubMain.ts')],
    outdir: directory,
    bundle: true,
    platform: 'node',
    format: 'esm',
    packages: 'external',
    alias: { '@lintel/domain': path.join(PROJECT_DIRECTORY, 'domain/src') },
  });
  const hub = new SpoolHub(directory, serverUrl, token);
  await hub.start();
  return hub;
}
