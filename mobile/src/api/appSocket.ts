import {
  APP_HEARTBEAT_INTERVAL_MS,
  APP_SOCKET_PATH,
  CLOSE_CODE,
  LOW_POWER_HEARTBEAT_INTERVAL_MS,
  parseSocketMessage,
  SECOND_MS,
  serverToAppMessageSchema,
  type AppToServerMessage,
  type ServerToAppMessage,
} from '@lintel/domain';
import type { StoredSession } from '../services';
import { getRetryDelayMs } from '../utils/retryDelay';
import { createWebSocket, discardWebSocket } from './webSocket';

const CONNECT_TIMEOUT_MS = 8 * SECOND_MS;
const HEARTBEAT_GRACE_PERIOD_MS = 15 * SECOND_MS;

interface AppSocketHandlers {
  /** Fires after every successful authentication: send `presence` or `subscribePush` here. */
  onConnect(): void;
  onMessage(message: ServerToAppMessage): void;
  onHeartbeat?(): void;
  /** Fires when a connection ends or an attempt fails. A retry is already scheduled. */
  onDisconnect(): void;
  /** The server rejected the session's token. The socket is closed and does not retry. */
  onUnauthenticated(): void;
}

export interface AppSocket {
  /** Drops `message` while the socket is not connected. */
  send(message: AppToServerMessage): void;
  /** Replaces the connection without delay, as needed after a network change or a suspension. */
  reconnect(): void;
  close(): void;
}

/**
 * Connects to the session's server and stays connected until `close`.
 * With `lowPower` there are fewer heartbeats, so a dead connection is detected later.
 */
export function openAppSocket(
  session: StoredSession,
  handlers: AppSocketHandlers,
  { lowPower }: { lowPower?: boolean } = {},
): AppSocket {
  const heartbeatIntervalMs = lowPower
    ? LOW_POWER_HEARTBEAT_INTERVAL_MS
    : APP_HEARTBEAT_INTERVAL_MS;
  let socket: WebSocket;
  let state: 'disconnected' | 'connected' | 'closed' = 'disconnected';
  let failureCount = 0;
  // The connect timeout, the heartbeat timeout and the retry delay never overlap.
  let timer: ReturnType<typeof setTimeout> | undefined;

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function writeMessage(message: AppToServerMessage): void {
    socket.send(JSON.stringify(message));
  }

  function releaseSocket(nextState: 'disconnected' | 'closed'): void {
    state = nextState;
    clearTimeout(timer);
    discardWebSocket(socket);
  }

  function scheduleRetry(): void {
    releaseSocket('disconnected');
    restartTimer(connectSocket, getRetryDelayMs(failureCount++));
    handlers.onDisconnect();
  }

  function handleMessage(text: string): void {
    restartTimer(
      scheduleRetry,
      heartbeatIntervalMs + HEARTBEAT_GRACE_PERIOD_MS,
    );
    // Null for message types that a newer server added.
    const message = parseSocketMessage(serverToAppMessageSchema, text);
    if (message?.type === 'ready') {
      state = 'connected';
      handlers.onConnect();
    } else if (message?.type === 'heartbeat') {
      // Not on `ready`: a server that accepts and then drops a client must not reset the backoff.
      failureCount = 0;
      handlers.onHeartbeat?.();
    } else if (message) {
      handlers.onMessage(message);
    }
  }

  function handleClose(code: number | undefined): void {
    if (code === CLOSE_CODE.unauthenticated) {
      releaseSocket('closed');
      handlers.onUnauthenticated();
    } else {
      scheduleRetry();
    }
  }

  function connectSocket(): void {
    socket = createWebSocket(session.serverUrl, APP_SOCKET_PATH);
    socket.onopen = () =>
      writeMessage({ type: 'authenticate', token: session.token, lowPower });
    socket.onmessage = event => handleMessage(String(event.data));
    socket.onclose = event => handleClose(event.code);
    restartTimer(scheduleRetry, CONNECT_TIMEOUT_MS);
  }

  connectSocket();

  return {
    send(message) {
      if (state === 'connected') {
        writeMessage(message);
      }
    },
    reconnect() {
      if (state !== 'closed') {
        releaseSocket('disconnected');
        failureCount = 0;
        connectSocket();
      }
    },
    close: () => releaseSocket('closed'),
  };
}
