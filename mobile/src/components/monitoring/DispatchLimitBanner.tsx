import { getEmergencyRestriction, type Location } from '@lintel/domain';
import type { ReactElement } from 'react';
import { RestrictionBanner } from '../emergency/RestrictionBanner';

export function DispatchLimitBanner({
  location,
}: {
  location: Location;
}): ReactElement | null {
  const restriction = getEmergencyRestriction(location);
  if (restriction !== 'country' && restriction !== 'address') {
    return null;
  }
  const condition =
    restriction === 'country'
      ? 'Outside the United States'
      : 'Without a street address';
  return (
    <RestrictionBanner
      location={location}
      restriction={restriction}
      message={`${condition}, agents review alarms and call your contacts, but can’t send help.`}
    />
  );
}
