import { addAbortListener } from 'node:events';
import type { Logger } from 'pino';
import { waitBeforeRetry } from '../backoff';

/** Covers the RTSP handshake and the wait for a keyframe. */
const START_TIMEOUT_MS = 20_000;
const STALL_TIMEOUT_MS = 6_000;
const OFFLINE_TIMEOUT_MS = 10_000;
const RECONNECT_BACKOFF = { initialDelayMs: 250, maxDelayMs: 5_000 };

export interface StreamAttempt {
  signal: AbortSignal;
  /** Consecutive earlier attempts that delivered no frame. */
  failureCount: number;
  reportProgress(): void;
}

export interface SupervisorOptions {
  logger: Logger;
  signal: AbortSignal;
  /** A stream that reconnects at the first attempt stays online. */
  onOnlineChange?(isOnline: boolean): void;
}

/** Runs `connect` until `signal` aborts, and restarts it whenever it ends or stalls. */
export async function superviseStream(
  connect: (attempt: StreamAttempt) => Promise<void>,
  { logger, signal, onOnlineChange }: SupervisorOptions,
): Promise<void> {
  let isOnline = false;
  let failureCount = 0;

  function setOnline(value: boolean): void {
    if (value !== isOnline && !signal.aborted) {
      isOnline = value;
      logger.info({ isOnline }, 'Stream state changed');
      onOnlineChange?.(isOnline);
    }
  }
  const offlineTimer = setTimeout(() => setOnline(false), OFFLINE_TIMEOUT_MS);

  async function runAttempt(): Promise<boolean> {
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    const abortListener = addAbortListener(signal, abort);
    let watchdog = setTimeout(abort, START_TIMEOUT_MS);
    let hasProgress = false;

    function reportProgress(): void {
      if (!hasProgress) {
        hasProgress = true;
        clearTimeout(watchdog);
        watchdog = setTimeout(abort, STALL_TIMEOUT_MS);
      }
      watchdog.refresh();
      offlineTimer.refresh();
      setOnline(true);
    }

    try {
      await connect({
        signal: controller.signal,
        failureCount,
        reportProgress,
      });
    } catch (error) {
      const isFirstFailure = hasProgress || failureCount === 0;
      const level = isFirstFailure && !signal.aborted ? 'warn' : 'debug';
      const timedOut = controller.signal.aborted;
      logger[level]({ err: error, timedOut }, 'Stream failed');
    }
    clearTimeout(watchdog);
    abortListener[Symbol.dispose]();
    abort();
    return hasProgress;
  }

  while (!signal.aborted) {
    if (await runAttempt()) {
      failureCount = 0;
    } else {
      failureCount++;
      setOnline(false);
    }
    await waitBeforeRetry(failureCount, RECONNECT_BACKOFF, signal);
  }
  clearTimeout(offlineTimer);
}
