import { SECOND_MS } from '@lintel/domain';

const FIRST_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 15 * SECOND_MS;

/** Exponential backoff. The jitter spreads the clients of a restarted server over time. */
export function getRetryDelayMs(retryCount: number): number {
  const limitMs = Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** retryCount,
    MAX_RETRY_DELAY_MS,
  );
  return limitMs * (0.5 + Math.random() / 2);
}
