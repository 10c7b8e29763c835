import type { ComponentType } from 'react';
import type { Billing, SubscriptionClient } from './billing';
import type { CodeScannerProps } from './codeScanner';
import type { CrashReporter } from './crashReporter';
import type { MediaFiles } from './mediaFiles';
import type { Microphone } from './microphone';
import type { NetworkMonitor } from './networkMonitor';
import type { PairingChannel } from './pairingChannel';
import type { PasskeyProvider } from './passkeyProvider';
import type { Permissions } from './permissions';
import type { PhoneInfo } from './phoneInfo';
import type { PushChannel } from './pushChannel';
import type { KeyValueStorage, SessionStore } from './storage';
import type { TimePickerProps } from './timePicker';
import type { VideoPlayerProps } from './videoPlayer';

/** Everything that the app needs from its platform. The entry point passes it to `App`. */
export interface AppServices {
  /** Initial value of the "Server" setting; null makes the user enter one. */
  defaultServerUrl: string | null;
  phone: PhoneInfo;
  sessionStore: SessionStore;
  storage: KeyValueStorage;
  network: NetworkMonitor;
  push: PushChannel;
  createBilling(client: SubscriptionClient): Billing;
  permissions: Permissions;
  passkeys: PasskeyProvider;
  mediaFiles: MediaFiles;
  microphone: Microphone;
  pairingChannel: PairingChannel;
  crashReporter: CrashReporter;
  VideoPlayer: ComponentType<VideoPlayerProps>;
  CodeScanner: ComponentType<CodeScannerProps>;
  TimePicker: ComponentType<TimePickerProps>;
}
