import { createRequire } from 'node:module';
import { extname } from 'node:path';
import { MINUTE_MS } from '@lintel/domain';
import pLimit, { type LimitFunction } from 'p-limit';
import { Piscina } from 'piscina';
import type { Logger } from '../logger';
import type { RemuxResult } from './remuxWorker';

const THREAD_COUNT = 2;
const REMUX_TIMEOUT_MS = MINUTE_MS;
const IDLE_THREAD_TIMEOUT_MS = 5 * MINUTE_MS;

/** Video bytes are outside the heap. Only a file that declares millions of samples gets near this. */
const MAX_HEAP_MB = 256;

export interface Remuxer {
  /** Wraps reading, remuxing and storing a clip, which bounds the number of clips in memory. */
  limitConcurrency: LimitFunction;
  /** Resolves to a failure when the input is at fault, and rejects when a retry can succeed. */
  remuxClip(fragmentedMp4: ArrayBuffer): Promise<RemuxResult>;
  close(): Promise<void>;
}

/** Remuxes in worker threads, so that neither a long clip nor a malformed one holds up requests. */
export function createRemuxer(logger: Logger): Remuxer {
  // The worker is beside this module: TypeScript in the source tree, JavaScript in the build.
  const extension = extname(import.meta.url);
  const pool = new Piscina<ArrayBuffer, RemuxResult>({
    filename: new URL(`remuxWorker${extension}`, import.meta.url).href,
    name: 'remuxClip',
    execArgv:
      extension === '.ts'
        ? ['--require', createRequire(import.meta.url).resolve('tsx/cjs')]
        : [],
    minThreads: 0,
    maxThreads: THREAD_COUNT,
    idleTimeout: IDLE_THREAD_TIMEOUT_MS,
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MB },
  });
  pool.on('error', err => logger.error({ err }, 'Remux thread failed'));

  return {
    limitConcurrency: pLimit(THREAD_COUNT),
    async remuxClip(fragmentedMp4) {
      const signal = AbortSignal.timeout(REMUX_TIMEOUT_MS);
      try {
        return await pool.run(fragmentedMp4, {
          signal,
          transferList: [fragmentedMp4],
        });
      } catch (error) {
        const { code, message } = error as NodeJS.ErrnoException;
        if (signal.aborted || code === 'ERR_WORKER_OUT_OF_MEMORY') {
          return { failure: message };
        }
        throw error;
      }
    },
    close: () => pool.destroy(),
  };
}
