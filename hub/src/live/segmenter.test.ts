import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  buildFrames,
  buildFramesWithDurations,
} from '../../../test/support/frames';
import { getDurationSec } from '../capture/frameBuffer';
import { Segmenter } from './segmenter';

test('declares exact durations for a constant frame rate', () => {
  const { parts } = new Segmenter(buildFrames(10, 25));

  expect(parts.map(({ index }) => index.durationSec)).toEqual(
    parts.map(({ frames }) => getDurationSec(frames)),
  );
});

const unevenFrames = fc
  .array(fc.integer({ min: 3000, max: 9000 }), {
    minLength: 100,
    maxLength: 150,
  })
  .map(durations => buildFramesWithDurations(durations, 25));

test('puts every frame in one part, in order', () => {
  fc.assert(
    fc.property(unevenFrames, frames => {
      const output = new Segmenter(frames).parts.flatMap(part => part.frames);

      expect(output.every((frame, index) => frame === frames[index])).toBe(
        true,
      );
      expect(getDurationSec(frames.slice(output.length))).toBeLessThan(0.3);
    }),
  );
});

test('keeps declared time within a part of real time when frame times are uneven', () => {
  fc.assert(
    fc.property(unevenFrames, frames => {
      const { parts, partTargetSec } = new Segmenter(frames);
      const declaredSec = parts.reduce(
        (total, { index }) => total + index.durationSec,
        0,
      );

      expect(
        Math.abs(
          declaredSec - getDurationSec(parts.flatMap(part => part.frames)),
        ),
      ).toBeLessThan(partTargetSec);
    }),
  );
});

test.each([
  ['continues after a one-second gap', [90_000, ...Array(60).fill(6000)], true],
  [
    'refuses to continue after the frame rate drops to 2 fps',
    Array(20).fill(45_000),
    false,
  ],
])('%s', (_name, laterDurations, expected) => {
  const frames = buildFramesWithDurations([
    ...Array(30).fill(6000),
    ...laterDurations,
  ]);
  const segmenter = new Segmenter(frames.slice(0, 30));
  frames.slice(30, -1).forEach(frame => segmenter.addFrame(frame));

  expect(segmenter.canAccept(frames.at(-1)!)).toBe(expected);
});
