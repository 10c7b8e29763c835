import {
  MAX_RETAINED_PART_COUNT,
  RETAINED_SEGMENT_COUNT,
  SECOND_MS,
  type LivePart,
} from '@lintel/domain';

export interface LiveSegment {
  number: number;
  startedAt: Date;
  durationSec: number;
  parts: LivePart[];
}

/** The segments of one live stream, without their bytes. */
export class SegmentIndex {
  completeSegments: LiveSegment[] = [];
  currentSegment: LiveSegment;
  targetDurationSec = 1;
  lastPartId: number;
  private endTimeMs: number;

  /** `history` ends at `now`. */
  constructor(history: LivePart[], now: Date) {
    const historySec = history.reduce(
      (total, part) => total + part.durationSec,
      0,
    );
    this.endTimeMs = now.getTime() - historySec * SECOND_MS;
    this.lastPartId = (history[0]?.id ?? 0) - 1;
    this.currentSegment = this.createSegment(history[0]?.segmentNumber ?? 0);
    history.forEach(part => this.addPart(part));
  }

  get firstPartId(): number {
    return (
      (this.completeSegments[0] ?? this.currentSegment).parts[0]?.id ??
      this.lastPartId
    );
  }

  /** Throws when `part` does not follow the previous one, or exceeds the part limit. */
  addPart(part: LivePart): void {
    if (part.segmentNumber === this.currentSegment.number + 1) {
      this.completeSegment();
    }
    if (
      part.id !== this.lastPartId + 1 ||
      part.id > this.firstPartId + MAX_RETAINED_PART_COUNT ||
      part.segmentNumber !== this.currentSegment.number
    ) {
      throw new Error(
        `Part ${part.id} of segment ${part.segmentNumber} cannot follow part ${this.lastPartId}.`,
      );
    }

    this.currentSegment.parts.push(part);
    this.currentSegment.durationSec += part.durationSec;
    this.endTimeMs += part.durationSec * SECOND_MS;
    this.lastPartId = part.id;
    this.targetDurationSec = Math.max(
      this.targetDurationSec,
      Math.round(this.currentSegment.durationSec),
    );
    if (part.endsSegment) {
      this.completeSegment();
    }
  }

  /** Whether a blocking playlist reload can be answered. Without `partIndex` the segment must be complete. */
  hasReached(segmentNumber: number, partIndex = Infinity): boolean {
    const { number, parts } = this.currentSegment;
    return (
      number > segmentNumber ||
      (number === segmentNumber && parts.length > partIndex)
    );
  }

  private completeSegment(): void {
    this.completeSegments = [
      ...this.completeSegments,
      this.currentSegment,
    ].slice(-RETAINED_SEGMENT_COUNT);
    this.currentSegment = this.createSegment(this.currentSegment.number + 1);
  }

  private createSegment(number: number): LiveSegment {
    return {
      number,
      startedAt: new Date(this.endTimeMs),
      durationSec: 0,
      parts: [],
    };
  }
}
