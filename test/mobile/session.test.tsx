import { CLOSE_CODE, SECOND_MS } from '@lintel/domain';
import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  delayResponse,
  enterText,
  flushUpdates,
  FRONT_DOOR,
  LAKE_CABIN,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  SESSION,
  SIGN_IN_CODE,
  USER,
} from './standIns';
import { locationHandlers } from './standIns/backend/locationHandlers';

async function requestCode(email = USER.email) {
  await enterText('Email', email);
  await pressButton('Email me a code');
}

describe('Sign in', () => {
  test('signs in when a pasted code is complete', async () => {
    await renderApp({ signedIn: false });
    await requestCode();
    await enterText(
      'Code',
      ` ${SIGN_IN_CODE.slice(0, 4)} ${SIGN_IN_CODE.slice(4)}`,
    );
    expect(screen.getByLabelText('Location: Maple Street')).toBeOnTheScreen();
  });

  test('stores the token in the session store only', async () => {
    const { services } = await renderApp({ signedIn: false });
    await pressButton('Use a passkey');
    expect(await services.sessionStore.loadSession()).toEqual(SESSION);
    expect([...services.storage.items.values()].join()).not.toContain(
      SESSION.token,
    );
  });

  test('names an invalid address without calling the server', async () => {
    const { backend } = await renderApp({ signedIn: false });
    await requestCode('alex@');
    expect(screen.getByText(/like name@example.com/)).toBeOnTheScreen();
    expect(backend.getCalls('requestSignInCode')).toEqual([]);
  });

  test('keeps the address when the request times out', async () => {
    const { backend } = await renderApp({ signedIn: false });
    backend.failRoute('requestSignInCode', 'timeout');
    await requestCode();
    expect(
      screen.getByText('The server took too long to answer.'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(USER.email);
  });

  test('shows the error of a wrong code', async () => {
    await renderApp({ signedIn: false });
    await requestCode();
    await enterText('Code', '00000000');
    expect(
      screen.getByText('That code is wrong or has expired.'),
    ).toBeOnTheScreen();
  });

  test('asks for a server when the build names none', async () => {
    const { backend } = await renderApp({
      signedIn: false,
      setUp: ({ services }) => (services.defaultServerUrl = null),
    });
    await enterText('Server address', ' Home.Example.org/ ');
    await pressButton('Use this server');
    await requestCode();
    expect(backend.getCalls('requestSignInCode')).toMatchObject([
      { serverUrl: 'https://home.example.org' },
    ]);
  });
});

describe('the end of a session', () => {
  async function renderRevokedApp(setUp?) {
    const app = await renderApp({ setUp });
    await app.backend.findSocket()!.emitClose(CLOSE_CODE.unauthenticated);
    await flushUpdates();
    return app;
  }

  test('returns to Sign in, also after a restart', async () => {
    await restartApp(await renderRevokedApp());
    expect(screen.getByText('Sign in or sign up')).toBeOnTheScreen();
  });

  test('clears the cached Dashboard and its pictures', async () => {
    const { services } = await renderRevokedApp();
    expect([...services.storage.items.values()].join()).not.toContain(
      'Maple Street',
    );
    expect(await services.mediaFiles.findCachedImage(FRONT_DOOR.id)).toBeNull();
  });

  test('discards a late Dashboard response', async () => {
    const { services } = await renderRevokedApp(({ backend }) =>
      backend.overrideRoute(
        'getDashboard',
        delayResponse(locationHandlers.getDashboard, SECOND_MS),
      ),
    );
    await advanceTime(2 * SECOND_MS);
    expect([...services.storage.items.values()].join()).not.toContain(
      'Maple Street',
    );
  });

  test('deletes a picture whose download completes later', async () => {
    const { services } = await renderRevokedApp(
      ({ services: { mediaFiles } }) => {
        const { cacheImage } = mediaFiles;
        mediaFiles.cacheImage = async (cacheKey, url) => {
          await new Promise(resolve => setTimeout(resolve, SECOND_MS));
          return cacheImage(cacheKey, url);
        };
      },
    );
    await advanceTime(2 * SECOND_MS);
    expect(await services.mediaFiles.findCachedImage(FRONT_DOOR.id)).toBeNull();
  });

  test('during a request is not reported as a defect', async () => {
    const { backend, services } = await renderApp();
    backend.failRoute('reviewMissedEvents', 'unauthenticated');
    await pressControl('tab', /^Feed/);
    await pressButton('Mark all missed events as reviewed');
    expect(screen.getByText('Sign in or sign up')).toBeOnTheScreen();
    expect(services.crashReporter.reportError).not.toHaveBeenCalled();
  });

  test('stops push delivery', async () => {
    const { services } = await renderRevokedApp();
    expect(services.push.unregister).toHaveBeenCalledTimes(1);
  });
});

describe('when the server closes the socket before it responds', () => {
  async function openSettings(routeName) {
    const { backend } = await renderApp();
    backend.overrideRoute(
      routeName,
      delayResponse(() => null, SECOND_MS),
    );
    await pressControl('tab', 'Settings');
    return backend;
  }

  async function closeSocketAndRespond(backend) {
    await backend.findSocket()!.emitClose(CLOSE_CODE.unauthenticated);
    await advanceTime(SECOND_MS);
    await flushUpdates();
  }

  test('deleting the account shows success', async () => {
    const backend = await openSettings('deleteAccount');
    await pressButton('Delete account');
    await pressButton('Delete my account');
    await pressButton('Delete forever');
    await closeSocketAndRespond(backend);
    expect(screen.getByText('Your account is deleted')).toBeOnTheScreen();
  });

  test('signing out shows no warning', async () => {
    const backend = await openSettings('signOut');
    await pressButton('Sign out');
    await pressButton('Sign out');
    await closeSocketAndRespond(backend);
    expect(screen.getByText('Sign in or sign up')).toBeOnTheScreen();
    expect(screen.queryByText(/signed out on this phone/i)).toBeNull();
  });
});

describe('signing out while the server is unreachable', () => {
  async function signOutOffline() {
    const app = await renderApp();
    await pressControl('tab', 'Settings');
    app.backend.failRoute('signOut', 'unreachable');
    await pressButton('Sign out');
    await pressButton('Sign out');
    const revokeSession = jest.fn();
    app.backend.overrideRoute('signOut', revokeSession);
    app.backend.clearFailures();
    return { ...app, revokeSession };
  }

  test('revokes the session once, when the server answers again', async () => {
    const { revokeSession } = await signOutOffline();
    await advanceTime(30 * SECOND_MS);
    await advanceTime(30 * SECOND_MS);
    expect(revokeSession.mock.calls.map(([call]) => call)).toMatchObject([
      SESSION,
    ]);
  });

  test('revokes the session after a restart, without signing in', async () => {
    const app = await signOutOffline();
    await restartApp(app);
    expect(app.revokeSession).toHaveBeenCalledTimes(1);
    expect(screen.getByText('Sign in or sign up')).toBeOnTheScreen();
  });

  test('deletes a token that the server already rejects', async () => {
    const app = await signOutOffline();
    const { sessionStore } = app.services;
    expect(await sessionStore.loadPendingRevocations()).toEqual([SESSION]);
    app.backend.failRoute('signOut', 'unauthenticated');
    await restartApp(app);
    expect(await sessionStore.loadPendingRevocations()).toEqual([]);
  });
});

describe('push', () => {
  test('registers again when the token changes', async () => {
    const { backend, services } = await renderApp();
    await services.push.changeToken('rotated-token');
    await flushUpdates();
    expect(
      backend.getCalls('registerPushToken').map(call => call.body.token),
    ).toEqual(['push-token', 'rotated-token']);
  });

  test('retries a failed registration until it succeeds', async () => {
    const { backend } = await renderApp({
      setUp: app => app.backend.failRoute('registerPushToken', 'unreachable'),
    });
    backend.clearFailures();
    await advanceTime(12 * SECOND_MS);
    expect(backend.getCalls('registerPushToken')).toHaveLength(2);
  });

  test('shows an alert in the app when notifications are denied', async () => {
    const { services } = await renderApp();
    await services.push.deliverMessage({}, { isDisplayed: false });
    expect(
      await screen.findByText('Person detected at Front Door'),
    ).toBeOnTheScreen();
  });

  test.each([
    [{ type: 'location', locationId: LAKE_CABIN.id }, 'Location: Lake Cabin'],
    [
      { type: 'feed', locationId: LAKE_CABIN.id },
      'Location filter: Lake Cabin',
    ],
    [{ type: 'device', deviceId: FRONT_DOOR.id }, /^Remove device/],
    [{ type: 'settings' }, /^Sign out/],
    [{ type: 'plan' }, /upgrade/i],
  ] as const)('opens the target %j', async (target, expectedButton) => {
    const { services } = await renderApp();
    await services.push.openMessage({ target });
    await flushUpdates();
    expect(
      screen.getByRole('button', { name: expectedButton }),
    ).toBeOnTheScreen();
  });
});

test('the app starts again after a render error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const { services } = await renderApp();
  services.VideoPlayer = () => {
    throw new Error('Render failed');
  };
  await services.push.openMessage();
  await pressButton('Start again');
  consoleError.mockRestore();
  expect(services.crashReporter.reportError).toHaveBeenCalledWith(
    new Error('Render failed'),
  );
  expect(screen.getByLabelText('Location: Maple Street')).toBeOnTheScreen();
});
