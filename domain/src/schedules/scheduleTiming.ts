// A separate entry point of the package, so that Temporal stays out of the phone bundle.
import QuickLRU from 'quick-lru';
import { Temporal } from 'temporal-polyfill';
import type { ScheduleRuleInput } from './scheduleRule';

export interface Schedule {
  timeZone: string;
  /** Oldest first: the later-created rule wins a shared time. */
  rules: ScheduleRuleInput[];
}

export interface Occurrence {
  at: Date;
  modeId: string;
}

/** A week, plus a day for a rule that a clock change moves across midnight. */
const SEARCH_RADIUS_DAYS = 8;

/** A repeated time resolves to its first instant, a skipped time to the end of the gap. */
function resolveWallTime(
  wallTime: Temporal.PlainDateTime,
  timeZone: string,
): number {
  const earlier = wallTime.toZonedDateTime(timeZone, {
    disambiguation: 'earlier',
  });
  const isSkipped = !earlier.toPlainDateTime().equals(wallTime);
  const transition = isSkipped ? earlier.getTimeZoneTransition('next') : null;
  return (transition ?? earlier).epochMilliseconds;
}

/** Time zone lookups are slow, and the schedules that fire together share few wall times. */
const resolvedWallTimes = new QuickLRU<string, number>({ maxSize: 2000 });

function getRuleInstantMs(wallTime: string, timeZone: string): number {
  const key = `${wallTime}[${timeZone}]`;
  const epochMs =
    resolvedWallTimes.get(key) ??
    resolveWallTime(Temporal.PlainDateTime.from(wallTime), timeZone);
  resolvedWallTimes.set(key, epochMs);
  return epochMs;
}

/** Sorted by time, with one winner for each instant. */
function listOccurrencesOn(
  date: Temporal.PlainDate,
  { rules, timeZone }: Schedule,
): Occurrence[] {
  const isoDate = date.toString();
  const weekday = date.dayOfWeek % 7;
  const rulesOfDay = rules
    .filter(rule => rule.days.includes(weekday))
    .sort((a, b) => a.startTime.localeCompare(b.startTime));
  const modeIdByInstant = new Map(
    rulesOfDay.map(rule => [
      getRuleInstantMs(`${isoDate}T${rule.startTime}`, timeZone),
      rule.modeId,
    ]),
  );
  return [...modeIdByInstant].map(([epochMs, modeId]) => ({
    at: new Date(epochMs),
    modeId,
  }));
}

function getLocalDate(instant: Date, timeZone: string): Temporal.PlainDate {
  return Temporal.Instant.fromEpochMilliseconds(instant.getTime())
    .toZonedDateTimeISO(timeZone)
    .toPlainDate();
}

/** The first occurrence strictly after `after`; null when the schedule has no rules. */
export function findNextOccurrence(
  schedule: Schedule,
  after: Date,
): Occurrence | null {
  const today = getLocalDate(after, schedule.timeZone);
  for (let days = 0; days <= SEARCH_RADIUS_DAYS; days++) {
    const occurrence = listOccurrencesOn(today.add({ days }), schedule).find(
      ({ at }) => at > after,
    );
    if (occurrence) {
      return occurrence;
    }
  }
  return null;
}

/** The last occurrence at or before `until`; null when the schedule has no rules. */
export function findLatestOccurrence(
  schedule: Schedule,
  until: Date,
): Occurrence | null {
  const today = getLocalDate(until, schedule.timeZone);
  for (let days = 0; days <= SEARCH_RADIUS_DAYS; days++) {
    const occurrence = listOccurrencesOn(today.subtract({ days }), schedule)
      .filter(({ at }) => at <= until)
      .pop();
    if (occurrence) {
      return occurrence;
    }
  }
  return null;
}

/** Restores the IANA spelling: `america/new_york` becomes `America/New_York`. */
export function normalizeTimeZone(timeZone: string): string {
  return Temporal.Instant.fromEpochMilliseconds(0).toZonedDateTimeISO(timeZone)
    .timeZoneId;
}
