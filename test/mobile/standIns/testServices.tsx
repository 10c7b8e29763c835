import { useImperativeHandle } from 'react';
import { TextInput, View } from 'react-native';
import { createUpgradeRequestBilling } from '../../../mobile/native/billing';
import type {
  AppServices,
  CodeScannerProps,
  PermissionName,
  PermissionState,
  StoredSession,
  TimePickerProps,
  VideoPlayerProps,
} from '../../../mobile/src/services';
import { createEmitter } from './emitter';
import { SESSION } from './fixtures';
import { createScriptedPush } from './scriptedPush';

function createSessionStore(session: StoredSession | null) {
  let pendingRevocations: StoredSession[] = [];
  return {
    loadSession: async () => session,
    saveSession: async (nextSession: StoredSession) =>
      void (session = nextSession),
    clearSession: async () => void (session = null),
    loadPendingRevocations: async () => pendingRevocations,
    savePendingRevocations: async (sessions: StoredSession[]) =>
      void (pendingRevocations = sessions),
  };
}

function createStorage() {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (key: string) => items.get(key) ?? null,
    setItem: async (key: string, value: string) => void items.set(key, value),
    removeItem: async (key: string) => void items.delete(key),
  };
}

function createNetworkMonitor() {
  const changes = createEmitter<boolean>();
  let isConnected = true;
  return {
    subscribe(listener: (isConnected: boolean) => void) {
      listener(isConnected);
      return changes.subscribe(listener);
    },
    setConnected(nextIsConnected: boolean) {
      isConnected = nextIsConnected;
      return changes.emit(isConnected);
    },
  };
}

/** A request grants a `requestable` permission and leaves a `denied` one. */
function createPermissions() {
  const states: Record<PermissionName, PermissionState> = {
    camera: 'granted',
    microphone: 'granted',
    notifications: 'granted',
  };
  return {
    states,
    checkPermission: async (name: PermissionName) => states[name],
    requestPermission: jest.fn(async (name: PermissionName) => {
      states[name] = states[name] === 'denied' ? 'denied' : 'granted';
      return states[name];
    }),
    openSystemSettings: jest.fn(async () => {}),
  };
}

function createMediaFiles() {
  const cachedImages = new Map<string, string>();
  return {
    shareFile: jest.fn().mockResolvedValue('completed'),
    saveFile: jest.fn().mockResolvedValue('completed'),
    async cacheImage(cacheKey: string, url: string) {
      cachedImages.set(cacheKey, url);
      return url;
    },
    findCachedImage: async (cacheKey: string) =>
      cachedImages.get(cacheKey) ?? null,
    async pruneCachedImages(retainedKeys: string[]) {
      [...cachedImages.keys()]
        .filter(cacheKey => !retainedKeys.includes(cacheKey))
        .forEach(cacheKey => cachedImages.delete(cacheKey));
    },
  };
}

function CodeScanner(props: CodeScannerProps) {
  return <View testID="code-scanner" {...props} />;
}

function TimePicker({ onChange, ...props }: TimePickerProps) {
  return <TextInput onChangeText={onChange} {...props} />;
}

export function createTestServices(session: StoredSession | null) {
  const videoPlayerHandle = { seekTo: jest.fn(), enterFullscreen: jest.fn() };

  function VideoPlayer({ ref, ...props }: VideoPlayerProps) {
    useImperativeHandle(ref, () => videoPlayerHandle);
    return <View testID="video-player" {...props} />;
  }

  const services = {
    defaultServerUrl: SESSION.serverUrl as string | null,
    phone: {
      name: 'iPhone 17',
      timeZone: 'America/New_York',
      countryCode: 'US',
      uses24HourClock: false as boolean,
    },
    sessionStore: createSessionStore(session),
    storage: createStorage(),
    network: createNetworkMonitor(),
    push: createScriptedPush(),
    createBilling: createUpgradeRequestBilling,
    permissions: createPermissions(),
    passkeys: {
      isSupported: jest.fn(() => true),
      createCredential: jest.fn().mockResolvedValue({ id: 'Y3JlZGVudGlhbA' }),
      getCredential: jest.fn().mockResolvedValue({ id: 'Y3JlZGVudGlhbA' }),
    },
    mediaFiles: createMediaFiles(),
    microphone: {
      startCapture: jest.fn().mockResolvedValue(undefined),
      stopCapture: jest.fn().mockResolvedValue(undefined),
    },
    pairingChannel: { sendRequest: jest.fn() },
    crashReporter: { reportError: jest.fn(), recordFailedCall: jest.fn() },
    VideoPlayer,
    CodeScanner,
    TimePicker,
  } satisfies AppServices;

  return { ...services, videoPlayerHandle };
}

export type TestServices = ReturnType<typeof createTestServices>;
