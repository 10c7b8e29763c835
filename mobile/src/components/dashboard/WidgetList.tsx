import { useScrollToTop } from '@react-navigation/native';
import { memo, type ReactElement, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useRefetchDashboard } from '../../hooks/dashboard/useDashboardQuery';
import { useDashboardRows } from '../../hooks/dashboard/useDashboardRows';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { spacing } from '../../theme';
import type { DashboardRow } from '../../utils/dashboard/dashboardRows';
import { EmptyState } from '../common';
import { ModeButton } from '../modes/ModeButton';
import { DashboardNotices } from './DashboardNotices';
import { DeviceTileRow } from './DeviceTileRow';
import { LatestEvents } from './LatestEvents';
import { LocationHeading } from './LocationHeading';
import { PasskeyPrompt } from './SetupPrompts';

interface WidgetListProps {
  /** Undefined for all locations. */
  locationId?: string;
  onOpenModePicker(): void;
}

/** Each row selects its own data, so a change renders only the rows that show it. */
export const WidgetList = memo(function WidgetListContent({
  locationId,
  onOpenModePicker,
}: WidgetListProps): ReactElement {
  const rows = useDashboardRows(locationId);
  const refresh = useAsyncAction('Could not refresh', useRefetchDashboard());
  const listRef = useRef<FlatList>(null);
  useScrollToTop(listRef);

  function renderRow(row: DashboardRow): ReactElement {
    switch (row.type) {
      case 'mode':
        return (
          <ModeButton locationId={locationId} onPress={onOpenModePicker} />
        );
      case 'locationHeading':
        return <LocationHeading locationId={row.locationId} />;
      case 'tiles':
        return (
          <DeviceTileRow
            locationId={row.locationId}
            deviceIds={row.deviceIds}
            compact={!locationId}
          />
        );
      case 'events':
        return <LatestEvents locationId={locationId} />;
    }
  }

  return (
    <FlatList
      ref={listRef}
      data={rows}
      renderItem={({ item }) => (
        <View style={styles.row}>{renderRow(item)}</View>
      )}
      ListHeaderComponent={
        <View style={styles.notices}>
          <DashboardNotices locationId={locationId} />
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
});

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  notices: { gap: spacing.md },
  row: { paddingBottom: spacing.md },
});
