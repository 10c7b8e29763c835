import {
  HOLD_BACK_PART_COUNT,
  LIVE_SEGMENT_COUNT,
  type LivePart,
  type StreamDescription,
} from '@lintel/domain';
import type { LiveSegment, SegmentIndex } from './segmentIndex';

const HEADER = ['#EXTM3U', '#EXT-X-VERSION:9'];
/** With the segment in progress, parts cover at most three target durations. */
const COMPLETE_SEGMENTS_WITH_PARTS = 2;
/** Keeps PART-HOLD-BACK at or above three parts after a player's floating-point arithmetic. */
const HOLD_BACK_MARGIN_SEC = 0.001;

function formatDuration(durationSec: number): string {
  return durationSec.toFixed(5);
}

function joinLines(lines: string[]): string {
  return `${lines.join('\n')}\n`;
}

export function buildMultivariantPlaylist({
  streamId,
  codecs,
  width,
  height,
  peakBitsPerSec,
}: StreamDescription): string {
  return joinLines([
    ...HEADER,
    '#EXT-X-INDEPENDENT-SEGMENTS',
    `#EXT-X-STREAM-INF:BANDWIDTH=${peakBitsPerSec},CODECS="${codecs}",RESOLUTION=${width}x${height}`,
    `${streamId}/media.m3u8`,
  ]);
}

function formatPart({ id, durationSec, isIndependent }: LivePart): string {
  const tag = `#EXT-X-PART:DURATION=${formatDuration(durationSec)},URI="part-${id}.mp4"`;
  return isIndependent ? `${tag},INDEPENDENT=YES` : tag;
}

function formatSegmentStart(
  segment: LiveSegment,
  listsParts: boolean,
): string[] {
  return [
    `#EXT-X-PROGRAM-DATE-TIME:${segment.startedAt.toISOString()}`,
    ...(listsParts ? segment.parts.map(formatPart) : []),
  ];
}

function formatSegmentEnd(number: number, durationSec: number): string[] {
  return [`#EXTINF:${formatDuration(durationSec)},`, `segment-${number}.mp4`];
}

/** Always six segments: gaps pad a stream that has just started. */
function formatCompleteSegments(
  index: SegmentIndex,
  segmentsWithParts: number,
): string[] {
  const segments = index.completeSegments.slice(-LIVE_SEGMENT_COUNT);
  const firstNumber = index.currentSegment.number - LIVE_SEGMENT_COUNT;
  const gaps = Array.from(
    { length: LIVE_SEGMENT_COUNT - segments.length },
    (_value, offset) => [
      '#EXT-X-GAP',
      ...formatSegmentEnd(firstNumber + offset, index.targetDurationSec),
    ],
  );
  return [
    `#EXT-X-MEDIA-SEQUENCE:${firstNumber}`,
    '#EXT-X-MAP:URI="init.mp4"',
    ...gaps.flat(),
    ...segments.flatMap((segment, offset) => [
      ...formatSegmentStart(
        segment,
        offset >= segments.length - segmentsWithParts,
      ),
      ...formatSegmentEnd(segment.number, segment.durationSec),
    ]),
  ];
}

export function buildPlainPlaylist(index: SegmentIndex): string {
  return joinLines([
    ...HEADER,
    `#EXT-X-TARGETDURATION:${index.targetDurationSec}`,
    ...formatCompleteSegments(index, 0),
  ]);
}

export function buildLowLatencyPlaylist(
  index: SegmentIndex,
  partTargetSec: number,
): string {
  const holdBackSec =
    HOLD_BACK_PART_COUNT * partTargetSec + HOLD_BACK_MARGIN_SEC;
  return joinLines([
    ...HEADER,
    `#EXT-X-TARGETDURATION:${index.targetDurationSec}`,
    `#EXT-X-SERVER-CONTROL:CAN-BLOCK-RELOAD=YES,PART-HOLD-BACK=${formatDuration(holdBackSec)}`,
    `#EXT-X-PART-INF:PART-TARGET=${formatDuration(partTargetSec)}`,
    ...formatCompleteSegments(index, COMPLETE_SEGMENTS_WITH_PARTS),
    ...formatSegmentStart(index.currentSegment, true),
    `#EXT-X-PRELOAD-HINT:TYPE=PART,URI="part-${index.lastPartId + 1}.mp4"`,
  ]);
}
