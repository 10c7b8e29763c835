import type { ReactNode } from 'react';
import type { QueryResult } from '../../hooks/useApiCall';
import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

interface QueryContentProps<Data> {
  query: QueryResult<Data>;
  skeletonHeights?: number[];
  /** See `ErrorState`. */
  compactError?: boolean;
  children(data: Data): ReactNode;
}

/** Renders a query's data, or its loading or error state. Loaded data outlives a failed refresh. */
export function QueryContent<Data>({
  query,
  skeletonHeights,
  compactError,
  children,
}: QueryContentProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.error && !query.isFetching) {
    return (
      <ErrorState
        error={query.error}
        compact={compactError}
        onRetry={query.refetch}
      />
    );
  }
  return <Skeleton heights={skeletonHeights} />;
}
