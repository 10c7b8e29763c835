import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { HOTSPOT_ADDRESS } from '@lintel/domain';
import type { AppServices } from '../src/services';
import { createMicrophone } from './audio/microphone';
import { createUpgradeRequestBilling } from './billing';
import type { BuildSettings } from './buildSettings';
import { createCrashReporter } from './crashReporter';
import { saveFile, shareFile } from './files/fileExport';
import { createImageCache } from './files/imageCache';
import { createNetworkMonitor } from './networkMonitor';
import { createPairingChannel } from './pairingChannel';
import { createPasskeyProvider } from './passkeyProvider';
import { createPermissions } from './permissions';
import { getPhoneInfo } from './phoneInfo';
import { createPhonePushChannel } from './push/phonePushChannel';
import { CodeScanner } from './scanner/CodeScanner';
import { keychainSessionStore } from './sessionStore';
import { TimePicker } from './TimePicker';
import { VideoPlayer } from './VideoPlayer';

export function createPhoneServices(settings: BuildSettings): AppServices {
  const sharedServices = {
    crashReporter: createCrashReporter(settings.sentryDsn),
    network: createNetworkMonitor(),
    sessionStore: keychainSessionStore,
    storage: createAsyncStorage('lintel'),
  };
  return {
    ...sharedServices,
    defaultServerUrl: settings.defaultServerUrl,
    phone: getPhoneInfo(),
    push: createPhonePushChannel(sharedServices),
    createBilling: createUpgradeRequestBilling,
    permissions: createPermissions(),
    passkeys: createPasskeyProvider(settings.passkeyDomain),
    mediaFiles: { shareFile, saveFile, ...createImageCache() },
    microphone: createMicrophone(),
    pairingChannel: createPairingChannel(
      `http://${HOTSPOT_ADDRESS.host}:${HOTSPOT_ADDRESS.port}`,
    ),
    VideoPlayer,
    CodeScanner,
    TimePicker,
  };
}
