import {
  fitSquare,
  getCoverage,
  getLongSide,
  translateBox,
  type Box,
  type Size,
} from '../box';
import { cropToRgb, type Frame } from '../frames/frame';
import type { Detection, Detector } from '../inference/detector';

/**
 * The model's answer on a doubtful object depends on scale and colour, so successive
 * inspections take these views in turn. Enlarging more than about threefold only adds blur.
 */
const VIEWS = [
  { sideRatio: 3, minSidePx: 160, enhanced: false },
  { sideRatio: 4, minSidePx: 200, enhanced: true },
  { sideRatio: 2, minSidePx: 128, enhanced: true },
];
/** Smaller than this share of a region, an object is lost to the model. */
const MIN_OBJECT_RATIO = 1 / 16;
const EDGE_MARGIN_RATIO = 0.015;

export interface Inspection {
  region: Box;
  enhanced: boolean;
  viewIndex: number;
}

/** A detection in pixels of the frame. */
export interface Sighting extends Detection {
  viewIndex: number;
  /** The edge of the region cuts the box, so the object may be larger. */
  truncated: boolean;
}

export function createInspection(
  target: Box,
  viewIndex: number,
  frameSize: Size,
): Inspection {
  const { sideRatio, minSidePx, enhanced } = VIEWS[viewIndex % VIEWS.length]!;
  const sidePx = Math.max(sideRatio * getLongSide(target), minSidePx);
  return { region: fitSquare(target, sidePx, frameSize), enhanced, viewIndex };
}

export function isVisibleInRegion(box: Box, region: Box): boolean {
  return (
    getCoverage(box, region) > 0.9 &&
    getLongSide(box) >= MIN_OBJECT_RATIO * getLongSide(region)
  );
}

function isTruncated(box: Box, region: Box, frameSize: Size): boolean {
  const margin = EDGE_MARGIN_RATIO * getLongSide(region);
  return (
    (region.left > 0 && box.left < region.left + margin) ||
    (region.top > 0 && box.top < region.top + margin) ||
    (region.right < frameSize.width && box.right > region.right - margin) ||
    (region.bottom < frameSize.height && box.bottom > region.bottom - margin)
  );
}

export async function runInspection(
  detector: Detector,
  frame: Frame,
  { region, enhanced, viewIndex }: Inspection,
): Promise<Sighting[]> {
  const detections = await detector.detectObjects(cropToRgb(frame, region), {
    enhanced,
  });
  return detections.map(detection => {
    const box = translateBox(detection.box, { x: region.left, y: region.top });
    const truncated = isTruncated(box, region, frame);
    return { box, scores: detection.scores, viewIndex, truncated };
  });
}
