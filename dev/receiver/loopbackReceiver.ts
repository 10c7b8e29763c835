import { once } from 'node:events';
import { type AddressInfo, createServer, type Socket } from 'node:net';
import { addMilliseconds, SECOND_MS } from '@lintel/domain';
import { type Clock, systemClock } from '../../server/src/core/clock';
import { FRAME_END } from '../../server/src/receiver/dc09/frame';
import {
  type DecodedMessage,
  decodeMessage,
  encodeMessage,
} from '../../server/src/receiver/dc09/message';

// The window in which SIA DC-09 accepts a timestamp.
const MAX_AHEAD_MS = 20 * SECOND_MS;
const MAX_BEHIND_MS = 40 * SECOND_MS;

export interface LoopbackReceiver {
  /** The value for RECEIVER_URL. */
  url: string;
  /** How it answers a valid message. `disconnect` drops the connection instead. */
  response: 'ACK' | 'NAK' | 'DUH' | 'disconnect';
  clock: Clock;
  /** Every message that it could decode, with its answer. */
  messages: (DecodedMessage & { response: LoopbackReceiver['response'] })[];
  close(): Promise<void>;
}

function isTimestampAcceptable(timestamp: Date | null, now: Date): boolean {
  return (
    timestamp !== null &&
    timestamp >= addMilliseconds(now, -MAX_BEHIND_MS) &&
    timestamp <= addMilliseconds(now, MAX_AHEAD_MS)
  );
}

function encodeNak(now: Date): string {
  return encodeMessage({
    token: 'NAK',
    sequenceNumber: 0,
    routing: 'R0L0A0',
    account: '',
    data: '',
    timestamp: now,
  });
}

function buildReply(
  receiver: LoopbackReceiver,
  frame: string,
  key?: Buffer,
): string {
  const now = receiver.clock.now();
  let message: DecodedMessage;
  try {
    message = decodeMessage(frame, key);
  } catch {
    return encodeNak(now);
  }
  const isRefused =
    receiver.response !== 'disconnect' &&
    !isTimestampAcceptable(message.timestamp, now);
  const response = isRefused ? 'NAK' : receiver.response;
  receiver.messages.push({ ...message, response });
  switch (response) {
    case 'ACK':
      return encodeMessage(
        { ...message, token: 'ACK', data: '', timestamp: key ? now : null },
        key,
      );
    case 'DUH':
      return encodeMessage({
        ...message,
        token: 'DUH',
        data: '',
        timestamp: null,
      });
    case 'NAK':
      return encodeNak(now);
    case 'disconnect':
      return '';
  }
}

/** An alarm centre on loopback that records what it is sent. It shares the server's codec. */
export async function startLoopbackReceiver(
  key?: Buffer,
): Promise<LoopbackReceiver> {
  function handleConnection(socket: Socket): void {
    let frame = '';
    socket.setEncoding('latin1').on('error', () => {});
    socket.on('data', chunk => {
      frame += chunk;
      if (frame.endsWith(FRAME_END)) {
        socket.end(buildReply(receiver, frame, key), 'latin1');
      }
    });
  }

  const server = createServer(handleConnection);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const receiver: LoopbackReceiver = {
    url: `tcp://127.0.0.1:${(server.address() as AddressInfo).port}`,
    response: 'ACK',
    clock: systemClock,
    messages: [],
    async close() {
      await once(server.close(), 'close');
    },
  };
  return receiver;
}
