import { type RawTimeZone, rawTimeZones } from '@vvo/tzdb';

/** Also resolves an alias, such as `Asia/Calcutta`, to the zone with the same rules. */
export function findTimeZone(timeZone: string): RawTimeZone | undefined {
  return (
    rawTimeZones.find(({ name }) => name === timeZone) ??
    rawTimeZones.find(({ group }) => group.includes(timeZone))
  );
}

/** Returns "Eastern Time" for `America/New_York`. */
export function formatTimeZone(timeZone: string): string {
  return findTimeZone(timeZone)?.alternativeName ?? timeZone;
}
