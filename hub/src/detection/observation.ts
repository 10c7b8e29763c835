import type { Label } from '@lintel/domain';
import type { Box } from './box';

/** A confirmed object, or unrecognised movement, that is active in one frame. */
export interface Observation {
  /** The same for one object from frame to frame. */
  trackId: number;
  label: Exclude<Label, 'ring'>;
  /** In pixels of the frame. */
  box: Box;
  /** Its boxes in the analysed frames just before this one, oldest first. */
  earlierBoxes: Box[];
  /** The model's score in this frame; 0 where no inference ran. */
  score: number;
  /** The package was taken, not delivered. */
  removed?: boolean;
}

let lastTrackId = 0;

export function createTrackId(): number {
  return ++lastTrackId;
}
