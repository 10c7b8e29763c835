import type { Box } from '../box';
import type { RgbImage } from '../frames/frame';

export const MOVING_LABELS = ['person', 'vehicle', 'animal'] as const;
export type MovingLabel = (typeof MOVING_LABELS)[number];

export type LabelScores = Record<MovingLabel, number>;

export interface Detection {
  /** In pixels of the image. */
  box: Box;
  /** Each from 0 to 1. */
  scores: LabelScores;
}

/**
 * `contrast` removes colour and stretches contrast, which helps with dim and distant objects.
 * `negative` also inverts, so that a subject lit by infrared is dark on light, as by day.
 */
export type Enhancement = 'contrast' | 'negative';

export interface DetectOptions {
  enhancement?: Enhancement;
}

/** Requests are answered in the order of their arrival. */
export interface Detector {
  detectObjects(image: RgbImage, options?: DetectOptions): Promise<Detection[]>;
  /** The probability that the object that fills `image` is a package. */
  classifyPackage(image: RgbImage): Promise<number>;
  /** Resolves when the detector has stopped, whether by `close` or by a fault. */
  readonly closed: Promise<void>;
  close(): Promise<void>;
}

export function getTopLabel(scores: LabelScores): MovingLabel {
  return MOVING_LABELS.reduce((top, label) =>
    scores[label] > scores[top] ? label : top,
  );
}

export function getTopScore(scores: LabelScores): number {
  return scores[getTopLabel(scores)];
}
