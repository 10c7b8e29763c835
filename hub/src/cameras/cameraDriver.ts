import type { Capabilities } from '@lintel/domain';

export interface CameraListener {
  onRing(): void;
  onBatteryLevel(batteryPct: number): void;
}

export interface CameraSubscription {
  close(): Promise<void>;
}

export interface TalkChannel {
  /** Sends mono 16-bit PCM at TALK_SAMPLE_RATE_HZ, in blocks of any length. */
  writeSamples(samples: Int16Array): void;
  /** Resolves when either side has ended the channel. */
  closed: Promise<void>;
  close(): Promise<void>;
}

/** Controls reject with a CameraError unless the camera confirms them. */
export interface CameraDriver {
  /** RTSP URLs for FFmpeg. They contain the password. */
  mainStreamUrl: string;
  subStreamUrl: string | null;
  capabilities: Capabilities;
  /** Reconnects by itself until it is closed. */
  subscribeToEvents(listener: CameraListener): CameraSubscription;
  setSiren(on: boolean): Promise<void>;
  setLight(on: boolean): Promise<void>;
  openTalkChannel(): Promise<TalkChannel>;
}
