import type { Frame } from './frame';

/** A longer backlog of frames is rare, and its buffers are left to the garbage collector. */
const MAX_FREE_BUFFER_COUNT = 3;

/** Reuses the buffers of one stream's frames. A new buffer for each would cause frequent full garbage collections. */
export class FramePool {
  private readonly freeBuffers: Uint8Array[] = [];

  /** `byteCount` is the same in every call. The buffer's content is undefined. */
  acquireBuffer(byteCount: number): Uint8Array {
    return this.freeBuffers.pop() ?? Buffer.allocUnsafe(byteCount);
  }

  /** The caller must not read `frame.data` afterwards. */
  releaseFrame(frame: Frame): void {
    if (this.freeBuffers.length < MAX_FREE_BUFFER_COUNT) {
      this.freeBuffers.push(frame.data);
    }
  }
}
