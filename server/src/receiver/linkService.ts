import { addMilliseconds } from '@lintel/domain';
import type { Context } from '../core/context';
import {
  type Dc09Message,
  type DecodedMessage,
  decodeMessage,
  encodeMessage,
} from './dc09/message';
import { exchangeFrames } from './dc09/transport';
import {
  claimHeartbeat,
  type ReceiverLink,
  selectLinks,
  upsertLinkState,
} from './linkQueries';

type OutgoingMessage = Omit<Dc09Message, 'routing' | 'timestamp'>;

export interface Transmission {
  /** Null when no valid reply arrived. */
  replyToken: string | null;
  /** Null when the receiver acknowledged the message. */
  error: string | null;
}

const REFUSAL_MESSAGES: Record<string, string> = {
  NAK: 'The receiver replied NAK. Check the account number and RECEIVER_KEY.',
  DUH: 'The receiver replied DUH: it does not support this message.',
};

/** Throws unless the reply is a NAK, or an ACK or DUH for `message`. */
async function exchangeMessages(
  { config, clock }: Context,
  { url, clockOffsetMs }: Pick<ReceiverLink, 'url' | 'clockOffsetMs'>,
  message: OutgoingMessage,
): Promise<DecodedMessage> {
  const key = config.RECEIVER_KEY;
  const routing = `R${config.RECEIVER_NUMBER}L${config.RECEIVER_LINE}`;
  const timestamp = addMilliseconds(clock.now(), clockOffsetMs);
  const frame = encodeMessage({ ...message, routing, timestamp }, key);
  const reply = decodeMessage(await exchangeFrames(url, frame), key);
  if (reply.token === 'NAK') {
    return reply;
  }
  if (reply.token !== 'ACK' && reply.token !== 'DUH') {
    throw new Error(
      `The receiver replied with the unsupported token ${reply.token}.`,
    );
  }
  if (
    reply.sequenceNumber !== message.sequenceNumber ||
    reply.account !== message.account
  ) {
    throw new Error('The reply names another sequence number or account.');
  }
  if (reply.token === 'ACK' && key && !reply.encrypted) {
    throw new Error('The ACK is not encrypted, although RECEIVER_KEY is set.');
  }
  return reply;
}

/** Sends `message`, once more with the receiver's time after a NAK, and stores the link's state. */
export async function transmitMessage(
  context: Context,
  link: ReceiverLink,
  message: OutgoingMessage,
): Promise<Transmission> {
  const { db, clock, logger } = context;
  const { url } = link;
  let { clockOffsetMs } = link;
  let transmission: Transmission;
  try {
    let reply = await exchangeMessages(context, link, message);
    if (reply.token === 'NAK' && reply.timestamp) {
      clockOffsetMs = reply.timestamp.getTime() - clock.now().getTime();
      reply = await exchangeMessages(context, { url, clockOffsetMs }, message);
    }
    transmission = {
      replyToken: reply.token,
      error: REFUSAL_MESSAGES[reply.token] ?? null,
    };
  } catch (error) {
    // A failure to connect to several addresses is an AggregateError, which has only a code.
    const { message: cause, code } = error as NodeJS.ErrnoException;
    transmission = {
      replyToken: null,
      error: code ? `The connection failed (${code}).` : cause,
    };
  }

  const { replyToken, error } = transmission;
  if (error && error !== link.lastError) {
    logger.error(
      { receiver: link.role, cause: error },
      'The alarm receiver did not acknowledge a message',
    );
  }
  await upsertLinkState(
    db,
    { url, clockOffsetMs, reachable: replyToken !== null, lastError: error },
    clock.now(),
  );
  return transmission;
}

export async function sendHeartbeats(context: Context): Promise<void> {
  const { db, clock, config } = context;
  if (!config.RECEIVER_URL || config.RECEIVER_HEARTBEAT_SEC === 0) {
    return;
  }
  for (const link of await selectLinks(db, config)) {
    if (
      await claimHeartbeat(
        db,
        link.url,
        config.RECEIVER_HEARTBEAT_SEC,
        clock.now(),
      )
    ) {
      await transmitMessage(context, link, {
        token: 'NULL',
        sequenceNumber: 0,
        account: config.RECEIVER_HEARTBEAT_ACCOUNT,
        data: '',
      });
    }
  }
}

export async function isReceiverAvailable({
  db,
  config,
}: Context): Promise<boolean> {
  return (await selectLinks(db, config)).some(link => link.lastError === null);
}

export async function isReceiverFailing(context: Context): Promise<boolean> {
  return (
    context.config.RECEIVER_URL !== undefined &&
    !(await isReceiverAvailable(context))
  );
}
