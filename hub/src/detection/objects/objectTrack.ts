import { clamp, getMeanSide, padBox, translateBox, type Box } from '../box';
import {
  getTopLabel,
  getTopScore,
  type MovingLabel,
} from '../inference/detector';
import { correlateGrids } from '../motion/lumaGrid';
import {
  estimateShift,
  measureMotionSpread,
  type MotionField,
} from '../motion/motionField';
import { createTrackId } from '../observation';
import { listDisplacements, type Displacement } from './displacement';
import type { Sighting } from './inspection';
import { LabelEvidence } from './labelEvidence';

/** A vehicle moves as a whole; people and animals can move one limb. */
const MIN_MOTION_SPREAD = { person: 0.3, vehicle: 0.6, animal: 0.3 };
/** Above this, the same thing was in the box seconds ago. */
const MAX_PAST_CORRELATION = 0.9;
const MIN_VIEW_WEIGHT = 0.25;
const CERTAIN_EVIDENCE = 2;

/** One object. It gets a label only when it has moved and several sightings agree. */
export class ObjectTrack {
  readonly id = createTrackId();
  readonly evidence = new LabelEvidence();
  box: Box;
  /** Null until confirmed. */
  label: MovingLabel | null = null;
  lastSighting: Sighting;
  inspectionCount = 0;
  /** Inspections since the last sighting. */
  missCount = 0;
  inspectedAtMs = 0;
  sightedAtMs = 0;
  movedAtMs = -Infinity;
  private firstWholeBox: Box | null = null;
  private readonly displacements = new Set<Displacement>();
  private maxSidePx = 0;

  constructor(sighting: Sighting, field: MotionField) {
    this.box = sighting.box;
    this.lastSighting = sighting;
    this.recordSighting(sighting, field);
  }

  getLikelyLabel(): MovingLabel {
    const { totals } = this.evidence;
    return (
      this.label ??
      getTopLabel(getTopScore(totals) > 0 ? totals : this.lastSighting.scores)
    );
  }

  /** Moves the box with the picture, which needs no inference. */
  followMotion(field: MotionField): void {
    if (this.isMoving(field)) {
      const searchBox = padBox(this.box, getMeanSide(this.box) / 4);
      this.box = translateBox(this.box, estimateShift(field, searchBox));
      this.movedAtMs = field.frame.timeMs;
    }
  }

  recordSighting(sighting: Sighting, field: MotionField): void {
    const { box, truncated } = sighting;
    const { timeMs } = field.frame;
    this.inspectionCount++;
    this.missCount = 0;
    this.sightedAtMs = timeMs;
    if (truncated && this.firstWholeBox) {
      return;
    }
    this.inspectedAtMs = timeMs;
    this.lastSighting = sighting;
    this.box = box;
    if (!truncated) {
      this.firstWholeBox ??= box;
    }
    if (this.isMoving(field)) {
      this.movedAtMs = timeMs;
      this.addEvidence(sighting, field);
    }
  }

  recordMiss(timeMs: number): void {
    this.inspectionCount++;
    this.missCount++;
    this.inspectedAtMs = timeMs;
    this.evidence.applyDecay(this.getViewWeight());
  }

  private isMoving(field: MotionField): boolean {
    return (
      measureMotionSpread(field, this.box) >=
      MIN_MOTION_SPREAD[this.getLikelyLabel()]
    );
  }

  /** A distant view counts less than the closest so far: from afar, a deer's back resembles a person. */
  private getViewWeight(): number {
    return clamp(getMeanSide(this.box) / this.maxSidePx, MIN_VIEW_WEIGHT, 1);
  }

  private hasMoved(): boolean {
    const { person, animal } = this.evidence.totals;
    const isCertainBody = Math.max(person, animal) >= CERTAIN_EVIDENCE;
    return (
      this.displacements.has('whole') ||
      (isCertainBody && this.displacements.has('partial'))
    );
  }

  private addEvidence({ box, evidence }: Sighting, field: MotionField): void {
    if (
      !this.firstWholeBox ||
      correlateGrids(field.pastGrid, field.grid, box) > MAX_PAST_CORRELATION
    ) {
      return;
    }
    listDisplacements(this.firstWholeBox, box, field.frame).forEach(
      displacement => this.displacements.add(displacement),
    );
    this.maxSidePx = Math.max(this.maxSidePx, getMeanSide(box));
    this.evidence.addEvidence(evidence, this.getViewWeight());
    if (this.hasMoved()) {
      this.label = this.evidence.getConclusiveLabel() ?? this.label;
    }
  }
}
