import {
  type ChangeTopic,
  changeTopicSchema,
  type Page,
  type RouteName,
  type RouteRequest,
  type RouteResponse,
  type Routes,
} from '@lintel/domain';
import {
  createApi,
  type EndpointBuilder,
  type InfiniteQueryDefinition,
  type MutationDefinition,
  type QueryDefinition,
} from '@reduxjs/toolkit/query/react';
import { type ApiRequest, baseQuery } from './baseQuery';

/** Each file in `services/` injects its feature's endpoints. */
export const baseApi = createApi({
  baseQuery,
  tagTypes: changeTopicSchema.options,
  // The default waits for all requests, so one slow call would hold back every update.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});

type BaseQuery = typeof baseQuery;
type Builder = EndpointBuilder<BaseQuery, ChangeTopic, 'api'>;

/** `{params, query, body}` as far as the route declares them; `void` when it declares none. */
type RequestOf<Name extends RouteName> = keyof RouteRequest<
  Routes[Name]
> extends never
  ? void
  : RouteRequest<Routes[Name]>;

type ResponseOf<Name extends RouteName> = RouteResponse<Routes[Name]>;

type EndpointOptions = Pick<ApiRequest, 'timeoutMs'>;

function createRequestBuilder(
  routeName: RouteName,
  options?: EndpointOptions,
): (request: unknown) => ApiRequest {
  return request => ({ routeName, ...options, ...(request as object) });
}

/** The query is fetched again when a mutation or the server reports a change to one of `topics`. */
export function defineQuery<Name extends RouteName>(
  build: Builder,
  routeName: Name,
  topics: ChangeTopic[],
  options?: EndpointOptions,
): QueryDefinition<
  RequestOf<Name>,
  BaseQuery,
  ChangeTopic,
  ResponseOf<Name>,
  'api'
> {
  return build.query<ResponseOf<Name>, RequestOf<Name>>({
    query: createRequestBuilder(routeName, options),
    providesTags: topics,
  });
}

/** `topics` are invalidated after a failure too, because a timed-out request may have been applied. */
export function defineMutation<Name extends RouteName>(
  build: Builder,
  routeName: Name,
  topics: ChangeTopic[],
  options?: EndpointOptions,
): MutationDefinition<
  RequestOf<Name>,
  BaseQuery,
  ChangeTopic,
  ResponseOf<Name>,
  'api'
> {
  return build.mutation<ResponseOf<Name>, RequestOf<Name>>({
    query: createRequestBuilder(routeName, options),
    invalidatesTags: topics,
  });
}

/** A list that is read page by page through `nextCursor`. The first page has a null cursor. */
export function definePagedQuery<Name extends RouteName>(
  build: Builder,
  routeName: Name,
  topics: ChangeTopic[],
): InfiniteQueryDefinition<
  RequestOf<Name>,
  string | null,
  BaseQuery,
  ChangeTopic,
  ResponseOf<Name>,
  'api'
> {
  return build.infiniteQuery<ResponseOf<Name>, RequestOf<Name>, string | null>({
    infiniteQueryOptions: {
      initialPageParam: null,
      getNextPageParam: page => (page as Page<unknown>).nextCursor,
    },
    query({ queryArg, pageParam: cursor }) {
      const request = createRequestBuilder(routeName)(queryArg);
      return {
        ...request,
        query: { ...request.query, cursor: cursor ?? undefined },
      };
    },
    providesTags: topics,
  });
}
