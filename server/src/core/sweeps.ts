import pLimit from 'p-limit';
import type { Logger } from './logger';

/** Periodic work. Every server runs every sweep, so a sweep claims rows with SKIP LOCKED. */
export interface Sweep {
  name: string;
  intervalMs: number;
  /** Processes one batch. Resolving to true asks for another batch at once. */
  run(): Promise<boolean | void> | void;
}

interface SweepRunner {
  /** Runs every sweep to completion, in the order of registration. */
  runAll(): Promise<void>;
  stop(): Promise<void>;
}

export function startSweeps(sweeps: Sweep[], logger: Logger): SweepRunner {
  let isStopped = false;

  async function drainSweep(sweep: Sweep): Promise<void> {
    let hasMore = true;
    while (hasMore && !isStopped) {
      hasMore = (await sweep.run()) === true;
    }
  }

  const loops = sweeps.map(sweep => {
    const queue = pLimit(1);
    const runUnlessActive = (): void => {
      if (queue.activeCount === 0) {
        queue(drainSweep, sweep).catch((err: unknown) =>
          logger.error({ err, sweep: sweep.name }, 'Sweep failed'),
        );
      }
    };
    runUnlessActive();
    return {
      sweep,
      queue,
      timer: setInterval(runUnlessActive, sweep.intervalMs),
    };
  });

  async function runAll(): Promise<void> {
    for (const { sweep, queue } of loops) {
      await queue(drainSweep, sweep);
    }
  }

  return {
    runAll,
    async stop() {
      isStopped = true;
      loops.forEach(({ timer }) => clearInterval(timer));
      // An empty task resolves once the batch ahead of it has finished.
      await Promise.all(loops.map(({ queue }) => queue(() => {})));
    },
  };
}
