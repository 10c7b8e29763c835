import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

export interface HubClock {
  /** Monotonic times are comparable only under the same `bootId`. */
  bootId: string;
  getMonotonicMs(): number;
  /** Not trusted: a board without a battery boots in 1970, and jumps when NTP answers. */
  getWallTimeMs(): number;
}

export async function createSystemClock(): Promise<HubClock> {
  const bootId = await readFile(
    '/proc/sys/kernel/random/boot_id',
    'utf8',
  ).catch(() => randomUUID());
  return {
    bootId: bootId.trim(),
    getMonotonicMs: () => Number(process.hrtime.bigint() / 1_000_000n),
    getWallTimeMs: () => Date.now(),
  };
}
