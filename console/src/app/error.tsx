'use client';

import type { ReactNode } from 'react';
import { ErrorState } from '../components/ui/QueryContent';

export default function ErrorPage({ error }: { error: Error }): ReactNode {
  return <ErrorState error={error} onRetry={() => location.reload()} />;
}
