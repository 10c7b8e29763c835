import {
  type CaseQueue,
  QUEUE_POLL_TIMEOUT_MS,
  SECOND_MS,
} from '@lintel/domain';
import { createContext, use, useEffect, useState } from 'react';
import { callApi, REQUEST_TIMEOUT_MS } from '../apiClient';

const RECONNECT_DELAY_MS = SECOND_MS;

interface QueueSnapshot extends CaseQueue {
  /** The server's clock minus this computer's. */
  clockOffsetMs: number;
}

interface LiveQueue extends QueueSnapshot {
  isConnectionLost: boolean;
}

export const QueueContext = createContext<LiveQueue | null>(null);

/** Long-polls without a timer between requests, so the agent stays on duty in a background tab. */
export function useQueuePolling(): {
  queue: QueueSnapshot | null;
  isConnectionLost: boolean;
} {
  const [queue, setQueue] = useState<QueueSnapshot | null>(null);
  const [isConnectionLost, setIsConnectionLost] = useState(false);

  useEffect(() => {
    const controller = new AbortController();

    async function pollQueue(): Promise<void> {
      let revision: string | undefined;
      while (!controller.signal.aborted) {
        const timeout = AbortSignal.timeout(
          QUEUE_POLL_TIMEOUT_MS + REQUEST_TIMEOUT_MS,
        );
        try {
          const latest = await callApi(
            'watchQueue',
            { query: { revision } },
            AbortSignal.any([controller.signal, timeout]),
          );
          revision = latest.revision;
          setQueue({
            ...latest,
            clockOffsetMs: Date.parse(latest.serverTime) - Date.now(),
          });
          setIsConnectionLost(false);
        } catch {
          revision = undefined;
          setIsConnectionLost(!controller.signal.aborted);
          await new Promise(resolve => setTimeout(resolve, RECONNECT_DELAY_MS));
        }
      }
    }

    void pollQueue();
    return () => controller.abort();
  }, []);

  return { queue, isConnectionLost };
}

export function useQueue(): LiveQueue {
  const queue = use(QueueContext);
  if (!queue) {
    throw new Error('useQueue requires a QueueContext provider.');
  }
  return queue;
}

/** The server's time in milliseconds, updated every second. */
export function useServerTime(): number {
  const [localTimeMs, setLocalTimeMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setLocalTimeMs(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, []);
  return localTimeMs + useQueue().clockOffsetMs;
}
