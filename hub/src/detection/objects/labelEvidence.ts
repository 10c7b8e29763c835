import {
  getTopLabel,
  MOVING_LABELS,
  type LabelScores,
  type MovingLabel,
} from '../inference/detector';

/** Scores below this are as common on clutter as on objects, and add no evidence. */
const NEUTRAL_SCORE = 0.25;
/** Per inspection, so that rare false scores on a restless bush never add up. */
const DECAY_RATE = 0.07;
/** Each is more than one sighting can give. */
const MIN_LEAD: LabelScores = { person: 0.8, vehicle: 0.8, animal: 0.9 };

/** Adds up the model's scores for one object over many frames. */
export class LabelEvidence {
  readonly totals: LabelScores = { person: 0, vehicle: 0, animal: 0 };

  /** `weight`, from 0 to 1, is the quality of the view. */
  addScores(scores: LabelScores, weight: number): void {
    this.decay(weight);
    for (const label of MOVING_LABELS) {
      this.totals[label] += weight * Math.max(0, scores[label] - NEUTRAL_SCORE);
    }
  }

  decay(weight: number): void {
    for (const label of MOVING_LABELS) {
      this.totals[label] *= 1 - weight * DECAY_RATE;
    }
  }

  /** The label that clearly outweighs all the others together, if any. */
  getConclusiveLabel(): MovingLabel | null {
    const { person, vehicle, animal } = this.totals;
    const label = getTopLabel(this.totals);
    const otherTotal = person + vehicle + animal - this.totals[label];
    return this.totals[label] - otherTotal >= MIN_LEAD[label] ? label : null;
  }
}
