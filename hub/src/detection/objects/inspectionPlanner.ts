import { SECOND_MS } from '@lintel/domain';
import { getCoverage, getMeanSide, padBox, uniteBoxes, type Box } from '../box';
import type { Frame } from '../frames/frame';
import { getTopLabel, getTopScore } from '../inference/detector';
import type { MotionTrack } from '../motion/motionTracker';
import { listSteadySteps } from '../motion/salience';
import {
  createInspection,
  isVisibleInRegion,
  type Inspection,
} from './inspection';
import type { ObjectTrack } from './objectTrack';

/** A token bucket limits inspections of movement that is probably wind, water or light. */
const SPECULATIVE_BURST = 6;
const SPECULATIVE_RATE_PER_MS = 1 / SECOND_MS;

/** An object or a blob that this many inspections left undecided is inspected less often. */
const EAGER_INSPECTION_COUNT = 15;
const UNDECIDED_INTERVAL_MS = 600;
const CONFIRMED_INTERVAL_MS = SECOND_MS;
const MAX_SPECULATIVE_INTERVAL_MS = 2 * SECOND_MS;

/** Each second of waiting adds 1. */
const PRIORITY = {
  doubtfulObject: 3,
  steadyMotion: 2,
  confirmedObject: 0,
  speculative: 0,
};

interface Candidate {
  track: MotionTrack | ObjectTrack;
  box: Box;
  kind: keyof typeof PRIORITY;
  /** Orders candidates of one kind; from 0 to about 2. */
  merit: number;
  waitMs: number;
  intervalMs: number;
  viewIndex: number;
}

interface MotionHistory {
  inspectionCount: number;
  steadyInspectionCount: number;
  inspectedAtMs: number;
}

function movesSteadily({ salience, path }: MotionTrack): boolean {
  return salience !== null || listSteadySteps(path.slice(-3)).length === 2;
}

function getPriority({ kind, merit, waitMs }: Candidate): number {
  return PRIORITY[kind] + merit + Math.min(waitMs / SECOND_MS, 2);
}

function createObjectCandidate(
  object: ObjectTrack,
  motions: MotionTrack[],
  timeMs: number,
): Candidate {
  const { label, lastSighting, missCount } = object;
  // An object that is coming into view is larger than its last sighting.
  const motion = motions.find(
    ({ box }) =>
      getCoverage(box, object.box) > 0.3 && getCoverage(object.box, box) > 0.5,
  );
  const evidence = getTopScore(object.evidence.totals);
  const isViewConvincing =
    getTopScore(lastSighting.evidence) >= 0.25 &&
    object.evidence.getRivalTotal() < 0.2;
  const candidate = {
    track: object,
    box: motion ? uniteBoxes(object.box, motion.box) : object.box,
    waitMs: timeMs - object.inspectedAtMs,
    viewIndex: lastSighting.viewIndex + missCount + (isViewConvincing ? 0 : 1),
  };
  if (label === getTopLabel(lastSighting.scores)) {
    return {
      ...candidate,
      kind: 'confirmedObject',
      merit: 0,
      intervalMs: missCount > 0 ? UNDECIDED_INTERVAL_MS : CONFIRMED_INTERVAL_MS,
    };
  }
  return {
    ...candidate,
    kind:
      (evidence > 0.05 || object.inspectionCount < 2) && missCount < 3
        ? 'doubtfulObject'
        : 'speculative',
    merit: Math.min(2, 4 * evidence) / (1 + missCount) - missCount / 2,
    intervalMs:
      label || object.inspectionCount < EAGER_INSPECTION_COUNT
        ? 0
        : UNDECIDED_INTERVAL_MS,
  };
}

/** Decides where to spend the one inference that a frame may have. */
export class InspectionPlanner {
  private readonly histories = new WeakMap<MotionTrack, MotionHistory>();
  private tokenCount = SPECULATIVE_BURST;
  private refilledAtMs = 0;

  planInspection(
    frame: Frame,
    motions: MotionTrack[],
    objects: ObjectTrack[],
  ): Inspection | null {
    const { timeMs } = frame;
    this.refillTokens(timeMs);
    const movingObjects = objects.filter(object => object.movedAtMs === timeMs);
    const explainedAreas = movingObjects
      .filter(object => object.label)
      .map(({ box }) => padBox(box, getMeanSide(box) / 2));
    const unexplainedMotions = motions.filter(({ box }) =>
      explainedAreas.every(area => getCoverage(box, area) < 0.7),
    );
    const [chosen] = [
      ...movingObjects.map(object =>
        createObjectCandidate(object, motions, timeMs),
      ),
      ...unexplainedMotions.map(motion =>
        this.createMotionCandidate(motion, timeMs),
      ),
    ]
      .filter(({ waitMs, intervalMs }) => waitMs >= intervalMs)
      .filter(({ kind }) => kind !== 'speculative' || this.tokenCount >= 1)
      .sort((first, second) => getPriority(second) - getPriority(first));
    if (!chosen) {
      return null;
    }
    if (chosen.kind === 'speculative') {
      this.tokenCount--;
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

  private refillTokens(timeMs: number): void {
    const refillCount = (timeMs - this.refilledAtMs) * SPECULATIVE_RATE_PER_MS;
    this.tokenCount = Math.min(
      SPECULATIVE_BURST,
      this.tokenCount + refillCount,
    );
    this.refilledAtMs = timeMs;
  }

  private getHistory(motion: MotionTrack): MotionHistory {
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

  private createMotionCandidate(
    motion: MotionTrack,
    timeMs: number,
  ): Candidate {
    const { inspectionCount, steadyInspectionCount, inspectedAtMs } =
      this.getHistory(motion);
    const candidate = {
      track: motion,
      box: motion.box,
      merit: Math.log10(motion.cellCount) / 2,
      waitMs: timeMs - inspectedAtMs,
      viewIndex: inspectionCount,
    };
    if (movesSteadily(motion)) {
      const intervalMs =
        steadyInspectionCount < EAGER_INSPECTION_COUNT
          ? 0
          : UNDECIDED_INTERVAL_MS;
      return { ...candidate, kind: 'steadyMotion', intervalMs };
    }
    // A speck must last into a second frame.
    const isSpeck = motion.cellCount < 16;
    const intervalMs =
      inspectionCount === 0 && !isSpeck
        ? 0
        : Math.min(100 * 2 ** inspectionCount, MAX_SPECULATIVE_INTERVAL_MS);
    return { ...candidate, kind: 'speculative', intervalMs };
  }
}
