import { EventEmitter } from 'node:events';
import { AUDIO_SAMPLE_RATE_HZ, synthesizeChime } from './audio';
import type { Clip, EncodedFrame } from './clips';
import { FRAME_RATE } from './encoder';
import { isKeyframe } from './h264';

export interface MediaFrame {
  index: number;
  video: EncodedFrame;
  audio: Uint8Array;
  audioStartSample: number;
}

interface Playback {
  clip: Clip;
  position: number;
  onEnd?(): void;
}

function getAudioSampleIndex(frameIndex: number): number {
  return Math.round((frameIndex * AUDIO_SAMPLE_RATE_HZ) / FRAME_RATE);
}

/** Emits frames in real time: queued clips in order, and otherwise the idle clip in a loop. */
export class ClipPlayer extends EventEmitter<{ frame: [MediaFrame] }> {
  private readonly startedAtMs = performance.now();
  private readonly queue: Playback[] = [];
  private playback: Playback;
  private frameIndex = 0;
  private chimeStartSample = -Infinity;
  private timer?: NodeJS.Timeout;

  constructor(public idleClip: Clip) {
    super();
    this.playback = { clip: idleClip, position: 0 };
    this.scheduleFrame();
  }

  /** Resolves after the clip's last frame. `idleClip` loops once the queue is empty. */
  playClip(clip: Clip, idleClip = this.idleClip): Promise<void> {
    this.idleClip = idleClip;
    return new Promise(onEnd => this.queue.push({ clip, position: 0, onEnd }));
  }

  playChime(): void {
    this.chimeStartSample = getAudioSampleIndex(this.frameIndex);
  }

  close(): void {
    clearTimeout(this.timer);
    [this.playback, ...this.queue].forEach(playback => playback.onEnd?.());
  }

  private scheduleFrame(): void {
    const dueAtMs = this.startedAtMs + (this.frameIndex * 1000) / FRAME_RATE;
    const delayMs = Math.max(0, dueAtMs - performance.now());
    this.timer = setTimeout(() => this.emitFrame(), delayMs);
  }

  private emitFrame(): void {
    const index = this.frameIndex++;
    const audioStartSample = getAudioSampleIndex(index);
    const audio = synthesizeChime(
      audioStartSample - this.chimeStartSample,
      getAudioSampleIndex(index + 1) - audioStartSample,
    );
    const video = this.takeVideoFrame();
    this.emit('frame', { index, video, audio, audioStartSample });
    this.scheduleFrame();
  }

  private takeVideoFrame(): EncodedFrame {
    const { clip, position, onEnd } = this.playback;
    const frame = clip[position];
    const isIdle = !onEnd;
    const hasWaitingClip = isIdle && this.queue.length > 0;
    if (!frame || (hasWaitingClip && isKeyframe(frame.main))) {
      onEnd?.();
      this.playback = this.queue.shift() ?? {
        clip: this.idleClip,
        position: 0,
      };
    }
    return this.playback.clip[this.playback.position++]!;
  }
}
