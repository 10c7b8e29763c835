import type { Location } from '@lintel/domain';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useLocations, useSelectedLocation } from '../../hooks/useLocations';
import { usePreference } from '../../hooks/usePreference';
import { ALL_LOCATIONS } from '../../store/slices/preferencesSlice';
import { sizes, spacing } from '../../theme';
import { findMode } from '../../utils/modes/describeMode';
import { formatCount } from '../../utils/text';
import {
  Icon,
  MODE_APPEARANCES,
  type Option,
  OptionSheet,
  Row,
  Text,
  Touchable,
} from '../common';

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

export function LocationSwitcher(): ReactElement {
  const navigation = useNavigation();
  const locations = useLocations();
  const selectedLocation = useSelectedLocation();
  const [, setLocationSelection] = usePreference('locationSelection');
  const [isOpen, setIsOpen] = useState(false);
  const name = selectedLocation?.name ?? 'All locations';

  return (
    <>
      <Touchable
        aria-label={`Location: ${name}`}
        accessibilityHint="Switches location"
        onPress={() => setIsOpen(true)}
        style={styles.switcher}
      >
        <Text variant="screen" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        <Icon name="expand-more" />
      </Touchable>
      {isOpen && (
        <OptionSheet
          title="Locations"
          options={listLocationOptions(locations)}
          selectedValue={selectedLocation?.id ?? ALL_LOCATIONS}
          onSelect={setLocationSelection}
          onClose={() => setIsOpen(false)}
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
      )}
    </>
  );
}

const styles = StyleSheet.create({
  switcher: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  name: { flexShrink: 1 },
});
