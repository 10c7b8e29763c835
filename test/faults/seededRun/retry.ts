import { vi } from 'vitest';

export const RECOVERY_TIMEOUT_MS = 240_000;

/** Repeats `action` as a user who presses Retry does. Rejects with its last error at the timeout. */
export function retryUntilSuccess<Result>(action: () => Promise<Result>) {
  return vi.waitFor(action, { timeout: RECOVERY_TIMEOUT_MS, interval: 100 });
}
