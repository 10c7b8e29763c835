import type { ChangeTopic, ServerToAppMessage } from '@lintel/domain';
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

  constructor(
    readonly caller: UserCaller,
    readonly socket: WebSocket,
    readonly queue: SocketQueue,
  ) {}

  sendMessage(message: ServerToAppMessage): void {
    sendJson(this.socket, message);
  }

  sendChange(topics: ChangeTopic[]): void {
    if (this.isForeground) {
      this.sendMessage({ type: 'changed', topics });
    }
  }
}
