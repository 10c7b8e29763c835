import type { CameraEvent, FeedQuery, Page } from '@lintel/domain';
import { baseApi, defineMutation, defineQuery } from '../baseApi';

const FEED_PAGE_SIZE = 50;

export type FeedFilters = Omit<FeedQuery, 'cursor' | 'limit'>;

/**
 * The cursors that lead from the newest page to a page. The server pages in one
 * direction only, so scrolling back reuses the earlier ones.
 */
type CursorPath = string[];

export const eventService = baseApi.injectEndpoints({
  endpoints: build => ({
    listEvents: build.infiniteQuery<Page<CameraEvent>, FeedFilters, CursorPath>(
      {
        infiniteQueryOptions: {
          initialPageParam: [],
          getNextPageParam: ({ nextCursor }, _pages, cursors) =>
            nextCursor ? [...cursors, nextCursor] : undefined,
          getPreviousPageParam: (_page, _pages, cursors) =>
            cursors.length > 0 ? cursors.slice(0, -1) : undefined,
        },
        query: ({ queryArg: filters, pageParam: cursors }) => ({
          routeName: 'listEvents',
          query: { ...filters, cursor: cursors.at(-1), limit: FEED_PAGE_SIZE },
        }),
        providesTags: ['events', 'subscription'],
      },
    ),
    getEvent: defineQuery(build, 'getEvent', ['events', 'subscription']),
    setEventReviewed: defineMutation(build, 'setEventReviewed', ['events']),
    reviewMissedEvents: defineMutation(build, 'reviewMissedEvents', ['events']),
    deleteEvent: defineMutation(build, 'deleteEvent', ['events', 'history']),
  }),
});
