import {
  APP_HEARTBEAT_INTERVAL_MS,
  type ChangeTopic,
  LOW_POWER_HEARTBEAT_INTERVAL_MS,
  type ServerToAppMessage,
} from '@lintel/domain';
import type { WebSocket } from 'ws';
import type { UserCaller } from '../access/callers';
import { sendJson, type SocketQueue } from '../http/socketQueue';

/** Each `changed` message costs the phone a refetch, and arming many homes causes dozens of changes. */
const MIN_CHANGE_INTERVAL_MS = 100;

/** An authenticated socket of one phone. */
export class AppConnection {
  /** The locations where the user is a member. */
  readonly locationIds = new Set<string>();
  isForeground = false;
  watchedLocationIds: string[] = [];
  isAwaitingPong = false;
  private heartbeatDelayMs = 0;
  private readonly unsentTopics = new Set<ChangeTopic>();
  private isChangeThrottled = false;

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

  /** Sends the first change at once, and merges those that follow it closely. */
  sendChange(topics: ChangeTopic[]): void {
    if (!this.isForeground) {
      return;
    }
    topics.forEach(topic => this.unsentTopics.add(topic));
    if (!this.isChangeThrottled) {
      this.flushChanges();
    }
  }

  private flushChanges(): void {
    const topics = [...this.unsentTopics];
    this.unsentTopics.clear();
    this.isChangeThrottled = topics.length > 0;
    if (topics.length > 0) {
      this.sendMessage({ type: 'changed', topics });
      setTimeout(() => this.flushChanges(), MIN_CHANGE_INTERVAL_MS);
    }
  }
}
