import { SECOND_MS } from '@lintel/domain';
import { getCoverage, getSurroundings } from '../box';
import type { Frame } from '../frames/frame';
import type { MotionTrack } from '../motion/motionTracker';
import {
  createMotionCandidate,
  createObjectCandidate,
  movesSteadily,
  type Candidate,
  type InspectionHistory,
} from './candidates';
import {
  createInspection,
  isVisibleInRegion,
  type Inspection,
} from './inspection';
import { NuisanceAreas } from './nuisanceAreas';
import type { ObjectTrack } from './objectTrack';
import { TokenBucket } from './tokenBucket';

const TOTAL_BUDGET = { capacity: 20, refillIntervalMs: 0.4 * SECOND_MS };
const SPECULATIVE_BUDGET = { capacity: 6, refillIntervalMs: SECOND_MS };

/** Keeps track of someone who stands still, and may yet leave a package. */
const STILL_PERSON_INTERVAL_MS = 25 * SECOND_MS;
/** Each second of waiting adds 1 to a candidate's priority, up to this. */
const MAX_WAITING_BONUS = 2;
/** A blob that reaches further beyond a confirmed object may hold a second one. */
const MIN_EXPLAINED_COVERAGE = 0.7;

function getPriority(
  { priority, inspectedAtMs }: Candidate,
  timeMs: number,
): number {
  return (
    priority + Math.min((timeMs - inspectedAtMs) / SECOND_MS, MAX_WAITING_BONUS)
  );
}

/** Decides where to spend the one inspection that a frame may have. */
export class InspectionPlanner {
  private readonly histories = new WeakMap<MotionTrack, InspectionHistory>();
  private readonly nuisanceAreas = new NuisanceAreas();
  private readonly totalBudget = new TokenBucket(TOTAL_BUDGET);
  private readonly speculativeBudget = new TokenBucket(SPECULATIVE_BUDGET);

  planInspection(
    frame: Frame,
    motions: MotionTrack[],
    objects: ObjectTrack[],
  ): Inspection | null {
    const { timeMs } = frame;
    if (!this.totalBudget.hasToken(timeMs)) {
      return null;
    }
    const [chosen] = this.listCandidates(motions, objects, timeMs)
      .filter(
        ({ inspectedAtMs, intervalMs }) => timeMs - inspectedAtMs >= intervalMs,
      )
      .filter(
        ({ speculative, box }) =>
          !speculative ||
          (this.speculativeBudget.hasToken(timeMs) &&
            !this.nuisanceAreas.isBackedOff(box, timeMs)),
      )
      .sort(
        (first, second) =>
          getPriority(second, timeMs) - getPriority(first, timeMs),
      );
    if (!chosen) {
      return null;
    }
    this.totalBudget.takeToken(timeMs);
    if (chosen.speculative) {
      this.speculativeBudget.takeToken(timeMs);
      this.nuisanceAreas.recordInspection(chosen.box, timeMs);
    }
    const inspection = createInspection(chosen.box, chosen.viewIndex, frame);
    motions
      .filter(
        motion =>
          motion === chosen.track ||
          isVisibleInRegion(motion.box, inspection.region),
      )
      .forEach(motion => this.recordInspection(motion, timeMs));
    return inspection;
  }

  private listCandidates(
    motions: MotionTrack[],
    objects: ObjectTrack[],
    timeMs: number,
  ): Candidate[] {
    const watchedObjects = objects.filter(
      ({ label, movedAtMs, inspectedAtMs, sightedAtMs }) =>
        movedAtMs === timeMs ||
        (label === 'person' &&
          timeMs - Math.max(inspectedAtMs, sightedAtMs) >=
            STILL_PERSON_INTERVAL_MS),
    );
    const explainedAreas = watchedObjects
      .filter(object => object.label && object.isActive(timeMs))
      .map(({ box }) => getSurroundings(box));
    const unexplainedMotions = motions.filter(({ box }) =>
      explainedAreas.every(
        area => getCoverage(box, area) < MIN_EXPLAINED_COVERAGE,
      ),
    );
    return [
      ...watchedObjects.map(object => createObjectCandidate(object, motions)),
      ...unexplainedMotions.map(motion =>
        createMotionCandidate(motion, this.getHistory(motion)),
      ),
    ];
  }

  private getHistory(motion: MotionTrack): InspectionHistory {
    return (
      this.histories.get(motion) ?? {
        inspectionCount: 0,
        steadyInspectionCount: 0,
        inspectedAtMs: motion.path[0]!.timeMs,
      }
    );
  }

  private recordInspection(motion: MotionTrack, timeMs: number): void {
    const history = this.getHistory(motion);
    history.inspectionCount++;
    history.steadyInspectionCount += movesSteadily(motion) ? 1 : 0;
    history.inspectedAtMs = timeMs;
    this.histories.set(motion, history);
  }
}
