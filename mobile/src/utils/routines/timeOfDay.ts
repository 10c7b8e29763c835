// A fixed day without a clock change: today may lack the hour that a rule names.
const REFERENCE_DATE = '2025-01-15';

/** Converts "HH:mm" to a Date with that local time. */
export function parseTimeOfDay(time: string): Date {
  return new Date(`${REFERENCE_DATE}T${time}:00`);
}

export function getMinuteOfDay(time: string): number {
  const date = parseTimeOfDay(time);
  return date.getHours() * 60 + date.getMinutes();
}
