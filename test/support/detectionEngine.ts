import { existsSync } from 'node:fs';
import path from 'node:path';
import { pino } from 'pino';
import { createStandInDetector } from '../../dev/detection/standInDetector';
import { MODEL_DIRECTORY } from '../../dev/paths';
import {
  loadModelDetector,
  startDetectionEngine,
} from '../../hub/src/detection';
import { DETECTOR_MODEL } from '../../hub/src/detection/inference/modelFiles';

/** Tests never download the model. In CI its absence is an error. */
function isModelPresent() {
  if (existsSync(path.join(MODEL_DIRECTORY, DETECTOR_MODEL.name))) {
    return true;
  }
  const message = `${DETECTOR_MODEL.name} is not in ${MODEL_DIRECTORY}.`;
  if (process.env.CI) {
    throw new Error(`${message} Set MODEL_DIR.`);
  }
  console.warn(`${message} These tests use the stand-in detector.`);
  return false;
}

export async function startTestDetectionEngine() {
  const useModel = isModelPresent();
  const engine = startDetectionEngine({
    logger: pino({ level: 'error' }),
    loadDetector: async signal =>
      useModel
        ? loadModelDetector({ modelDirectory: MODEL_DIRECTORY, signal })
        : createStandInDetector(),
  });
  await engine.initialized;
  return engine;
}
