import { CLOSE_CODE, SECOND_MS } from '@lintel/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  advanceTime,
  BackendError,
  createId,
  enterText,
  flushUpdates,
  FRONT_DOOR,
  getMode,
  LAKE_CABIN,
  MAPLE_STREET,
  openScreen,
  pressButton,
  pressControl,
  renderApp,
} from './standIns';

const RESPONSE_DELAY_MS = 5 * SECOND_MS;

function delayHandler(handler) {
  return async () => {
    await new Promise(resolve => setTimeout(resolve, RESPONSE_DELAY_MS));
    return handler();
  };
}

async function waitForResponse() {
  await advanceTime(RESPONSE_DELAY_MS);
  await flushUpdates();
}

describe('a slow save', () => {
  async function startSavingMode(handler) {
    const app = await renderApp();
    app.backend.overrideRoute('createMode', delayHandler(handler));
    await openScreen('ModeEditor', { locationId: MAPLE_STREET.id });
    await enterText('Mode name', 'Night');
    await pressButton('Save');
    return app;
  }

  test('does not close the screen that a notification opened meanwhile', async () => {
    const { services } = await startSavingMode(() =>
      getMode(MAPLE_STREET, 'away'),
    );
    await services.push.openMessage();
    await waitForResponse();
    expect(screen.getByLabelText('Open live view')).toBeOnTheScreen();
  });

  test('reports its failure after the user has gone back', async () => {
    await startSavingMode(() => {
      throw new BackendError('timeout');
    });
    await pressButton('Back');
    await waitForResponse();
    expect(screen.getByText(/change is not confirmed/)).toBeOnTheScreen();
  });
});

describe('dialogs', () => {
  async function openDeviceDialog(buttonName) {
    const app = await renderApp();
    await openScreen('DeviceSettings', { deviceId: FRONT_DOOR.id });
    await pressButton(buttonName);
    return app;
  }

  test('the upsell waits until the open dialog has closed', async () => {
    const { backend } = await openDeviceDialog(/^Name/);
    backend.failRoute('updateDevice', 'entitlement');
    await pressButton('Rename');
    expect(screen.queryByText('See plan')).toBeNull();
    await pressButton('Cancel');
    expect(screen.getByText('See plan')).toBeOnTheScreen();
  });

  test('a form yields to a tapped notification and keeps its input', async () => {
    const { services } = await openDeviceDialog(/^Name/);
    await enterText('Name', 'Porch');
    await services.push.openMessage();
    await pressButton('Delete');
    await pressButton('Delete event');
    expect(screen.getByDisplayValue('Porch')).toBeOnTheScreen();
  });

  test("a screen reader hears a field's error", async () => {
    await openDeviceDialog(/^Name/);
    await enterText('Name', '');
    await pressButton('Rename');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringMatching(/name/),
    );
  });

  test("VoiceOver's escape gesture declines a confirmation", async () => {
    await openDeviceDialog('Remove device');
    fireEvent(screen.getByText('Remove Front Door?'), 'accessibilityEscape');
    await flushUpdates();
    expect(screen.queryByText('Remove Front Door?')).toBeNull();
  });

  test('a confirmation closes when the session ends', async () => {
    const { backend } = await openDeviceDialog('Remove device');
    await backend.findSocket()!.emitClose(CLOSE_CODE.unauthenticated);
    await flushUpdates();
    expect(screen.queryByText('Remove Front Door?')).toBeNull();
  });
});

test('a tap dismisses a toast', async () => {
  await renderApp();
  await openScreen('EditLocation', { locationId: MAPLE_STREET.id });
  await pressButton('Save');
  await pressControl('status', 'Location saved');
  expect(screen.queryByText('Location saved')).toBeNull();
});

describe('the screen behind a sheet', () => {
  function isHiddenFromTalkBack(element) {
    return (
      element !== null &&
      (element.props['aria-hidden'] === true ||
        isHiddenFromTalkBack(element.parent))
    );
  }

  async function openModePicker() {
    await renderApp();
    const modeButton = screen.getByLabelText(/^Mode: /);
    await pressButton(/^Mode: /);
    return modeButton;
  }

  test('is hidden from TalkBack', async () => {
    const modeButton = await openModePicker();
    expect(isHiddenFromTalkBack(modeButton)).toBe(true);
  });

  test('is accessible again once the sheet has closed', async () => {
    const modeButton = await openModePicker();
    await pressButton('Close');
    expect(isHiddenFromTalkBack(modeButton)).toBe(false);
  });
});

test("Monitoring does not offer one location's contacts for editing under another", async () => {
  const { backend } = await renderApp();
  backend.state.monitoring.contacts = [{ name: 'Alex', phone: '212 555 0123' }];
  await openScreen('Monitoring', { locationId: MAPLE_STREET.id });
  backend.failLocation(LAKE_CABIN.id);
  await openScreen('Monitoring', { locationId: LAKE_CABIN.id });
  expect(screen.queryByText('212 555 0123')).toBeNull();
});

describe('a notification about a device that is not cached', () => {
  const target = { type: 'device', deviceId: createId() } as const;

  test('says that it is gone when the server does not list it', async () => {
    const { services } = await renderApp();
    await services.push.openMessage({ target });
    await flushUpdates();
    expect(screen.getByText('This device is gone')).toBeOnTheScreen();
  });

  test('reports the failure when the server does not answer', async () => {
    const { backend, services } = await renderApp();
    backend.failAllRoutes();
    await backend.emitChanged('devices');
    await services.push.openMessage({ target });
    await flushUpdates();
    expect(screen.getByText('No connection')).toBeOnTheScreen();
  });
});
