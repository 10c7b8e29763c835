import { once } from 'node:events';
import { connect } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';

export const DEFAULT_TIMEOUT_MS = 30_000;

/** Polls until `read` returns a truthy value. For set-up code that Vitest and Playwright share. */
export async function waitUntil<Value>(
  description: string,
  read: () => Value | Promise<Value>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
  pollIntervalMs = 20,
) {
  const deadline = performance.now() + timeoutMs;
  while (performance.now() < deadline) {
    const value = await read();
    if (value) {
      return value;
    }
    await delay(pollIntervalMs);
  }
  throw new Error(
    `Timed out after ${timeoutMs} ms waiting until ${description}`,
  );
}

export function waitForPort(port: number) {
  return waitUntil(`port ${port} accepts connections`, () => {
    const socket = connect(port, '127.0.0.1');
    return once(socket, 'connect').then(
      () => socket.destroy(),
      () => null,
    );
  });
}
