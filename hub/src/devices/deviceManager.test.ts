import { randomUUID } from 'node:crypto';
import { readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pino } from 'pino';
import {
  afterEach,
  beforeEach,
  expect,
  onTestFinished,
  test,
  vi,
} from 'vitest';
import { eventClock, openTestSpool } from '../../../test/support/testSpool';
import { DeviceManager } from './deviceManager';

const CONFIG = { deviceId: randomUUID(), version: 7 };

beforeEach(() => {
  vi.useFakeTimers();
});
afterEach(() => {
  vi.useRealTimers();
});

async function applyConfigOnFailedDisk() {
  const { spool, directory } = await openTestSpool();
  const devices = new DeviceManager({
    dataDirectory: directory,
    cameras: { createDriver: () => null },
    detection: { onAvailabilityChange: () => () => {} },
    spool,
    eventClock,
    logger: pino({ level: 'silent' }),
  });
  onTestFinished(() => devices.close());
  // Every write below a regular file fails, also for root.
  await rm(directory, { recursive: true });
  await writeFile(directory, '');
  await devices.applyConfig([CONFIG]);
  return { spool, directory };
}

test('detects a failed disk when arming, before the first event', async () => {
  const { spool } = await applyConfigOnFailedDisk();

  expect(spool.isWritable).toBe(false);
});

test('stores the config once the disk works again', async () => {
  const { directory } = await applyConfigOnFailedDisk();
  await rm(directory);
  vi.advanceTimersByTime(10_000);

  await expect
    .poll(() => readFile(path.join(directory, 'config.json'), 'utf8'))
    .toContain(CONFIG.deviceId);
});
