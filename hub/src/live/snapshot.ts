import { readOutput, startFfmpeg } from '../capture/ffmpegProcess';
import type { FrameBuffer } from '../capture/frameBuffer';
import { writeFragment } from '../capture/mp4/fragmentWriter';

const DECODE_TIMEOUT_MS = 6000;

/** Decodes the GOP in progress, and returns its last frame as a JPEG. */
export async function decodeLatestFrame(frames: FrameBuffer): Promise<Buffer> {
  const gop = frames.getLatestFrames(0);
  const [keyframe] = gop;
  if (!keyframe) {
    throw new Error('The frame buffer is empty.');
  }

  const args = [
    ...['-f', 'mp4', '-i', 'pipe:0', '-an'],
    ...['-vf', `select='eq(n,${gop.length - 1})'`, '-fps_mode', 'passthrough'],
    ...['-frames:v', '1', '-q:v', '3', '-f', 'mjpeg', 'pipe:1'],
  ];
  const ffmpeg = startFfmpeg(
    'ffmpeg',
    args,
    AbortSignal.timeout(DECODE_TIMEOUT_MS),
  );
  ffmpeg.stdin.write(keyframe.format.initSegment);
  ffmpeg.stdin.end(writeFragment(gop, 1, keyframe.video.decodeTime));
  return readOutput(ffmpeg);
}
