import type { WebSocket } from 'ws';

const PING_INTERVAL_MS = 1000;
const MAX_UNANSWERED_PING_COUNT = 4;

/**
 * Calls `onCongested` when the upload is about four seconds behind. A ping queues behind
 * the video, so it also measures the kernel's and the router's buffers, which
 * `bufferedAmount` does not include.
 */
export function monitorCongestion(
  socket: WebSocket,
  onCongested: () => void,
): void {
  let unansweredCount = 0;
  const timer = setInterval(() => {
    if (unansweredCount++ < MAX_UNANSWERED_PING_COUNT) {
      socket.ping();
    } else {
      onCongested();
    }
  }, PING_INTERVAL_MS);
  socket.on('pong', () => unansweredCount--);
  socket.on('close', () => clearInterval(timer));
}
