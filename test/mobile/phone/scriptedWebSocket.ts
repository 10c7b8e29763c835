/** A WebSocket whose server side the test plays. */
export class ScriptedWebSocket {
  static instances: ScriptedWebSocket[] = [];

  /** Text messages are parsed as JSON. */
  sentMessages: unknown[] = [];
  isClosed = false;
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: (event: { code: number }) => void;

  constructor(readonly url: string) {
    ScriptedWebSocket.instances.push(this);
  }

  static install() {
    ScriptedWebSocket.instances = [];
    Object.assign(globalThis, { WebSocket: ScriptedWebSocket });
  }

  static get latest() {
    return ScriptedWebSocket.instances.at(-1)!;
  }

  send(data: unknown) {
    this.sentMessages.push(typeof data === 'string' ? JSON.parse(data) : data);
  }

  close() {
    this.isClosed = true;
  }

  /** Completes the handshake and answers the first message with `ready`. */
  accept() {
    this.onopen?.();
    this.deliver({ type: 'ready' });
  }

  deliver(message: object) {
    this.onmessage?.({ data: JSON.stringify(message) });
  }

  disconnect(code = 1006) {
    this.isClosed = true;
    this.onclose?.({ code });
  }
}
