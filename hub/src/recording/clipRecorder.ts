import { CLIP_PRE_ROLL_SEC } from '@lintel/domain';
import {
  countVideoBytes,
  getDurationSec,
  type FrameBuffer,
} from '../capture/frameBuffer';
import { writeFragment } from '../capture/mp4/fragmentWriter';
import type { Frame } from '../capture/mp4/types';

/** Bounds how much video is lost when the hub is destroyed during an event. */
const CHUNK_DURATION_SEC = 1;
const CHUNK_FLUSH_BYTES = 3 * 1024 * 1024;

/**
 * Emits a fragmented MP4 in chunks, starting with the buffered pre-roll.
 * Returns a function that emits the last chunk and stops.
 */
export function recordClip(
  frames: FrameBuffer,
  onChunk: (chunk: Buffer) => void,
): () => void {
  const pendingFrames: Frame[] = [];
  let firstFrame: Frame | null = null;
  let chunkCount = 0;

  function flushChunk(): void {
    if (!firstFrame || pendingFrames.length === 0) {
      return;
    }
    const { format, video } = firstFrame;
    chunkCount++;
    const fragment = writeFragment(
      pendingFrames.splice(0),
      chunkCount,
      video.decodeTime,
    );
    onChunk(
      chunkCount === 1
        ? Buffer.concat([format.initSegment, fragment])
        : fragment,
    );
  }

  function addFrame(frame: Frame): void {
    if (frame.video.isKeyframe) {
      firstFrame ??= frame;
    }
    // One init segment describes the whole clip, so a change of format ends it.
    if (frame.format !== firstFrame?.format) {
      return;
    }
    pendingFrames.push(frame);
    if (
      getDurationSec(pendingFrames) >= CHUNK_DURATION_SEC ||
      countVideoBytes(pendingFrames) >= CHUNK_FLUSH_BYTES
    ) {
      flushChunk();
    }
  }

  frames.getLatestFrames(CLIP_PRE_ROLL_SEC).forEach(addFrame);
  frames.on('frame', addFrame);

  return () => {
    frames.off('frame', addFrame);
    flushChunk();
  };
}
