import { useEffect, useMemo } from 'react';
import {
  eventService,
  type FeedFilters,
} from '../../api/services/eventService';
import { type FeedRow, listFeedRows } from '../../utils/feed/feedRows';
import { type QueryResult, useApiCall } from '../useApiCall';
import { type AsyncAction, useAsyncAction } from '../useAsyncAction';

export interface Feed extends QueryResult<FeedRow[]> {
  hasOlderEvents: boolean;
  hasNewerEvents: boolean;
  loadOlderEvents(): void;
  loadNewerEvents(): void;
}

export function useFeed(filters: FeedFilters): Feed {
  const query = eventService.useListEventsInfiniteQuery(filters);
  const {
    currentData,
    error,
    isFetching,
    hasNextPage,
    hasPreviousPage,
    refetch,
  } = query;
  const rows = useMemo(
    () => currentData && listFeedRows(currentData.pages),
    [currentData],
  );

  // A reloaded first page ends earlier if events arrived since it was dropped.
  const secondCursor = currentData?.pageParams[1]?.at(-1);
  const hasGap =
    secondCursor !== undefined &&
    secondCursor !== currentData?.pages[0]?.nextCursor;
  useEffect(() => {
    if (hasGap) {
      void refetch();
    }
  }, [hasGap, refetch]);

  return {
    data: rows,
    error,
    isFetching,
    refetch,
    hasOlderEvents: hasNextPage,
    hasNewerEvents: hasPreviousPage,
    loadOlderEvents: () => void query.fetchNextPage(),
    loadNewerEvents: () => void query.fetchPreviousPage(),
  };
}

export function useReviewMissedEvents(): AsyncAction {
  const reviewMissedEvents = useApiCall(
    eventService.endpoints.reviewMissedEvents,
  );
  return useAsyncAction('Could not mark the events as reviewed', () =>
    reviewMissedEvents(),
  );
}
