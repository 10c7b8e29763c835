import { CircleAlert, RotateCw } from 'lucide-react';
import type { ReactNode } from 'react';
import { useQueue } from '../../lib/hooks/useQueue';
import { Banner } from './Banner';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function Skeleton(): ReactNode {
  return (
    <div
      role="status"
      aria-label="Loading"
      className="space-y-3 *:h-14 *:rounded-xl *:bg-border motion-safe:animate-pulse"
    >
      <div />
      <div />
      <div />
    </div>
  );
}

export function ErrorState({
  error,
  onRetry,
}: {
  error: Error;
  onRetry(): unknown;
}): ReactNode {
  return (
    <EmptyState
      icon={CircleAlert}
      title="Could not load this"
      message={error.message}
    >
      <Button icon={RotateCw} onClick={() => onRetry()}>
        Retry
      </Button>
    </EmptyState>
  );
}

interface QueryContentProps<Data> {
  query: {
    data: Data | undefined;
    error: Error | null;
    refetch: () => unknown;
  };
  children(data: Data): ReactNode;
}

export function QueryContent<Data>({
  query: { data, error, refetch },
  children,
}: QueryContentProps<Data>): ReactNode {
  const { isConnectionLost } = useQueue();
  if (data === undefined) {
    return error ? (
      <ErrorState error={error} onRetry={refetch} />
    ) : (
      <Skeleton />
    );
  }
  return (
    <>
      {error && !isConnectionLost && (
        <Banner
          tint="orange"
          icon={CircleAlert}
          title="This may be out of date"
          action={
            <Button variant="primary" onClick={() => refetch()}>
              Retry
            </Button>
          }
        >
          {error.message}
        </Banner>
      )}
      {children(data)}
    </>
  );
}
