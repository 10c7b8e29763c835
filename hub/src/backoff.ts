import { setTimeout as sleep } from 'node:timers/promises';

interface BackoffPolicy {
  initialDelayMs: number;
  maxDelayMs: number;
}

/**
 * Waits for an exponential delay, or until `signal` aborts. The jitter keeps hubs that
 * lost the same server from reconnecting at the same instant.
 */
export async function waitBeforeRetry(
  failureCount: number,
  { initialDelayMs, maxDelayMs }: BackoffPolicy,
  signal: AbortSignal,
): Promise<void> {
  const ceilingMs = Math.min(initialDelayMs * 2 ** failureCount, maxDelayMs);
  const delayMs = ceilingMs * (0.25 + 0.75 * Math.random());
  await sleep(delayMs, undefined, { signal }).catch(() => undefined);
}
