import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { parse, setOptions, type types } from 'hls-parser';
import { describe, expect, test } from 'vitest';
import { Segmenter } from '../../../hub/src/live/segmenter';
import { buildFramesWithDurations } from '../../../test/support/frames';
import {
  buildLowLatencyPlaylist,
  buildMultivariantPlaylist,
  buildPlainPlaylist,
} from './playlists';
import { SegmentIndex } from './segmentIndex';

setOptions({ strictMode: true });

/** Cameras of common frame rates and GOPs, with timestamp jitter, from a cold start onward. */
const streamArbitrary = fc
  .record({
    frameRate: fc.constantFrom(4, 10, 12.5, 15, 20, 25, 29.97, 30),
    gopSec: fc.constantFrom(0.5, 1, 1.7, 2, 4),
    durationSec: fc.integer({ min: 50, max: 400 }).map(tenths => tenths / 10),
    jitter: fc.array(fc.integer({ min: -900, max: 900 }), { minLength: 1 }),
  })
  .map(({ frameRate, gopSec, durationSec, jitter }) => {
    const durations = Array.from(
      { length: durationSec * frameRate },
      (_value, index) =>
        Math.round(90_000 / frameRate) + jitter[index % jitter.length]!,
    );
    const { parts, partTargetSec } = new Segmenter(
      buildFramesWithDurations(durations, Math.round(gopSec * frameRate)),
    );
    const index = new SegmentIndex(
      parts.map(part => part.index),
      new Date('2027-01-08T12:00:00Z'),
    );
    return {
      index,
      lowLatency: parse(
        buildLowLatencyPlaylist(index, partTargetSec),
      ) as types.MediaPlaylist,
      plainText: buildPlainPlaylist(index),
    };
  });

const streams = fc.sample(streamArbitrary, 300);

describe("the rules of Apple's players", () => {
  test('the hold-back is at least three parts', () => {
    for (const { lowLatency } of streams) {
      expect(
        lowLatency.lowLatencyCompatibility!.partHoldBack,
      ).toBeGreaterThanOrEqual(3 * lowLatency.partTargetDuration!);
    }
  });

  test("every part but a segment's last lasts 85 to 100% of the target, and none is longer", () => {
    for (const { lowLatency } of streams) {
      for (const segment of lowLatency.segments) {
        const ratios = segment.parts
          .filter(part => !part.hint)
          .map(part => part.duration! / lowLatency.partTargetDuration!);
        expect(Math.max(...ratios)).toBeLessThanOrEqual(1);
        expect(Math.min(...ratios.slice(0, -1))).toBeGreaterThanOrEqual(0.85);
      }
    }
  });

  test('six complete segments are listed', () => {
    for (const { lowLatency } of streams) {
      expect(lowLatency.segments.filter(segment => segment.uri)).toHaveLength(
        6,
      );
    }
  });

  test('every segment starts on a keyframe', () => {
    for (const { index } of streams) {
      expect(
        index.completeSegments.every(
          segment => segment.parts[0]!.isIndependent,
        ),
      ).toBe(true);
    }
  });

  test('every complete segment has a date and fits the target duration', () => {
    for (const { lowLatency } of streams) {
      for (const segment of lowLatency.segments
        .slice(0, -1)
        .filter(({ gap }) => !gap)) {
        expect(segment.programDateTime).toBeInstanceOf(Date);
        expect(Math.round(segment.duration)).toBeLessThanOrEqual(
          lowLatency.targetDuration,
        );
      }
    }
  });

  test('the playlist offers blocking reloads and ends with a preload hint', () => {
    for (const { lowLatency } of streams) {
      expect(lowLatency.lowLatencyCompatibility!.canBlockReload).toBe(true);
      expect(lowLatency.segments.at(-1)!.parts.at(-1)!.hint).toBe(true);
    }
  });

  test('URIs are relative, so they inherit the token in the path', () => {
    for (const { lowLatency } of streams) {
      const uris = lowLatency.segments.flatMap(({ uri, map, parts }) => [
        uri,
        map?.uri,
        ...parts.map(part => part.uri),
      ]);
      expect(uris.join()).not.toMatch(/[/?]/);
    }
  });

  test('the plain playlist has six segments and no low-latency tag', () => {
    for (const { plainText } of streams) {
      expect((parse(plainText) as types.MediaPlaylist).segments).toHaveLength(
        6,
      );
      expect(plainText).not.toMatch(/PART|SERVER-CONTROL/);
    }
  });

  test('the variant declares its codecs and resolution', () => {
    const description = {
      streamId: randomUUID(),
      codecs: 'hvc1.1.6.L120.90,mp4a.40.2',
      width: 1920,
      height: 1080,
      peakBitsPerSec: 4e6,
    };

    expect(buildMultivariantPlaylist(description as never)).toContain(
      'CODECS="hvc1.1.6.L120.90,mp4a.40.2",RESOLUTION=1920x1080',
    );
  });
});

test.each([
  ['skips a part', { id: 3, segmentNumber: 6 }],
  ['skips a segment', { id: 2, segmentNumber: 8 }],
])('the index rejects a hub that %s', (_name, position) => {
  const part = {
    id: 1,
    segmentNumber: 6,
    durationSec: 0.2,
    isIndependent: true,
    endsSegment: false,
  };
  const index = new SegmentIndex([part], new Date(0));

  expect(() => index.addPart({ ...part, ...position })).toThrow(
    'cannot follow',
  );
});
