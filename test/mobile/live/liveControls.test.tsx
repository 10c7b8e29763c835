import { SIREN_DURATION_SEC, TALK_SOCKET_PATH } from '@lintel/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  DRIVEWAY,
  flushUpdates,
  LIVING_ROOM,
  pressButton,
  pressControl,
  SESSION,
  type TestApp,
} from '../standIns';
import { getPlayer, openLiveView } from './liveViewSteps';

async function holdTalkButton() {
  fireEvent(screen.getByText('Hold to talk'), 'pressIn');
  await flushUpdates();
}

async function startTalking({ backend }: TestApp) {
  await holdTalkButton();
  const socket = backend.findSocket(TALK_SOCKET_PATH)!;
  await socket.emitMessage({ type: 'ready' });
  return socket;
}

async function soundSiren() {
  await pressButton('Siren');
  await pressButton('Sound siren');
}

test('hides the controls that the camera lacks', async () => {
  await openLiveView(undefined, LIVING_ROOM);
  expect(screen.getByText('Snapshot')).toBeOnTheScreen();
  expect(screen.queryByText(/^(Siren|Light|Hold to talk)$/)).toBeNull();
});

test('plays with sound until muted', async () => {
  await openLiveView();
  expect(getPlayer().props.muted).toBe(false);
  await pressButton('Mute');
  expect(getPlayer().props.muted).toBe(true);
});

test('saves a snapshot named after the camera', async () => {
  const { services } = await openLiveView();
  await pressButton('Snapshot');
  expect(services.mediaFiles.saveFile).toHaveBeenCalledWith({
    url: 'snapshot-1',
    fileName: 'Driveway 2027-01-11 12.00.00.jpg',
    mimeType: 'image/jpeg',
  });
});

test('shows the light as on only after the camera confirms', async () => {
  const { backend } = await openLiveView();
  backend.failRoute('setLight', 'device');
  await pressControl('switch', 'Light');
  expect(screen.getByRole('switch', { name: 'Light' })).not.toBeChecked();
  backend.clearFailures();
  await pressControl('switch', 'Light');
  expect(screen.getByRole('switch', { name: 'Light' })).toBeChecked();
});

describe('the siren', () => {
  test('stays silent when the confirmation is cancelled', async () => {
    const { backend } = await openLiveView();
    await pressButton('Siren');
    await pressButton('Cancel');
    expect(backend.getCalls('setSiren')).toEqual([]);
  });

  test('stops with one tap', async () => {
    const { backend } = await openLiveView();
    await soundSiren();
    await pressButton('Stop siren');
    expect(backend.getCalls('setSiren').map(({ body }) => body.on)).toEqual([
      true,
      false,
    ]);
  });

  test("shows the hub's automatic stop", async () => {
    await openLiveView();
    await soundSiren();
    expect(
      screen.getByText(`Stop · ${SIREN_DURATION_SEC} s`),
    ).toBeOnTheScreen();
    await advanceTime((SIREN_DURATION_SEC + 2) * 1000);
    expect(screen.getByText('Siren')).toBeOnTheScreen();
  });
});

describe('talk', () => {
  test('sends the microphone as PCM while held', async () => {
    const app = await openLiveView();
    const socket = await startTalking(app);
    app.services.microphone.startCapture.mock.lastCall[1](
      Float32Array.of(1, -1),
    );
    const [request, audio] = socket.sentMessages;
    expect(request).toEqual({ token: SESSION.token, deviceId: DRIVEWAY.id });
    expect([...new Int16Array(audio as ArrayBuffer)]).toEqual([32767, -32767]);
  });

  test('ends when the microphone fails while held', async () => {
    const app = await openLiveView();
    await startTalking(app);
    const [, , reportError] =
      app.services.microphone.startCapture.mock.lastCall;
    await act(async () => reportError(new Error('interrupted')));
    expect(screen.queryByText('Speak now')).toBeNull();
  });

  test('mutes the camera while held', async () => {
    await startTalking(await openLiveView());
    expect(getPlayer().props.muted).toBe(true);
  });

  test('releases the microphone and the camera on release', async () => {
    const app = await openLiveView();
    const socket = await startTalking(app);
    fireEvent(screen.getByText('Speak now'), 'pressOut');
    expect(socket.readyState).toBe(WebSocket.CLOSED);
    expect(app.services.microphone.stopCapture).toHaveBeenCalled();
  });

  test('releases the microphone when the screen is covered during a press', async () => {
    const app = await openLiveView();
    await startTalking(app);
    await pressButton('Device settings');
    expect(app.services.microphone.stopCapture).toHaveBeenCalled();
  });

  test("shows the server's reason for a failure", async () => {
    const socket = await startTalking(await openLiveView());
    await socket.emitMessage({
      type: 'error',
      message: 'Someone else is talking.',
    });
    expect(screen.getByText('Someone else is talking.')).toBeOnTheScreen();
  });

  test('asks for the microphone on the first press, without recording', async () => {
    const { services } = await openLiveView(app => {
      app.services.permissions.states.microphone = 'requestable';
    });
    await holdTalkButton();
    expect(services.permissions.requestPermission).toHaveBeenCalledWith(
      'microphone',
    );
    expect(services.microphone.startCapture).not.toHaveBeenCalled();
  });

  test('is hidden when the microphone is denied', async () => {
    await openLiveView(app => {
      app.services.permissions.states.microphone = 'denied';
    });
    expect(screen.queryByText('Hold to talk')).toBeNull();
  });
});
