import type { Detector } from '../../hub/src/detection/inference/detector';
import { loadModelDetector } from '../../hub/src/detection/inference/modelDetector';
import type { ModelSource } from '../../hub/src/detection/inference/modelFiles';
import { createStandInDetector } from './standInDetector';

interface DevDetectorOptions extends ModelSource {
  onFallback(message: string): void;
}

/** The real models where they can be had, and otherwise the stand-in. */
export async function loadDevDetector({
  onFallback,
  ...source
}: DevDetectorOptions): Promise<Detector> {
  try {
    return await loadModelDetector(source);
  } catch (error) {
    source.signal?.throwIfAborted();
    onFallback(
      `Using a stand-in detector that knows only the drawn scenes. ${(error as Error).message}`,
    );
    return createStandInDetector();
  }
}
