import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Feed } from '../../hooks/feed/useFeed';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { spacing } from '../../theme';
import { getErrorMessage } from '../../utils/errors';
import type { FeedRow } from '../../utils/feed/feedRows';
import { Banner, Spinner } from '../common';
import { renderFeedRow } from './renderFeedRow';

/** At the top of the list a new event scrolls into view; further down the position is kept. */
const CONTENT_POSITION = { autoscrollToTopThreshold: spacing.xl };

const getRowKey = (row: FeedRow): string => row.key;
const getRowType = (row: FeedRow): string => row.type;

interface FeedListProps {
  feed: Feed;
  rows: FeedRow[];
}

export function FeedList({ feed, rows }: FeedListProps): ReactElement {
  const listRef = useRef<FlashListRef<FeedRow>>(null);
  const refresh = useAsyncAction('Could not refresh', async () =>
    feed.refetch(),
  );
  const [reachedEdge, setReachedEdge] = useState<'start' | 'end' | null>(null);
  useScrollToTop(listRef);

  // The list reports an edge once, and RTK Query ignores a page request during another request.
  useEffect(() => {
    if (!reachedEdge || feed.isFetching) {
      return;
    }
    setReachedEdge(null);
    if (reachedEdge === 'end' && feed.hasOlderEvents) {
      feed.loadOlderEvents();
    } else if (reachedEdge === 'start' && feed.hasNewerEvents) {
      feed.loadNewerEvents();
    }
  }, [feed, reachedEdge]);

  const footer =
    feed.error && !feed.isFetching ? (
      <Banner
        icon="error"
        tint="red"
        message={getErrorMessage(feed.error)}
        action={{ label: 'Retry', onPress: feed.loadOlderEvents }}
      />
    ) : (
      <Spinner />
    );

  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={renderFeedRow}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      maintainVisibleContentPosition={
        feed.hasNewerEvents ? undefined : CONTENT_POSITION
      }
      onStartReached={() => setReachedEdge('start')}
      onStartReachedThreshold={2}
      onEndReached={() => setReachedEdge('end')}
      onEndReachedThreshold={2}
      refreshing={refresh.isPending}
      onRefresh={feed.hasNewerEvents ? feed.loadNewerEvents : refresh.run}
      ListFooterComponent={
        <View style={styles.footer}>{feed.hasOlderEvents && footer}</View>
      }
    />
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
