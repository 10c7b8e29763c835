import { HUB_PING_INTERVAL_MS, MAX_HUB_MESSAGE_BYTES } from '@lintel/domain';
import { WebSocket } from 'ws';

const HANDSHAKE_TIMEOUT_MS = 10_000;
const IDLE_TIMEOUT_MS = 2.5 * HUB_PING_INTERVAL_MS;

export interface ServerCredentials {
  serverUrl: string;
  token: string;
}

/** Opens an authenticated WebSocket that terminates itself when the server's pings stop. */
export function openServerSocket(
  { serverUrl, token }: ServerCredentials,
  path: string,
): WebSocket {
  const socket = new WebSocket(serverUrl + path, {
    headers: { authorization: `Bearer ${token}` },
    handshakeTimeout: HANDSHAKE_TIMEOUT_MS,
    maxPayload: MAX_HUB_MESSAGE_BYTES,
    perMessageDeflate: false,
  });
  const idleTimer = setTimeout(() => socket.terminate(), IDLE_TIMEOUT_MS);
  socket.on('ping', () => idleTimer.refresh());
  socket.on('message', () => idleTimer.refresh());
  socket.on('close', () => clearTimeout(idleTimer));
  return socket;
}
