import type { Frame } from './frame';
import type { FramePool } from './framePool';

/** Beyond this, the oldest frames are not analysed at all. */
const MAX_QUEUED_FRAMES = 15;

/** The frames of a live stream that await analysis. It returns their buffers to `pool`. */
export class FrameQueue {
  private readonly frames: Frame[] = [];
  private currentFrame: Frame | undefined;

  constructor(private readonly pool: FramePool) {}

  get length(): number {
    return this.frames.length;
  }

  enqueue(frame: Frame): void {
    if (this.frames.push(frame) > MAX_QUEUED_FRAMES) {
      this.pool.releaseFrame(this.frames.shift()!);
    }
  }

  /** The frame is valid until a later call returns another. */
  dequeue(): Frame | undefined {
    if (this.frames.length === 0) {
      return undefined;
    }
    if (this.currentFrame) {
      this.pool.releaseFrame(this.currentFrame);
    }
    this.currentFrame = this.frames.shift();
    return this.currentFrame;
  }
}
