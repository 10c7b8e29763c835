import { useEffect, useMemo, useRef } from 'react';
import {
  eventService,
  type FeedFilters,
} from '../../api/services/eventService';
import { type FeedRow, listFeedRows } from '../../utils/feed/feedRows';
import { type QueryResult, useApiCall } from '../useApiCall';
import { type AsyncAction, useAsyncAction } from '../useAsyncAction';
import { useAppDispatch } from '../useStore';

/** Pages further from the viewport are dropped, which bounds memory and the cost of a refetch. */
const MAX_CACHED_PAGES = 4;

export interface Feed extends QueryResult<FeedRow[]> {
  hasOlderEvents: boolean;
  hasNewerEvents: boolean;
  loadOlderEvents(): void;
  loadNewerEvents(): void;
}

export function useFeed(filters: FeedFilters): Feed {
  const dispatch = useAppDispatch();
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

  // RTK Query's `maxPages` adds and drops a page in one update. FlashList keeps the
  // scroll position only when the row count changes, so the drop is a separate update.
  const furthestPageIndexRef = useRef<0 | -1>(0);
  const hasExcessPage =
    !isFetching && (currentData?.pages.length ?? 0) > MAX_CACHED_PAGES;
  useEffect(() => {
    if (hasExcessPage) {
      dispatch(
        eventService.util.updateQueryData('listEvents', filters, data => {
          data.pages.splice(furthestPageIndexRef.current, 1);
          data.pageParams.splice(furthestPageIndexRef.current, 1);
        }),
      );
    }
  }, [dispatch, filters, hasExcessPage]);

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
    // A page request that starts before the drop would restore the dropped page.
    isFetching: isFetching || hasExcessPage,
    refetch,
    hasOlderEvents: hasNextPage,
    hasNewerEvents: hasPreviousPage,
    loadOlderEvents() {
      furthestPageIndexRef.current = 0;
      void query.fetchNextPage();
    },
    loadNewerEvents() {
      furthestPageIndexRef.current = -1;
      void query.fetchPreviousPage();
    },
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
