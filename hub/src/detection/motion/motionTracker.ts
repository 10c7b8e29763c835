import { SECOND_MS } from '@lintel/domain';
import { getIou, getLongSide, padBox } from '../box';
import { createTrackId } from '../observation';
import { findBlobs, type Blob } from './blobs';
import { correlateGrids } from './lumaGrid';
import { estimateShift, type MotionField } from './motionField';
import { isSalient, type Step } from './salience';

const TRACK_TIMEOUT_MS = SECOND_MS;
export const PATH_WINDOW_MS = 6 * SECOND_MS;
const MIN_MATCH_IOU = 0.1;

export interface MotionTrack extends Blob {
  readonly id: number;
  /** The latest steps, oldest first. Never empty. */
  path: Step[];
  /** The period in which the blob has moved like a body, or null when it does not. */
  salience: { sinceMs: number; untilMs: number } | null;
}

function findMatch(
  tracks: Iterable<MotionTrack>,
  { box }: Blob,
): MotionTrack | undefined {
  let bestTrack: MotionTrack | undefined;
  let bestIou = MIN_MATCH_IOU;
  for (const track of tracks) {
    const margin = Math.min(getLongSide(track.box), getLongSide(box)) / 4;
    const iou = getIou(padBox(track.box, margin), padBox(box, margin));
    if (iou > bestIou) {
      bestTrack = track;
      bestIou = iou;
    }
  }
  return bestTrack;
}

function createTrack(blob: Blob, timeMs: number): MotionTrack {
  const path = [{ ...blob, timeMs, shift: { x: 0, y: 0 }, pastCorrelation: 1 }];
  return { ...blob, id: createTrackId(), path, salience: null };
}

function extendTrack(track: MotionTrack, blob: Blob, field: MotionField): void {
  const { timeMs, width, height } = field.frame;
  Object.assign(track, blob);
  track.path = [
    ...track.path.filter(step => timeMs - step.timeMs < PATH_WINDOW_MS),
    {
      ...blob,
      timeMs,
      shift: estimateShift(field, blob.box),
      pastCorrelation: correlateGrids(field.pastGrid, field.grid, blob.box),
    },
  ];
  if (isSalient(track.path, Math.max(width, height))) {
    track.salience = {
      sinceMs: track.salience?.sinceMs ?? timeMs,
      untilMs: timeMs,
    };
  } else if (
    track.salience &&
    timeMs - track.salience.untilMs > PATH_WINDOW_MS
  ) {
    track.salience = null;
  }
}

/** Follows blobs of movement from frame to frame, without a model. */
export class MotionTracker {
  private tracks: MotionTrack[] = [];

  /** Returns the tracks that moved in this frame. */
  updateTracks(field: MotionField): MotionTrack[] {
    const { timeMs } = field.frame;
    const unmatchedTracks = new Set(this.tracks);
    const movingTracks = findBlobs(field.mask, field.grid).map(blob => {
      const track = findMatch(unmatchedTracks, blob);
      if (!track) {
        return createTrack(blob, timeMs);
      }
      unmatchedTracks.delete(track);
      extendTrack(track, blob, field);
      return track;
    });
    const pausedTracks = [...unmatchedTracks].filter(
      ({ path }) => timeMs - path.at(-1)!.timeMs < TRACK_TIMEOUT_MS,
    );
    this.tracks = [...movingTracks, ...pausedTracks];
    return movingTracks;
  }
}
