import { EVENT_RETENTION_DAYS } from '@lintel/domain';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  Banner,
  EmptyState,
  IconButton,
  QueryContent,
  Screen,
} from '../../components/common';
import { FeedFilterBar } from '../../components/feed/FeedFilterBar';
import { FeedList } from '../../components/feed/FeedList';
import { useFeed, useReviewMissedEvents } from '../../hooks/feed/useFeed';
import { useAppSelector } from '../../hooks/useStore';
import type { TabParamList } from '../../navigation/types';
import {
  selectIsDashboardCurrent,
  selectMissedCount,
} from '../../store/selectors';
import { spacing } from '../../theme';

/** The filters are the route's params, so links and notifications can set them. */
export function FeedScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParamList, 'Feed'>): ReactElement {
  const filters = route.params ?? {};
  const feed = useFeed(filters);
  const missedCount = useAppSelector(selectMissedCount);
  const reviewMissedEvents = useReviewMissedEvents();
  const isDashboardCurrent = useAppSelector(selectIsDashboardCurrent);
  // When the Dashboard fails too, `Screen` shows its own banner.
  const isStale = isDashboardCurrent && Boolean(feed.data && feed.error);

  const emptyState = Object.values(filters).some(Boolean) ? (
    <EmptyState
      icon="filter-alt-off"
      title="No matching events"
      message={`Nothing in the last ${EVENT_RETENTION_DAYS} days matches these filters.`}
      action={{
        label: 'Clear filters',
        onPress: () => navigation.replaceParams({}),
      }}
    />
  ) : (
    <EmptyState
      icon="video-library"
      title="No events yet"
      message={`Arm a location, and what its cameras see stays here for ${EVENT_RETENTION_DAYS} days.`}
      action={{
        label: 'Go to Home',
        onPress: () => navigation.navigate('Home'),
      }}
    />
  );

  return (
    <Screen
      title="Feed"
      layout="fill"
      headerAction={
        missedCount > 0 && (
          <IconButton
            icon="done-all"
            color="primary"
            accessibilityLabel="Mark all missed events as reviewed"
            disabled={reviewMissedEvents.isPending}
            onPress={reviewMissedEvents.run}
          />
        )
      }
    >
      <FeedFilterBar filters={filters} onChange={navigation.replaceParams} />
      {isStale && (
        <View style={styles.banner}>
          <Banner
            icon="sync-problem"
            tint="orange"
            message="This list may be out of date."
            action={{ label: 'Refresh', onPress: feed.refetch }}
          />
        </View>
      )}
      {feed.data?.length ? (
        <FeedList key={JSON.stringify(filters)} feed={feed} rows={feed.data} />
      ) : (
        <ScrollView contentContainerStyle={styles.placeholder}>
          <QueryContent query={feed}>{() => emptyState}</QueryContent>
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  placeholder: { flexGrow: 1, padding: spacing.lg },
});
