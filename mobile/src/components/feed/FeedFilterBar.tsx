import { LABEL_NAMES, LABELS } from '@lintel/domain';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { FeedFilters } from '../../api/services/eventService';
import { useDevices } from '../../hooks/useDevices';
import { useLocations } from '../../hooks/useLocations';
import { spacing } from '../../theme';
import { Chip, DEVICE_ICONS, LABEL_APPEARANCES } from '../common';
import { FilterChip } from './FilterChip';

const LABEL_OPTIONS = LABELS.map(label => ({
  value: label,
  title: LABEL_NAMES[label],
  ...LABEL_APPEARANCES[label],
}));

interface FeedFilterBarProps {
  filters: FeedFilters;
  onChange(filters: FeedFilters): void;
}

export function FeedFilterBar({
  filters,
  onChange,
}: FeedFilterBarProps): ReactElement {
  const locations = useLocations();
  const devices = useDevices(filters.location);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      <FilterChip
        name="Location"
        options={locations.map(({ id, name }) => ({
          value: id,
          title: name,
          icon: 'home',
        }))}
        value={filters.location}
        onChange={location =>
          onChange({ ...filters, location, device: undefined })
        }
      />
      <FilterChip
        name="Device"
        options={devices.map(device => ({
          value: device.id,
          title: device.name,
          subtitle: locations.find(({ id }) => id === device.locationId)?.name,
          maxSubtitleLines: 1,
          icon: DEVICE_ICONS[device.type],
        }))}
        value={filters.device}
        onChange={device => onChange({ ...filters, device })}
      />
      <FilterChip
        name="Type"
        options={LABEL_OPTIONS}
        value={filters.label}
        onChange={label => onChange({ ...filters, label })}
      />
      <Chip
        label="Missed"
        selected={filters.missed ?? false}
        onPress={() =>
          onChange({ ...filters, missed: filters.missed ? undefined : true })
        }
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
