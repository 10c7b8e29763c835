import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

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
  const kill = () => child.kill();
  process.setMaxListeners(process.getMaxListeners() + 1).on('exit', kill);

  return {
    pid: child.pid!,
    async close() {
      process.off('exit', kill);
      kill();
      await exited;
    },
  };
}
