import { createStreamFormat } from './mp4/streamFormat';
import { createTrackReader } from './mp4/trackReader';
import type { Frame, Sample, StreamFormat } from './mp4/types';
import type { Timeline } from './timeline';

const AUDIO_HEADER_TIMEOUT_MS = 1000;

interface FrameAssemblerOptions {
  expectsAudio: boolean;
  getTimeline(format: StreamFormat): Timeline;
  onFrame(frame: Frame): void;
}

interface FrameAssembler {
  pushVideoChunk(chunk: Buffer): void;
  pushAudioChunk(chunk: Buffer): void;
}

/** Joins the video and audio outputs of one FFmpeg process into frames. */
export function createFrameAssembler({
  expectsAudio,
  getTimeline,
  onFrame,
}: FrameAssemblerOptions): FrameAssembler {
  const pendingVideo: Sample[] = [];
  let videoMoov: Buffer | null = null;
  let audioMoov: Buffer | null = null;
  let audioDeadlineMs = 0;
  let timeline: Timeline | null = null;

  function startTimeline(nowMs: number): Timeline | null {
    const [first, second] = pendingVideo;
    const awaitsAudio = expectsAudio && !audioMoov && nowMs < audioDeadlineMs;
    if (!videoMoov || !first || !second || awaitsAudio) {
      return null;
    }
    // FFmpeg's RTSP demuxer gives the first frame no timestamp.
    first.duration = second.duration;
    return getTimeline(createStreamFormat(videoMoov, audioMoov));
  }

  function flushVideo(): void {
    const nowMs = performance.now();
    timeline ??= startTimeline(nowMs);
    if (timeline) {
      for (const sample of pendingVideo.splice(0)) {
        onFrame(timeline.addVideo(sample, nowMs));
      }
    }
  }

  return {
    pushVideoChunk: createTrackReader({
      onMovieBox(moov) {
        videoMoov = moov;
        audioDeadlineMs = performance.now() + AUDIO_HEADER_TIMEOUT_MS;
      },
      onSample(sample) {
        pendingVideo.push(sample);
        flushVideo();
      },
    }),
    pushAudioChunk: createTrackReader({
      onMovieBox(moov) {
        audioMoov = moov;
      },
      onSample: sample => timeline?.addAudio(sample),
    }),
  };
}
