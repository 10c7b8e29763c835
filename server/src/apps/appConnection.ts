import {
  APP_HEARTBEAT_INTERVAL_MS,
  type ChangeTopic,
  LOW_POWER_HEARTBEAT_INTERVAL_MS,
  type ServerToAppMessage,
} from '@lintel/domain';
import type { WebSocket } from 'ws';
import type { UserCaller } from '../access/callers';
import { sendJson, type SocketQueue } from '../http/socketQueue';

/** An authenticated socket of one phone. */
export class AppConnection {
  /** The locations where the user is a member. */
  readonly locationIds = new Set<string>();
  isForeground = false;
  watchedLocationIds: string[] = [];
  isAwaitingPong = false;
  private heartbeatDelayMs = 0;

  constructor(
    readonly caller: UserCaller,
    readonly socket: WebSocket,
    readonly queue: SocketQueue,
    private readonly isLowPower = false,
  ) {}

  sendMessage(message: ServerToAppMessage): void {
    sendJson(this.socket, message);
  }

  /** Runs every APP_HEARTBEAT_INTERVAL_MS. Closes the socket if the previous ping is unanswered. */
  sendHeartbeatIfDue(): void {
    this.heartbeatDelayMs -= APP_HEARTBEAT_INTERVAL_MS;
    if (this.isAwaitingPong) {
      this.socket.terminate();
    } else if (this.heartbeatDelayMs <= 0) {
      this.heartbeatDelayMs = this.isLowPower
        ? LOW_POWER_HEARTBEAT_INTERVAL_MS
        : APP_HEARTBEAT_INTERVAL_MS;
      this.isAwaitingPong = true;
      this.socket.ping();
      // JavaScript clients cannot observe WebSocket pings.
      this.sendMessage({ type: 'heartbeat' });
    }
  }

  sendChange(topics: ChangeTopic[]): void {
    if (this.isForeground) {
      this.sendMessage({ type: 'changed', topics });
    }
  }
}
