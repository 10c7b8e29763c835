// A hub with the real spool and uplink. Its parent process supplies the events that cameras would.
// Arguments: SERVER_URL TOKEN SPOOL_DIRECTORY
import { setMaxListeners } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { pino } from 'pino';
import { createSystemClock } from '../../../hub/src/clock';
import { EventClock } from '../../../hub/src/recording/eventClock';
import { Spool } from '../../../hub/src/spool/spool';
import { startEventDelivery } from '../../../hub/src/uplink/eventDelivery';
import { createMediaClient } from '../../../hub/src/uplink/mediaClient';
import { startConfirmingHub } from '../../support/confirmingHub';
import type { Recording, SpoolHubMessage } from './spoolHub';

const CHUNK_INTERVAL_MS = 150;

const [serverUrl = '', token = '', directory = ''] = process.argv.slice(2);
const credentials = { serverUrl, token };
const logger = pino(
  { level: process.env.PRINT_HUB_LOG ? 'debug' : 'silent' },
  process.stderr,
);
const { signal } = new AbortController();
setMaxListeners(0, signal);

const eventClock = new EventClock(await createSystemClock());
const spool = new Spool({ directory, maxBytes: Infinity, logger });
await spool.load();

function sendToParent(message: SpoolHubMessage) {
  process.send!(message);
}

async function recordEvent({ id, deviceId, label, chunks }: Recording) {
  const event = spool.addEvent(
    {
      id,
      deviceId,
      hasClip: true,
      detections: [{ label, zoneIds: [] }],
      packageRemoved: false,
    },
    eventClock.readTime(),
  );
  event.saveThumbnail(Promise.resolve(Buffer.from(id)));
  for (const chunk of chunks) {
    event.appendChunk(chunk);
    await event.flushWrites();
    sendToParent({ type: 'spooled', id, chunkCount: event.chunkCount });
    await delay(CHUNK_INTERVAL_MS);
  }
  event.end(chunks.length);
}

const { uplink } = startConfirmingHub(credentials);
uplink.on('config', ({ serverTime, devices }) => {
  eventClock.synchronize(new Date(serverTime));
  sendToParent({ type: 'configured', configs: devices });
});
uplink.on('disconnect', () => sendToParent({ type: 'disconnected' }));
startEventDelivery({
  spool,
  uplink,
  mediaClient: createMediaClient(credentials, signal),
  eventClock,
  logger,
  signal,
});

process.on('message', recordEvent);
process.on('disconnect', () => process.exit());
sendToParent({ type: 'started' });
