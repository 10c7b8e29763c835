import {
  getHeight,
  getWidth,
  padBox,
  getMeanSide,
  translateBox,
  type Box,
  type Size,
} from '../box';
import {
  getTopLabel,
  MOVING_LABELS,
  type Detection,
  type LabelScores,
  type MovingLabel,
} from '../inference/detector';
import { correlateGrids } from '../motion/lumaGrid';
import {
  estimateShift,
  measureMotionSpread,
  type MotionField,
} from '../motion/motionField';
import { createTrackId } from '../observation';

/** Scores below this are as common on clutter as on objects, and add no evidence. */
const NEUTRAL_SCORE = 0.25;
const EVIDENCE_DECAY = 0.9;
/** More than one sighting can give. */
const MIN_EVIDENCE: LabelScores = { person: 0.8, vehicle: 0.8, animal: 1 };
const MIN_SPREAD: LabelScores = { person: 0.3, vehicle: 0.6, animal: 0.3 };
const MAX_PAST_CORRELATION = 0.9;
const MIN_DISPLACEMENT_RATIO = 0.1;

export interface Sighting extends Detection {
  /** The edge of the inspected region cuts the box, so the object may be larger. */
  truncated: boolean;
}

function measureAxisShift(
  from: [number, number],
  to: [number, number],
  limit: number,
): number {
  const startShift = to[0] - from[0];
  const endShift = to[1] - from[1];
  const margin = limit / 100;
  if (Math.min(from[0], to[0]) < margin) {
    return Math.abs(endShift);
  }
  if (Math.max(from[1], to[1]) > limit - margin) {
    return Math.abs(startShift);
  }
  return Math.min(Math.abs(startShift), Math.abs(endShift));
}

function isDisplaced(from: Box, to: Box, size: Size): boolean {
  const x = measureAxisShift(
    [from.left, from.right],
    [to.left, to.right],
    size.width,
  );
  const y = measureAxisShift(
    [from.top, from.bottom],
    [to.top, to.bottom],
    size.height,
  );
  return (
    x >= Math.max(2, MIN_DISPLACEMENT_RATIO * getWidth(to)) ||
    y >= Math.max(2, MIN_DISPLACEMENT_RATIO * getHeight(to))
  );
}

export class ObjectTrack {
  readonly id = createTrackId();
  box: Box;
  label: MovingLabel | null = null;
  score = 0;
  sightingCount = 0;
  missCount = 0;
  inspectedAtMs = 0;
  sightedAtMs = 0;
  movedAtMs = -Infinity;
  evidence: LabelScores = { person: 0, vehicle: 0, animal: 0 };
  likelyLabel: MovingLabel;
  private origin: Box | null = null;
  private displaced = false;

  constructor(sighting: Sighting) {
    this.box = sighting.box;
    this.likelyLabel = getTopLabel(sighting.scores);
  }

  followMotion(field: MotionField): void {
    this.score = 0;
    if (measureMotionSpread(field, this.box) >= MIN_SPREAD[this.likelyLabel]) {
      this.box = translateBox(
        this.box,
        estimateShift(field, padBox(this.box, getMeanSide(this.box) / 4)),
      );
      this.movedAtMs = field.grid.timeMs;
    }
  }

  recordSighting(
    { box, scores, truncated }: Sighting,
    field: MotionField,
    frameSize: Size,
  ): void {
    const { timeMs } = field.grid;
    if (truncated && this.origin) {
      return;
    }
    this.box = box;
    this.inspectedAtMs = this.sightedAtMs = timeMs;
    this.missCount = 0;
    this.sightingCount++;
    this.likelyLabel = this.label ?? getTopLabel(scores);
    this.score = scores[this.likelyLabel];
    const moving =
      measureMotionSpread(field, box) >= MIN_SPREAD[this.likelyLabel];
    if (moving) {
      this.movedAtMs = timeMs;
    }
    if (truncated) {
      return;
    }
    this.origin ??= box;
    if (
      !moving ||
      correlateGrids(field.pastGrid, field.grid, box) > MAX_PAST_CORRELATION
    ) {
      return;
    }
    this.displaced ||= isDisplaced(this.origin, box, frameSize);
    for (const label of MOVING_LABELS) {
      this.evidence[label] =
        this.evidence[label] * EVIDENCE_DECAY +
        Math.max(0, scores[label] - NEUTRAL_SCORE);
    }
    const label = getTopLabel(this.evidence);
    const rivalEvidence = MOVING_LABELS.reduce(
      (sum, other) => sum + (other === label ? 0 : this.evidence[other]),
      0,
    );
    if (
      this.displaced &&
      this.evidence[label] - rivalEvidence >= MIN_EVIDENCE[label]
    ) {
      this.label = label;
    }
  }

  recordMiss(timeMs: number): void {
    this.inspectedAtMs = timeMs;
    this.missCount++;
    for (const label of MOVING_LABELS) {
      this.evidence[label] *= EVIDENCE_DECAY;
    }
  }
}
