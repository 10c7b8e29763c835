import { DAY_MS, MINUTE_MS, type ScheduleRuleInput } from '@lintel/domain';
import { getMinuteOfDay } from './timeOfDay';
import { WEEKDAYS } from './weekdays';

const MINUTES_PER_DAY = DAY_MS / MINUTE_MS;

type ModeChange = Pick<ScheduleRuleInput, 'startTime' | 'modeId'>;

interface ModePeriod extends ModeChange {
  durationMinutes: number;
}

/** The sort is stable, so the newest of the rules that share a time comes last. */
function listRulesOfDay(rules: ScheduleRuleInput[], day: number): ModeChange[] {
  return rules
    .filter(rule => rule.days.includes(day))
    .sort((a, b) => a.startTime.localeCompare(b.startTime));
}

/** The periods that fill `day`. `rules` must be oldest first. */
export function listModePeriods(
  rules: ScheduleRuleInput[],
  day: number,
): ModePeriod[] {
  const lastEarlierRule = WEEKDAYS.flatMap((_weekday, offset) =>
    listRulesOfDay(rules, (day + offset) % WEEKDAYS.length),
  ).at(-1);
  if (!lastEarlierRule) {
    return [];
  }
  const changes = [
    { startTime: '00:00', modeId: lastEarlierRule.modeId },
    ...listRulesOfDay(rules, day),
  ];
  return changes
    .map(({ startTime, modeId }, index) => {
      const endTime = changes[index + 1]?.startTime;
      const endMinute = endTime ? getMinuteOfDay(endTime) : MINUTES_PER_DAY;
      const durationMinutes = endMinute - getMinuteOfDay(startTime);
      return { startTime, modeId, durationMinutes };
    })
    .filter(period => period.durationMinutes > 0);
}
