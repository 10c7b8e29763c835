import type { Point } from '@lintel/domain';
import { clamp, getCenter, getMeanSide } from '../box';
import type { Blob } from './blobs';

const MIN_STEADY_STEP_COUNT = 2;
const MIN_STEADY_STEP_RATIO = 0.5;
/** Net distance over path length. */
const MIN_STRAIGHTNESS = 0.7;
/** A blob must move by its own size, limited to these shares of the frame's long side. */
const MIN_DISTANCE_RATIO = 0.04;
const MAX_DISTANCE_RATIO = 0.15;
/** On a stream the texture flows but the blob stays: the blob must cover this share of the flow. */
const MIN_ADVANCE_RATIO = 0.5;

/** A blob in one frame, with the shift of its content since the frame before. */
export interface Step extends Blob {
  timeMs: number;
  shift: Point;
}

function getLength({ x, y }: Point): number {
  return Math.hypot(x, y);
}

/** Bodies keep their velocity from frame to frame. Chance matches in foliage and rain do not. */
function isSteady({ shift: first }: Step, { shift: second }: Step): boolean {
  const change = getLength({ x: second.x - first.x, y: second.y - first.y });
  return change < 0.6 * Math.max(getLength(first), getLength(second));
}

export function countSteadySteps(path: Step[]): number {
  return path.slice(1).filter((step, index) => isSteady(path[index]!, step))
    .length;
}

function isJourney([start, ...steps]: Step[], frameSidePx: number): boolean {
  const steadyStepCount = countSteadySteps(steps);
  if (
    steadyStepCount <
    Math.max(MIN_STEADY_STEP_COUNT, MIN_STEADY_STEP_RATIO * steps.length)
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
  const from = getCenter(start!.box);
  const to = getCenter(steps.at(-1)!.box);
  const advance =
    ((to.x - from.x) * flow.x + (to.y - from.y) * flow.y) / distance;
  return (
    distance >= minDistance &&
    distance >= MIN_STRAIGHTNESS * pathLength &&
    advance >= MIN_ADVANCE_RATIO * distance
  );
}

/** True when `path` ends by going somewhere, rather than swaying or flickering in one spot. */
export function hasTravelled(path: Step[], frameSidePx: number): boolean {
  return path.some((_, index) => isJourney(path.slice(index), frameSidePx));
}
