import {
  EMERGENCY_RESTRICTION_MESSAGES,
  type EmergencyRestriction,
  type Location,
} from '@lintel/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useAppDispatch } from '../../hooks/useStore';
import { upsellOpened } from '../../store/slices/upsellSlice';
import { Banner, type ButtonAction } from '../common';

interface RestrictionBannerProps {
  location: Location;
  restriction: EmergencyRestriction;
}

export function RestrictionBanner({
  location,
  restriction,
}: RestrictionBannerProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const locationId = location.id;

  function getRemedy(): ButtonAction | undefined {
    if (restriction === 'plan') {
      return {
        label: 'Learn more',
        onPress: () => dispatch(upsellOpened({ locationId })),
      };
    }
    if (restriction === 'address' && location.role === 'owner') {
      return {
        label: 'Add address',
        onPress: () => navigation.navigate('EditLocation', { locationId }),
      };
    }
  }

  return (
    <Banner
      icon="info"
      tint="orange"
      message={EMERGENCY_RESTRICTION_MESSAGES[restriction]}
      action={getRemedy()}
    />
  );
}
