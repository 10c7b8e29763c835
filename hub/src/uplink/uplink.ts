import { addAbortListener, EventEmitter } from 'node:events';
import {
  CLOSE_CODE,
  HUB_SOCKET_PATH,
  parseSocketMessage,
  serverToHubMessageSchema,
  type HubToServerMessage,
  type ServerToHubMessage,
} from '@lintel/domain';
import type { Logger } from 'pino';
import { WebSocket } from 'ws';
import { waitBeforeRetry } from '../backoff';
import { CommandError, type CommandRegistry } from './commandRegistry';
import { openServerSocket, type ServerCredentials } from './serverSocket';

const RECONNECT_BACKOFF = { initialDelayMs: 500, maxDelayMs: 15_000 };
/** An immediate reconnect would be refused again, as when two hubs share one identity. */
const REFUSAL_CLOSE_CODES: number[] = [
  CLOSE_CODE.replaced,
  CLOSE_CODE.rateLimited,
  CLOSE_CODE.invalidMessage,
];
/** How `ws` reports an upgrade that is answered with 401. */
const UNAUTHENTICATED_ERROR = 'Unexpected server response: 401';

export type ServerMessage<Type> = Extract<ServerToHubMessage, { type: Type }>;

interface UplinkOptions {
  credentials: ServerCredentials;
  commands: CommandRegistry;
  logger: Logger;
}

/** The hub's control connection. Media uses other connections, so it never queues behind video. */
export class Uplink extends EventEmitter<{
  config: [ServerMessage<'config'>];
  eventAck: [ServerMessage<'eventAck'>];
  requestSnapshots: [ServerMessage<'requestSnapshots'>];
  /** Follows the first `config` of a connection. */
  connect: [];
  disconnect: [];
  /** The server does not know the hub's token. */
  unauthenticated: [];
}> {
  isConnected = false;
  private socket: WebSocket | null = null;
  private retryDelay = new AbortController();

  constructor(private readonly options: UplinkOptions) {
    super();
  }

  /** Keeps the connection open until `signal` aborts. */
  async run(signal: AbortSignal): Promise<void> {
    addAbortListener(signal, () => this.skipRetryDelay());
    let failureCount = 0;
    while (!signal.aborted) {
      this.retryDelay = new AbortController();
      const closeCode = await this.connect(signal, failureCount);
      if (this.isConnected) {
        this.options.logger.info({ closeCode }, 'Disconnected from the server');
        this.isConnected = false;
        this.emit('disconnect');
        failureCount = REFUSAL_CLOSE_CODES.includes(closeCode)
          ? failureCount
          : 0;
      }
      await waitBeforeRetry(
        failureCount++,
        RECONNECT_BACKOFF,
        this.retryDelay.signal,
      );
    }
  }

  skipRetryDelay(): void {
    this.retryDelay.abort();
  }

  /** Drops `message` while disconnected; callers resend their state on `connect`. */
  send(message: HubToServerMessage): void {
    if (this.socket?.readyState === WebSocket.OPEN) {
      this.socket.send(JSON.stringify(message));
    }
  }

  private async connect(
    signal: AbortSignal,
    failureCount: number,
  ): Promise<number> {
    const { credentials, logger } = this.options;
    const socket = openServerSocket(credentials, HUB_SOCKET_PATH);
    this.socket = socket;
    socket.on('message', (data: Buffer) => this.handleMessage(data.toString()));
    socket.on('error', error => {
      if (error.message === UNAUTHENTICATED_ERROR) {
        this.emit('unauthenticated');
        return;
      }
      const level = failureCount <= 1 && !signal.aborted ? 'warn' : 'debug';
      logger[level]({ reason: error.message }, 'Server connection failed');
    });

    const abortListener = addAbortListener(signal, () => socket.terminate());
    const closeCode = await new Promise<number>(resolve => {
      socket.on('close', resolve);
    });
    abortListener[Symbol.dispose]();
    return closeCode;
  }

  private handleMessage(text: string): void {
    const message = parseSocketMessage(serverToHubMessageSchema, text);
    switch (message?.type) {
      case 'config':
        this.emit('config', message);
        if (!this.isConnected) {
          this.options.logger.info('Connected to the server');
          this.isConnected = true;
          this.emit('connect');
        }
        break;
      case 'eventAck':
        this.emit('eventAck', message);
        break;
      case 'requestSnapshots':
        this.emit('requestSnapshots', message);
        break;
      case 'command':
        void this.answerCommand(message);
        break;
      default:
        this.options.logger.warn('Ignoring an unrecognized server message');
    }
  }

  private async answerCommand({
    id,
    name,
    params,
  }: ServerMessage<'command'>): Promise<void> {
    const { socket } = this;
    let answer: HubToServerMessage;
    try {
      const result = await this.options.commands.execute(name, params);
      answer = { type: 'commandResult', id, result: result ?? null };
    } catch (error) {
      this.options.logger.warn({ err: error, name }, 'Command failed');
      const message =
        error instanceof CommandError
          ? error.message
          : 'The hub could not do that. Try again.';
      answer = { type: 'commandError', id, message };
    }
    // Command ids are unique only within one connection.
    if (socket === this.socket) {
      this.send(answer);
    }
  }
}
