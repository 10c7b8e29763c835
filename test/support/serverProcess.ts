import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { PROJECT_DIRECTORY } from '../../dev/paths';
import {
  type BackgroundProcess,
  runCommand,
  startProcess,
} from './childProcess';
import { waitUntil } from './waitUntil';

const START_TIMEOUT_MS = 120_000;

/** Runs the production build into a new directory, from where the server's dependencies resolve. */
export async function buildServerBundle() {
  const workspaceDirectory = path.join(PROJECT_DIRECTORY, 'server');
  const cacheDirectory = path.join(workspaceDirectory, '.cache');
  await mkdir(cacheDirectory, { recursive: true });
  const directory = await mkdtemp(path.join(cacheDirectory, 'bundle-'));
  await runCommand(
    'npm',
    ['run', 'build', '--no-update-notifier', '--', `--outdir=${directory}`],
    { cwd: workspaceDirectory },
  );
  return { directory, close: () => rm(directory, { recursive: true }) };
}

/** The production bundle as a process that can be killed, and started again on the same port. */
export class ServerProcess {
  readonly url: string;
  readonly logLines: string[] = [];
  private process: BackgroundProcess | undefined;

  constructor(
    private readonly bundleDirectory: string,
    private readonly environment: Record<string, string>,
    readonly port: number,
  ) {
    this.url = `http://127.0.0.1:${port}`;
  }

  get pid() {
    return this.process!.pid;
  }

  get isRunning() {
    return this.process?.isRunning() ?? false;
  }

  /** Resolves once the server listens, and rejects if it exits first. */
  async start(settings?: Record<string, string>) {
    const firstLineIndex = this.logLines.length;
    this.process = await startProcess(
      process.execPath,
      ['--enable-source-maps', path.join(this.bundleDirectory, 'main.js')],
      {
        env: { ...this.environment, PORT: String(this.port), ...settings },
        stdio: ['ignore', 'pipe', 'pipe'],
      },
    );
    const { stdout, stderr } = this.process.child;
    for (const input of [stdout!, stderr!]) {
      createInterface({ input }).on('line', line => this.captureLogLine(line));
    }

    await waitUntil(
      'the server listens',
      () => {
        const output = this.logLines.slice(firstLineIndex).join('\n');
        if (!this.isRunning) {
          throw new Error(`The server exited while starting:\n${output}`);
        }
        return output.includes('Server is listening');
      },
      START_TIMEOUT_MS,
    );
  }

  /** Resolves to the exit code, which is null when the signal itself ended the process. */
  async kill(signal: NodeJS.Signals) {
    return this.process?.kill(signal);
  }

  private captureLogLine(line: string) {
    this.logLines.push(line);
    if (process.env.PRINT_SERVER_LOG) {
      process.stderr.write(`${line}\n`);
    }
  }
}
