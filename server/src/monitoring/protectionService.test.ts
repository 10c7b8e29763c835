import { expect, test } from 'vitest';
import { systemClock } from '../core/clock';
import { reportProtectionChanges } from './protectionService';

test('a location stays queued when its check fails', async () => {
  const db = { runTransaction: () => Promise.reject(new Error('timeout')) };
  const queuedLocationIds = new Set(['location-1']);
  await expect(
    reportProtectionChanges(
      { db, clock: systemClock } as never,
      queuedLocationIds,
    ),
  ).rejects.toThrow('timeout');
  expect([...queuedLocationIds]).toEqual(['location-1']);
});
