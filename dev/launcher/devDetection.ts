import { setTimeout as delay } from 'node:timers/promises';
import type { Logger } from 'pino';
import {
  type DetectionEngine,
  startDetectionEngine,
} from '../../hub/src/detection';
import { loadDevDetector } from '../detection/devDetector';
import { MODEL_DIRECTORY } from '../paths';

const SLOW_LOAD_MS = 5000;

/** Downloads the models once. If that fails it reports why, and uses the stand-in detector. */
export async function startDevDetection(
  logger: Logger,
  onFallback: (message: string) => void,
): Promise<DetectionEngine> {
  const source = {
    modelDirectory: MODEL_DIRECTORY,
    modelBaseUrl: process.env.MODEL_BASE_URL || undefined,
  };
  const engine = startDetectionEngine({
    logger,
    loadDetector: signal => loadDevDetector({ ...source, signal, onFallback }),
  });
  const isSlow = await Promise.race([
    engine.initialized,
    delay(SLOW_LOAD_MS, true),
  ]);
  if (isSlow) {
    console.log(`Loading the detection models into ${MODEL_DIRECTORY}…`);
  }
  await engine.initialized;
  return engine;
}
