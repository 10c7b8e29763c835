import { setTimeout as delay } from 'node:timers/promises';
import { ApiClient } from '../../../dev/api/apiClient';
import { openAppSocket } from '../../../mobile/src/api/appSocket';
import type { BulkHousehold } from '../../support/bulkHouseholds';
import { downloadBytes } from '../../support/clips';
import { reportEvent } from '../../support/events';
import { connectScriptedHub } from '../../support/scriptedHub';
import { installPhoneWebSocket } from './phoneWebSocket';

const READ_INTERVAL_MS = 500;

/** Stores a snapshot and an event's thumbnail whose bytes are the device's id. */
export async function storeOwnPictures(
  serverUrl: string,
  { hubToken, deviceIds }: BulkHousehold,
) {
  const deviceId = deviceIds[0]!;
  const binaryBody = Buffer.from(deviceId);
  const hub = await connectScriptedHub(serverUrl, hubToken);
  const { eventId } = await reportEvent({ hub, deviceId }, { hasClip: false });
  await hub.api.call('uploadThumbnail', { params: { eventId }, binaryBody });
  await hub.api.call('uploadSnapshot', { params: { deviceId }, binaryBody });
  await hub.close();
}

/** Reads the Dashboard, the Feed and their pictures in a loop, and keeps all that it receives as text. */
export function startReadingApp(serverUrl: string, household: BulkHousehold) {
  const client = new ApiClient(serverUrl, household.sessionToken);
  const answers: string[] = [];
  const errors: unknown[] = [];
  installPhoneWebSocket();
  const socket = openAppSocket(
    { serverUrl, token: household.sessionToken },
    {
      onConnect: () =>
        socket.send({
          type: 'presence',
          foreground: true,
          watchedLocationIds: [household.locationId],
        }),
      onMessage: message => answers.push(JSON.stringify(message)),
      onDisconnect() {},
      onUnauthenticated: () =>
        errors.push(new Error('The socket refused a valid session')),
    },
  );

  async function readScreens() {
    const dashboard = await client.call('getDashboard');
    const feed = await client.call('listEvents', { query: {} });
    answers.push(JSON.stringify(dashboard), JSON.stringify(feed));
    for (const url of [
      dashboard.devices[0]!.snapshot!.url,
      feed.items[0]!.thumbUrl,
    ]) {
      answers.push(String(await downloadBytes(url)));
    }
  }

  let isClosed = false;
  async function readUntilClosed() {
    while (!isClosed) {
      await readScreens().catch(error => errors.push(error));
      await delay(READ_INTERVAL_MS);
    }
  }
  const reading = readUntilClosed();

  return {
    household,
    answers,
    errors,
    async close() {
      isClosed = true;
      await reading;
      socket.close();
    },
  };
}
