import { Readable } from 'node:stream';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { FramePool } from './framePool';
import { readFrames } from './readFrames';

const HEADER = Buffer.from('YUV4MPEG2 W4 H2 F5:1 Ip A1:1 C420jpeg\n');
const MARKER = Buffer.from('FRAME\n');
const FRAME_LENGTH = 12;

function parseChunks(chunks: Buffer[]) {
  return Readable.from(
    readFrames(Readable.from(chunks), new FramePool()),
  ).toArray();
}

test('yields the same frames wherever the chunks are cut', async () => {
  const pictureArbitrary = fc.uint8Array({
    minLength: FRAME_LENGTH,
    maxLength: FRAME_LENGTH,
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(pictureArbitrary),
      fc.integer({ min: 1, max: 80 }),
      async (pictures, chunkLength) => {
        const bytes = Buffer.concat([
          HEADER,
          ...pictures.flatMap(picture => [MARKER, picture]),
        ]);
        const chunks = Array.from(
          { length: Math.ceil(bytes.length / chunkLength) },
          (_, index) =>
            bytes.subarray(index * chunkLength, (index + 1) * chunkLength),
        );
        expect(await parseChunks(chunks)).toEqual(
          pictures.map((picture, index) => ({
            width: 4,
            height: 2,
            data: Buffer.from(picture),
            timeMs: index * 200,
          })),
        );
      },
    ),
  );
});

test('drops a truncated last frame', async () => {
  expect(
    await parseChunks([HEADER, MARKER, Buffer.alloc(FRAME_LENGTH - 1)]),
  ).toEqual([]);
});

test('rejects a stream in another format', async () => {
  await expect(parseChunks([Buffer.from('P6\n')])).rejects.toThrow('YUV4MPEG2');
});
