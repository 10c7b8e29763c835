import { SECOND_MS } from '@lintel/domain';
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
import { listDisplacements } from './displacement';
import type { Sighting } from './inspection';
import { LabelEvidence } from './labelEvidence';

/** A vehicle moves as a whole; people and animals can move one limb. */
const MIN_MOTION_SPREAD = { person: 0.25, vehicle: 0.5, animal: 0.25 };
/** Above this, the same thing was in the box seconds ago. */
const MAX_PAST_CORRELATION = 0.9;
const MIN_VIEW_WEIGHT = 0.25;
/** With this much evidence, a change of posture is movement enough. */
const CERTAIN_EVIDENCE = 2;
const MOVEMENT_TIMEOUT_MS = SECOND_MS;
const SIGHTING_TIMEOUT_MS = 3 * SECOND_MS;
const MAX_PART_SIDE_RATIO = 0.5;
const MAX_MISS_COUNT = 3;
const MAX_EARLIER_BOX_COUNT = 15;

/** One object. It gets a label only when it has moved and several sightings agree. */
export class ObjectTrack {
  readonly id = createTrackId();
  readonly evidence = new LabelEvidence();
  box: Box;
  earlierBoxes: Box[] = [];
  /** Null until confirmed. */
  label: MovingLabel | null = null;
  lastSighting: Sighting;
  inspectionCount = 0;
  /** Inspections since the last sighting. */
  missCount = 0;
  /** A sighting of only a part does not count, so a moving object is inspected again at once. */
  inspectedAtMs = 0;
  sightedAtMs = 0;
  movedAtMs = -Infinity;
  /** The box from which the next displacement is measured. */
  private anchorBox: Box | null = null;
  private displacedAtMs = -Infinity;
  private changedPosture = false;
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

  isLost(): boolean {
    return this.missCount >= MAX_MISS_COUNT;
  }

  /** Movement in the box is not enough: the object may have left it, or be parked under a tree. */
  isActive(timeMs: number): boolean {
    return (
      timeMs - this.movedAtMs < MOVEMENT_TIMEOUT_MS &&
      timeMs - this.sightedAtMs < SIGHTING_TIMEOUT_MS &&
      (this.label !== 'vehicle' || this.wasDisplacedRecently(timeMs))
    );
  }

  /** Moves the box with the picture, which needs no inference. */
  followMotion(field: MotionField): void {
    this.earlierBoxes = [...this.earlierBoxes, this.box].slice(
      -MAX_EARLIER_BOX_COUNT,
    );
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
    if (this.isPartialSighting(sighting)) {
      return;
    }
    this.inspectedAtMs = timeMs;
    this.lastSighting = sighting;
    this.box = box;
    if (!truncated) {
      this.anchorBox ??= box;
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

  /** A sighting of only a part, such as the head, must not shrink the box. */
  private isPartialSighting({ box, evidence, truncated }: Sighting): boolean {
    const sideRatio = getMeanSide(box) / getMeanSide(this.box);
    if (truncated) {
      return this.anchorBox !== null && sideRatio < 1;
    }
    return (
      this.label !== null &&
      getTopScore(evidence) === 0 &&
      sideRatio < MAX_PART_SIDE_RATIO
    );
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

  private wasDisplacedRecently(timeMs: number): boolean {
    return timeMs - this.displacedAtMs < SIGHTING_TIMEOUT_MS;
  }

  private addEvidence(
    { box, evidence, truncated }: Sighting,
    field: MotionField,
  ): void {
    if (
      truncated ||
      !this.anchorBox ||
      correlateGrids(field.pastGrid, field.grid, box) > MAX_PAST_CORRELATION
    ) {
      return;
    }
    const { timeMs } = field.frame;
    const displacements = listDisplacements(this.anchorBox, box, field.frame);
    if (displacements.includes('whole')) {
      this.anchorBox = box;
      this.displacedAtMs = timeMs;
    }
    this.changedPosture ||= displacements.includes('partial');
    this.maxSidePx = Math.max(this.maxSidePx, getMeanSide(box));
    this.evidence.addEvidence(evidence, this.getViewWeight());

    const { person, animal } = this.evidence.totals;
    const isCertainBody = Math.max(person, animal) >= CERTAIN_EVIDENCE;
    if (
      this.wasDisplacedRecently(timeMs) ||
      (isCertainBody && this.changedPosture)
    ) {
      this.label = this.evidence.getConclusiveLabel() ?? this.label;
    }
  }
}
