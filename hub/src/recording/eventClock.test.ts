import { HOUR_MS } from '@lintel/domain';
import { expect, test } from 'vitest';
import { EventClock } from './eventClock';

const NOON_MS = Date.parse('2027-01-08T12:00:00Z');

function bootHub(bootId: string, wallTimeMs: number) {
  const time = { monotonicMs: 30_000, wallTimeMs };
  const clock = new EventClock({
    bootId,
    getMonotonicMs: () => time.monotonicMs,
    getWallTimeMs: () => time.wallTimeMs,
  });
  return { time, clock };
}

test('ignores a jump of the wall clock from 1970', () => {
  const { time, clock } = bootHub('first', 0);
  const start = clock.readTime();
  time.wallTimeMs = NOON_MS;
  time.monotonicMs += 4000;

  expect(clock.getAgeMs(start)).toBe(4000);
});

test('uses server time across a reboot', () => {
  const first = bootHub('first', 0);
  first.clock.synchronize(new Date(NOON_MS));
  const second = bootHub('second', 0);
  second.clock.synchronize(new Date(NOON_MS + HOUR_MS));

  expect(second.clock.getAgeMs(first.clock.readTime())).toBe(HOUR_MS);
});

test('uses a plausible wall time from a boot that never reached the server', () => {
  const start = bootHub('first', NOON_MS).clock.readTime();
  const { clock } = bootHub('second', 0);
  clock.synchronize(new Date(NOON_MS + HOUR_MS));

  expect(clock.getAgeMs(start)).toBe(HOUR_MS);
});

test.each([
  ['1970', 0],
  ['the future', NOON_MS + HOUR_MS],
])(
  "dates an event at the hub's restart when its only time is %s",
  (_name, wallTimeMs) => {
    const start = bootHub('first', wallTimeMs).clock.readTime();
    const { time, clock } = bootHub('second', 0);
    time.monotonicMs += 9000;
    clock.synchronize(new Date(NOON_MS));

    expect(clock.getAgeMs(start)).toBe(9000);
  },
);
