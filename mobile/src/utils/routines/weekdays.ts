import { formatList } from '../text';

/** In display order. `day` is the value in `ScheduleRule.days`. */
export const WEEKDAYS = [
  { day: 1, name: 'Monday', shortName: 'Mon' },
  { day: 2, name: 'Tuesday', shortName: 'Tue' },
  { day: 3, name: 'Wednesday', shortName: 'Wed' },
  { day: 4, name: 'Thursday', shortName: 'Thu' },
  { day: 5, name: 'Friday', shortName: 'Fri' },
  { day: 6, name: 'Saturday', shortName: 'Sat' },
  { day: 0, name: 'Sunday', shortName: 'Sun' },
];

export const DAY_PRESETS = [
  { name: 'Every day', days: [0, 1, 2, 3, 4, 5, 6] },
  { name: 'Weekdays', days: [1, 2, 3, 4, 5] },
  { name: 'Weekends', days: [0, 6] },
];

/** Returns "Weekdays", "Monday" or "Mon, Wed and Fri". `days` must be in ascending order. */
export function formatDays(days: number[]): string {
  const preset = DAY_PRESETS.find(
    candidate => candidate.days.join() === days.join(),
  );
  const names = WEEKDAYS.filter(({ day }) => days.includes(day)).map(
    ({ name, shortName }) => (days.length === 1 ? name : shortName),
  );
  return preset?.name ?? formatList(names);
}

export function toggleDay(days: number[], day: number): number[] {
  return days.includes(day)
    ? days.filter(otherDay => otherDay !== day)
    : [...days, day].sort((a, b) => a - b);
}
