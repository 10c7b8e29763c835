import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;

/** Polls until `read` returns a truthy value. For set-up code that Vitest and Playwright share. */
export async function waitUntil<Value>(
  description: string,
  read: () => Value | Promise<Value>,
  timeoutMs = 30_000,
) {
  const deadline = performance.now() + timeoutMs;
  while (performance.now() < deadline) {
    const value = await read();
    if (value) {
      return value;
    }
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(
    `Timed out after ${timeoutMs} ms waiting until ${description}`,
  );
}
