import { randomUUID } from 'node:crypto';
import {
  HUB_PING_INTERVAL_MS,
  type HubToServerMessage,
  type ServerToHubMessage,
} from '@lintel/domain';
import type { WebSocket } from 'ws';
import { ApiError } from '../core/errors';
import type { Logger } from '../core/logger';
import { sendJson, SocketQueue } from '../http/socketQueue';

type CommandReply = Extract<
  HubToServerMessage,
  { type: 'commandResult' | 'commandError' }
>;

export interface CommandRequest {
  name: string;
  params: unknown;
  timeoutMs: number;
}

export function createHubOfflineError(): ApiError {
  return new ApiError(
    'hubOffline',
    'The hub is not answering. Check its power and internet connection.',
  );
}

export class HubConnection {
  readonly connectionId = randomUUID();
  /** Orders the connect, config, status and disconnect steps. */
  readonly stateQueue: SocketQueue;
  /** Separate from `stateQueue`, so that a backlog of events does not delay arming. */
  readonly eventQueue: SocketQueue;
  isAwaitingPong = false;
  private nextCommandId = 1;
  private readonly replyHandlers = new Map<
    number,
    (reply: CommandReply | null) => void
  >();

  constructor(
    readonly hubId: string,
    readonly socket: WebSocket,
    logger: Logger,
  ) {
    this.stateQueue = new SocketQueue(socket, logger);
    this.eventQueue = new SocketQueue(socket, logger);
    // A timer for each socket spreads the pings. One loop over all hubs would stall requests.
    const pingTimer = setInterval(() => this.sendPing(), HUB_PING_INTERVAL_MS);
    socket.on('pong', () => (this.isAwaitingPong = false));
    socket.on('close', () => clearInterval(pingTimer));
  }

  sendMessage(message: ServerToHubMessage): void {
    sendJson(this.socket, message);
  }

  async sendCommand({
    name,
    params,
    timeoutMs,
  }: CommandRequest): Promise<unknown> {
    const id = this.nextCommandId++;
    const timer = setTimeout(
      () => this.replyHandlers.get(id)?.(null),
      timeoutMs,
    );
    const reply = await new Promise<CommandReply | null>(resolve => {
      this.replyHandlers.set(id, resolve);
      this.sendMessage({ type: 'command', id, name, params });
    });
    clearTimeout(timer);
    this.replyHandlers.delete(id);

    if (!reply) {
      throw createHubOfflineError();
    }
    if (reply.type === 'commandError') {
      throw new ApiError('device', reply.message);
    }
    return reply.result;
  }

  receiveReply(reply: CommandReply): void {
    this.replyHandlers.get(reply.id)?.(reply);
  }

  abortCommands(): void {
    this.replyHandlers.forEach(handleReply => handleReply(null));
  }

  private sendPing(): void {
    if (this.isAwaitingPong) {
      this.socket.terminate();
    } else {
      this.isAwaitingPong = true;
      this.socket.ping();
    }
  }
}
