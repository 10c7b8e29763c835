import {
  VIDEO_TIMESCALE,
  type Frame,
  type Sample,
  type StreamFormat,
} from './mp4/types';

const TICKS_PER_MS = VIDEO_TIMESCALE / 1000;
/** FFmpeg gives each frame one tick after the source's clock has jumped back. */
const MIN_FRAME_DURATION = 2;
const MAX_FRAME_DURATION = 5 * VIDEO_TIMESCALE;

const AAC_FRAME_DURATION = 1024;
const SILENT_MONO_FRAME = Buffer.from('01182007', 'hex');
const SILENT_STEREO_FRAME = Buffer.from('211004608c1c', 'hex');

const AUDIO_SYNC_TOLERANCE_SEC = 0.1;
const MAX_AUDIO_LEAD_SEC = 0.5;
const MAX_AUDIO_LAG_SEC = 0.2;
const AUDIO_TIMEOUT_SEC = 0.5;

/**
 * Moves a camera's samples onto a gapless timeline. It replaces the durations that a
 * timestamp jump corrupts, and pads missing audio with silence, because a player stalls
 * as soon as either of its tracks runs out.
 */
export class Timeline {
  private videoEndTime = 0;
  private audioEndTime = 0;
  private sourceOffsetSec = 0;
  private lastArrivalMs: number | null = null;
  private isAudioMissing = false;
  private pendingAudio: Sample[] = [];
  private readonly sampleRate: number;

  constructor(readonly format: StreamFormat) {
    this.sampleRate = format.audio?.sampleRate ?? 0;
  }

  addVideo(sample: Sample, arrivalMs: number): Frame {
    const video = {
      ...sample,
      decodeTime: this.videoEndTime,
      duration: this.getPlausibleDuration(sample, arrivalMs),
    };
    this.sourceOffsetSec =
      (video.decodeTime - sample.decodeTime) / VIDEO_TIMESCALE;
    this.videoEndTime += video.duration;
    this.lastArrivalMs = arrivalMs;

    if (this.format.audio) {
      const videoEndSec = this.videoEndTime / VIDEO_TIMESCALE;
      this.isAudioMissing ||=
        videoEndSec - this.getAudioEndSec() > AUDIO_TIMEOUT_SEC;
      if (this.isAudioMissing) {
        this.padAudioUntil(videoEndSec);
      }
    }
    return { format: this.format, video, audio: this.pendingAudio.splice(0) };
  }

  addAudio(sample: Sample): void {
    if (!this.format.audio) {
      return;
    }
    const videoEndSec = this.videoEndTime / VIDEO_TIMESCALE;
    const declaredSec =
      sample.decodeTime / this.sampleRate + this.sourceOffsetSec;
    const startSec = Math.min(
      Math.max(declaredSec, videoEndSec - MAX_AUDIO_LAG_SEC),
      videoEndSec + MAX_AUDIO_LEAD_SEC,
    );

    this.isAudioMissing = false;
    if (this.getAudioEndSec() < startSec - AUDIO_SYNC_TOLERANCE_SEC) {
      this.padAudioUntil(startSec);
    }
    if (this.getAudioEndSec() <= startSec + AUDIO_SYNC_TOLERANCE_SEC) {
      this.appendAudio(sample.data);
    }
  }

  private getPlausibleDuration(
    { duration }: Sample,
    arrivalMs: number,
  ): number {
    if (duration >= MIN_FRAME_DURATION && duration <= MAX_FRAME_DURATION) {
      return duration;
    }
    const intervalMs = arrivalMs - (this.lastArrivalMs ?? arrivalMs);
    return Math.min(
      Math.max(Math.round(intervalMs * TICKS_PER_MS), TICKS_PER_MS),
      MAX_FRAME_DURATION,
    );
  }

  private getAudioEndSec(): number {
    return this.audioEndTime / this.sampleRate;
  }

  private padAudioUntil(endSec: number): void {
    const isMono = this.format.audio?.channelCount === 1;
    while (this.getAudioEndSec() < endSec) {
      this.appendAudio(isMono ? SILENT_MONO_FRAME : SILENT_STEREO_FRAME);
    }
  }

  private appendAudio(data: Buffer): void {
    this.pendingAudio.push({
      data,
      decodeTime: this.audioEndTime,
      duration: AAC_FRAME_DURATION,
      compositionOffset: 0,
      isKeyframe: true,
    });
    this.audioEndTime += AAC_FRAME_DURATION;
  }
}
