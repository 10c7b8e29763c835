import { ArrowLeft } from 'lucide-react';
import Link from 'next/link';
import type { ReactNode } from 'react';
import { getButtonClasses } from '../ui/Button';

export function QueueLink(): ReactNode {
  return (
    <Link href="/" className={getButtonClasses()}>
      <ArrowLeft className="size-4.5" />
      Back to the queue
    </Link>
  );
}
