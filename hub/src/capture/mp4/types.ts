export const VIDEO_TIMESCALE = 90_000;
export const VIDEO_TRACK_ID = 1;
export const AUDIO_TRACK_ID = 2;

/** Times are in ticks of the track's timescale. */
export interface Sample {
  data: Buffer;
  decodeTime: number;
  duration: number;
  compositionOffset: number;
  isKeyframe: boolean;
}

export interface AudioFormat {
  /** RFC 6381 codec string. */
  codec: string;
  /** Also the audio track's timescale. */
  sampleRate: number;
  channelCount: number;
}

export interface StreamFormat {
  initSegment: Buffer;
  /** RFC 6381 codec string. */
  videoCodec: string;
  width: number;
  height: number;
  audio: AudioFormat | null;
}

/** A video sample and the audio samples that arrived since the previous one. */
export interface Frame {
  /** Frames that share this object share one gapless timeline. */
  format: StreamFormat;
  video: Sample;
  audio: Sample[];
}
