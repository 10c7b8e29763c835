import type { Location } from '@lintel/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import {
  useLocation,
  useLocations,
  useSelectedLocationId,
} from '../../hooks/useLocations';
import { usePreference } from '../../hooks/usePreference';
import { ALL_LOCATIONS } from '../../store/slices/preferencesSlice';
import { findMode } from '../../utils/modes/describeMode';
import { formatCount } from '../../utils/text';
import { MODE_APPEARANCES, type Option, OptionSheet, Row } from '../common';

function listLocationOptions(locations: Location[]): Option<string>[] {
  const options = locations.map(location => {
    const mode = findMode(location, location.currentModeId);
    return {
      value: location.id,
      title: location.name,
      subtitle: mode?.name,
      ...(mode && MODE_APPEARANCES[mode.kind]),
    };
  });
  const allOption: Option<string> = {
    value: ALL_LOCATIONS,
    title: 'All locations',
    subtitle: formatCount(locations.length, 'location'),
    icon: 'holiday-village',
  };
  return locations.length > 1 ? [allOption, ...options] : options;
}

export function LocationSheet({ onClose }: { onClose(): void }): ReactElement {
  const navigation = useNavigation();
  const locations = useLocations();
  const selectedLocation = useLocation(useSelectedLocationId());
  const [, setLocationSelection] = usePreference('locationSelection');

  return (
    <OptionSheet
      title="Locations"
      options={listLocationOptions(locations)}
      selectedValue={selectedLocation?.id ?? ALL_LOCATIONS}
      onSelect={setLocationSelection}
      onClose={onClose}
    >
      <Row
        icon="add-home"
        tint="gray"
        title="Add location"
        onPress={() => navigation.navigate('AddLocation')}
      />
      {selectedLocation?.role === 'owner' && (
        <Row
          icon="add-a-photo"
          tint="gray"
          title="Add device"
          subtitle={`To ${selectedLocation.name}`}
          onPress={() =>
            navigation.navigate('AddDevice', {
              locationId: selectedLocation.id,
            })
          }
        />
      )}
    </OptionSheet>
  );
}
