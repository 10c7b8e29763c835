import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createSceneDetector } from '../../../test/support/syntheticScene';
import { analyzeFrames } from './analyzeFrames';
import { getBounds } from './box';
import type { Detector } from './inference/detector';

const FRAME_COUNT = 12;
const NOISE = Buffer.from(fc.sample(fc.noBias(fc.nat(255)), 4999));

test.each([
  [2, 2],
  [16, 10],
  [1280, 2],
  [2, 1280],
  [52, 1280],
  [258, 6],
])('analyses noise in frames of %i by %i pixels', async (width, height) => {
  const frames = Array.from({ length: FRAME_COUNT }, (_, index) => ({
    width,
    height,
    data: Buffer.alloc(width * height * 1.5, NOISE.subarray(index * 7)),
    timeMs: index * 200,
  }));
  const detector: Detector = {
    ...createSceneDetector(),
    async detectObjects(image) {
      expect(image.data.length).toBeGreaterThan(0);
      return [
        {
          box: getBounds(image),
          scores: { person: 0.9, vehicle: 0, animal: 0 },
        },
      ];
    },
  };

  const totals = await analyzeFrames(frames, detector, { onConfirm() {} });

  expect(totals.frames).toBe(FRAME_COUNT);
});
