import { format } from 'date-fns/format';
import { isTomorrow } from 'date-fns/isTomorrow';
import { useMemo } from 'react';
import { formatDay, type Instant } from '../utils/time';
import { useServices } from './useServices';

interface TimeFormat {
  /** "4:12 PM" or "16:12". */
  formatTime(instant: Instant): string;
  /** "4:12:05 PM" or "16:12:05". */
  formatTimeWithSeconds(instant: Instant): string;
  /** "Today, 4:12 PM". */
  formatDayAndTime(instant: Instant): string;
  /** "4:12 PM" or "4:12 PM tomorrow", for an instant within the next day. */
  formatUpcomingTime(instant: Instant): string;
}

/** Formats in the phone's time zone and clock style. */
export function useTimeFormat(): TimeFormat {
  const { uses24HourClock } = useServices().phone;
  return useMemo(() => {
    const formatTime = (instant: Instant): string =>
      format(instant, uses24HourClock ? 'HH:mm' : 'h:mm a');
    return {
      formatTime,
      formatTimeWithSeconds: instant =>
        format(instant, uses24HourClock ? 'HH:mm:ss' : 'h:mm:ss a'),
      formatUpcomingTime: instant =>
        formatTime(instant) + (isTomorrow(instant) ? ' tomorrow' : ''),
      formatDayAndTime: instant =>
        `${formatDay(instant, Date.now())}, ${formatTime(instant)}`,
    };
  }, [uses24HourClock]);
}
