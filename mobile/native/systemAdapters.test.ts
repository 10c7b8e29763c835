import {
  keychainModule,
  permissionsModule,
} from '../../test/mobile/phone/nativeModules';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { DeviceEventEmitter } from 'react-native';
import { Passkey } from 'react-native-passkey';
import { SESSION } from '../../test/mobile/phone/pushFixtures';
import { createUpgradeRequestBilling } from './billing';
import { createNetworkMonitor } from './networkMonitor';
import { createPairingChannel } from './pairingChannel';
import { createPasskeyProvider } from './passkeyProvider';
import { createPermissions } from './permissions';
import { getPhoneInfo } from './phoneInfo';
import { keychainSessionStore } from './sessionStore';

describe('the session store', () => {
  test('returns the saved session until it is cleared', async () => {
    await keychainSessionStore.saveSession(SESSION);
    expect(await keychainSessionStore.loadSession()).toEqual(SESSION);
    await keychainSessionStore.clearSession();
    expect(await keychainSessionStore.loadSession()).toBeNull();
  });

  test('keeps pending revocations when the session is cleared', async () => {
    await keychainSessionStore.savePendingRevocations([SESSION]);
    await keychainSessionStore.clearSession();
    expect(await keychainSessionStore.loadPendingRevocations()).toEqual([
      SESSION,
    ]);
  });

  test('keeps the token on this phone', async () => {
    await keychainSessionStore.saveSession(SESSION);
    expect(
      keychainModule.setGenericPasswordForOptions.mock.lastCall![0].accessible,
    ).toMatch(/ThisDeviceOnly$/);
  });

  test('rejects when the keychain stores nothing', async () => {
    keychainModule.setGenericPasswordForOptions.mockResolvedValueOnce(false);
    await expect(keychainSessionStore.saveSession(SESSION)).rejects.toThrow(
      'keychain',
    );
  });
});

describe('the network monitor', () => {
  const sendRequest = jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue(new Response());
  afterAll(() => sendRequest.mockRestore());

  async function observeState(state: object) {
    const listener = jest.fn();
    await new Promise(resolve =>
      createNetworkMonitor().subscribe(listener.mockImplementation(resolve)),
    );
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
    return listener.mock.lastCall[0];
  }

  test.each([
    [{ isConnected: true, isInternetReachable: false }, true],
    [{ isConnected: null }, true],
    [{ isConnected: false }, false],
  ])('reports %j as %s', async (state, expected) => {
    expect(await observeState(state)).toBe(expected);
  });

  test('sends no reachability probe', async () => {
    await observeState({ isConnected: true });
    expect(sendRequest).not.toHaveBeenCalled();
  });
});

describe('permissions', () => {
  test.each([
    ['granted', 'granted'],
    ['denied', 'requestable'],
    ['blocked', 'denied'],
    ['unavailable', 'denied'],
  ])('the status %s is %s', async (status, expected) => {
    permissionsModule.check.mockResolvedValueOnce(status);
    expect(await createPermissions().checkPermission('camera')).toBe(expected);
  });

  test('a blocked permission stays denied when a check cannot tell, as on Android', async () => {
    const permissions = createPermissions();
    permissionsModule.request.mockResolvedValueOnce('blocked');
    permissionsModule.check.mockResolvedValueOnce('denied');
    await permissions.requestPermission('microphone');
    expect(await permissions.checkPermission('microphone')).toBe('denied');
  });

  test('notifications are requested with sound', async () => {
    await createPermissions().requestPermission('notifications');
    expect(permissionsModule.requestNotifications).toHaveBeenCalledWith([
      'alert',
      'sound',
    ]);
  });
});

describe('passkeys', () => {
  const provider = createPasskeyProvider('localhost');
  const options = { challenge: 'Y2hhbGxlbmdl' };

  test('iOS needs a passkey domain', () => {
    jest.spyOn(Passkey, 'isSupported').mockReturnValue(true);
    expect(provider.isSupported()).toBe(true);
    expect(createPasskeyProvider(null).isSupported()).toBe(false);
  });

  test('a credential gets the fields that WebAuthn requires', async () => {
    const response = { clientDataJSON: 'e30', attestationObject: 'oA' };
    jest.spyOn(Passkey, 'create').mockResolvedValue({ id: 'aWQ', response });
    expect(await provider.createCredential(options)).toEqual({
      id: 'aWQ',
      rawId: 'aWQ',
      type: 'public-key',
      clientExtensionResults: {},
      response,
    });
  });

  test('a cancelled prompt gives null', async () => {
    jest.spyOn(Passkey, 'get').mockRejectedValue({ error: 'UserCancelled' });
    expect(await provider.getCredential(options)).toBeNull();
  });

  test('a phone without a passkey says so', async () => {
    jest.spyOn(Passkey, 'get').mockRejectedValue({ error: 'NoCredentials' });
    await expect(provider.getCredential(options)).rejects.toThrow(
      'has no passkey',
    );
  });
});

describe('the pairing channel', () => {
  const hub = createServer((request, response) => {
    if (request.method === 'POST') {
      request.pipe(response.writeHead(400));
    }
  });
  const openChannel = () =>
    createPairingChannel(
      `http://127.0.0.1:${(hub.address() as AddressInfo).port}`,
    );

  beforeAll(() => once(hub.listen(0, '127.0.0.1'), 'listening'));
  afterAll(() => hub.close().closeAllConnections());

  test('resolves with the JSON body of an error status', async () => {
    const body = { sealedCredentials: 'sealed' };
    const response = await openChannel().sendRequest({
      method: 'POST',
      path: '/wifi',
      body,
      timeoutMs: 30_000,
    });
    expect(response).toEqual({ status: 400, body });
  });

  test('rejects when the hub does not answer', async () => {
    await expect(
      openChannel().sendRequest({
        method: 'GET',
        path: '/wifi',
        timeoutMs: 20,
      }),
    ).rejects.toThrow('timeout');
  });
});

test('a purchase files an upgrade request and leaves the tier to the server', async () => {
  const client = {
    getSubscription: jest.fn().mockResolvedValue({ tier: 'none' }),
    requestUpgrade: jest.fn(),
    cancelSubscription: jest.fn(),
  };
  const billing = createUpgradeRequestBilling(client);
  await billing.purchase();
  expect(client.requestUpgrade).toHaveBeenCalled();
  expect(await billing.getTier()).toBe('none');
});

test("the phone's details come from the system", () => {
  expect(getPhoneInfo()).toEqual({
    name: 'iPhone',
    timeZone: 'America/New_York',
    countryCode: 'US',
    uses24HourClock: false,
  });
});
