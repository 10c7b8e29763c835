import { HOUR_MS, SECOND_MS } from '@lintel/domain';
import { screen, within } from '@testing-library/react-native';
import {
  advanceTime,
  createId,
  createTimestamp,
  enterText,
  flushUpdates,
  FRONT_DOOR,
  MAPLE_STREET,
  openScreen,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  SIGN_IN_CODE,
  USER,
} from './standIns';

const buildEmptyAccount = () => ({ locations: [], devices: [], events: [] });
const getModeButton = () => screen.getByLabelText(/^Mode: /);
const getFrontDoorTile = () => screen.getByLabelText(/^Front Door, /);

function renderWithFrontDoor(overrides) {
  return renderApp({
    setUp: ({ backend }) => Object.assign(backend.state.devices[0], overrides),
  });
}

describe('tiles', () => {
  const oldSnapshot = {
    ...FRONT_DOOR.snapshot,
    takenAt: createTimestamp(-2 * HOUR_MS),
  };

  test("an offline camera shows its state and the picture's age", async () => {
    await renderWithFrontDoor({ online: false, snapshot: oldSnapshot });
    expect(getFrontDoorTile()).toHaveTextContent(/2 h ago.*Offline/);
  });

  test('a snapshot from the socket replaces the picture', async () => {
    const { backend } = await renderWithFrontDoor({ snapshot: oldSnapshot });
    await backend.findSocket()!.emitMessage({
      type: 'snapshot',
      deviceId: FRONT_DOOR.id,
      snapshot: FRONT_DOOR.snapshot,
    });
    await flushUpdates();
    expect(within(getFrontDoorTile()).getByText('just now')).toBeOnTheScreen();
  });

  test.each([
    [{ recordingFailed: true }, 'Not recording'],
    [{ objectDetectionAvailable: false }, 'Object detection unavailable'],
  ])('the report %j shows "%s"', async (report, expectedText) => {
    await renderWithFrontDoor({
      reported: { ...FRONT_DOOR.reported, ...report },
    });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('snapshots are requested only while the Dashboard is focused', async () => {
    const { backend } = await renderApp();
    const { sentMessages } = backend.findSocket()!;
    expect(sentMessages.at(-1)).toMatchObject({
      watchedLocationIds: [MAPLE_STREET.id],
    });
    await pressControl('tab', /^Feed/);
    expect(sentMessages.at(-1)).toMatchObject({
      foreground: true,
      watchedLocationIds: [],
    });
  });
});

describe('widgets', () => {
  test('a hidden widget stays hidden after a restart', async () => {
    const app = await renderApp();
    await pressButton('Edit dashboard');
    await pressControl('switch', 'Latest events');
    await restartApp(app);
    expect(getModeButton()).toBeOnTheScreen();
    expect(screen.queryByText('Latest events')).toBeNull();
  });

  test('a widget moves down', async () => {
    await renderApp();
    await pressButton('Edit dashboard');
    await pressButton('Move Mode down');
    await pressButton('Close');
    const labels = screen
      .getAllByLabelText(/^(Mode: |Front Door, )/)
      .map(control => control.props.accessibilityLabel);
    expect(labels).toEqual([
      expect.stringMatching(/^Front Door/),
      expect.stringMatching(/^Mode/),
    ]);
  });
});

describe('offline', () => {
  async function restartWithoutServer() {
    const app = await renderApp();
    app.backend.failAllRoutes();
    await restartApp(app);
    return app;
  }

  test('a restart shows the cached Dashboard with arming disabled', async () => {
    await restartWithoutServer();
    expect(screen.getByText(/Last updated: Today, 12:00 PM/)).toBeOnTheScreen();
    expect(getFrontDoorTile()).toBeOnTheScreen();
    expect(getModeButton()).toBeDisabled();
  });

  test('arming is enabled again once the server answers', async () => {
    const { backend } = await restartWithoutServer();
    backend.clearFailures();
    await advanceTime(6 * SECOND_MS);
    expect(getModeButton()).toBeEnabled();
  });

  test('a failed first load can be retried', async () => {
    const { backend } = await renderApp({
      setUp: app => app.backend.failAllRoutes('timeout'),
    });
    backend.clearFailures();
    await pressButton('Retry');
    expect(getModeButton()).toBeEnabled();
  });
});

describe('locations', () => {
  test('an invited user joins without creating a location', async () => {
    const invitation = {
      id: createId(),
      locationName: 'Oak Lane',
      inviterName: 'Sam',
      role: 'member',
    };
    await renderApp({
      setUp: ({ backend }) =>
        Object.assign(backend.state, {
          ...buildEmptyAccount(),
          invitations: [invitation],
        }),
    });
    await pressButton('Accept');
    expect(screen.getByLabelText('Location: Oak Lane')).toBeOnTheScreen();
  });

  test('the time zone search ignores case and accents', async () => {
    const { backend } = await renderApp();
    await openScreen('EditLocation', { locationId: MAPLE_STREET.id });
    await pressButton(/^Time zone/);
    await enterText('Search', 'SÃO paulo');
    await pressControl('radio', /^Sao Paulo/);
    await pressButton('Save');
    expect(backend.state.locations[0].timeZone).toBe('America/Sao_Paulo');
  });

  test('going back asks before discarding typed text', async () => {
    await renderApp();
    await openScreen('AddLocation');
    await enterText('Name', 'Beach House');
    await pressButton('Back');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Beach House');
  });

  test('saving a further location leads to Add device', async () => {
    const { backend } = await renderApp();
    backend.overrideRoute('listHubs', () => ({ items: [] }));
    await openScreen('AddLocation');
    await enterText('Name', 'Beach House');
    await pressButton('Save');
    expect(
      screen.getByRole('heading', { name: 'Add device' }),
    ).toBeOnTheScreen();
  });

  test('deleting the selected location shows the remaining one', async () => {
    await renderApp();
    await openScreen('EditLocation', { locationId: MAPLE_STREET.id });
    await pressButton('Delete location');
    await pressButton('Delete');
    expect(screen.getByLabelText('Location: Lake Cabin')).toBeOnTheScreen();
  });
});

describe('offers', () => {
  test('a new user is offered a passkey once the first location is saved', async () => {
    const { backend } = await renderApp({
      signedIn: false,
      setUp: app => Object.assign(app.backend.state, buildEmptyAccount()),
    });
    await enterText('Email', USER.email);
    await pressButton('Email me a code');
    await enterText('Code', SIGN_IN_CODE);
    await enterText('Name', 'Oak Lane');
    await pressButton('Save');
    await pressButton('Add passkey');
    expect(backend.state.passkeys).toHaveLength(1);
  });

  test('the notification permission is requested only after the user agrees', async () => {
    const { services } = await renderApp({
      setUp: app =>
        (app.services.permissions.states.notifications = 'requestable'),
    });
    expect(services.permissions.requestPermission).not.toHaveBeenCalled();
    await pressButton('Turn on');
    expect(services.permissions.states.notifications).toBe('granted');
  });
});

test('a snooze is shown until it is resumed', async () => {
  await renderApp();
  await pressButton('Snooze alerts');
  await pressButton('1 hour, Until 1:00 PM');
  expect(screen.getByText(/snoozed until 1:00 PM/)).toBeOnTheScreen();
  await pressButton('Resume');
  expect(screen.queryByText(/snoozed until/)).toBeNull();
});
