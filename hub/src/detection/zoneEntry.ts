import {
  isPointInPolygon,
  ZONE_ENTRY_FRAME_COUNT,
  type Point,
} from '@lintel/domain';
import { clamp, getCenter, type Box, type Size } from './box';
import type { Observation } from './observation';

function getEventPoint(box: Box, { width, height }: Size): Point {
  return {
    x: clamp(getCenter(box).x / width, 0, 1),
    y: clamp(box.bottom / height, 0, 1),
  };
}

/** The frames before the object was confirmed count too. */
export function hasEnteredZone(
  { earlierBoxes, box }: Pick<Observation, 'earlierBoxes' | 'box'>,
  polygon: Point[],
  frameSize: Size,
): boolean {
  let frameCount = 0;
  return [...earlierBoxes, box].some(frameBox => {
    const isInside = isPointInPolygon(
      getEventPoint(frameBox, frameSize),
      polygon,
    );
    frameCount = isInside ? frameCount + 1 : 0;
    return frameCount >= ZONE_ENTRY_FRAME_COUNT;
  });
}
