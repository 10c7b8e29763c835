import { MINUTE_MS, SECOND_MS } from '@lintel/domain';
import type { Logger } from 'pino';
import { waitBeforeRetry } from '../backoff';
import type { Detector } from './inference/detector';
import { LivePipeline } from './livePipeline';
import type { DetectionEngine } from './types';

const RETRY_POLICY = { initialDelayMs: SECOND_MS, maxDelayMs: 15 * MINUTE_MS };

interface EngineOptions {
  /** Called again, with exponential backoff, whenever it rejects or its detector stops. */
  loadDetector(signal: AbortSignal): Promise<Detector>;
  logger: Logger;
}

export function startDetectionEngine({
  loadDetector,
  logger,
}: EngineOptions): DetectionEngine {
  const abortController = new AbortController();
  const { signal } = abortController;
  const listeners = new Set<(available: boolean) => void>();
  let detector: Detector | null = null;

  function setDetector(value: Detector | null): void {
    detector = value;
    if (!signal.aborted) {
      listeners.forEach(listener => listener(value !== null));
    }
  }

  async function attemptLoad(): Promise<void> {
    try {
      setDetector(await loadDetector(signal));
    } catch (error) {
      if (!signal.aborted) {
        logger.warn(
          { err: error },
          'Object detection is unavailable; reporting plain motion',
        );
      }
    }
  }

  let loading = attemptLoad();

  async function superviseDetector(): Promise<void> {
    for (let failureCount = 0; ; failureCount++) {
      await loading;
      if (detector) {
        await detector.closed;
        setDetector(null);
        failureCount = 0;
      }
      await waitBeforeRetry(failureCount, RETRY_POLICY, signal);
      if (signal.aborted) {
        return;
      }
      logger.info('Loading the object detector again');
      loading = attemptLoad();
    }
  }

  const supervising = superviseDetector();

  return {
    initialized: loading,
    isObjectDetectionAvailable: () => detector !== null,
    onAvailabilityChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    createPipeline: (config, listener) =>
      new LivePipeline({
        config,
        listener,
        logger,
        getDetector: () => detector,
      }),
    async close() {
      abortController.abort();
      await loading;
      await detector?.close();
      await supervising;
    },
  };
}
