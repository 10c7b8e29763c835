/**
 * Mobile phones treat both 112 and 911 as emergency calls in every country
 * (3GPP TS 22.101, section 10.1.1), so this only selects the familiar one.
 */
export function getEmergencyNumber(countryCode: string): string {
  return ['US', 'CA', 'MX', 'PR'].includes(countryCode) ? '911' : '112';
}
