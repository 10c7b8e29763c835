import { HOUR_MS } from '@lintel/domain';
import type { PhoneInfo } from '../../services';

/** Beyond this, a bare time of day could be read as the wrong day. */
const WEEKDAY_THRESHOLD_MS = 18 * HOUR_MS;

interface ScheduledTimeContext {
  /** The location's time zone. */
  timeZone: string;
  phone: Pick<PhoneInfo, 'timeZone' | 'uses24HourClock'>;
  nowMs: number;
}

/** Returns "at 10:00 PM", or "on Monday at 10:00 PM local time" for a later day in another zone. */
export function formatScheduledTime(
  at: string,
  { timeZone, phone, nowMs }: ScheduledTimeContext,
): string {
  const date = new Date(at);

  function formatInZone(zone: string | undefined): string {
    const time = date.toLocaleTimeString(
      phone.uses24HourClock ? 'en-GB' : 'en-US',
      { timeZone: zone, hour: 'numeric', minute: '2-digit' },
    );
    return date.getTime() - nowMs > WEEKDAY_THRESHOLD_MS
      ? `on ${date.toLocaleDateString('en-US', { timeZone: zone, weekday: 'long' })} at ${time}`
      : `at ${time}`;
  }

  try {
    const text = formatInZone(timeZone);
    const isPhoneTime =
      timeZone === phone.timeZone || text === formatInZone(phone.timeZone);
    return isPhoneTime ? text : `${text} local time`;
  } catch {
    // Hermes uses the system's zone database, and throws for a newer name such as Europe/Kyiv.
    return `${formatInZone(undefined)} your time`;
  }
}
