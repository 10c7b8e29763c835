import { format, isToday } from 'date-fns';

/** `4:05`, or `2 h 05 min` from an hour on. */
export function formatElapsedTime(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationMs / 1000));
  const totalMinutes = Math.floor(totalSeconds / 60);
  const formatRemainder = (count: number): string =>
    String(count % 60).padStart(2, '0');
  return totalMinutes < 60
    ? `${totalMinutes}:${formatRemainder(totalSeconds)}`
    : `${Math.floor(totalMinutes / 60)} h ${formatRemainder(totalMinutes)} min`;
}

export function formatTime(timestamp: string): string {
  return format(timestamp, isToday(timestamp) ? 'pp' : 'MMM d, pp');
}

export function formatDate(timestamp: string): string {
  return format(timestamp, 'PP');
}
