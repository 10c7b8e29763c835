import { createUpgradeRequestBilling } from '../../mobile/native/billing';
import { createSocketPushChannel } from '../../mobile/native/push/socketPushChannel';
import type { AppServices, CrashReporter } from '../../mobile/src/services';
import { createBannerPresenter } from './adapters/bannerPresenter';
import { CodeScanner } from './adapters/CodeScanner';
import { mediaFiles } from './adapters/mediaFiles';
import { createMicrophone } from './adapters/microphone';
import { networkMonitor } from './adapters/networkMonitor';
import { createPairingChannel } from './adapters/pairingChannel';
import { passkeyProvider } from './adapters/passkeyProvider';
import { createPermissions } from './adapters/permissions';
import { readPhoneInfo } from './adapters/phoneInfo';
import { sessionStore, storage } from './adapters/storage';
import { TimePicker } from './adapters/TimePicker';
import { VideoPlayer } from './adapters/VideoPlayer';
import type { BrowserConfig } from './browserConfig';

const crashReporter: CrashReporter = {
  reportError: error => console.error(error),
  recordFailedCall: call => console.debug('API call failed', call),
};

export function createBrowserServices(
  config: BrowserConfig,
  bannerContainer: HTMLElement,
): AppServices {
  const permissions = createPermissions(
    config.notificationPermission ?? 'granted',
  );
  const presenter = createBannerPresenter(bannerContainer, permissions);
  return {
    defaultServerUrl: config.serverUrl ?? null,
    phone: readPhoneInfo(),
    sessionStore,
    storage,
    network: networkMonitor,
    push: createSocketPushChannel({ presenter, storage, crashReporter }),
    createBilling: createUpgradeRequestBilling,
    permissions,
    passkeys: passkeyProvider,
    mediaFiles,
    microphone: createMicrophone(),
    pairingChannel: createPairingChannel(config.hotspotUrl),
    crashReporter,
    VideoPlayer,
    CodeScanner,
    TimePicker,
  };
}
