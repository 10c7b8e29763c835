import type { ReactElement } from 'react';
import { getErrorMessage, hasErrorReason } from '../../utils/errors';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry(): void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const isUnreachable = hasErrorReason(error, 'unreachable');
  return (
    <EmptyState
      icon={isUnreachable ? 'cloud-off' : 'error-outline'}
      title={isUnreachable ? 'No connection' : 'This didn’t load'}
      message={getErrorMessage(error)}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
