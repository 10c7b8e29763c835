import { EventEmitter } from 'node:events';
import { VIDEO_TIMESCALE, type Frame } from './mp4/types';

/** A live playlist starts with six complete segments and the one in progress. */
const MIN_GOP_COUNT = 7;
const MIN_DURATION_SEC = 8;
const MAX_BYTES = 48 * 1024 * 1024;

export function getDurationSec(frames: Frame[]): number {
  const ticks = frames.reduce((total, { video }) => total + video.duration, 0);
  return ticks / VIDEO_TIMESCALE;
}

export function countVideoBytes(frames: Frame[]): number {
  return frames.reduce((total, { video }) => total + video.data.length, 0);
}

/** The latest groups of pictures (GOPs) of one stream, shared by clips and live video. */
export class FrameBuffer extends EventEmitter<{ frame: [Frame] }> {
  private gops: Frame[][] = [];
  private byteCount = 0;

  push(frame: Frame): void {
    if (frame.video.isKeyframe) {
      this.gops.push([]);
      while (this.hasSurplusGop()) {
        this.dropOldestGop();
      }
    }
    const gop = this.gops.at(-1);
    if (gop) {
      gop.push(frame);
      this.byteCount += frame.video.data.length;
    }
    while (this.byteCount > MAX_BYTES) {
      this.dropOldestGop();
    }
    this.emit('frame', frame);
  }

  /** The shortest run that starts on a keyframe and covers `durationSec`, or else every frame. */
  getLatestFrames(durationSec = Infinity): Frame[] {
    let coveredSec = 0;
    const startIndex = this.gops.findLastIndex(gop => {
      coveredSec += getDurationSec(gop);
      return coveredSec >= durationSec;
    });
    return this.gops.slice(Math.max(startIndex, 0)).flat();
  }

  clear(): void {
    this.gops = [];
    this.byteCount = 0;
  }

  private hasSurplusGop(): boolean {
    return (
      this.gops.length > MIN_GOP_COUNT &&
      getDurationSec(this.gops.slice(1).flat()) >= MIN_DURATION_SEC
    );
  }

  private dropOldestGop(): void {
    this.byteCount -= countVideoBytes(this.gops.shift() ?? []);
  }
}
