import { execFile } from 'node:child_process';
import { stat } from 'node:fs/promises';
import { promisify } from 'node:util';
import { z } from 'zod';
import { startDecoder } from '../../capture/ffmpegProcess';
import {
  ANALYSIS_DECODER_ARGUMENTS,
  FILE_OUTPUT_ARGUMENTS,
} from './ffmpegArguments';
import type { Frame } from './frame';
import { FramePool } from './framePool';
import { readFrames } from './readFrames';

/** FFmpeg also presents text files and single pictures as video streams. */
const NON_VIDEO_FORMAT = /^(tty|bin|xbin|adf|idf|image2|.*_pipe)$/;

const probeSchema = z.object({
  streams: z.array(z.unknown()),
  format: z.object({
    format_name: z.string(),
    duration: z.coerce.number().optional(),
  }),
});

/** The `file:` prefix keeps a path that contains a colon from being read as a URL. */
function buildInputArguments(path: string): string[] {
  return ['-v', 'error', '-protocol_whitelist', 'file', '-i', `file:${path}`];
}

/** Rejects with a one-line message for the user unless `path` is a video file. */
export async function probeVideoFile(
  path: string,
): Promise<{ durationSec: number | undefined }> {
  const stats = await stat(path).catch(() => null);
  if (!stats) {
    throw new Error(`${path} does not exist.`);
  }
  const notVideoError = new Error(
    `${path} is not a video that FFmpeg can read.`,
  );
  const { stdout } = await promisify(execFile)('ffprobe', [
    ...buildInputArguments(path),
    ...['-select_streams', 'V', '-of', 'json'],
    ...['-show_entries', 'stream=index:format=format_name,duration'],
  ]).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'ENOENT'
      ? new Error('ffprobe was not found. Install FFmpeg and try again.')
      : notVideoError;
  });
  const { streams, format } = probeSchema.parse(JSON.parse(stdout));
  if (streams.length === 0 || NON_VIDEO_FORMAT.test(format.format_name)) {
    throw notVideoError;
  }
  return { durationSec: format.duration };
}

/** Decodes analysis frames at the pace of the consumer. Each is valid until the next is requested. */
export async function* decodeVideoFile(path: string): AsyncGenerator<Frame> {
  const controller = new AbortController();
  const { chunks, exited } = await startDecoder(
    [
      ...ANALYSIS_DECODER_ARGUMENTS,
      ...buildInputArguments(path),
      ...FILE_OUTPUT_ARGUMENTS,
      'pipe:1',
    ],
    controller.signal,
  );
  const exitError = exited.catch((error: Error) => error);
  const pool = new FramePool();
  try {
    for await (const frame of readFrames(chunks, pool)) {
      yield frame;
      pool.releaseFrame(frame);
    }
    const error = await exitError;
    if (error) {
      throw new Error(`Could not decode ${path}: ${error.message}`);
    }
  } finally {
    controller.abort();
  }
}
