import {
  EMERGENCY_RESTRICTION_MESSAGES,
  type EmergencyRestriction,
  type Location,
} from '@lintel/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner, PlanBanner } from '../common';

interface RestrictionBannerProps {
  location: Location;
  restriction: EmergencyRestriction;
  message?: string;
}

export function RestrictionBanner({
  location,
  restriction,
  message = EMERGENCY_RESTRICTION_MESSAGES[restriction],
}: RestrictionBannerProps): ReactElement {
  const navigation = useNavigation();
  const locationId = location.id;

  if (restriction === 'plan') {
    return <PlanBanner locationId={locationId} message={message} />;
  }
  const canAddAddress = restriction === 'address' && location.role === 'owner';
  const addAddress = {
    label: 'Add address',
    onPress: () => navigation.navigate('EditLocation', { locationId }),
  };
  return (
    <Banner
      icon="info"
      tint="orange"
      message={message}
      action={canAddAddress ? addAddress : undefined}
    />
  );
}
