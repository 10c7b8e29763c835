import type { Frame } from './frames/frame';
import type { Detector } from './inference/detector';
import type { Observation } from './observation';
import { SceneAnalyzer } from './sceneAnalyzer';

interface AnalysisListener {
  /** Called once for each track and label, in the frame that confirms it. */
  onConfirm(observation: Observation, frame: Frame): void;
  onFrame?(frame: Frame, observations: Observation[]): void;
}

interface AnalysisTotals {
  frames: number;
  /** Runs of either model. */
  inferences: number;
}

/** Analyses a recording. Unlike a live camera's, none of its frames is skipped. */
export async function analyzeFrames(
  frames: AsyncIterable<Frame> | Iterable<Frame>,
  detector: Detector | null,
  listener: AnalysisListener,
): Promise<AnalysisTotals> {
  const totals = { frames: 0, inferences: 0 };
  const countingDetector: Detector | null = detector && {
    ...detector,
    detectObjects(image, options) {
      totals.inferences++;
      return detector.detectObjects(image, options);
    },
    classifyPackage(image) {
      totals.inferences++;
      return detector.classifyPackage(image);
    },
  };
  const analyzer = new SceneAnalyzer();
  const confirmedKeys = new Set<string>();
  for await (const frame of frames) {
    totals.frames++;
    const observations = await analyzer.analyzeFrame(frame, countingDetector);
    for (const observation of observations) {
      const key = `${observation.trackId}:${observation.label}`;
      if (!confirmedKeys.has(key)) {
        confirmedKeys.add(key);
        listener.onConfirm(observation, frame);
      }
    }
    listener.onFrame?.(frame, observations);
  }
  return totals;
}
