import {
  addMilliseconds,
  HOLD_BACK_PART_COUNT,
  LIVE_SEGMENT_COUNT,
  SECOND_MS,
  type StreamDescription,
} from '@lintel/domain';
import { stringify, types } from 'hls-parser';
import type { LiveSegment, SegmentIndex } from './segmentIndex';

const HLS_VERSION = 9;
const PART_WINDOW_TARGET_DURATIONS = 3;
/** Keeps PART-HOLD-BACK at or above three parts after a player's floating-point arithmetic. */
const HOLD_BACK_MARGIN_SEC = 0.001;

const INIT_SEGMENT = new types.MediaInitializationSection({ uri: 'init.mp4' });

function roundDuration(durationSec: number): number {
  return Number(durationSec.toFixed(5));
}

export function buildMultivariantPlaylist({
  streamId,
  codecs,
  width,
  height,
  peakBitsPerSec,
}: StreamDescription): string {
  const variant = new types.Variant({
    uri: `${streamId}/media.m3u8`,
    bandwidth: peakBitsPerSec,
    codecs,
    resolution: { width, height },
  });
  return stringify(
    new types.MasterPlaylist({
      version: HLS_VERSION,
      independentSegments: true,
      variants: [variant],
    }),
  );
}

function buildSegment(
  segment: LiveSegment,
  listsParts: boolean,
): types.Segment {
  return new types.Segment({
    uri: `segment-${segment.number}.mp4`,
    duration: roundDuration(segment.durationSec),
    programDateTime: segment.startedAt,
    map: INIT_SEGMENT,
    gap: segment.parts.length === 0,
    parts: (listsParts ? segment.parts : []).map(
      part =>
        new types.PartialSegment({
          hint: false,
          uri: `part-${part.id}.mp4`,
          duration: roundDuration(part.durationSec),
          independent: part.isIndependent,
        }),
    ),
  });
}

/** Six complete segments and the one in progress. Gaps pad a stream that has just started. */
function listPlaylistSegments({
  segments,
  targetDurationSec,
}: SegmentIndex): LiveSegment[] {
  const window = segments.slice(-LIVE_SEGMENT_COUNT - 1);
  while (window[0] && window.length <= LIVE_SEGMENT_COUNT) {
    window.unshift({
      number: window[0].number - 1,
      startedAt: addMilliseconds(
        window[0].startedAt,
        -targetDurationSec * SECOND_MS,
      ),
      durationSec: targetDurationSec,
      parts: [],
    });
  }
  return window;
}

function buildMediaPlaylist(
  index: SegmentIndex,
  segments: types.Segment[],
  lowLatencyTags: Partial<types.MediaPlaylist> = {},
): string {
  return stringify(
    new types.MediaPlaylist({
      version: HLS_VERSION,
      targetDuration: index.targetDurationSec,
      mediaSequenceBase: listPlaylistSegments(index)[0]?.number,
      segments,
      ...lowLatencyTags,
    }),
  );
}

export function buildPlainPlaylist(index: SegmentIndex): string {
  const segments = listPlaylistSegments(index).slice(0, -1);
  return buildMediaPlaylist(
    index,
    segments.map(segment => buildSegment(segment, false)),
  );
}

export function buildLowLatencyPlaylist(
  index: SegmentIndex,
  partTargetSec: number,
): string {
  const partWindowSec = PART_WINDOW_TARGET_DURATIONS * index.targetDurationSec;
  const segments: types.Segment[] = [];
  let ageSec = 0;
  for (const segment of listPlaylistSegments(index).reverse()) {
    segments.unshift(buildSegment(segment, ageSec < partWindowSec));
    ageSec += segment.durationSec;
  }
  segments.at(-1)?.parts.push(
    new types.PartialSegment({
      hint: true,
      uri: `part-${index.lastPartId + 1}.mp4`,
    }),
  );

  return buildMediaPlaylist(index, segments, {
    partTargetDuration: roundDuration(partTargetSec),
    lowLatencyCompatibility: {
      canBlockReload: true,
      partHoldBack: roundDuration(
        HOLD_BACK_PART_COUNT * partTargetSec + HOLD_BACK_MARGIN_SEC,
      ),
    } as types.MediaPlaylist['lowLatencyCompatibility'],
  });
}
