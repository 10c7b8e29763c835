export interface PhoneInfo {
  /** Identifies this phone in the lists of sessions and passkeys. */
  name: string;
  timeZone: string;
  countryCode: string;
  uses24HourClock: boolean;
}
