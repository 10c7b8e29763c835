import {
  computePublicKeyMac,
  deriveClaimToken,
  formatPairingCode,
  formatPairingQrText,
  generateHubKeyPair,
  generatePairingCode,
  MINUTE_MS,
  SECOND_MS,
  unsealCameraLogin,
} from '@lintel/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  createId,
  createTimestamp,
  enterText,
  flushUpdates,
  FRONT_DOOR,
  LAKE_CABIN,
  MAPLE_STREET,
  openScreen,
  pressButton,
  pressControl,
  renderApp,
} from './standIns';

const PAIRING_CODE = generatePairingCode();
const KEY_PAIR = generateHubKeyPair();
const HUB = {
  id: FRONT_DOOR.hubId,
  name: 'Hall hub',
  online: true,
  lastSeenAt: createTimestamp(0),
  publicKey: KEY_PAIR.publicKey,
  publicKeyMac: computePublicKeyMac(PAIRING_CODE, KEY_PAIR.publicKey),
  devices: [FRONT_DOOR],
};
const HUB_WITH_OTHER_KEY = {
  ...HUB,
  publicKey: generateHubKeyPair().publicKey,
};
const PROBE = {
  probeId: createId(),
  model: 'Dome 200',
  firmware: '1.0',
  supportsZones: true,
  supportsRing: false,
  capabilities: { talk: false, siren: false, light: false },
};

function renderWithHubs(hubs, cameraPermission = 'granted') {
  return renderApp({
    setUp({ backend, services }) {
      services.permissions.states.camera = cameraPermission;
      services.pairingChannel.sendRequest.mockRejectedValue(
        new Error('No route'),
      );
      backend.overrideRoute('listHubs', () => ({ items: hubs }));
      backend.overrideRoute('claimHub', () => HUB);
      backend.overrideRoute('deleteHub', () => void hubs.pop());
      backend.overrideRoute('discoverCameras', () => ({ items: [] }));
      backend.overrideRoute('probeCamera', () => PROBE);
      backend.overrideRoute('createDevice', () => FRONT_DOOR);
      backend.overrideRoute('reconnectDevice', () => undefined);
    },
  });
}

async function startAddingDoorbell(hubs = [], cameraPermission?) {
  const app = await renderWithHubs(hubs, cameraPermission);
  await openScreen('AddDevice', { locationId: MAPLE_STREET.id });
  await pressButton(/^Doorbell/);
  return app;
}

async function scanCode(text = formatPairingQrText(PAIRING_CODE)) {
  fireEvent(screen.getByTestId('code-scanner'), 'scan', text);
  await flushUpdates();
}

async function startWifiSetup() {
  const app = await startAddingDoorbell();
  app.backend.failRoute('claimHub', 'notFound');
  await scanCode();
  await enterText('Network name', 'Home');
  await enterText('Wi-Fi password', 'porch-light');
  await pressButton('Connect');
  return app;
}

async function submitCameraLogin(buttonName = 'Connect') {
  await enterText('Address', ' Camera.test ');
  await enterText('Camera password', 'a@b@');
  await pressButton(buttonName);
}

describe("the hub's code", () => {
  it('skips Wi-Fi for a hub that is online', async () => {
    await startAddingDoorbell();

    await scanCode();

    expect(screen.getByText('Choose your doorbell')).toBeOnTheScreen();
  });

  it('can be typed when the camera is denied', async () => {
    const { backend } = await startAddingDoorbell([], 'denied');

    await enterText('Hub code', formatPairingCode(PAIRING_CODE).toLowerCase());
    await pressButton('Continue');

    expect(backend.getCalls('claimHub').map(call => call.body)).toEqual([
      { claimToken: deriveClaimToken(PAIRING_CODE) },
    ]);
  });

  it('is told apart from other QR codes', async () => {
    await startAddingDoorbell();

    await scanCode('https://example.com/manual');

    expect(screen.getByText(/isn’t a Lintel hub’s code/)).toBeOnTheScreen();
  });

  it("shows the server's reason when the hub has another owner", async () => {
    const { backend } = await startAddingDoorbell();
    backend.failRoute(
      'claimHub',
      'conflict',
      'This hub belongs to another account.',
    );

    await scanCode();

    expect(screen.getByText(/another account/)).toBeOnTheScreen();
  });

  it('exposes a public key that the server substituted', async () => {
    const { backend } = await startAddingDoorbell();
    backend.overrideRoute('claimHub', () => HUB_WITH_OTHER_KEY);

    await scanCode();

    expect(screen.getByText(/doesn’t match this hub’s code/)).toBeOnTheScreen();
  });
});

describe('Wi-Fi setup', () => {
  it('times out when the hotspot never answers, and succeeds on Retry', async () => {
    const { backend } = await startWifiSetup();

    await advanceTime(2 * MINUTE_MS + SECOND_MS);
    expect(screen.getByText(/Timed out looking for the hub/)).toBeOnTheScreen();

    backend.clearFailures();
    await pressButton('Retry');
    expect(screen.getByText('Choose your doorbell')).toBeOnTheScreen();
  });

  it('times out when the hub never comes online', async () => {
    const { services } = await startWifiSetup();
    services.pairingChannel.sendRequest.mockResolvedValueOnce({ status: 202 });

    await advanceTime(2 * MINUTE_MS + 2 * SECOND_MS);

    expect(screen.getByText(/Timed out waiting for the hub/)).toBeOnTheScreen();
  });

  it('continues while the hotspot cuts the phone off from the server', async () => {
    const { backend, services } = await startWifiSetup();
    backend.failRoute('claimHub', 'unreachable');
    services.pairingChannel.sendRequest.mockResolvedValueOnce({ status: 202 });
    await advanceTime(10 * SECOND_MS);

    backend.clearFailures();
    await advanceTime(2 * SECOND_MS);

    expect(screen.getByText('Choose your doorbell')).toBeOnTheScreen();
  });

  it('does not warn about being offline while the phone is on the hotspot', async () => {
    const { backend } = await startWifiSetup();

    backend.failRoute('getDashboard', 'unreachable');
    await backend.emitChanged('devices');
    await advanceTime(SECOND_MS);

    expect(screen.queryByText('You’re offline')).toBeNull();
  });

  it('does not count the time that the app was suspended', async () => {
    await startWifiSetup();

    jest.setSystemTime(Date.now() + 5 * MINUTE_MS);
    await advanceTime(5 * SECOND_MS);

    expect(screen.getByText('Join the hub’s Wi-Fi')).toBeOnTheScreen();
  });

  it('asks before Back abandons it', async () => {
    await startWifiSetup();

    await pressButton('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('stops contacting the hub after Cancel', async () => {
    const { services } = await startWifiSetup();

    await pressButton('Cancel');
    services.pairingChannel.sendRequest.mockClear();
    await advanceTime(5 * SECOND_MS);

    expect(services.pairingChannel.sendRequest).not.toHaveBeenCalled();
  });
});

describe('another camera on a paired hub', () => {
  async function probeWithoutScanning() {
    const app = await startAddingDoorbell([HUB]);
    await pressButton(/^Hall hub/);
    await pressButton('Enter an address');
    await submitCameraLogin();
    return app;
  }

  it("has its login sealed to the hub's key", async () => {
    const { backend } = await probeWithoutScanning();

    const [{ body }] = backend.getCalls('probeCamera');
    expect(unsealCameraLogin(KEY_PAIR, body.sealedLogin)).toEqual({
      address: 'http://Camera.test',
      username: 'admin',
      password: 'a@b@',
    });
  });

  it('gets a warning when it cannot report a ring', async () => {
    await probeWithoutScanning();

    expect(
      screen.getByText(/doesn’t report a doorbell button/),
    ).toBeOnTheScreen();
  });

  it('is added to the chosen location', async () => {
    const { backend } = await probeWithoutScanning();

    await enterText('Name', 'Porch');
    await pressButton(/^Location/);
    await pressControl('radio', LAKE_CABIN.name);
    await pressButton('Add doorbell');

    expect(backend.getCalls('createDevice')).toMatchObject([
      {
        params: { locationId: LAKE_CABIN.id },
        body: { name: 'Porch', type: 'doorbell' },
      },
    ]);
  });

  it('is not sent after the key of a scanned hub has changed', async () => {
    const { backend } = await startAddingDoorbell([HUB_WITH_OTHER_KEY]);
    await pressButton('Set up a new hub');
    await scanCode();
    await pressButton('Back');

    await pressButton(/^Hall hub/);
    await pressButton('Enter an address');
    await submitCameraLogin();

    expect(screen.getByText(/key has changed/)).toBeOnTheScreen();
    expect(backend.getCalls('probeCamera')).toEqual([]);
  });
});

it('reconnects a camera with a new login', async () => {
  const { backend } = await renderWithHubs([HUB]);
  await openScreen('ReconnectCamera', { deviceId: FRONT_DOOR.id });

  await submitCameraLogin('Reconnect');

  expect(backend.getCalls('reconnectDevice')).toMatchObject([
    { params: { deviceId: FRONT_DOOR.id }, body: { probeId: PROBE.probeId } },
  ]);
});

it('names the devices that go with a hub before removing it', async () => {
  await renderWithHubs([HUB]);
  await openScreen('Hubs', { locationId: MAPLE_STREET.id });

  await pressButton('Remove Hall hub');
  expect(screen.getByText(/also removes Front Door/)).toBeOnTheScreen();

  await pressButton('Remove');
  expect(screen.getByText('No hubs yet')).toBeOnTheScreen();
});
