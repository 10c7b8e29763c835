'use client';

import type { ReactNode } from 'react';
import { ErrorState } from '../components/ui/QueryContent';

const PAGE_ERROR = new Error(
  'The page has stopped working. Retry to reload it.',
);

export default function ErrorPage(): ReactNode {
  return <ErrorState error={PAGE_ERROR} onRetry={() => location.reload()} />;
}
