import type { Location } from '../locations/location';

export type EmergencyRestriction = 'country' | 'plan' | 'address';

export const EMERGENCY_RESTRICTION_MESSAGES: Record<
  EmergencyRestriction,
  string
> = {
  country: 'Available in the United States only',
  plan: 'Emergency response needs a Lintel plan',
  address: 'This location needs a street address for responders',
};

/** Returns the first reason why responders cannot be sent to the location, or null. */
export function getEmergencyRestriction(
  location: Pick<Location, 'countryCode' | 'entitled' | 'dispatchAddress'>,
): EmergencyRestriction | null {
  if (location.countryCode !== 'US') {
    return 'country';
  }
  if (!location.entitled) {
    return 'plan';
  }
  return location.dispatchAddress ? null : 'address';
}
