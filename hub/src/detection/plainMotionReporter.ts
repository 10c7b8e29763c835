import { SECOND_MS } from '@lintel/domain';
import { getCoverage, getSurroundings } from './box';
import { PATH_WINDOW_MS, type MotionTrack } from './motion/motionTracker';
import type { Observation } from './observation';

/** How long the model may try to name salient movement before it is plain motion. */
const RECOGNITION_TIMEOUT_MS = 2 * SECOND_MS;
/** Smaller blobs are insects, snowflakes and leaves, unless the model says otherwise. */
const MIN_CELL_COUNT = 20;

interface FrameState {
  motions: MotionTrack[];
  objects: Observation[];
  timeMs: number;
  awaitsRecognition: boolean;
}

/** Reports the salient movement that no recognised object explains. */
export class PlainMotionReporter {
  /** When each blob last was a recognised object or its shadow. */
  private readonly explainedMotions = new WeakMap<MotionTrack, number>();
  /** When each blob became salient. It is reported even if it has left the picture by the timeout. */
  private readonly pendingMotions = new Map<MotionTrack, number>();
  /** Someone who is already walking when the camera is armed gets the full timeout too. */
  private recognitionStartedAtMs = 0;

  observeMotion({
    motions,
    objects,
    timeMs,
    awaitsRecognition,
  }: FrameState): Observation[] {
    for (const motion of motions) {
      if (motion.salience && motion.cellCount >= MIN_CELL_COUNT) {
        this.pendingMotions.set(motion, motion.salience.sinceMs);
      }
    }
    for (const motion of [...motions, ...this.pendingMotions.keys()]) {
      if (
        objects.some(
          ({ box }) => getCoverage(motion.box, getSurroundings(box)) > 0,
        )
      ) {
        this.explainedMotions.set(motion, timeMs);
      }
    }

    if (!awaitsRecognition) {
      this.recognitionStartedAtMs = timeMs;
    }
    const delayMs = awaitsRecognition ? RECOGNITION_TIMEOUT_MS : 0;
    const dueMotions = [...this.pendingMotions]
      .filter(
        ([, sinceMs]) =>
          timeMs - Math.max(sinceMs, this.recognitionStartedAtMs) >= delayMs,
      )
      .map(([motion]) => motion);
    dueMotions.forEach(motion => this.pendingMotions.delete(motion));
    return dueMotions
      .filter(motion => !this.isExplained(motion))
      .map(({ id, box, path }) => ({
        trackId: id,
        label: 'motion',
        box,
        earlierBoxes: path.slice(0, -1).map(step => step.box),
        score: 0,
      }));
  }

  /** An explanation expires once the blob is salient by later steps alone, as when the model has lost a person. */
  private isExplained(motion: MotionTrack): boolean {
    const explainedAtMs = this.explainedMotions.get(motion) ?? -Infinity;
    return (motion.salience?.untilMs ?? 0) - explainedAtMs < PATH_WINDOW_MS;
  }
}
