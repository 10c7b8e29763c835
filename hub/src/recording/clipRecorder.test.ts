import { expect, test } from 'vitest';
import { buildFrames, STREAM_FORMAT } from '../../../test/support/frames';
import { FrameBuffer } from '../capture/frameBuffer';
import { createTrackReader } from '../capture/mp4/trackReader';
import type { Frame, Sample } from '../capture/mp4/types';
import { recordClip } from './clipRecorder';

function startClip(history: Frame[]) {
  const buffer = new FrameBuffer();
  history.forEach(frame => buffer.push(frame));
  const samples: Sample[] = [];
  const stop = recordClip(
    buffer,
    createTrackReader({
      onMovieBox() {},
      onSample: sample => samples.push(sample),
    }),
  );
  return {
    samples,
    stop,
    pushFrames: (frames: Frame[]) =>
      frames.forEach(frame => buffer.push(frame)),
  };
}

test('starts at time zero on the keyframe before five seconds of pre-roll', () => {
  const { samples } = startClip(buildFrames(20));

  expect(samples[0]).toMatchObject({ decodeTime: 0, isKeyframe: true });
  expect(samples).toHaveLength(6 * 15);
});

test('holds back less than a second while it records', () => {
  const { samples, pushFrames } = startClip([]);
  pushFrames(buildFrames(3.8, 150));

  expect(samples).toHaveLength(3 * 15);
});

test('emits the remaining frames when it stops', () => {
  const { samples, stop } = startClip(buildFrames(1.4));
  stop();

  expect(samples).toHaveLength(21);
});

test('leaves out frames of another format', () => {
  const { samples, pushFrames, stop } = startClip(buildFrames(2));
  const format = { ...STREAM_FORMAT, width: 640 };
  pushFrames(buildFrames(2).map(frame => ({ ...frame, format })));
  stop();

  expect(samples).toHaveLength(30);
});
