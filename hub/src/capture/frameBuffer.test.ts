import { expect, test } from 'vitest';
import { buildFrames } from '../../../test/support/frames';
import { countVideoBytes, FrameBuffer, getDurationSec } from './frameBuffer';
import type { Frame } from './mp4/types';

function fillBuffer(frames: Frame[]) {
  const buffer = new FrameBuffer();
  frames.forEach(frame => buffer.push(frame));
  return buffer;
}

test('retains six complete GOPs and the one in progress', () => {
  expect(getDurationSec(fillBuffer(buildFrames(61)).getLatestFrames())).toBe(
    13,
  );
});

test('retains the pre-roll when GOPs are short', () => {
  expect(
    getDurationSec(fillBuffer(buildFrames(60, 3)).getLatestFrames(5)),
  ).toBeGreaterThanOrEqual(5);
});

test('stays within 48 MiB when keyframes stop', () => {
  const data = Buffer.alloc(1024 * 1024);
  const frames = buildFrames(10, Infinity).map(frame => ({
    ...frame,
    video: { ...frame.video, data },
  }));

  expect(
    countVideoBytes(fillBuffer(frames).getLatestFrames()),
  ).toBeLessThanOrEqual(48 * data.length);
});
