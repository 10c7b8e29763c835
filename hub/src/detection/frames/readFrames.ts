import type { Size } from '../box';
import { FRAME_INTERVAL_MS } from './ffmpegArguments';
import type { Frame } from './frame';

const FRAME_MARKER = 'FRAME\n';

function parseHeader(header: string): Size {
  const match = /^YUV4MPEG2 W(\d+) H(\d+) /.exec(header);
  if (!match) {
    throw new Error('The frame stream does not start with a YUV4MPEG2 header');
  }
  return { width: Number(match[1]), height: Number(match[2]) };
}

/** Splits the 4:2:0 YUV4MPEG2 stream that FFmpeg writes. A truncated last frame is dropped. */
export async function* readFrames(
  chunks: AsyncIterable<Buffer>,
): AsyncGenerator<Frame> {
  let header = '';
  let size: Size | undefined;
  let record: Buffer | undefined;
  let filledLength = 0;
  let timeMs = 0;

  for await (const chunk of chunks) {
    let offset = 0;
    if (!size) {
      offset = chunk.indexOf('\n') + 1;
      header += chunk.toString('latin1', 0, offset || chunk.length);
      if (offset === 0) {
        continue;
      }
      size = parseHeader(header);
    }
    while (offset < chunk.length) {
      record ??= Buffer.allocUnsafe(
        FRAME_MARKER.length + size.width * size.height * 1.5,
      );
      const copiedLength = chunk.copy(record, filledLength, offset);
      offset += copiedLength;
      filledLength += copiedLength;
      if (filledLength === record.length) {
        yield { ...size, data: record.subarray(FRAME_MARKER.length), timeMs };
        timeMs += FRAME_INTERVAL_MS;
        record = undefined;
        filledLength = 0;
      }
    }
  }
}
