import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';

export const FRAME_RATE = 15;
export const STREAM_SIZES = {
  main: { width: 1280, height: 720 },
  sub: { width: 640, height: 360 },
};
export type StreamName = keyof typeof STREAM_SIZES;

// A constant quantizer keeps the background identical from clip to clip, and
// `stitchable` keeps the parameter sets identical, so that clips can be joined.
const X264_PARAMS = `keyint=${FRAME_RATE}:scenecut=0:bframes=0:qp=25:aud=1:stitchable=1`;

export async function runFfmpeg(
  args: string[],
  input: AsyncIterable<Buffer> | Buffer[] = [],
): Promise<void> {
  const execution = promisify(execFile)('ffmpeg', ['-v', 'error', ...args]);
  // If FFmpeg exits early, its own error explains more than the resulting EPIPE.
  const writing = pipeline(input, execution.child.stdin!).catch(() => {});
  await Promise.all([execution, writing]);
}

export function getStreamPath(directory: string, stream: string): string {
  return join(directory, `${stream}.h264`);
}

/** FFmpeg output arguments that write both streams as Annex B H.264. */
export function buildEncoderArgs(outputDirectory: string): string[] {
  return Object.entries(STREAM_SIZES).flatMap(([stream, { width, height }]) => {
    const filters = [
      `fps=${FRAME_RATE}`,
      `scale=${width}:${height}:force_original_aspect_ratio=decrease`,
      `pad=${width}:${height}:-1:-1`,
      'setsar=1',
      'format=yuv420p',
    ];
    return [
      ...['-an', '-vf', filters.join(',')],
      ...['-c:v', 'libx264', '-preset', 'superfast'],
      ...['-x264-params', X264_PARAMS],
      getStreamPath(outputDirectory, stream),
    ];
  });
}
