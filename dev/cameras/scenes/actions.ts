import { drawPerson, type Outfit } from './person';
import { CANVAS, drawAt } from './svg';

export interface SceneAction {
  durationSec: number;
  /** Returns the SVG that is drawn over the background at `timeSec`. */
  drawFrame(timeSec: number): string;
}

const GROUND_Y = 330;
const WALK_DURATION_SEC = 6;
const STRIDES_PER_SECOND = 0.9;

/** Walks in from the left edge, turns well before the center, and leaves the same way. */
function drawWalk(timeSec: number, outfit: Outfit): string {
  const progress = timeSec / WALK_DURATION_SEC;
  const x = -30 + 270 * Math.sin(Math.PI * progress);
  return drawAt(
    { x, y: GROUND_Y, scale: 0.92, mirrored: progress > 0.5 },
    drawPerson(2 * Math.PI * STRIDES_PER_SECOND * timeSec, outfit),
  );
}

export const ACTIONS = {
  personLeft: {
    durationSec: WALK_DURATION_SEC,
    drawFrame: timeSec =>
      drawWalk(timeSec, { jacket: '#b8432f', sleeve: '#993425' }),
  },
  personRight: {
    durationSec: WALK_DURATION_SEC,
    drawFrame: timeSec =>
      drawAt(
        { x: CANVAS.width, y: 0, mirrored: true },
        drawWalk(timeSec, { jacket: '#c9782a', sleeve: '#a86120' }),
      ),
  },
} satisfies Record<string, SceneAction>;

export type ActionName = keyof typeof ACTIONS;
