import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { StreamHealth } from './streamHealth';

let health: StreamHealth;

beforeEach(() => {
  vi.useFakeTimers();
  health = new StreamHealth(() => {});
  health.setStreamOnline('recording', true);
  health.setStreamOnline('analysis', true);
});
afterEach(() => {
  vi.useRealTimers();
});

test('a camera whose streams fail one after the other is offline, with no stream fault', () => {
  health.setStreamOnline('recording', false);
  vi.advanceTimersByTime(5000);
  health.setStreamOnline('analysis', false);
  vi.advanceTimersByTime(60_000);

  expect(health).toMatchObject({ isOnline: false, failedStream: null });
});

test.each(['recording', 'analysis'] as const)(
  'reports the %s stream that stays down alone',
  name => {
    health.setStreamOnline(name, false);
    vi.advanceTimersByTime(15_000);

    expect(health).toMatchObject({ isOnline: true, failedStream: name });
  },
);

test('clears the fault as soon as the stream returns', () => {
  health.setStreamOnline('recording', false);
  vi.advanceTimersByTime(15_000);
  health.setStreamOnline('recording', true);

  expect(health.failedStream).toBeNull();
});
