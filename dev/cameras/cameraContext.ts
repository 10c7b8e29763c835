import type { EventEmitter } from 'node:events';
import type { CameraModel } from './cameraModels';
import type { ClipPlayer } from './video/clipPlayer';

/** Tests and the simulator page read these values, and may assign the first five. */
export interface CameraState {
  batteryPct: number;
  /** The camera's clock minus the real time. */
  clockOffsetMs: number;
  /** While true, connections stay open and carry no media. */
  stalled: boolean;
  /** The encoding that the SDP announces. The media is always H.264. */
  videoEncoding: string;
  onvifAuthentication: 'wsSecurity' | 'httpDigest';
  pluggedIn: boolean;
  sirenOn: boolean;
  lightOn: boolean;
  eventSubscriptionCount: number;
  subscriptionRenewalCount: number;
  talkChannelCount: number;
  /** 16-bit PCM at 8 kHz from the latest talk channel. */
  talkSamples: number[];
}

/** What the protocol servers of one simulated camera share. */
export interface CameraContext {
  model: CameraModel;
  username: string;
  password: string;
  state: CameraState;
  player: ClipPlayer;
  events: EventEmitter<{ ring: []; forgetSubscriptions: [] }>;
}

export function getCameraTime({ state }: CameraContext): Date {
  return new Date(Date.now() + state.clockOffsetMs);
}
