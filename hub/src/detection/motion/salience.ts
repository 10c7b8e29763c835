import type { Point } from '@lintel/domain';
import { clamp, getCenter, getLongSide, getMeanSide } from '../box';
import type { Blob } from './blobs';

const MAX_VELOCITY_CHANGE_RATIO = 0.6;
const MIN_STEADY_STEP_COUNT = 3;
const MIN_STEADY_STEP_RATIO = 0.4;
/** Net distance over path length. */
const MIN_STRAIGHTNESS = 0.8;
/** A blob must move by its own size, limited to these shares of the frame's long side. */
const MIN_DISTANCE_RATIO = 0.05;
const MAX_DISTANCE_RATIO = 0.15;
/** On a stream the texture flows but the blob stays: the blob must cover this share of the flow. */
const MIN_ADVANCE_RATIO = 0.5;

const MIN_OCCLUDING_STEP_COUNT = 4;
const MIN_OCCLUDING_CELL_COUNT = 60;
const MAX_OCCLUDING_CORRELATION = 0.45;
/** A thinner blob is the edge of something that sways. */
const MAX_OCCLUDING_ELONGATION = 2;

/** A blob in one frame. */
export interface Step extends Blob {
  timeMs: number;
  /** The shift of its content since the frame before. */
  shift: Point;
  /** How much its box resembles the same box seconds earlier. */
  pastCorrelation: number;
}

function getLength({ x, y }: Point): number {
  return Math.hypot(x, y);
}

/** Bodies keep their velocity from frame to frame. Chance matches in foliage and rain do not. */
export function listSteadySteps(path: Step[]): Step[] {
  return path.slice(1).filter(({ shift }, index) => {
    const previous = path[index]!.shift;
    const change = getLength({
      x: shift.x - previous.x,
      y: shift.y - previous.y,
    });
    const speed = Math.max(getLength(previous), getLength(shift));
    return change < MAX_VELOCITY_CHANGE_RATIO * speed;
  });
}

/** True when `path` goes somewhere, rather than swaying or flickering in one spot. */
function isTravelling(path: Step[], frameSidePx: number): boolean {
  const steps = listSteadySteps(path);
  if (
    steps.length <
    Math.max(MIN_STEADY_STEP_COUNT, MIN_STEADY_STEP_RATIO * path.length)
  ) {
    return false;
  }
  const flow = { x: 0, y: 0 };
  let pathLength = 0;
  for (const { shift } of steps) {
    flow.x += shift.x;
    flow.y += shift.y;
    pathLength += getLength(shift);
  }
  const distance = getLength(flow);
  const minDistance = clamp(
    Math.max(...steps.map(({ box }) => getMeanSide(box))),
    MIN_DISTANCE_RATIO * frameSidePx,
    MAX_DISTANCE_RATIO * frameSidePx,
  );
  const from = getCenter(path[0]!.box);
  const to = getCenter(path.at(-1)!.box);
  const advance =
    ((to.x - from.x) * flow.x + (to.y - from.y) * flow.y) / distance;
  return (
    distance >= minDistance &&
    distance >= MIN_STRAIGHTNESS * pathLength &&
    advance >= MIN_ADVANCE_RATIO * distance
  );
}

/** True when a sizeable blob keeps hiding what was there. A swaying tree still resembles itself. */
function isOccluding(path: Step[]): boolean {
  const steps = path.slice(-MIN_OCCLUDING_STEP_COUNT);
  return (
    steps.length === MIN_OCCLUDING_STEP_COUNT &&
    steps.every(
      ({ box, cellCount, pastCorrelation }) =>
        getLongSide(box) <= MAX_OCCLUDING_ELONGATION * getMeanSide(box) &&
        cellCount >= MIN_OCCLUDING_CELL_COUNT &&
        pastCorrelation <= MAX_OCCLUDING_CORRELATION,
    )
  );
}

/** True when the end of `path` is the movement of a body, not of wind, water or light. */
export function isSalient(path: Step[], frameSidePx: number): boolean {
  return (
    isOccluding(path) ||
    path.some((_, index) => isTravelling(path.slice(index), frameSidePx))
  );
}
