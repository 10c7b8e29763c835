import type { ReactElement } from 'react';
import { getErrorMessage, hasErrorReason } from '../../utils/errors';
import { Banner } from './Banner';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  /** For one section of a screen whose other sections still work. */
  compact?: boolean;
  onRetry(): void;
}

export function ErrorState({
  error,
  compact = false,
  onRetry,
}: ErrorStateProps): ReactElement {
  const isUnreachable = hasErrorReason(error, 'unreachable');
  const content = {
    icon: isUnreachable ? 'cloud-off' : 'error-outline',
    title: isUnreachable ? 'No connection' : 'This didn’t load',
    message: getErrorMessage(error),
    action: { label: 'Retry', onPress: onRetry },
  } as const;
  return compact ? (
    <Banner tint="gray" {...content} />
  ) : (
    <EmptyState {...content} />
  );
}
