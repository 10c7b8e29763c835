import type { PhoneInfo } from '../../../mobile/src/services';

export function readPhoneInfo(): PhoneInfo {
  const { locale, timeZone, hour12 } = Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
  }).resolvedOptions();
  return {
    name: 'Browser',
    timeZone,
    countryCode: new Intl.Locale(locale).maximize().region ?? 'US',
    uses24HourClock: !hour12,
  };
}
