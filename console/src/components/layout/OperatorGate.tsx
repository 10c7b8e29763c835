'use client';

import { Lock } from 'lucide-react';
import type { PropsWithChildren, ReactNode } from 'react';
import { useQueue } from '../../lib/hooks/useQueue';
import { EmptyState } from '../ui/EmptyState';
import { QueueLink } from './QueueLink';

export function OperatorGate({ children }: PropsWithChildren): ReactNode {
  if (useQueue().staffMember.role === 'operator') {
    return children;
  }
  return (
    <EmptyState
      icon={Lock}
      title="For operators only"
      message="Ask an operator if you need something on this page."
    >
      <QueueLink />
    </EmptyState>
  );
}
