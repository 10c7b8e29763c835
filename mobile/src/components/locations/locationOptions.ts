import { rawTimeZones } from '@vvo/tzdb';
import { countries } from 'countries-list';
import { findTimeZone } from '../../utils/timeZones';
import type { SearchOption } from '../common';

export function listCountryOptions(): SearchOption[] {
  // On Hermes, `localeCompare` creates a native collator for every comparison.
  const collator = new Intl.Collator('en');
  return Object.entries(countries)
    .map(([code, { name, native }]) => ({
      value: code,
      title: name,
      keywords: native,
    }))
    .sort((a, b) => collator.compare(a.title, b.title));
}

/**
 * The zones of `countryCode` come first. Zones with the same rules share
 * one option, which keeps `currentTimeZone` as its value.
 */
export function listTimeZoneOptions(
  currentTimeZone: string,
  countryCode: string,
): SearchOption[] {
  const currentZone = findTimeZone(currentTimeZone);
  const zones = [
    ...rawTimeZones.filter(zone => zone.countryCode === countryCode),
    ...rawTimeZones.filter(zone => zone.countryCode !== countryCode),
  ];
  return zones.map(zone => ({
    value: zone === currentZone ? currentTimeZone : zone.name,
    title: `${zone.name.replace(/.*\//, '').replaceAll('_', ' ')} (${zone.alternativeName})`,
    subtitle: zone.countryName,
    keywords: [...zone.mainCities, ...zone.group, zone.abbreviation].join(' '),
  }));
}
