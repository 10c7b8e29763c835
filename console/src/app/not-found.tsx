import { SearchX } from 'lucide-react';
import type { ReactNode } from 'react';
import { QueueLink } from '../components/layout/QueueLink';
import { EmptyState } from '../components/ui/EmptyState';

export default function NotFoundPage(): ReactNode {
  return (
    <EmptyState
      icon={SearchX}
      title="Page not found"
      message="The console has no page at this address."
    >
      <QueueLink />
    </EmptyState>
  );
}
