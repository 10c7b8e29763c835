import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  buildSample,
  FRAME_DURATION,
  STREAM_FORMAT,
} from '../../../test/support/frames';
import type { Sample } from './mp4/types';
import { Timeline } from './timeline';

const SOUND = Buffer.from('sound');
const AUDIO_SAMPLES_PER_FRAME = 32_000 / 1024 / 15;

interface SourceFaults {
  getDuration?(frameIndex: number): number;
  hasAudio?(frameIndex: number): boolean;
  audioOffsetSec?: number;
}

/** Ten seconds of a 15 fps source, arriving in real time. */
function playSource({
  getDuration = () => FRAME_DURATION,
  hasAudio = () => true,
  audioOffsetSec = 0,
}: SourceFaults) {
  const timeline = new Timeline(STREAM_FORMAT);
  let decodeTime = 0;
  let audioIndex = 0;
  const frames = Array.from({ length: 150 }, (_value, index) => {
    for (; audioIndex < index * AUDIO_SAMPLES_PER_FRAME; audioIndex++) {
      if (hasAudio(index)) {
        timeline.addAudio(
          buildSample({
            data: SOUND,
            decodeTime: audioIndex * 1024 + audioOffsetSec * 32_000,
          }),
        );
      }
    }
    const sample = buildSample({ decodeTime, duration: getDuration(index) });
    decodeTime += sample.duration;
    return timeline.addVideo(sample, (index * 1000) / 15);
  });
  return {
    video: frames.map(frame => frame.video),
    audio: frames.flatMap(frame => frame.audio),
    sourceAudioCount: audioIndex,
  };
}

function getEndSec(samples: Sample[], timescale: number) {
  const { decodeTime, duration } = samples.at(-1)!;
  return (decodeTime + duration) / timescale;
}

test("keeps a healthy source's audio unchanged", () => {
  const { audio, sourceAudioCount } = playSource({});

  expect(audio.map(sample => sample.data)).toEqual(
    Array(sourceAudioCount).fill(SOUND),
  );
});

test('keeps the true length after the source clock jumps back', () => {
  const { video } = playSource({
    getDuration: index => (index < 50 ? FRAME_DURATION : 1),
  });

  expect(getEndSec(video, 90_000)).toBeCloseTo(10);
});

test('keeps the true length after the source clock jumps forward', () => {
  const { video } = playSource({
    getDuration: index => (index === 50 ? 3600 * 90_000 : FRAME_DURATION),
  });

  expect(getEndSec(video, 90_000)).toBeCloseTo(10);
});

test('resumes the sound after a dropout', () => {
  const { audio } = playSource({
    hasAudio: index => index < 30 || index > 120,
  });

  expect(audio.at(-1)?.data).toBe(SOUND);
});

test.each([-3600, 3600])(
  'keeps the sound when its clock is %i s off',
  audioOffsetSec => {
    const { audio, sourceAudioCount } = playSource({ audioOffsetSec });

    expect(
      audio.filter(sample => sample.data === SOUND).length,
    ).toBeGreaterThan(0.95 * sourceAudioCount);
  },
);

test('keeps audio near the video through any dropouts and clock offset', () => {
  const secondsWithAudio = fc.array(fc.boolean(), {
    minLength: 10,
    maxLength: 10,
  });
  fc.assert(
    fc.property(
      secondsWithAudio,
      fc.integer({ min: -100, max: 100 }),
      (seconds, audioOffsetSec) => {
        const { audio } = playSource({
          audioOffsetSec,
          hasAudio: index => seconds[Math.floor(index / 15)]!,
        });

        expect(Math.abs(getEndSec(audio, 32_000) - 10)).toBeLessThan(0.7);
      },
    ),
  );
});
