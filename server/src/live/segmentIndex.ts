import {
  MAX_RETAINED_PART_COUNT,
  RETAINED_SEGMENT_COUNT,
  SECOND_MS,
  type LivePart,
} from '@lintel/domain';

/** Declared when no GOP has completed yet; it covers the defaults of common cameras. */
const ASSUMED_TARGET_DURATION_SEC = 4;

export interface LiveSegment {
  number: number;
  startedAt: Date;
  durationSec: number;
  parts: LivePart[];
}

/** The segments of one live stream. The last one is still in progress. */
export class SegmentIndex {
  readonly segments: LiveSegment[] = [];
  targetDurationSec = 1;
  lastPartId = 0;
  private endTimeMs: number;

  /** `history` ends at `now`. */
  constructor(history: LivePart[], now: Date) {
    const historySec = history.reduce(
      (total, part) => total + part.durationSec,
      0,
    );
    this.endTimeMs = now.getTime() - historySec * SECOND_MS;
    history.forEach(part => this.addPart(part));
    if (this.segments.length === 1) {
      this.targetDurationSec = Math.max(
        this.targetDurationSec,
        ASSUMED_TARGET_DURATION_SEC,
      );
    }
  }

  get firstPartId(): number {
    return this.segments[0]?.parts[0]?.id ?? 0;
  }

  /** Throws when `part` does not follow the previous one, or exceeds the part limit. */
  addPart(part: LivePart): void {
    const segment = this.selectSegment(part);
    segment.parts.push(part);
    segment.durationSec += part.durationSec;
    this.endTimeMs += part.durationSec * SECOND_MS;
    this.lastPartId = part.id;
    this.targetDurationSec = Math.max(
      this.targetDurationSec,
      Math.round(segment.durationSec),
    );
    if (this.segments.length > RETAINED_SEGMENT_COUNT + 1) {
      this.segments.shift();
    }
  }

  listCompleteSegments(): LiveSegment[] {
    return this.segments.slice(0, -1);
  }

  /** Whether a blocking playlist reload can be answered. Without `partIndex` the segment must be complete. */
  hasReached(segmentNumber: number, partIndex = Infinity): boolean {
    const current = this.segments.at(-1);
    return (
      current !== undefined &&
      (current.number > segmentNumber ||
        (current.number === segmentNumber && current.parts.length > partIndex))
    );
  }

  private selectSegment(part: LivePart): LiveSegment {
    const current = this.segments.at(-1);
    if (current) {
      const isConsecutive =
        part.id === this.lastPartId + 1 &&
        [current.number, current.number + 1].includes(part.segmentNumber);
      if (
        !isConsecutive ||
        part.id - this.firstPartId > MAX_RETAINED_PART_COUNT
      ) {
        throw new Error(
          `Part ${part.id} of segment ${part.segmentNumber} cannot follow part ${this.lastPartId}.`,
        );
      }
      if (current.number === part.segmentNumber) {
        return current;
      }
    }
    const segment = {
      number: part.segmentNumber,
      startedAt: new Date(this.endTimeMs),
      durationSec: 0,
      parts: [],
    };
    this.segments.push(segment);
    return segment;
  }
}
