import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildFramesWithDurations } from '../../../../test/support/frames';
import { writeFragment } from './fragmentWriter';
import { createTrackReader } from './trackReader';
import type { Sample } from './types';

function readSamples(bytes: Buffer, chunkBytes = bytes.length) {
  const samples: Sample[] = [];
  const pushChunk = createTrackReader({
    onMovieBox() {},
    onSample: sample => samples.push(sample),
  });
  for (let offset = 0; offset < bytes.length; offset += chunkBytes) {
    pushChunk(bytes.subarray(offset, offset + chunkBytes));
  }
  return samples;
}

const sampleArbitrary = fc.record({
  data: fc.uint8Array({ minLength: 1 }).map(bytes => Buffer.from(bytes)),
  duration: fc.integer({ min: 1, max: 90_000 }),
  compositionOffset: fc.nat(18_000),
  isKeyframe: fc.boolean(),
});

test('reads back written fragments, however the stream is chunked', () => {
  fc.assert(
    fc.property(
      fc.array(sampleArbitrary, { minLength: 2 }),
      fc.integer({ min: 1, max: 300 }),
      (samples, chunkBytes) => {
        const frames = buildFramesWithDurations(
          samples.map(sample => sample.duration),
        );
        frames.forEach((frame, index) =>
          Object.assign(frame.video, samples[index]),
        );
        const bytes = Buffer.concat([
          writeFragment(frames.slice(0, 1), 1, 0),
          writeFragment(frames.slice(1), 2, 0),
        ]);

        expect(readSamples(bytes, chunkBytes)).toEqual(
          frames.map(frame => frame.video),
        );
      },
    ),
  );
});

test('keeps decode times beyond 32 bits, which a stream reaches after 13 hours', () => {
  const frames = buildFramesWithDurations([2 ** 40, 6000]).slice(1);

  expect(readSamples(writeFragment(frames, 1, 0))[0]?.decodeTime).toBe(2 ** 40);
});

test.each([0, 7, 2 ** 31])('rejects a box size of %i', size => {
  const header = Buffer.from('\0\0\0\0mdat');
  header.writeUInt32BE(size);

  expect(() => readSamples(header)).toThrow('Invalid MP4 box size');
});
