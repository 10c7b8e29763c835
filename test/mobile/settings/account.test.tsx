import { DAY_MS, SECOND_MS } from '@lintel/domain';
import { screen } from '@testing-library/react-native';
import { darkColors } from '../../../mobile/src/theme';
import {
  advanceTime,
  createFixedBilling,
  createId,
  createTimestamp,
  enterText,
  pressButton,
  pressControl,
  renderApp,
  type TestApp,
} from '../standIns';

async function openSettings(setUp?: (app: TestApp) => void) {
  const app = await renderApp({ setUp });
  await pressControl('tab', 'Settings');
  return app;
}

function denyNotifications({ services }: TestApp) {
  services.permissions.states.notifications = 'denied';
}

describe('plan', () => {
  test('the trial shows its remaining days', async () => {
    await openSettings();

    await pressButton(/^Plan/);

    expect(
      screen.getByText('12 days left, until January 23'),
    ).toBeOnTheScreen();
  });

  test('an upgrade is shown as a request until the server grants it', async () => {
    await openSettings();
    await pressButton(/^Plan/);

    await pressButton('Upgrade');

    expect(screen.getByText(/^Upgrade requested/)).toBeOnTheScreen();
    expect(screen.getByText('Free trial')).toBeOnTheScreen();
  });

  test('a tier that only Billing reports is not shown as the plan', async () => {
    await openSettings(({ services }) => {
      services.createBilling = () => createFixedBilling('paid');
    });
    await pressButton(/^Plan/);

    await pressButton('Upgrade');

    expect(screen.getByText('Waiting for the server')).toBeOnTheScreen();
    expect(screen.getByText('Free trial')).toBeOnTheScreen();
  });

  test('a cancelled plan shows when it ends', async () => {
    await openSettings(({ backend }) => {
      backend.state.subscription.tier = 'paid';
      backend.state.subscription.renewsAt = createTimestamp(30 * DAY_MS);
    });
    await pressButton(/^Plan/);

    await pressButton('Cancel plan');
    await pressButton('Cancel plan');

    expect(
      screen.getByText('Cancelled, ends on February 10'),
    ).toBeOnTheScreen();
  });
});

describe('notifications', () => {
  test('a preference can be turned off', async () => {
    await openSettings();

    await pressControl('switch', 'Vehicles');

    expect(screen.getByRole('switch', { checked: false })).toHaveAccessibleName(
      'Vehicles',
    );
  });

  test('the banner for a denied permission opens the system settings', async () => {
    const { services } = await openSettings(denyNotifications);

    await pressButton('Open settings');

    expect(services.permissions.openSystemSettings).toHaveBeenCalled();
  });
});

describe('test alert', () => {
  const TEST_PUSH = { id: createId(), target: { type: 'settings' } } as const;

  async function sendTestAlert() {
    const { backend, services } = await openSettings();
    backend.overrideRoute('sendTestAlert', () => ({ alertId: TEST_PUSH.id }));
    await pressButton(/^Send a test alert/);
    return services.push;
  }

  test('is reported as arrived when its push arrives', async () => {
    const push = await sendTestAlert();

    await push.deliverMessage(TEST_PUSH);

    expect(screen.getByText('It arrived on this phone')).toBeOnTheScreen();
  });

  test('is not confirmed by another push', async () => {
    const push = await sendTestAlert();

    await push.deliverMessage({ ...TEST_PUSH, id: createId() });
    await advanceTime(10 * SECOND_MS);

    expect(screen.getByText(/has not reached this phone/)).toBeOnTheScreen();
  });

  test('is not reported as arrived when the phone may not show it', async () => {
    const push = await sendTestAlert();

    await push.deliverMessage(TEST_PUSH, { isDisplayed: false });

    expect(screen.getByText(/could not show it/)).toBeOnTheScreen();
  });
});

describe('account', () => {
  test('the display name can be changed', async () => {
    await openSettings();

    await pressButton(/^Alex/);
    await enterText('Name', 'Alex Rivera');
    await pressButton('Rename');

    expect(screen.getByText('Alex Rivera')).toBeOnTheScreen();
  });

  test('the dark theme applies at once', async () => {
    await openSettings();

    await pressButton(/^Theme/);
    await pressControl('radio', 'Dark');

    expect(
      screen.getByText('Server', { includeHiddenElements: true }),
    ).toHaveStyle({ color: darkColors.text });
  });

  test('a deleted passkey leaves the list', async () => {
    await openSettings();
    await pressButton('Passkeys');
    await pressButton('Add a passkey');

    await pressButton('Delete the passkey from iPhone 17');
    await pressButton('Delete');

    expect(screen.getByText('No passkeys yet')).toBeOnTheScreen();
  });

  test('another phone can be signed out', async () => {
    const { backend } = await openSettings();
    await pressButton('Signed-in phones');

    await pressButton('Sign out Pixel 9');
    await pressButton('Sign out');

    expect(backend.state.sessions).toMatchObject([{ current: true }]);
  });

  async function deleteAccount() {
    await pressButton('Delete account');
    await pressButton('Delete my account');
    await pressButton('Delete forever');
  }

  test('deleting the account ends the session on the phone', async () => {
    const { services } = await openSettings();

    await deleteAccount();

    expect(await services.sessionStore.loadSession()).toBeNull();
  });

  test('a failed deletion keeps the session and says so', async () => {
    const { backend, services } = await openSettings();
    backend.failRoute('deleteAccount', 'unreachable');

    await deleteAccount();

    expect(screen.getByText('Could not delete your account')).toBeOnTheScreen();
    expect(await services.sessionStore.loadSession()).not.toBeNull();
  });
});
