import { randomUUID } from 'node:crypto';
import type {
  EventDetection,
  EventReport,
  Label,
  PushMessage,
  RouteRequest,
  Routes,
} from '@lintel/domain';
import type { UserClient } from '../../dev/api/apiClient';
import { createHousehold, setMode } from './household';
import type { ScriptedHub } from './scriptedHub';
import type { TestServer } from './testServer';
import { connectApp } from './testSocket';

export function buildDetections(...labels: Label[]): EventDetection[] {
  return labels.map(label => ({ label, zoneIds: [] }));
}

export async function createArmedHousehold(
  ...parameters: Parameters<typeof createHousehold>
) {
  const household = await createHousehold(...parameters);
  await setMode(household.owner, household.location, 'away');
  return household;
}

/** By default, a person who has just appeared. */
export function buildEventReport(
  deviceId: string,
  overrides?: Partial<EventReport>,
): EventReport {
  return {
    id: randomUUID(),
    deviceId,
    revision: 1,
    ageMs: 0,
    durationSec: 0,
    ended: false,
    hasClip: true,
    detections: buildDetections('person'),
    packageRemoved: false,
    ...overrides,
  };
}

/** Sends a report and waits for its acknowledgement. */
export async function reportEvent(
  { hub, deviceId }: { hub: ScriptedHub; deviceId: string },
  overrides?: Partial<EventReport>,
) {
  const event = buildEventReport(deviceId, overrides);
  const earlierAcks = new Set(hub.listMessages('eventAck'));
  hub.send({ type: 'event', event });
  return hub.waitForMessage(
    'eventAck',
    ack => ack.eventId === event.id && !earlierAcks.has(ack),
  );
}

/** `api` calls the server as the household's hub. */
export async function createHouseholdWithEvent(
  server: Pick<TestServer, 'url' | 'context' | 'signIn'>,
) {
  const household = await createArmedHousehold(server);
  const { eventId } = await reportEvent(household);
  return { ...household, api: household.hub.api, eventId };
}

export function getEvent(client: UserClient, eventId: string) {
  return client.call('getEvent', { params: { eventId } });
}

export async function listEventIds(
  client: UserClient,
  query: RouteRequest<Routes['listEvents']>['query'] = {},
) {
  const { items } = await client.call('listEvents', { query });
  return items.map(event => event.id);
}

/** A phone's push channel: it subscribes, registers its token, and by default acknowledges. */
export async function connectPhone(
  client: UserClient,
  { acknowledges = true } = {},
) {
  const app = await connectApp(client);
  const token = randomUUID();
  app.onMessage(received => {
    if (received.type === 'push' && acknowledges) {
      app.send({ type: 'acknowledgePush', id: received.message.id });
    }
  });
  app.send({ type: 'subscribePush', pushToken: token });
  await client.call('registerPushToken', { body: { token } });

  const markerIds = new Set<string>();
  async function waitForPush(
    matches: (push: PushMessage) => boolean = () => true,
  ) {
    return (await app.waitForMessage('push', ({ message }) => matches(message)))
      .message;
  }
  return {
    app,
    waitForPush,
    /** Every push queued so far, once each. Pushes arrive in order, so a test alert marks their end. */
    async listPushes() {
      const { alertId } = await client.call('sendTestAlert');
      markerIds.add(alertId);
      await waitForPush(push => push.id === alertId);
      const pushesById = new Map(
        app.listMessages('push').map(({ message }) => [message.id, message]),
      );
      return [...pushesById.values()].filter(push => !markerIds.has(push.id));
    },
  };
}
