import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  DRIVEWAY,
  flushUpdates,
  pressButton,
  setAppState,
} from '../standIns';
import { getPlayer, openLiveView, startPlayback } from './liveViewSteps';

async function waitForRetry() {
  await advanceTime(1000);
  await flushUpdates();
}

async function stallPlayback() {
  startPlayback();
  await advanceTime(7000);
  await waitForRetry();
}

test('says Live only once the video advances', async () => {
  await openLiveView();
  expect(screen.queryByText('Live')).toBeNull();
  startPlayback();
  expect(screen.getByText('Live')).toBeOnTheScreen();
});

test('stops saying Live within 2 s of a frozen picture', async () => {
  await openLiveView();
  startPlayback();
  await advanceTime(2000);
  expect(screen.queryByText('Live')).toBeNull();
  expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();
});

test('rejoins at the live edge after 15 s in the background', async () => {
  await openLiveView();
  startPlayback();
  await setAppState('background');
  expect(screen.queryByTestId('video-player')).toBeNull();
  await advanceTime(15_000);
  await setAppState('active');
  expect(getPlayer().props.uri).toBe('playlist-2');
});

test.each(['error', 'end'])(
  "replaces the session after the player's %s",
  async eventName => {
    await openLiveView();
    startPlayback();
    fireEvent(getPlayer(), eventName);
    await waitForRetry();
    expect(getPlayer().props.uri).toBe('playlist-2');
  },
);

test('asks for the sub-stream after two stalls', async () => {
  const { backend } = await openLiveView();
  await stallPlayback();
  await stallPlayback();
  const calls = backend.getCalls('startLiveSession');
  expect(calls.map(({ body }) => body.quality)).toEqual([
    'auto',
    'auto',
    'low',
  ]);
});

test('asks for H.264 when the player fails before its first frame', async () => {
  const { backend } = await openLiveView();
  fireEvent(getPlayer(), 'error');
  await waitForRetry();
  const calls = backend.getCalls('startLiveSession');
  expect(calls.map(({ body }) => body.supportsH265)).toEqual([true, false]);
});

test('names the cause of repeated failures, and Retry recovers', async () => {
  const { backend } = await openLiveView(app =>
    app.backend.failRoute(
      'startLiveSession',
      'hubOffline',
      'The hub is offline.',
    ),
  );
  await waitForRetry();
  await waitForRetry();
  expect(screen.getByText('The hub is offline.')).toBeOnTheScreen();
  backend.clearFailures();
  await pressButton('Retry');
  expect(getPlayer()).toBeOnTheScreen();
});

test('starts by itself when an offline camera returns', async () => {
  const { backend } = await openLiveView(app => {
    app.backend.state.devices = [{ ...DRIVEWAY, online: false }];
  });
  expect(screen.getByText('Camera offline')).toBeOnTheScreen();
  backend.state.devices = [DRIVEWAY];
  await backend.emitChanged('devices');
  await waitForRetry();
  expect(getPlayer()).toBeOnTheScreen();
});

test('disables the controls without a network', async () => {
  const { services } = await openLiveView();
  await services.network.setConnected(false);
  expect(screen.getByText('No connection')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Siren' })).toBeDisabled();
});

test('stops the stream while device settings cover it', async () => {
  await openLiveView();
  await pressButton('Device settings');
  expect(
    screen.queryByTestId('video-player', { includeHiddenElements: true }),
  ).toBeNull();
});
