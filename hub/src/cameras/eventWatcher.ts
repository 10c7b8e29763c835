import type { Logger } from 'pino';
import { waitBeforeRetry } from '../backoff';
import type { CameraListener, CameraSubscription } from './cameraDriver';
import { CameraError } from './cameraError';

/** Bounds how long rings are missed after a doorbell has rebooted. */
const UNREACHABLE_BACKOFF = { initialDelayMs: 250, maxDelayMs: 2000 };
const REFUSED_BACKOFF = { initialDelayMs: 250, maxDelayMs: 10_000 };
/** A watcher that ran this long was connected, so its failure starts a new backoff. */
const STABLE_RUN_MS = 5000;

/** Reports a camera's events until `signal` aborts or the connection is lost. */
export type EventWatcher = (
  listener: CameraListener,
  signal: AbortSignal,
) => Promise<void>;

export function startEventWatchers(
  watchers: EventWatcher[],
  listener: CameraListener,
  logger: Logger,
): CameraSubscription {
  const controller = new AbortController();
  const { signal } = controller;

  async function superviseWatcher(watchEvents: EventWatcher): Promise<void> {
    let failureCount = 0;
    while (!signal.aborted) {
      const startedAtMs = performance.now();
      const error = await watchEvents(listener, signal).catch(
        (cause: unknown) => cause,
      );
      if (performance.now() - startedAtMs > STABLE_RUN_MS) {
        failureCount = 0;
      }
      if (failureCount === 0 && !signal.aborted) {
        logger.warn({ err: error }, 'Camera event subscription ended');
      }
      const isUnreachable =
        error instanceof CameraError && error.failure === 'unreachable';
      const backoff = isUnreachable ? UNREACHABLE_BACKOFF : REFUSED_BACKOFF;
      await waitBeforeRetry(failureCount++, backoff, signal);
    }
  }

  const finished = Promise.all(watchers.map(superviseWatcher));
  return {
    async close() {
      controller.abort();
      await finished;
    },
  };
}
