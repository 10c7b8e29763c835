import type { ScheduleRuleInput } from '@lintel/domain';
import fc from 'fast-check';
import { getMinuteOfDay } from './timeOfDay';
import { listModePeriods } from './weekTimeline';

const MINUTES_PER_DAY = 24 * 60;
const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

const dayArbitrary = fc.nat(6);
const rulesArbitrary = fc.array(
  fc.record({
    days: fc.uniqueArray(dayArbitrary, { minLength: 1 }),
    startTime: fc.constantFrom('00:00', '07:00', '12:30', '23:59'),
    modeId: fc.constantFrom('away', 'home', 'disarmed'),
  }),
  { minLength: 1 },
);

fc.configureGlobal({ seed: 1 });

/** Searches backwards minute by minute for the newest rule that fired. */
function findModeAt(rules: ScheduleRuleInput[], minuteOfWeek: number) {
  const modeIdByMinute = new Map(
    rules.flatMap(({ days, startTime, modeId }) =>
      days.map(day => [
        day * MINUTES_PER_DAY + getMinuteOfDay(startTime),
        modeId,
      ]),
    ),
  );
  let minute = minuteOfWeek;
  while (!modeIdByMinute.has(minute)) {
    minute = (minute + MINUTES_PER_WEEK - 1) % MINUTES_PER_WEEK;
  }
  return modeIdByMinute.get(minute);
}

test('the periods of a day add up to 24 hours', () => {
  fc.assert(
    fc.property(rulesArbitrary, dayArbitrary, (rules, day) => {
      const totalMinutes = listModePeriods(rules, day).reduce(
        (sum, period) => sum + period.durationMinutes,
        0,
      );
      expect(totalMinutes).toBe(MINUTES_PER_DAY);
    }),
  );
});

test('each period has the mode of the last rule that fired', () => {
  fc.assert(
    fc.property(rulesArbitrary, dayArbitrary, (rules, day) => {
      for (const { startTime, modeId } of listModePeriods(rules, day)) {
        const minuteOfWeek = day * MINUTES_PER_DAY + getMinuteOfDay(startTime);
        expect(modeId).toBe(findModeAt(rules, minuteOfWeek));
      }
    }),
  );
});
