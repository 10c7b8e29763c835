import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  findLatestOccurrence,
  findNextOccurrence,
  normalizeTimeZone,
  type Schedule,
} from './scheduleTiming';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

function createDailySchedule(...startTimes: string[]): Schedule {
  return {
    timeZone: 'America/New_York',
    rules: startTimes.map((startTime, index) => ({
      days: EVERY_DAY,
      startTime,
      modeId: `mode${index}`,
    })),
  };
}

function listOccurrences(
  schedule: Schedule,
  after: string,
  count: number,
): string[] {
  if (count === 0) {
    return [];
  }
  const next = findNextOccurrence(schedule, new Date(after))!.at.toISOString();
  return [next, ...listOccurrences(schedule, next, count - 1)];
}

describe('findNextOccurrence', () => {
  it('keeps the wall time when the clocks go forward', () => {
    expect(
      listOccurrences(createDailySchedule('07:00'), '2027-03-13T00:00Z', 2),
    ).toEqual(['2027-03-13T12:00:00.000Z', '2027-03-14T11:00:00.000Z']);
  });

  it('fires a skipped time once, at the first valid instant', () => {
    expect(
      listOccurrences(createDailySchedule('02:30'), '2027-03-14T00:00Z', 2),
    ).toEqual(['2027-03-14T07:00:00.000Z', '2027-03-15T06:30:00.000Z']);
  });

  it('fires a repeated time the first time only', () => {
    expect(
      listOccurrences(createDailySchedule('01:30'), '2027-11-07T00:00Z', 2),
    ).toEqual(['2027-11-07T05:30:00.000Z', '2027-11-08T06:30:00.000Z']);
  });

  it('lets the later-created rule win a shared time', () => {
    expect(
      findNextOccurrence(
        createDailySchedule('22:00', '22:00'),
        new Date('2027-01-04'),
      )?.modeId,
    ).toBe('mode1');
  });

  it('lets the later wall time win when a skipped hour merges two rules', () => {
    expect(
      findNextOccurrence(
        createDailySchedule('03:00', '02:15'),
        new Date('2027-03-14'),
      )?.modeId,
    ).toBe('mode0');
  });

  it('takes day 0 as Sunday', () => {
    const schedule = {
      timeZone: 'UTC',
      rules: [{ days: [0], startTime: '09:00', modeId: 'mode' }],
    };
    expect(listOccurrences(schedule, '2027-01-04T00:00Z', 1)).toEqual([
      '2027-01-10T09:00:00.000Z',
    ]);
  });

  it('returns null without rules', () => {
    expect(
      findNextOccurrence(createDailySchedule(), new Date('2027-01-04')),
    ).toBeNull();
  });
});

describe('occurrence properties', () => {
  const ruleArbitrary = fc.record({
    days: fc.subarray(EVERY_DAY, { minLength: 1 }),
    startTime: fc.constantFrom(
      '00:00',
      '00:30',
      '01:30',
      '02:00',
      '02:15',
      '03:00',
      '12:00',
      '23:30',
    ),
    modeId: fc.constantFrom('away', 'home', 'disarmed'),
  });
  const scheduleArbitrary = fc.record({
    // Clock changes at 02:00, at midnight, by half an hour, and never.
    timeZone: fc.constantFrom(
      'America/New_York',
      'America/Santiago',
      'Australia/Lord_Howe',
      'Asia/Kathmandu',
    ),
    rules: fc.array(ruleArbitrary, { minLength: 1, maxLength: 5 }),
  });
  const instantArbitrary = fc
    .tuple(
      fc.constantFrom(
        '2027-03-14',
        '2027-04-04',
        '2027-09-05',
        '2027-10-03',
        '2027-11-07',
      ),
      fc.integer({ min: -2000, max: 2000 }),
    )
    .map(
      ([clockChangeDate, minutes]) =>
        new Date(Date.parse(clockChangeDate) + minutes * 60_000),
    );

  it('finds the next occurrence again as the latest one at its own time', () => {
    fc.assert(
      fc.property(scheduleArbitrary, instantArbitrary, (schedule, now) => {
        const next = findNextOccurrence(schedule, now)!;
        expect(findLatestOccurrence(schedule, next.at)).toEqual(next);
      }),
    );
  });

  it('has no occurrence between the latest and the next', () => {
    fc.assert(
      fc.property(scheduleArbitrary, instantArbitrary, (schedule, now) => {
        const latest = findLatestOccurrence(schedule, now)!;
        expect(findNextOccurrence(schedule, latest.at)).toEqual(
          findNextOccurrence(schedule, now),
        );
      }),
    );
  });
});

it('restores the letter case of a time zone', () => {
  expect(normalizeTimeZone('america/new_york')).toBe('America/New_York');
});
