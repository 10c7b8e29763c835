import {
  getTopLabel,
  getTopScore,
  MOVING_LABELS,
  type LabelScores,
  type MovingLabel,
} from '../inference/detector';

/** Per inspection, so that rare false scores on a restless bush never add up. */
const DECAY_RATE = 0.07;
/** More than one sighting can give. */
const MIN_LEAD = 0.8;

/** Adds up the evidence for one object's label over many frames. */
export class LabelEvidence {
  readonly totals: LabelScores = { person: 0, vehicle: 0, animal: 0 };

  /** `weight`, from 0 to 1, is the quality of the view. */
  addEvidence(evidence: LabelScores, weight: number): void {
    this.applyDecay(weight);
    for (const label of MOVING_LABELS) {
      this.totals[label] += weight * evidence[label];
    }
  }

  applyDecay(weight: number): void {
    for (const label of MOVING_LABELS) {
      this.totals[label] *= 1 - weight * DECAY_RATE;
    }
  }

  /** The evidence for all labels but the leading one. */
  getRivalTotal(): number {
    const { person, vehicle, animal } = this.totals;
    return person + vehicle + animal - getTopScore(this.totals);
  }

  /** The label that clearly outweighs all the others together, if any. */
  getConclusiveLabel(): MovingLabel | null {
    const lead = getTopScore(this.totals) - this.getRivalTotal();
    return lead >= MIN_LEAD ? getTopLabel(this.totals) : null;
  }
}
