import { formatScheduledTime } from './formatScheduledTime';

const context = {
  phone: { timeZone: 'America/New_York', uses24HourClock: true },
  nowMs: Date.parse('2027-01-11T17:00:00Z'),
};

test.each([
  ['2027-01-12T03:00:00Z', 'America/New_York', 'at 22:00'],
  ['2027-01-13T03:00:00Z', 'America/New_York', 'on Tuesday at 22:00'],
  ['2027-01-12T03:00:00Z', 'America/Vancouver', 'at 19:00 local time'],
])('%s in %s reads "%s"', (at, timeZone, expected) => {
  expect(formatScheduledTime(at, { ...context, timeZone })).toBe(expected);
});

test("a zone that the phone does not know falls back to the phone's time", () => {
  const at = new Date(2027, 0, 20, 22).toISOString();
  expect(
    formatScheduledTime(at, { ...context, timeZone: 'Europe/Unknown' }),
  ).toBe('on Wednesday at 22:00 your time');
});
