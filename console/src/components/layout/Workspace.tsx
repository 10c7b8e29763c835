import { WifiOff } from 'lucide-react';
import type { PropsWithChildren, ReactNode } from 'react';
import { QueueContext, useQueuePolling } from '../../lib/hooks/useQueue';
import { Banner } from '../ui/Banner';
import { Skeleton } from '../ui/QueryContent';
import { Header } from './Header';
import { Sidebar } from './Sidebar';

export function Workspace({ children }: PropsWithChildren): ReactNode {
  const { queue, isConnectionLost } = useQueuePolling();
  const connectionBanner = isConnectionLost && (
    <div className="sticky top-18 z-5">
      <Banner tint="red" icon={WifiOff} title="Connection lost. Reconnecting…">
        New cases cannot reach you, and yours return to the queue after 30
        seconds.
      </Banner>
    </div>
  );

  if (!queue) {
    return (
      <main className="mx-auto max-w-2xl px-4 py-24">
        {connectionBanner || <Skeleton />}
      </main>
    );
  }
  return (
    <QueueContext value={{ ...queue, isConnectionLost }}>
      <div className="flex min-h-dvh">
        <Sidebar />
        <div className="min-w-0 flex-1">
          <Header />
          <main className="mx-auto max-w-7xl space-y-4 p-4 lg:space-y-6 lg:p-8">
            {connectionBanner}
            {children}
          </main>
        </div>
      </div>
    </QueueContext>
  );
}
