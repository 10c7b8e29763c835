import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRefreshAll } from '../../hooks/useRefreshAll';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useAppSelector } from '../../hooks/useStore';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { spacing } from '../../theme';
import { Banner } from './Banner';

/** Marks cached data as stale. Renders nothing while the data is current. */
export function OfflineBanner(): ReactElement | null {
  const isOffline = useIsOffline();
  const isFailing = useAppSelector(
    state => state.connection.serverStatus === 'failing',
  );
  const updatedAt = useAppSelector(state => state.dashboard.data?.serverTime);
  const { formatDayAndTime } = useTimeFormat();
  const refreshAll = useRefreshAll();

  if (!updatedAt || !(isOffline || isFailing)) {
    return null;
  }
  return (
    <View style={styles.container}>
      <Banner
        icon="cloud-off"
        tint="orange"
        maxFontSizeMultiplier={1.3}
        title={isOffline ? 'You’re offline' : 'The server has a problem'}
        message={`Last updated: ${formatDayAndTime(updatedAt)}`}
        action={{ label: 'Refresh', onPress: refreshAll }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
