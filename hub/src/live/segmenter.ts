import {
  LIVE_SEGMENT_COUNT,
  RETAINED_SEGMENT_COUNT,
  MAX_RETAINED_PART_COUNT,
  type LivePart,
} from '@lintel/domain';
import { writeFragment } from '../capture/mp4/fragmentWriter';
import { VIDEO_TIMESCALE, type Frame } from '../capture/mp4/types';

const PREFERRED_PART_DURATION = 0.2 * VIDEO_TIMESCALE;
const MIN_SEGMENT_DURATION = 0.9 * VIDEO_TIMESCALE;
const MIN_PART_DURATION = VIDEO_TIMESCALE / 1000;
const MAX_DRIFT = 2 * VIDEO_TIMESCALE;
const FRAME_RATE_SAMPLE_COUNT = 15;

export interface BufferedPart {
  index: LivePart;
  frames: Frame[];
}

function getMedianFrameDuration(frames: Frame[]): number {
  const durations = frames
    .slice(-FRAME_RATE_SAMPLE_COUNT)
    .map(({ video }) => video.duration)
    .sort((a, b) => a - b);
  return durations[Math.floor(durations.length / 2)] ?? PREFERRED_PART_DURATION;
}

function startsNewSegment({ video }: Frame, segmentStartTime: number): boolean {
  return (
    video.isKeyframe &&
    video.decodeTime - segmentStartTime >= MIN_SEGMENT_DURATION
  );
}

/**
 * Cuts frames into HLS parts and segments. Apple's players need every part but a segment's
 * last to match the part target, while cameras have uneven frame times. Parts are therefore
 * declared on a fixed grid, and each ends at the frame boundary nearest to its grid line.
 */
export class Segmenter {
  parts: BufferedPart[] = [];
  readonly partTargetSec: number;
  private readonly frameDuration: number;
  private readonly partDuration: number;
  private readonly originTime: number;
  private pendingFrames: Frame[] = [];
  private declaredEndTime: number;
  private segmentStartTime: number;
  /** Leaves room for the gap segments that pad the playlist of a stream without history. */
  private segmentNumber = LIVE_SEGMENT_COUNT;
  private nextPartId = 1;

  /** `history` starts on a keyframe. */
  constructor(history: Frame[]) {
    this.frameDuration = getMedianFrameDuration(history);
    this.partDuration =
      this.frameDuration *
      Math.max(Math.round(PREFERRED_PART_DURATION / this.frameDuration), 1);
    this.partTargetSec = this.partDuration / VIDEO_TIMESCALE;
    this.originTime = history[0]?.video.decodeTime ?? 0;
    this.declaredEndTime = this.originTime;
    this.segmentStartTime = this.originTime;
    history.forEach(frame => this.addFrame(frame));
  }

  hasCompleteSegment(): boolean {
    return this.parts.some(
      ({ index }) =>
        index.endsSegment || index.segmentNumber > LIVE_SEGMENT_COUNT,
    );
  }

  /** False once the frame rate is too low for the part target, or keyframes have stopped. */
  canAccept({ video }: Frame): boolean {
    return (
      video.decodeTime - this.declaredEndTime < MAX_DRIFT &&
      this.parts.length < MAX_RETAINED_PART_COUNT
    );
  }

  /** Returns the parts that `frame` completes. */
  addFrame(frame: Frame): BufferedPart[] {
    const { decodeTime, duration } = frame.video;
    const completedParts: BufferedPart[] = [];

    if (startsNewSegment(frame, this.segmentStartTime)) {
      if (this.pendingFrames.length > 0) {
        const remainder = Math.max(
          decodeTime - this.declaredEndTime,
          MIN_PART_DURATION,
        );
        completedParts.push(
          this.closePart(Math.min(remainder, this.partDuration), true),
        );
      }
      this.startSegment(decodeTime);
    }

    this.pendingFrames.push(frame);
    const gridTime = this.declaredEndTime + this.partDuration;
    if (decodeTime + duration >= gridTime - this.frameDuration / 2) {
      completedParts.push(this.closePart(this.partDuration, false));
    }
    return completedParts;
  }

  writePart({ index, frames }: BufferedPart): Buffer {
    return writeFragment(frames, index.id, this.originTime);
  }

  private startSegment(startTime: number): void {
    this.segmentNumber++;
    this.segmentStartTime = startTime;
    this.parts = this.parts.filter(
      ({ index }) =>
        index.segmentNumber >= this.segmentNumber - RETAINED_SEGMENT_COUNT,
    );
  }

  private closePart(duration: number, endsSegment: boolean): BufferedPart {
    const frames = this.pendingFrames;
    const index = {
      id: this.nextPartId++,
      segmentNumber: this.segmentNumber,
      durationSec: duration / VIDEO_TIMESCALE,
      isIndependent: frames[0]?.video.isKeyframe ?? false,
      endsSegment,
    };
    this.pendingFrames = [];
    this.declaredEndTime += duration;
    this.parts.push({ index, frames });
    return { index, frames };
  }
}
