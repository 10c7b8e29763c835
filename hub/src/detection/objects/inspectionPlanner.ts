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

/** A token bucket limits speculative inspections. */
const MAX_TOKEN_COUNT = 6;
const TOKEN_INTERVAL_MS = SECOND_MS;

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
  private tokenCount = MAX_TOKEN_COUNT;
  private refilledAtMs = 0;

  planInspection(
    frame: Frame,
    motions: MotionTrack[],
    objects: ObjectTrack[],
  ): Inspection | null {
    const { timeMs } = frame;
    this.refillTokens(timeMs);
    const [chosen] = this.listCandidates(motions, objects, timeMs)
      .filter(
        ({ inspectedAtMs, intervalMs }) => timeMs - inspectedAtMs >= intervalMs,
      )
      .filter(
        ({ speculative, box }) =>
          !speculative ||
          (this.tokenCount >= 1 &&
            !this.nuisanceAreas.isBackedOff(box, timeMs)),
      )
      .sort(
        (first, second) =>
          getPriority(second, timeMs) - getPriority(first, timeMs),
      );
    if (!chosen) {
      return null;
    }
    if (chosen.speculative) {
      this.tokenCount--;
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
      ({ label, movedAtMs, inspectedAtMs }) =>
        movedAtMs === timeMs ||
        (label === 'person' &&
          timeMs - inspectedAtMs >= STILL_PERSON_INTERVAL_MS),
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

  private refillTokens(timeMs: number): void {
    const refillCount = (timeMs - this.refilledAtMs) / TOKEN_INTERVAL_MS;
    this.tokenCount = Math.min(MAX_TOKEN_COUNT, this.tokenCount + refillCount);
    this.refilledAtMs = timeMs;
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
