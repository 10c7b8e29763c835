import type { Size } from '../box';
import { FRAME_INTERVAL_MS } from './ffmpegArguments';
import type { Frame } from './frame';
import type { FramePool } from './framePool';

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
  pool: FramePool,
): AsyncGenerator<Frame> {
  let header = '';
  let size: Size | undefined;
  let data: Uint8Array | undefined;
  let remainingMarkerLength = FRAME_MARKER.length;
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
      if (remainingMarkerLength > 0) {
        remainingMarkerLength--;
        offset++;
        continue;
      }
      data ??= pool.acquireBuffer(size.width * size.height * 1.5);
      const copiedLength = chunk.copy(data, filledLength, offset);
      offset += copiedLength;
      filledLength += copiedLength;
      if (filledLength === data.length) {
        yield { width: size.width, height: size.height, data, timeMs };
        timeMs += FRAME_INTERVAL_MS;
        data = undefined;
        remainingMarkerLength = FRAME_MARKER.length;
        filledLength = 0;
      }
    }
  }
}
