import { drawCar } from './car';
import { drawDog } from './dog';
import { drawParcel } from './parcel';
import { drawPerson, type Outfit, OUTFITS } from './person';
import { CANVAS, drawAt } from './svg';

export interface SceneAction {
  durationSec: number;
  /** The moment that best shows the action. */
  thumbnailSec: number;
  /** Whether the parcel lies in the scene afterwards. Other actions leave it as it was. */
  leavesParcel?: boolean;
  /** Returns the SVG that is drawn over the background at `timeSec`. */
  drawFrame(timeSec: number): string;
}

const GROUND_Y = 330;
const CROSSING_DURATION_SEC = 6;
const TURN_SEC = CROSSING_DURATION_SEC / 2;
const PARCEL_LIFT_DURATION_SEC = 0.5;
const PARCEL_CARRY_HEIGHT = 100;

/** The walker enters from the left edge, turns well before the center, and leaves the same way. */
function getWalkerX(timeSec: number): number {
  return -40 + 280 * Math.sin((Math.PI * timeSec) / CROSSING_DURATION_SEC);
}

function drawWalker(timeSec: number, outfit: Outfit): string {
  return drawAt(
    {
      x: getWalkerX(timeSec),
      y: GROUND_Y,
      scale: 0.92,
      mirrored: timeSec > TURN_SEC,
    },
    drawPerson(2 * Math.PI * 0.9 * timeSec, outfit),
  );
}

/** The parcel in the walker's hands. At TURN_SEC it is on the ground. */
function drawCarriedParcel(timeSec: number): string {
  const lift = Math.min(
    1,
    Math.abs(timeSec - TURN_SEC) / PARCEL_LIFT_DURATION_SEC,
  );
  const walkerX = getWalkerX(timeSec);
  // The reach shrinks near the left edge, so that the first frame shows no parcel.
  const reach = Math.min(40, walkerX + 40) * (timeSec > TURN_SEC ? -1 : 1);
  const x = walkerX + lift * reach + (1 - lift) * 80;
  return drawAt(
    { x, y: GROUND_Y + 8 - lift * PARCEL_CARRY_HEIGHT },
    drawParcel(),
  );
}

export function drawRestingParcel(): string {
  return drawCarriedParcel(TURN_SEC);
}

/** From `margin` beyond the left edge to `margin` beyond the right one. */
function getCrossingX(timeSec: number, margin: number): number {
  return (
    ((CANVAS.width + 2 * margin) * timeSec) / CROSSING_DURATION_SEC - margin
  );
}

const CROSSING = { durationSec: CROSSING_DURATION_SEC, thumbnailSec: 2.5 };

export const ACTIONS = {
  personLeft: {
    ...CROSSING,
    drawFrame: timeSec => drawWalker(timeSec, OUTFITS.red),
  },
  personRight: {
    ...CROSSING,
    drawFrame: timeSec =>
      drawAt(
        { x: CANVAS.width, y: 0, mirrored: true },
        drawWalker(timeSec, OUTFITS.orange),
      ),
  },
  vehicle: {
    ...CROSSING,
    drawFrame: timeSec =>
      drawAt(
        { x: getCrossingX(timeSec, 110), y: 194, scale: 0.7 },
        drawCar(timeSec * 400),
      ),
  },
  animal: {
    ...CROSSING,
    drawFrame: timeSec =>
      drawAt(
        { x: getCrossingX(timeSec, 100), y: 338, scale: 0.9 },
        drawDog(2 * Math.PI * 1.6 * timeSec),
      ),
  },
  package: {
    durationSec: 10,
    thumbnailSec: 9,
    leavesParcel: true,
    drawFrame: timeSec =>
      drawCarriedParcel(Math.min(timeSec, TURN_SEC)) +
      (timeSec < CROSSING_DURATION_SEC
        ? drawWalker(timeSec, OUTFITS.purple)
        : ''),
  },
  packageTaken: {
    ...CROSSING,
    thumbnailSec: 4,
    leavesParcel: false,
    drawFrame: timeSec =>
      drawCarriedParcel(Math.max(timeSec, TURN_SEC)) +
      drawWalker(timeSec, OUTFITS.red),
  },
} satisfies Record<string, SceneAction>;

export type ActionName = keyof typeof ACTIONS;
