import { CLOSE_CODE } from '@lintel/domain';
import type { WebSocket } from 'ws';
import type { Logger } from '../core/logger';

const INTERNAL_ERROR_CLOSE_CODE = 1011;

/** Reading pauses at this many queued tasks, which pushes back on the sender through TCP. */
const HIGH_WATER_MARK = 32;
const MAX_BUFFERED_BYTES = 1024 * 1024;

/**
 * Runs a connection's tasks one at a time. A failed task closes the socket,
 * because the peer's reconnect is what reconciles state.
 */
export class SocketQueue {
  private tail = Promise.resolve();
  private taskCount = 0;

  constructor(
    private readonly socket: WebSocket,
    private readonly logger: Logger,
  ) {}

  enqueue(task: () => Promise<void> | void): void {
    // Repeated above the mark, because another queue of the same socket may have resumed it.
    if (++this.taskCount >= HIGH_WATER_MARK) {
      this.socket.pause();
    }
    this.tail = this.tail
      .then(task)
      .catch((err: unknown) => {
        this.logger.error({ err }, 'Socket task failed');
        this.socket.close(INTERNAL_ERROR_CLOSE_CODE);
      })
      .finally(() => {
        if (this.taskCount-- === HIGH_WATER_MARK) {
          this.socket.resume();
        }
      });
  }

  waitUntilIdle(): Promise<void> {
    return this.tail;
  }
}

/** Closes a socket whose peer has stopped reading, instead of buffering without bound. */
export function sendJson(socket: WebSocket, message: object): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) {
    socket.close(CLOSE_CODE.rateLimited);
    return;
  }
  socket.send(JSON.stringify(message));
}
