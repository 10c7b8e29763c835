import { vi } from 'vitest';
import { WebSocket } from 'ws';

/** Unlike a phone's WebSocket, that of `ws` throws when an error has no listener. */
class PhoneWebSocket extends WebSocket {
  constructor(url: string) {
    super(url);
    this.on('error', () => {});
  }
}

/** Lets the phone app's socket code run in Node. */
export function installPhoneWebSocket() {
  vi.stubGlobal('WebSocket', PhoneWebSocket);
}
