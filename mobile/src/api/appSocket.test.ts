import {
  APP_HEARTBEAT_INTERVAL_MS,
  CLOSE_CODE,
  MINUTE_MS,
} from '@lintel/domain';
import { SESSION } from '../../../test/mobile/phone/pushFixtures';
import { ScriptedWebSocket } from '../../../test/mobile/phone/scriptedWebSocket';
import { openAppSocket, type AppSocket } from './appSocket';

const PRESENCE = {
  type: 'presence' as const,
  foreground: true,
  watchedLocationIds: [],
};
const handlers = {
  onConnect: jest.fn(),
  onMessage: jest.fn(),
  onDisconnect: jest.fn(),
  onUnauthenticated: jest.fn(),
};
let socket: AppSocket;
let connection: ScriptedWebSocket;

beforeEach(() => {
  jest.useFakeTimers();
  ScriptedWebSocket.install();
  socket = openAppSocket(SESSION, handlers);
  connection = ScriptedWebSocket.latest;
});
afterEach(() => socket.close());

test('sends the token as the first message, not in the URL', () => {
  connection.accept();
  expect(connection.url).toBe('wss://localhost/ws/app');
  expect(connection.sentMessages).toEqual([
    { type: 'authenticate', token: SESSION.token },
  ]);
});

test('drops messages until the server is ready', () => {
  socket.send(PRESENCE);
  connection.accept();
  socket.send(PRESENCE);
  expect(connection.sentMessages.slice(1)).toEqual([PRESENCE]);
});

test('ignores a message type from a newer server', () => {
  connection.accept();
  connection.deliver({ type: 'addedLater' });
  connection.deliver({ type: 'changed', topics: ['events'] });
  expect(handlers.onMessage.mock.calls).toEqual([
    [{ type: 'changed', topics: ['events'] }],
  ]);
});

test('reconnects within half a second of a dropped connection', () => {
  connection.accept();
  connection.disconnect();
  jest.advanceTimersByTime(500);
  ScriptedWebSocket.latest.accept();
  expect(handlers.onConnect).toHaveBeenCalledTimes(2);
});

test('keeps a connection that receives heartbeats', () => {
  connection.accept();
  for (let count = 0; count < 10; count++) {
    jest.advanceTimersByTime(APP_HEARTBEAT_INTERVAL_MS);
    connection.deliver({ type: 'heartbeat' });
  }
  expect(connection.isClosed).toBe(false);
});

test('replaces a connection that misses two heartbeats', () => {
  connection.accept();
  jest.advanceTimersByTime(3 * APP_HEARTBEAT_INTERVAL_MS);
  expect(ScriptedWebSocket.instances.map(({ isClosed }) => isClosed)).toEqual([
    true,
    false,
  ]);
});

test('reports a handshake that takes 8 s as a disconnect', () => {
  jest.advanceTimersByTime(8000);
  expect(handlers.onDisconnect).toHaveBeenCalledTimes(1);
});

test('stops retrying when the server rejects the token', () => {
  connection.disconnect(CLOSE_CODE.unauthenticated);
  socket.reconnect();
  jest.advanceTimersByTime(MINUTE_MS);
  expect(handlers.onUnauthenticated).toHaveBeenCalledTimes(1);
  expect(ScriptedWebSocket.instances).toHaveLength(1);
});

test('does not authenticate a handshake that completes after close', () => {
  socket.close();
  connection.accept();
  expect(connection.sentMessages).toEqual([]);
});
