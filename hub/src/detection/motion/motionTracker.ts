import { SECOND_MS, type Point } from '@lintel/domain';
import {
  clamp,
  getCenter,
  getIou,
  getLongSide,
  getMeanSide,
  padBox,
  type Box,
} from '../box';
import { createTrackId } from '../observation';
import { findBlobs, type Blob } from './blobs';
import { estimateShift, type MotionField } from './motionField';

const TRACK_TIMEOUT_MS = SECOND_MS;
const PATH_WINDOW_MS = 4 * SECOND_MS;
const MIN_MATCH_IOU = 0.1;
const MIN_STEP_COUNT = 3;
const MIN_STRAIGHTNESS = 0.7;

interface Step {
  timeMs: number;
  box: Box;
  shift: Point;
}

export interface MotionTrack extends Blob {
  readonly id: number;
  readonly startedAtMs: number;
  seenAtMs: number;
  path: Step[];
  /** When the blob was first found to travel, rather than sway or flicker in one spot. */
  travellingSinceMs: number | null;
}

function hasTravelled(path: Step[], { grid }: MotionField): boolean {
  const last = path.at(-1)!;
  const end = getCenter(last.box);
  const frameSide = Math.max(grid.width, grid.height) * grid.cellSizePx;
  const flow = { x: 0, y: 0 };
  let pathLength = 0;
  let stepCount = 0;
  let maxSide = 0;
  for (let index = path.length - 1; index > 0; index--) {
    const { shift, box } = path[index]!;
    flow.x += shift.x;
    flow.y += shift.y;
    pathLength += Math.hypot(shift.x, shift.y);
    stepCount += shift.x || shift.y ? 1 : 0;
    maxSide = Math.max(maxSide, getMeanSide(box));
    const minDistance = clamp(maxSide, 0.04 * frameSide, 0.15 * frameSide);
    const flowDistance = Math.hypot(flow.x, flow.y);
    const start = getCenter(path[index - 1]!.box);
    const advance =
      ((end.x - start.x) * flow.x + (end.y - start.y) * flow.y) / flowDistance;
    if (
      stepCount >= MIN_STEP_COUNT &&
      flowDistance >= Math.max(minDistance, MIN_STRAIGHTNESS * pathLength) &&
      advance >= Math.max(0.7 * minDistance, 0.4 * flowDistance)
    ) {
      return true;
    }
  }
  return false;
}

function measureMatch(track: MotionTrack, blob: Blob): number {
  const margin = Math.min(getLongSide(track.box), getLongSide(blob.box)) / 4;
  return getIou(padBox(track.box, margin), padBox(blob.box, margin));
}

/** Follows blobs of movement from frame to frame, without a model. */
export class MotionTracker {
  private tracks: MotionTrack[] = [];

  /** Returns the tracks that moved in this frame. */
  updateTracks(field: MotionField): MotionTrack[] {
    const { timeMs } = field.grid;
    const unmatched = new Set(this.tracks);
    const movingTracks = findBlobs(field.mask, field.grid).map(blob => {
      const [match] = [...unmatched]
        .filter(track => measureMatch(track, blob) >= MIN_MATCH_IOU)
        .sort(
          (first, second) =>
            measureMatch(second, blob) - measureMatch(first, blob),
        );
      const track: MotionTrack = match ?? {
        ...blob,
        id: createTrackId(),
        startedAtMs: timeMs,
        seenAtMs: timeMs,
        path: [],
        travellingSinceMs: null,
      };
      unmatched.delete(track);
      Object.assign(track, blob, { seenAtMs: timeMs });
      track.path = [
        ...track.path.filter(step => timeMs - step.timeMs < PATH_WINDOW_MS),
        {
          timeMs,
          box: blob.box,
          shift: match ? estimateShift(field, blob.box) : { x: 0, y: 0 },
        },
      ];
      if (hasTravelled(track.path, field)) {
        track.travellingSinceMs ??= timeMs;
      }
      return track;
    });
    this.tracks = [
      ...movingTracks,
      ...[...unmatched].filter(
        track => timeMs - track.seenAtMs < TRACK_TIMEOUT_MS,
      ),
    ];
    return movingTracks;
  }
}
