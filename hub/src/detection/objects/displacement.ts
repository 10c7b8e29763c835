import type { Box, Size } from '../box';

/** Both are above the jitter of the model's boxes on a stationary object. */
const MIN_SHIFT_RATIO = 0.1;
const MIN_SHIFT_PX = 2;
const BORDER_RATIO = 0.01;

/**
 * `whole`: opposite edges moved, so the object did. `partial`: one edge moved, as when a body
 * changes its posture, but also when something hides part of a stationary object.
 */
type Displacement = 'none' | 'partial' | 'whole';

type Interval = readonly [start: number, end: number];

function compareIntervals(
  [fromStart, fromEnd]: Interval,
  [toStart, toEnd]: Interval,
  frameLength: number,
): Displacement {
  const minShift = Math.max(MIN_SHIFT_PX, MIN_SHIFT_RATIO * (toEnd - toStart));
  const startMoved = Math.abs(toStart - fromStart) >= minShift;
  const endMoved = Math.abs(toEnd - fromEnd) >= minShift;
  // An end on the frame's border cannot be seen to move.
  const startHidden = Math.min(fromStart, toStart) < BORDER_RATIO * frameLength;
  const endHidden = Math.max(fromEnd, toEnd) > (1 - BORDER_RATIO) * frameLength;
  if ((startMoved && (endMoved || endHidden)) || (endMoved && startHidden)) {
    return 'whole';
  }
  return startMoved || endMoved ? 'partial' : 'none';
}

/** The horizontal and the vertical displacement between two sightings. */
export function listDisplacements(
  from: Box,
  to: Box,
  { width, height }: Size,
): Displacement[] {
  return [
    compareIntervals([from.left, from.right], [to.left, to.right], width),
    compareIntervals([from.top, from.bottom], [to.top, to.bottom], height),
  ];
}
