import { decryptContent, encryptContent } from './encryption';
import { unwrapFrame, wrapFrame } from './frame';

export interface Dc09Message {
  /** `SIA-DCS` or `NULL` from a sender; `ACK`, `NAK` or `DUH` from a receiver. */
  token: string;
  sequenceNumber: number;
  /** The receiver number and line prefix as sent: `R0L0`. */
  routing: string;
  /** Empty in a NAK. */
  account: string;
  data: string;
  /** In whole seconds. */
  timestamp: Date | null;
}

export interface DecodedMessage extends Dc09Message {
  encrypted: boolean;
}

const BODY_PATTERN =
  /^"(?<star>\*?)(?<token>[A-Z-]+)"(?<sequence>\d{4})(?<routing>\w*)(?:#(?<account>[0-9A-Fa-f]{1,16}))?\[(?<content>.*)$/;

// Extended data blocks are skipped. Some receivers append block padding, so the end is not anchored.
const CONTENT_PATTERN =
  /^(?<data>[^\]]*)\](?:\[[^\]]*\])*(?:_(?<timestamp>[\d:]{8},[\d-]{10}))?/;

/** `HH:MM:SS,MM-DD-YYYY` in UTC. */
function formatTimestamp(time: Date): string {
  return time
    .toISOString()
    .replace(/^(\d{4})-(\d\d)-(\d\d)T(.{8}).*/, '$4,$2-$3-$1');
}

function parseTimestamp(text: string): Date {
  const time = new Date(
    text.replace(/^(.{8}),(\d\d)-(\d\d)-(\d{4})$/, '$4-$2-$3T$1Z'),
  );
  if (Number.isNaN(time.getTime()) || formatTimestamp(time) !== text) {
    throw new Error(
      `The timestamp ${text} is not a valid HH:MM:SS,MM-DD-YYYY.`,
    );
  }
  return time;
}

/** Returns the frame, encrypted when `key` is given. */
export function encodeMessage(message: Dc09Message, key?: Buffer): string {
  const { token, sequenceNumber, routing, account, data, timestamp } = message;
  const content = `${data}]${timestamp ? `_${formatTimestamp(timestamp)}` : ''}`;
  return wrapFrame(
    [
      key ? `"*${token}"` : `"${token}"`,
      String(sequenceNumber).padStart(4, '0'),
      routing,
      account && `#${account}`,
      '[',
      key ? encryptContent(content, key) : content,
    ].join(''),
  );
}

export function decodeMessage(frame: string, key?: Buffer): DecodedMessage {
  const fields = BODY_PATTERN.exec(unwrapFrame(frame))?.groups;
  if (!fields) {
    throw new Error('The frame does not hold a SIA DC-09 message.');
  }
  const {
    star,
    token = '',
    sequence,
    routing = '',
    account = '',
    content = '',
  } = fields;
  const encrypted = star === '*';
  if (encrypted && !key) {
    throw new Error('The message is encrypted, and no key is set.');
  }

  const plainContent =
    encrypted && key ? decryptContent(content, key) : content;
  const { data, timestamp } = CONTENT_PATTERN.exec(plainContent)?.groups ?? {};
  // An encrypted message must have a timestamp, which is what proves that the key is right.
  if (encrypted && !timestamp) {
    throw new Error('The message does not decrypt with the configured key.');
  }
  if (data === undefined) {
    throw new Error('The data block of the message is not closed.');
  }
  return {
    token,
    sequenceNumber: Number(sequence),
    routing,
    account: account.toUpperCase(),
    data,
    timestamp: timestamp ? parseTimestamp(timestamp) : null,
    encrypted,
  };
}
