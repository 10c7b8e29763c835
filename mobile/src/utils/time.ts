import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@lintel/domain';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

/** An ISO 8601 string, epoch milliseconds or a Date. */
export type Instant = string | number | Date;

/** Returns "Today", "Yesterday" or "Monday, January 4". */
export function formatDay(instant: Instant, now: Instant): string {
  const relativeName = ['Today', 'Yesterday'][
    differenceInCalendarDays(now, instant)
  ];
  return relativeName ?? format(instant, 'EEEE, MMMM d');
}

/** Returns "February 6", with a no-break space. */
export function formatDate(instant: Instant): string {
  return format(instant, 'MMMM\u00a0d');
}

const AGE_UNITS = [
  { symbol: 'd', durationMs: DAY_MS },
  { symbol: 'h', durationMs: HOUR_MS },
  { symbol: 'min', durationMs: MINUTE_MS },
  { symbol: 's', durationMs: SECOND_MS },
];

/** Returns "8 s ago" or "2 h ago". */
export function formatAge(instant: Instant, nowMs: number): string {
  const ageMs = nowMs - new Date(instant).getTime();
  const unit = AGE_UNITS.find(({ durationMs }) => ageMs >= durationMs);
  return unit
    ? `${Math.floor(ageMs / unit.durationMs)} ${unit.symbol} ago`
    : 'just now';
}

/** Returns "18 s", "2 min" or "2 min 5 s". */
export function formatDuration(durationSec: number): string {
  const minutes = Math.floor(durationSec / 60);
  const seconds = durationSec % 60;
  if (minutes === 0) {
    return `${seconds} s`;
  }
  return seconds === 0 ? `${minutes} min` : `${minutes} min ${seconds} s`;
}

/** Returns "0:07". */
export function formatPlaybackTime(positionSec: number): string {
  const seconds = String(Math.floor(positionSec % 60)).padStart(2, '0');
  return `${Math.floor(positionSec / 60)}:${seconds}`;
}

/** Returns "2027-01-11 16.12.05", which is valid in a file name. */
export function formatFileTimestamp(instant: Instant): string {
  return format(instant, 'yyyy-MM-dd HH.mm.ss');
}
