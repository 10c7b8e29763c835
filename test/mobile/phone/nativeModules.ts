// Replaces only the native side of each library, so that its JavaScript validates the adapters' arguments.
// Import this before the adapter under test.
import { randomBytes } from 'node:crypto';
import { NativeModules } from 'react-native';
import { fileEntries, fileSystemModule } from './fileSystemModule';
import { notificationModule } from './notificationModule';

const keychainItems = new Map<string, { username: string; password: string }>();

export const keychainModule = {
  getGenericPasswordForOptions: jest.fn(
    async ({ service }) => keychainItems.get(service) ?? false,
  ),
  setGenericPasswordForOptions: jest.fn(async (options, username, password) => {
    keychainItems.set(options.service, { username, password });
    return options;
  }),
  resetGenericPasswordForOptions: jest.fn(async ({ service }) => {
    keychainItems.delete(service);
  }),
};

export const permissionsModule = {
  getConstants: () => ({
    available: ['ios.permission.CAMERA', 'ios.permission.MICROPHONE'],
  }),
  check: jest.fn(async () => 'granted'),
  request: jest.fn(async () => 'granted'),
  checkNotifications: jest.fn(async () => ({ status: 'granted' })),
  requestNotifications: jest.fn(async () => ({ status: 'granted' })),
};

export const shareModule = {
  getConstants: () => ({}),
  isBase64File: async () => false,
  open: jest.fn(async _options => ({ success: true })),
};

export const videoModule = {
  setFullScreenCmd: jest.fn(),
  setPlayerPauseStateCmd: jest.fn(),
};

const modules = {
  NotifeeApiModule: notificationModule,
  RNCNetInfo: {
    configure() {},
    getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
  },
  RNFSManager: fileSystemModule,
  RNGetRandomValues: {
    getRandomBase64: (byteCount: number) =>
      randomBytes(byteCount).toString('base64'),
  },
  RNKeychainManager: keychainModule,
  RNLocalize: {
    getCountry: () => 'US',
    getTimeZone: () => 'America/New_York',
    uses24HourClock: () => false,
  },
  RNPermissions: permissionsModule,
  RNShare: shareModule,
  VideoManager: videoModule,
};

for (const [name, nativeModule] of Object.entries(modules)) {
  NativeModules[name] = {
    addListener() {},
    removeListeners() {},
    ...nativeModule,
  };
}

beforeEach(() => {
  keychainItems.clear();
  fileEntries.clear();
});
