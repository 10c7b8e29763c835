import { execFile, spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { promisify } from 'node:util';

export const runCommand = promisify(execFile);

export type BackgroundProcess = Awaited<ReturnType<typeof startProcess>>;

/** Starts a program that runs until `close`, or until this process exits. */
export async function startProcess(
  command: string,
  args: string[],
  options: SpawnOptions = {},
) {
  const child = spawn(command, args, {
    stdio: ['ignore', 'ignore', 'inherit'],
    ...options,
  });
  await once(child, 'spawn').catch(() => {
    throw new Error(`Cannot start ${command}. Install it and put it on PATH.`);
  });
  const exited = once(child, 'exit');
  const killAtExit = () => child.kill();
  process.setMaxListeners(process.getMaxListeners() + 1).on('exit', killAtExit);

  /** Resolves to the exit code, which is null when a signal ended the process. */
  async function kill(signal: NodeJS.Signals) {
    process.off('exit', killAtExit);
    child.kill(signal);
    await exited;
    return child.exitCode;
  }

  return {
    child,
    pid: child.pid!,
    isRunning: () => child.exitCode === null && child.signalCode === null,
    kill,
    async close() {
      await kill('SIGTERM');
    },
  };
}
