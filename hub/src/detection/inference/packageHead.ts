import head from './packageHead.json';

export interface LinearHead {
  bias: number;
  weights: ArrayLike<number>;
}

/** Logistic regression over ShuffleNet's logits. hub/scripts/trainPackageHead.ts fits it. */
export function scorePackage(
  logits: Float32Array,
  { bias, weights }: LinearHead = head,
): number {
  let sum = bias;
  for (let index = 0; index < weights.length; index++) {
    sum += weights[index]! * logits[index]!;
  }
  return 1 / (1 + Math.exp(-sum));
}
