import {
  fitSquare,
  getCoverage,
  getLongSide,
  translateBox,
  type Box,
  type Size,
} from '../box';
import { cropToRgb, isMonochrome, type Frame } from '../frames/frame';
import type {
  Detection,
  Detector,
  Enhancement,
  LabelScores,
} from '../inference/detector';
import { measureEvidence } from './sightingEvidence';

interface View {
  /** The side of the region, as a multiple of the target's. */
  sideRatio: number;
  minSidePx: number;
  color?: Enhancement;
  infrared?: Enhancement;
}

/**
 * The model's answer on a doubtful object depends on scale and colour, so successive
 * inspections take these views in turn. Enlarging more than about threefold only adds blur.
 */
const VIEWS: View[] = [
  { sideRatio: 3, minSidePx: 160 },
  { sideRatio: 4, minSidePx: 200, color: 'contrast', infrared: 'negative' },
  { sideRatio: 2, minSidePx: 128, color: 'contrast', infrared: 'contrast' },
];
/** Smaller than this share of a region, an object is lost to the model. */
const MIN_OBJECT_RATIO = 1 / 16;
const MIN_VISIBLE_COVERAGE = 0.9;
const EDGE_MARGIN_RATIO = 0.015;

export interface Inspection {
  region: Box;
  viewIndex: number;
}

/** A detection in pixels of the frame. */
export interface Sighting extends Detection {
  viewIndex: number;
  evidence: LabelScores;
  /** The edge of the region cuts the box, so the object may be larger. */
  truncated: boolean;
}

function getView(viewIndex: number): View {
  return VIEWS[viewIndex % VIEWS.length]!;
}

export function createInspection(
  target: Box,
  viewIndex: number,
  frameSize: Size,
): Inspection {
  const { sideRatio, minSidePx } = getView(viewIndex);
  const sidePx = Math.max(sideRatio * getLongSide(target), minSidePx);
  return { region: fitSquare(target, sidePx, frameSize), viewIndex };
}

export function isVisibleInRegion(box: Box, region: Box): boolean {
  return (
    getCoverage(box, region) >= MIN_VISIBLE_COVERAGE &&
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
  { region, viewIndex }: Inspection,
  animalSeenRecently: boolean,
): Promise<Sighting[]> {
  const infrared = isMonochrome(frame);
  const enhancement = getView(viewIndex)[infrared ? 'infrared' : 'color'];
  const detections = await detector.detectObjects(cropToRgb(frame, region), {
    enhancement,
  });
  return detections.map(({ box: regionBox, scores }) => {
    const box = translateBox(regionBox, { x: region.left, y: region.top });
    const truncated = isTruncated(box, region, frame);
    const evidence = measureEvidence(
      { box, scores },
      { ...frame, infrared, animalSeenRecently },
    );
    return { box, scores, evidence, viewIndex, truncated };
  });
}
