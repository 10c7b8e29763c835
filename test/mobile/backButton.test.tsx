import { act, screen } from '@testing-library/react-native';
import { BackHandler, Modal, Platform } from 'react-native';
import { openLiveView } from './live/liveViewSteps';
import {
  enterText,
  flushUpdates,
  FRONT_DOOR,
  MAPLE_STREET,
  openScreen,
  pressButton,
  renderApp,
} from './standIns';

const backHandlers = new Set<() => unknown>();

/** As on Android: an open modal receives the press, otherwise the newest handler that accepts it. */
async function pressBackButton() {
  const modal = screen.UNSAFE_queryByType(Modal);
  await act(async () => {
    if (modal) {
      modal.props.onRequestClose();
    } else {
      [...backHandlers].reverse().some(handler => handler());
    }
  });
  await flushUpdates();
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_name, handler) => {
      const callHandler = () => handler({} as never);
      backHandlers.add(callHandler);
      return { remove: () => backHandlers.delete(callHandler) };
    });
});

async function openDeviceSetting(buttonName: RegExp) {
  await renderApp();
  await openScreen('DeviceSettings', { deviceId: FRONT_DOOR.id });
  await pressButton(buttonName);
}

test('closes a sheet and keeps its screen', async () => {
  await openDeviceSetting(/^Snooze/);
  await pressBackButton();
  expect(screen.queryByLabelText('Close')).toBeNull();
  expect(screen.getByText('Remove device')).toBeOnTheScreen();
});

test('closes an unchanged dialog', async () => {
  await openDeviceSetting(/^Name/);
  await pressBackButton();
  expect(screen.queryByText('Rename')).toBeNull();
});

test('keeps a dialog that has input', async () => {
  await openDeviceSetting(/^Name/);
  await enterText('Name', 'Porch');
  await pressBackButton();
  expect(screen.getByDisplayValue('Porch')).toBeOnTheScreen();
});

test('asks before it discards a form', async () => {
  await renderApp();
  await openScreen('ModeEditor', { locationId: MAPLE_STREET.id });
  await enterText('Mode name', 'Night');
  await pressBackButton();
  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('closes Live View', async () => {
  await openLiveView();
  await pressBackButton();
  expect(screen.queryByLabelText('Snapshot')).toBeNull();
});
