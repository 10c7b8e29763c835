import {
  fitSquare,
  getCoverage,
  getLongSide,
  type Box,
  type Size,
} from '../box';
import { cropToRgb, type Frame } from '../frames/frame';
import type { Detector } from '../inference/detector';
import { correlateGrids } from '../motion/lumaGrid';
import { createInspection, runInspection } from '../objects/inspection';
import type { Snapshot } from './sceneChanges';

const CROP_SIDE_RATIO = 1.3;
const MIN_PACKAGE_SCORE = 0.6;
/** Between the picture with the package and the picture without it. */
const MIN_SCORE_DIFFERENCE = 0.5;
/** Above this, only the light has changed. */
const MAX_CORRELATION = 0.85;
const MIN_OBJECT_SCORE = 0.5;
const MIN_PERSON_COVERAGE = 0.5;
const MIN_OBJECT_COVERAGE = 0.8;

interface PackageChange {
  removed: boolean;
  score: number;
}

/** The region that the classifier sees, in training as in use. */
export function getPackageCrop(box: Box, imageSize: Size): Box {
  return fitSquare(box, CROP_SIDE_RATIO * getLongSide(box), imageSize);
}

async function isOtherObject(
  detector: Detector,
  frame: Frame,
  box: Box,
): Promise<boolean> {
  const sightings = await runInspection(
    detector,
    frame,
    createInspection(box, 0, frame),
    false,
  );
  return sightings.some(
    ({ box: objectBox, scores: { person, vehicle, animal } }) =>
      (person >= MIN_OBJECT_SCORE &&
        getCoverage(box, objectBox) >= MIN_PERSON_COVERAGE) ||
      (Math.max(vehicle, animal) >= MIN_OBJECT_SCORE &&
        getCoverage(box, objectBox) >= MIN_OBJECT_COVERAGE),
  );
}

/** Null unless the change inside `box` is a package that has come or gone. */
export async function classifyChange(
  detector: Detector,
  before: Snapshot,
  after: Snapshot,
  box: Box,
): Promise<PackageChange | null> {
  if (correlateGrids(before.grid, after.grid, box) > MAX_CORRELATION) {
    return null;
  }
  const crop = getPackageCrop(box, after.frame);
  const beforeScore = await detector.classifyPackage(
    cropToRgb(before.frame, crop),
  );
  const afterScore = await detector.classifyPackage(
    cropToRgb(after.frame, crop),
  );
  const removed = beforeScore > afterScore;
  const score = Math.max(beforeScore, afterScore);
  const isPackage =
    score >= MIN_PACKAGE_SCORE &&
    Math.abs(afterScore - beforeScore) >= MIN_SCORE_DIFFERENCE &&
    !(await isOtherObject(detector, after.frame, box)) &&
    // Someone who steps away from a sign or a bin has not delivered it.
    !(await isOtherObject(detector, before.frame, box));
  return isPackage ? { removed, score } : null;
}
