import { Logger as JobLogger, run, type TaskList } from 'graphile-worker';
import type { Logger } from '../logger';

/**
 * Background work that one server runs, with retries. A killed server keeps its
 * job locked for 4 hours, so work with a deadline uses its own rows and a Sweep.
 */
export interface Job<Payload> {
  name: string;
  /** Never set; it only carries the type. */
  payloadType?: Payload;
}

export function defineJob<Payload>(name: string): Job<Payload> {
  return { name };
}

/** Drops the metadata argument, which holds job payloads. */
export function createJobLogger(logger: Logger): JobLogger {
  return new JobLogger(() => (level, message) => {
    logger[level === 'error' ? 'warn' : 'debug'](message);
  });
}

export async function startJobRunner(
  databaseUrl: string,
  taskList: TaskList,
  logger: Logger,
): Promise<() => Promise<void>> {
  const runner = await run({
    connectionString: databaseUrl,
    maxPoolSize: 3,
    concurrency: 2,
    taskList,
    parsedCronItems: [],
    noHandleSignals: true,
    logger: createJobLogger(logger),
  });
  return () => runner.stop();
}
