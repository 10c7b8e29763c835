import type { CaughtMail } from '../mail/caughtMail';

export const CAMERA_COMMANDS = [
  'personLeft',
  'personRight',
  'package',
  'packageTaken',
  'vehicle',
  'animal',
  'ring',
  'drainBattery',
  'chargeBattery',
  'unplug',
  'replug',
] as const;
export type CameraCommand = (typeof CAMERA_COMMANDS)[number];

export interface CameraView {
  id: string;
  name: string;
  isDoorbell: boolean;
  hasStreet: boolean;
  pluggedIn: boolean;
  /** Null for a wired camera. */
  batteryPct: number | null;
  sirenOn: boolean;
  lightOn: boolean;
  isTalking: boolean;
  login: { address: string; username: string; password: string };
}

/** What the simulator page polls from `GET /api/state`. */
export interface SimulatorState {
  appUrl: string;
  consoleUrl: string;
  notices: string[];
  accounts: { role: string; email: string }[];
  /** Newest first. */
  mails: CaughtMail[];
  homes: { name: string; cameras: CameraView[] }[];
  spareHub: {
    pairingCode: string;
    qrCodeDataUrl: string;
    wifi: { ssid: string; password: string };
    cameras: CameraView[];
  };
  /** Newest first. */
  receiverMessages: string[];
}
