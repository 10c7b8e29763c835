import { APP_HEARTBEAT_INTERVAL_MS, APP_SOCKET_PATH } from '@lintel/domain';
import { act } from '@testing-library/react-native';

/** A WebSocket whose server side is the test. On APP_SOCKET_PATH it also sends `ready` and heartbeats. */
export class MemorySocket {
  static readonly CONNECTING = 0;
  static readonly OPEN = 1;
  static readonly CLOSED = 3;

  readyState: number = MemorySocket.CONNECTING;
  bufferedAmount = 0;
  /** What the app sent: parsed JSON for text frames, the data itself for binary frames. */
  readonly sentMessages: unknown[] = [];
  onopen?: (() => void) | null;
  onmessage?: ((event: { data: string }) => void) | null;
  onclose?: ((event: { code: number; reason: string }) => void) | null;
  private heartbeatTimer?: ReturnType<typeof setInterval>;

  constructor(readonly url: string) {
    void Promise.resolve().then(() => this.openConnection());
  }

  send(data: unknown): void {
    this.sentMessages.push(typeof data === 'string' ? JSON.parse(data) : data);
  }

  close(): void {
    this.readyState = MemorySocket.CLOSED;
    clearInterval(this.heartbeatTimer);
  }

  async emitMessage(message: unknown): Promise<void> {
    await act(async () => this.dispatchMessage(message));
  }

  async emitClose(code: number, reason = ''): Promise<void> {
    this.close();
    await act(async () => this.onclose?.({ code, reason }));
  }

  private dispatchMessage(message: unknown): void {
    this.onmessage?.({ data: JSON.stringify(message) });
  }

  private openConnection(): void {
    if (this.readyState !== MemorySocket.CONNECTING) {
      return;
    }
    this.readyState = MemorySocket.OPEN;
    this.onopen?.();
    if (this.url.endsWith(APP_SOCKET_PATH)) {
      this.heartbeatTimer = setInterval(
        () => this.dispatchMessage({ type: 'heartbeat' }),
        APP_HEARTBEAT_INTERVAL_MS,
      );
      this.dispatchMessage({ type: 'ready' });
    }
  }
}
