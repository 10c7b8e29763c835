import type { Location } from '@lintel/domain';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { formatTimeZone } from '../../utils/timeZones';
import { Chip, OptionSheet } from '../common';

interface LocationChipProps {
  locations: Location[];
  selectedLocation: Location;
  onSelect(locationId: string): void;
}

export function LocationChip({
  locations,
  selectedLocation,
  onSelect,
}: LocationChipProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.container}>
      <Chip
        role="button"
        label={selectedLocation.name}
        accessibilityLabel={`Routines for ${selectedLocation.name}`}
        selected={false}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title="Routines for"
          options={locations.map(({ id, name, timeZone }) => ({
            value: id,
            title: name,
            subtitle: formatTimeZone(timeZone),
            icon: 'home',
          }))}
          selectedValue={selectedLocation.id}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '55%', marginRight: spacing.sm },
});
