import type {
  Frame,
  Sample,
  StreamFormat,
} from '../../hub/src/capture/mp4/types';

/** Ticks of one frame at 15 fps. */
export const FRAME_DURATION = 6000;

export const STREAM_FORMAT: StreamFormat = {
  initSegment: Buffer.from('\0\0\0\x08moov'),
  videoCodec: 'avc1.640028',
  width: 1920,
  height: 1080,
  audio: { codec: 'mp4a.40.2', sampleRate: 32_000, channelCount: 1 },
};

export function buildSample(overrides?: Partial<Sample>): Sample {
  return {
    data: Buffer.from('sample'),
    decodeTime: 0,
    duration: FRAME_DURATION,
    compositionOffset: 0,
    isKeyframe: true,
    ...overrides,
  };
}

export function buildFramesWithDurations(
  durations: number[],
  gopFrameCount = 30,
): Frame[] {
  let endTime = 0;
  return durations.map((duration, index) => {
    const video = buildSample({
      decodeTime: endTime,
      duration,
      isKeyframe: index % gopFrameCount === 0,
    });
    endTime += duration;
    return { format: STREAM_FORMAT, video, audio: [] };
  });
}

/** 15 fps, by default with a 2 s GOP. */
export function buildFrames(durationSec: number, gopFrameCount?: number) {
  return buildFramesWithDurations(
    Array(Math.round(durationSec * 15)).fill(FRAME_DURATION),
    gopFrameCount,
  );
}
