import {
  scorePackage,
  type LinearHead,
} from '../../src/detection/inference/packageHead';
import type { Sample } from './samples';

const STEP_COUNT = 150;
const LEARNING_RATE = 0.004;
const BIAS_LEARNING_RATE = 3;
const MOMENTUM = 0.9;
const REGULARIZATION = 0.02;

// The weights are drawn toward what ImageNet already knows, not toward zero, because the
// photos show few bags and chairs.
/** carton, crate, envelope, packet */
const PACKAGE_CLASSES = [478, 519, 549, 692];
/** backpack, mailbag, purse, folding chair, rocking chair, doormat, flowerpot, running shoe */
const LOOKALIKE_CLASSES = [414, 636, 748, 559, 765, 539, 738, 770];
const PRIOR_TOTAL = 0.5;

function createPrior(classCount: number): Float64Array {
  const prior = new Float64Array(classCount);
  for (const index of PACKAGE_CLASSES) {
    prior[index] = PRIOR_TOTAL / PACKAGE_CLASSES.length;
  }
  for (const index of LOOKALIKE_CLASSES) {
    prior[index] = -PRIOR_TOTAL / LOOKALIKE_CLASSES.length;
  }
  return prior;
}

function addScaled(
  target: Float64Array,
  source: Float32Array,
  factor: number,
): void {
  for (let index = 0; index < target.length; index++) {
    target[index]! += factor * source[index]!;
  }
}

/** L2-regularized logistic regression by gradient descent, on centred logits. */
export function fitHead(samples: Sample[]): LinearHead {
  const classCount = samples[0]!.logits.length;
  const means = new Float64Array(classCount);
  samples.forEach(({ logits }) => addScaled(means, logits, 1 / samples.length));
  const centredSamples = samples.map(({ logits, isPackage }) => ({
    logits: logits.map((logit, index) => logit - means[index]!),
    target: isPackage ? 1 : 0,
  }));

  const prior = createPrior(classCount);
  const weights = prior.slice();
  const velocity = new Float64Array(classCount);
  let bias = 0;
  for (let step = 0; step < STEP_COUNT; step++) {
    const gradient = weights.map(
      (weight, index) => REGULARIZATION * (weight - prior[index]!),
    );
    let biasGradient = 0;
    for (const { logits, target } of centredSamples) {
      const error =
        (scorePackage(logits, { bias, weights }) - target) / samples.length;
      addScaled(gradient, logits, error);
      biasGradient += error;
    }
    bias -= BIAS_LEARNING_RATE * biasGradient;
    gradient.forEach((slope, index) => {
      velocity[index] = MOMENTUM * velocity[index]! - LEARNING_RATE * slope;
      weights[index]! += velocity[index];
    });
  }
  const meanOffset = weights.reduce(
    (sum, weight, index) => sum + weight * means[index]!,
    0,
  );
  return { bias: bias - meanOffset, weights };
}
