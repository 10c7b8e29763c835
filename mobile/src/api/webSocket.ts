export function createWebSocket(serverUrl: string, path: string): WebSocket {
  return new WebSocket(serverUrl.replace(/^http/, 'ws') + path);
}

/** Closes `socket` without calling its handlers again. */
export function discardWebSocket(socket: WebSocket): void {
  // Android ignores close() during the handshake.
  socket.onopen = () => socket.close();
  socket.onmessage = null;
  socket.onclose = null;
  socket.close();
}
