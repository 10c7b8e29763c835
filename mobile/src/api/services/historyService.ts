import type { HistoryEntry, Page } from '@lintel/domain';
import { baseApi } from '../baseApi';

export const historyService = baseApi.injectEndpoints({
  endpoints: build => ({
    listHistory: build.infiniteQuery<
      Page<HistoryEntry>,
      { locationId: string },
      { cursor?: string }
    >({
      infiniteQueryOptions: {
        initialPageParam: {},
        getNextPageParam: ({ nextCursor }) =>
          nextCursor ? { cursor: nextCursor } : undefined,
      },
      query: ({ queryArg, pageParam }) => ({
        routeName: 'listHistory',
        params: queryArg,
        query: pageParam,
      }),
      providesTags: ['history'],
      // Almost every mutation adds an entry, so a cached list would be stale.
      keepUnusedDataFor: 0,
    }),
  }),
});
