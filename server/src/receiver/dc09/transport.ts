import { connect } from 'node:net';
import { urlToHttpOptions } from 'node:url';
import { FRAME_END, MAX_FRAME_LENGTH } from './frame';

export const EXCHANGE_TIMEOUT_MS = 4000;

/** Sends one frame over a new TCP connection, and resolves to the reply. */
export async function exchangeFrames(
  receiverUrl: string,
  frame: string,
): Promise<string> {
  const { hostname, port } = urlToHttpOptions(new URL(receiverUrl));
  const socket = connect(Number(port), String(hostname)).setEncoding('latin1');
  const timer = setTimeout(
    () =>
      socket.destroy(
        new Error(
          `The receiver did not reply within ${EXCHANGE_TIMEOUT_MS} ms.`,
        ),
      ),
    EXCHANGE_TIMEOUT_MS,
  );
  try {
    socket.write(frame, 'latin1');
    let reply = '';
    // Leaving the loop destroys the socket.
    for await (const chunk of socket) {
      reply += chunk;
      if (reply.includes(FRAME_END) || reply.length > MAX_FRAME_LENGTH) {
        return reply;
      }
    }
    throw new Error('The receiver closed the connection without a reply.');
  } finally {
    clearTimeout(timer);
  }
}
