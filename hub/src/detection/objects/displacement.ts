import type { Box, Size } from '../box';

/** Both are above the jitter of the model's boxes on a stationary object. */
const MIN_SHIFT_RATIO = 0.1;
const MIN_SHIFT_PX = 2;
const BORDER_RATIO = 0.01;

type Interval = readonly [start: number, end: number];

/** Both ends must move, since something that hides part of an object moves only one. */
function isIntervalDisplaced(
  [fromStart, fromEnd]: Interval,
  [toStart, toEnd]: Interval,
  frameLength: number,
): boolean {
  const minShift = Math.max(MIN_SHIFT_PX, MIN_SHIFT_RATIO * (toEnd - toStart));
  const startMoved = Math.abs(toStart - fromStart) >= minShift;
  const endMoved = Math.abs(toEnd - fromEnd) >= minShift;
  // An end on the frame's border cannot be seen to move.
  const startHidden = Math.min(fromStart, toStart) < BORDER_RATIO * frameLength;
  const endHidden = Math.max(fromEnd, toEnd) > (1 - BORDER_RATIO) * frameLength;
  return (startMoved && (endMoved || endHidden)) || (endMoved && startHidden);
}

/** True when an object has moved across, toward or away from the camera. */
export function isDisplaced(from: Box, to: Box, frameSize: Size): boolean {
  return (
    isIntervalDisplaced(
      [from.left, from.right],
      [to.left, to.right],
      frameSize.width,
    ) ||
    isIntervalDisplaced(
      [from.top, from.bottom],
      [to.top, to.bottom],
      frameSize.height,
    )
  );
}
