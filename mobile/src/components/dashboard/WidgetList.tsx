import type { Device, Location } from '@lintel/domain';
import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useRefetchDashboard } from '../../hooks/dashboard/useDashboardQuery';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { usePreference } from '../../hooks/usePreference';
import { spacing } from '../../theme';
import {
  type DashboardRow,
  listDashboardRows,
} from '../../utils/dashboard/dashboardRows';
import { EmptyState } from '../common';
import { ModeButton } from '../modes/ModeButton';
import { DashboardNotices } from './DashboardNotices';
import { DeviceTileRow } from './DeviceTileRow';
import { LatestEvents } from './LatestEvents';
import { LocationHeading } from './LocationHeading';
import { PasskeyPrompt } from './SetupPrompts';

interface WidgetListProps {
  locations: Location[];
  devices: Device[];
  onOpenModePicker(): void;
}

export function WidgetList({
  locations,
  devices,
  onOpenModePicker,
}: WidgetListProps): ReactElement {
  const [widgets] = usePreference('widgets');
  const refresh = useAsyncAction('Could not refresh', useRefetchDashboard());
  const listRef = useRef<FlatList>(null);
  useScrollToTop(listRef);

  function renderRow(row: DashboardRow): ReactElement {
    switch (row.type) {
      case 'mode':
        return (
          <ModeButton
            locations={locations}
            devices={devices}
            onPress={onOpenModePicker}
          />
        );
      case 'locationHeading':
        return <LocationHeading location={row.location} />;
      case 'tiles':
        return (
          <DeviceTileRow
            location={row.location}
            devices={row.devices}
            compact={locations.length > 1}
          />
        );
      case 'events':
        return (
          <LatestEvents
            locationId={locations.length === 1 ? locations[0]?.id : undefined}
          />
        );
    }
  }

  return (
    <FlatList
      ref={listRef}
      data={listDashboardRows(widgets, locations, devices)}
      renderItem={({ item }) => (
        <View style={styles.row}>{renderRow(item)}</View>
      )}
      ListHeaderComponent={
        <View style={styles.notices}>
          <DashboardNotices locations={locations} devices={devices} />
          {/* Adds a trailing gap only when there is a notice. */}
          <View />
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon="dashboard-customize"
          title="Everything is hidden"
          message="Tap Edit to choose what appears here."
        />
      }
      ListFooterComponent={PasskeyPrompt}
      initialNumToRender={6}
      windowSize={3}
      refreshing={refresh.isPending}
      onRefresh={refresh.run}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  notices: { gap: spacing.md },
  row: { paddingBottom: spacing.md },
});
