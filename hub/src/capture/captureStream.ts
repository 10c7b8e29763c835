import type { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import {
  getCaptureArguments,
  probeTracks,
  type VideoCodec,
} from './captureArguments';
import { startFfmpeg } from './ffmpegProcess';
import { createFrameAssembler } from './frameAssembler';
import type { FrameBuffer } from './frameBuffer';
import type { StreamFormat } from './mp4/types';
import {
  superviseStream,
  type StreamAttempt,
  type SupervisorOptions,
} from './streamSupervisor';
import { Timeline } from './timeline';

interface CaptureOptions extends SupervisorOptions {
  url: string;
  frames: FrameBuffer;
  /** Video in any other codec is transcoded to H.264 at a low bitrate. */
  copiedCodecs?: VideoCodec[];
}

/** Feeds `frames` from an RTSP stream until `signal` aborts. */
export function captureStream({
  url,
  frames,
  copiedCodecs = ['h264', 'hevc'],
  ...supervisorOptions
}: CaptureOptions): Promise<void> {
  let timeline: Timeline | null = null;
  let skipsAudio = false;

  // Clips and live playlists continue across a reconnect while the format is unchanged.
  function getTimeline(format: StreamFormat): Timeline {
    if (!timeline?.format.initSegment.equals(format.initSegment)) {
      timeline = new Timeline(format);
    }
    return timeline;
  }

  async function connect({
    signal,
    reportProgress,
  }: StreamAttempt): Promise<void> {
    const tracks = await probeTracks(url, signal).catch((error: unknown) => {
      // The camera is down, so its audio track did not cause the previous failure.
      skipsAudio = false;
      throw error;
    });
    const audio = skipsAudio ? undefined : tracks.audio;
    // If this attempt delivers no video, the next one rules the audio track out as the cause.
    skipsAudio = audio !== undefined;

    const assembler = createFrameAssembler({
      expectsAudio: audio !== undefined,
      getTimeline,
      onFrame(frame) {
        skipsAudio = false;
        frames.push(frame);
        reportProgress();
      },
    });
    const args = getCaptureArguments(url, { ...tracks, audio }, copiedCodecs);
    const ffmpeg = startFfmpeg('ffmpeg', args, signal);
    try {
      await Promise.all([
        consumeChunks(ffmpeg.stdout, assembler.pushVideoChunk),
        consumeChunks(ffmpeg.secondOutput, assembler.pushAudioChunk),
        ffmpeg.exited,
      ]);
    } finally {
      frames.clear();
    }
  }

  return superviseStream(connect, supervisorOptions);
}

/** Rejects when `onChunk` throws. */
function consumeChunks(
  stream: Readable,
  onChunk: (chunk: Buffer) => void,
): Promise<void> {
  stream.on('data', (chunk: Buffer) => {
    try {
      onChunk(chunk);
    } catch (error) {
      stream.destroy(error as Error);
    }
  });
  return finished(stream, { writable: false });
}
