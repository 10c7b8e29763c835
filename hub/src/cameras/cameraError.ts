import { CommandError } from '../uplink/commandRegistry';

export const CAMERA_TIMEOUT_MS = 4000;

const FAILURE_MESSAGES = {
  wrongPassword:
    'The camera refused that user name or password. Check both and try again.',
  passwordTooLong:
    "Lintel can't use a password this long with so many symbols or accents. Choose a shorter password in the camera's settings.",
  unreachable:
    "The hub can't reach the camera. Check its address, and that it is on and on the same network as the hub.",
  unsupportedCodec:
    "The camera sends video in a format that Lintel can't record. Choose H.264 or H.265 in the camera's settings.",
  onvifUnavailable:
    "That address answers, but not as an ONVIF camera. Turn ONVIF on in the camera's settings, or enter its rtsp:// address.",
  streamNotFound:
    "The camera has no video at that address. Check the address against the camera's manual.",
  unsupportedControl: "This camera doesn't support that.",
  rejected: 'The camera refused the request. Try again.',
};

export type CameraFailure = keyof typeof FAILURE_MESSAGES;

export class CameraError extends CommandError {
  /** `detail` is logged, so it must not contain text from the camera, which can quote credentials. */
  constructor(
    readonly failure: CameraFailure,
    readonly detail?: string,
  ) {
    super(FAILURE_MESSAGES[failure]);
  }
}

export function createUnreachableError(cause: unknown): CameraError {
  return new CameraError('unreachable', (cause as NodeJS.ErrnoException).code);
}
