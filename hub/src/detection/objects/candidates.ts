import { SECOND_MS } from '@lintel/domain';
import { getCoverage, uniteBoxes, type Box } from '../box';
import { getTopLabel, getTopScore } from '../inference/detector';
import type { MotionTrack } from '../motion/motionTracker';
import { listSteadySteps } from '../motion/salience';
import type { ObjectTrack } from './objectTrack';

const DOUBTFUL_OBJECT_PRIORITY = 3;
const STEADY_MOTION_PRIORITY = 2;

/** An object or a blob that this many inspections left undecided is inspected less often. */
const EAGER_INSPECTION_COUNT = 15;
const UNDECIDED_INTERVAL_MS = 600;
const CONFIRMED_INTERVAL_MS = SECOND_MS;
const MIN_SPECULATIVE_INTERVAL_MS = 100;
const MAX_SPECULATIVE_INTERVAL_MS = 2 * SECOND_MS;

const MIN_PROMISING_EVIDENCE = 0.05;
/** A view is kept while each sighting gives this much evidence and little speaks against it. */
const MIN_CONVINCING_EVIDENCE = 0.25;
const MAX_RIVAL_EVIDENCE = 0.2;
/** A smaller blob must last into a second frame before it is inspected. */
const MIN_IMMEDIATE_CELL_COUNT = 16;

/** A target that could be inspected in this frame. */
export interface Candidate {
  track: MotionTrack | ObjectTrack;
  box: Box;
  viewIndex: number;
  /** Before the bonus for waiting. */
  priority: number;
  inspectedAtMs: number;
  intervalMs: number;
  /** Probably wind, water or light. */
  speculative: boolean;
}

export interface InspectionHistory {
  inspectionCount: number;
  steadyInspectionCount: number;
  inspectedAtMs: number;
}

export function movesSteadily({ salience, path }: MotionTrack): boolean {
  return salience !== null || listSteadySteps(path.slice(-3)).length === 2;
}

/** An object that is coming into view is larger than its last sighting, as its blob shows. */
function estimateExtent(object: ObjectTrack, motions: MotionTrack[]): Box {
  const motion = motions.find(
    ({ box }) =>
      getCoverage(box, object.box) > 0.3 && getCoverage(object.box, box) > 0.5,
  );
  return motion ? uniteBoxes(object.box, motion.box) : object.box;
}

function chooseViewIndex({
  lastSighting,
  evidence,
  missCount,
}: ObjectTrack): number {
  const isConvincing =
    getTopScore(lastSighting.evidence) >= MIN_CONVINCING_EVIDENCE &&
    evidence.getRivalTotal() < MAX_RIVAL_EVIDENCE;
  return lastSighting.viewIndex + missCount + (isConvincing ? 0 : 1);
}

export function createObjectCandidate(
  object: ObjectTrack,
  motions: MotionTrack[],
): Candidate {
  const { label, missCount, inspectionCount, inspectedAtMs } = object;
  const target = {
    track: object,
    box: estimateExtent(object, motions),
    viewIndex: chooseViewIndex(object),
    inspectedAtMs,
  };
  if (label === getTopLabel(object.lastSighting.scores)) {
    const intervalMs =
      missCount > 0 ? UNDECIDED_INTERVAL_MS : CONFIRMED_INTERVAL_MS;
    return { ...target, priority: 0, intervalMs, speculative: false };
  }

  const evidence = getTopScore(object.evidence.totals);
  const isPromising =
    !object.isLost() &&
    (inspectionCount === 1 || evidence > MIN_PROMISING_EVIDENCE);
  // The object that is nearest to confirmation goes first.
  const merit = Math.min(2, 4 * evidence) / (1 + missCount) - missCount / 2;
  const isEager = label !== null || inspectionCount < EAGER_INSPECTION_COUNT;
  return {
    ...target,
    priority: merit + (isPromising ? DOUBTFUL_OBJECT_PRIORITY : 0),
    intervalMs: isEager ? 0 : UNDECIDED_INTERVAL_MS,
    speculative: !isPromising,
  };
}

export function createMotionCandidate(
  motion: MotionTrack,
  history: InspectionHistory,
): Candidate {
  const { inspectionCount, steadyInspectionCount, inspectedAtMs } = history;
  const target = {
    track: motion,
    box: motion.box,
    viewIndex: inspectionCount,
    inspectedAtMs,
  };
  // The largest blob goes first.
  const merit = Math.log10(motion.cellCount) / 2;
  if (movesSteadily(motion)) {
    const isEager = steadyInspectionCount < EAGER_INSPECTION_COUNT;
    return {
      ...target,
      priority: STEADY_MOTION_PRIORITY + merit,
      intervalMs: isEager ? 0 : UNDECIDED_INTERVAL_MS,
      speculative: false,
    };
  }

  const isImmediate =
    inspectionCount === 0 && motion.cellCount >= MIN_IMMEDIATE_CELL_COUNT;
  const backoffMs = Math.min(
    MIN_SPECULATIVE_INTERVAL_MS * 2 ** inspectionCount,
    MAX_SPECULATIVE_INTERVAL_MS,
  );
  return {
    ...target,
    priority: merit,
    intervalMs: isImmediate ? 0 : backoffMs,
    speculative: true,
  };
}
