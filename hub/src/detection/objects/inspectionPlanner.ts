import {
  fitSquare,
  getCoverage,
  getLongSide,
  getMeanSide,
  padBox,
  type Box,
} from '../box';
import type { Frame } from '../frames/frame';
import { getTopScore } from '../inference/detector';
import type { MotionTrack } from '../motion/motionTracker';
import type { ObjectTrack } from './objectTrack';

export function explainsMotion(
  object: ObjectTrack,
  motion: MotionTrack,
): boolean {
  return (
    getCoverage(motion.box, padBox(object.box, getMeanSide(object.box) / 2)) >=
    0.6
  );
}

interface Candidate {
  box: Box;
  priority: number;
  speculative: boolean;
}

export class InspectionPlanner {
  private readonly inspections = new WeakMap<
    MotionTrack,
    { count: number; travellingCount: number; atMs: number }
  >();
  private budget = 5;
  private updatedAtMs = 0;

  chooseRegion(
    frame: Frame,
    motions: MotionTrack[],
    objects: ObjectTrack[],
  ): Box | null {
    const { timeMs } = frame;
    this.budget = Math.min(5, this.budget + (timeMs - this.updatedAtMs) / 1000);
    this.updatedAtMs = timeMs;
    const candidates: Candidate[] = [];
    const movingObjects = objects.filter(object => object.movedAtMs === timeMs);
    for (const object of movingObjects) {
      const waitMs = timeMs - object.inspectedAtMs;
      const intervalMs = object.label
        ? object.missCount
          ? 400
          : 1000
        : object.sightingCount < 12
          ? 0
          : 1000;
      if (waitMs >= intervalMs) {
        const evidence = getTopScore(object.evidence);
        candidates.push({
          box: object.box,
          priority:
            (object.label
              ? 0
              : 1 + 4 * Math.min(evidence, 0.5) - object.missCount / 2) +
            Math.min(2, waitMs / 1000),
          speculative:
            !object.label && evidence === 0 && object.sightingCount > 2,
        });
      }
    }
    for (const motion of motions) {
      if (
        movingObjects.some(
          object => object.label && explainsMotion(object, motion),
        )
      ) {
        continue;
      }
      const past = this.inspections.get(motion);
      const travelling = motion.travellingSinceMs !== null;
      const waitMs = timeMs - (past?.atMs ?? motion.startedAtMs);
      const intervalMs = !past
        ? 0
        : travelling
          ? Math.min(1000, 50 * past.travellingCount)
          : Math.min(4000, 100 * 2 ** past.count);
      if (waitMs >= intervalMs) {
        candidates.push({
          box: motion.box,
          priority:
            (travelling ? 2 : 0) +
            Math.min(1, waitMs / 1000) +
            Math.log10(motion.cellCount) / 3,
          speculative: !travelling,
        });
      }
    }
    const [best] = candidates
      .filter(c => !c.speculative || this.budget >= 1)
      .sort((a, b) => b.priority - a.priority);
    if (!best) {
      return null;
    }
    if (best.speculative) {
      this.budget--;
    }
    const region = fitSquare(
      best.box,
      Math.max(
        3 * getLongSide(best.box),
        160,
        Math.max(frame.width, frame.height) / 6,
      ),
      frame,
    );
    for (const motion of motions) {
      if (
        motion.box === best.box ||
        (getCoverage(motion.box, region) > 0.9 &&
          getLongSide(motion.box) > getLongSide(region) / 12)
      ) {
        const past = this.inspections.get(motion);
        this.inspections.set(motion, {
          count: (past?.count ?? 0) + 1,
          travellingCount:
            (past?.travellingCount ?? 0) +
            (motion.travellingSinceMs === null ? 0 : 1),
          atMs: timeMs,
        });
      }
    }
    return region;
  }
}
