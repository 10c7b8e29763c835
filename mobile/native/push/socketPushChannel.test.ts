import { CLOSE_CODE, type PushMessage } from '@lintel/domain';
import { buildPush, SESSION } from '../../../test/mobile/phone/pushFixtures';
import { ScriptedWebSocket } from '../../../test/mobile/phone/scriptedWebSocket';
import { createSocketPushChannel } from './socketPushChannel';

const storedItems = new Map<string, string>();
const crashReporter = { reportError: jest.fn(), recordFailedCall: jest.fn() };
const presenter = {
  displayNotification: jest.fn(),
  clearNotifications: jest.fn(),
  setPressHandler: jest.fn(),
};
const message = buildPush();
const acknowledgement = { type: 'acknowledgePush', id: message.id };

async function startChannel() {
  const channel = createSocketPushChannel({
    presenter,
    crashReporter,
    storage: {
      getItem: async key => storedItems.get(key) ?? null,
      setItem: async (key, value) => void storedItems.set(key, value),
      removeItem: async key => void storedItems.delete(key),
    },
  });
  const token = await channel.register(SESSION);
  ScriptedWebSocket.latest.accept();
  return { channel, token };
}

async function deliverPush(push: PushMessage) {
  ScriptedWebSocket.latest.deliver({ type: 'push', message: push });
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  ScriptedWebSocket.install();
  storedItems.clear();
  presenter.displayNotification.mockResolvedValue(true);
});

test('subscribes with the registered token after every reconnect', async () => {
  const { channel, token } = await startChannel();
  channel.reconnect();
  ScriptedWebSocket.latest.accept();
  const subscription = { type: 'subscribePush', pushToken: token };
  expect(
    ScriptedWebSocket.instances.map(({ sentMessages }) => sentMessages[1]),
  ).toEqual([subscription, subscription]);
});

test('keeps one connection when the same session registers twice', async () => {
  const { channel, token } = await startChannel();
  expect(await channel.register(SESSION)).toBe(token);
  expect(ScriptedWebSocket.instances).toHaveLength(1);
});

test('acknowledges a displayed push', async () => {
  await startChannel();
  await deliverPush(message);
  expect(ScriptedWebSocket.latest.sentMessages).toContainEqual(acknowledgement);
});

test.each([
  ['is refused', async () => false],
  ['throws', () => Promise.reject(new Error('SecurityException'))],
])('does not acknowledge a push whose display %s', async (_name, display) => {
  presenter.displayNotification.mockImplementation(display);
  await startChannel();
  await deliverPush(message);
  expect(ScriptedWebSocket.latest.sentMessages).not.toContainEqual(
    acknowledgement,
  );
});

test('reports a refused push to the app once, although the server resends it', async () => {
  presenter.displayNotification.mockResolvedValue(false);
  const handler = jest.fn();
  (await startChannel()).channel.onMessage(handler);
  await deliverPush(message);
  await deliverPush(message);
  expect(handler.mock.calls).toEqual([[message, false]]);
});

test('acknowledges a push resent after a restart without displaying it again', async () => {
  await startChannel();
  await deliverPush(message);
  await startChannel();
  await deliverPush(message);
  expect(presenter.displayNotification).toHaveBeenCalledTimes(1);
  expect(ScriptedWebSocket.latest.sentMessages).toContainEqual(acknowledgement);
});

test('gives the tap that launched the app to the first handler only', async () => {
  const { channel } = await startChannel();
  const handler = jest.fn();
  presenter.setPressHandler.mock.calls[0][0](message);
  channel.onOpen(handler)();
  channel.onOpen(handler);
  expect(handler.mock.calls).toEqual([[message]]);
});

test('displays nothing after sign-out', async () => {
  const { channel } = await startChannel();
  await channel.unregister();
  await deliverPush(message);
  expect(presenter.displayNotification).not.toHaveBeenCalled();
});

test('issues a new token for the next session', async () => {
  const { channel, token } = await startChannel();
  await channel.unregister();
  expect(await channel.register({ ...SESSION, token: 'next' })).not.toBe(token);
});

test('clears notifications when the session is revoked from another phone', async () => {
  await startChannel();
  ScriptedWebSocket.latest.disconnect(CLOSE_CODE.unauthenticated);
  await jest.advanceTimersByTimeAsync(0);
  expect(presenter.clearNotifications).toHaveBeenCalled();
});
