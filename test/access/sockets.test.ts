import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import {
  appToServerMessageSchema,
  CLOSE_CODE,
  HUB_SOCKET_PATH,
  type HubToRelayMessage,
  hubToRelayMessageSchema,
  hubToServerMessageSchema,
  MINUTE_MS,
  RELAY_SOCKET_PATH,
} from '@lintel/domain';
import { expect, it } from 'vitest';
import { WebSocket } from 'ws';
import {
  connectPhone,
  getEvent,
  listEventIds,
  reportEvent,
} from '../support/events';
import { listDevices } from '../support/household';
import { openTalkSocket } from '../support/liveClient';
import { buildDeviceStatus, connectScriptedHub } from '../support/scriptedHub';
import { connectApp, openAppSocket } from '../support/testSocket';
import { useTestServer } from '../support/useTestServer';
import { EVERYONE, HOUSEHOLD, HUBS, USERS } from './routeTable';
import { createScenario, type Scenario } from './scenario';

const server = await useTestServer();

async function listAdmittedActors(
  { actors }: Scenario,
  isAdmitted: (token: string) => Promise<boolean>,
) {
  const results = await Promise.all(
    EVERYONE.map(actor => isAdmitted(actors[actor].token ?? '')),
  );
  return EVERYONE.filter((_actor, index) => results[index]);
}

function createHubSocket(path: string, token: string) {
  return new WebSocket(server.url + path, {
    headers: { Authorization: `Bearer ${token}` },
  });
}

function canUpgrade(path: string, token: string) {
  return once(createHubSocket(path, token), 'open').then(
    () => true,
    () => false,
  );
}

/** Resolves once the server has read everything that was sent before. */
async function flushSocket(socket: WebSocket) {
  socket.ping();
  await once(socket, 'pong');
}

/** Another hub answers a command first. The caller must still get the right hub's answer. */
async function expectReplyToBeIgnored(
  { home, otherHome, ids }: Scenario,
  reply: object,
) {
  const hub = await connectScriptedHub(server.url, home.hubToken);
  const controls = home.owner.call('getControls', { params: ids });
  const { id } = await hub.waitForMessage('command');
  otherHome.hub.socket.send(JSON.stringify({ ...reply, id }));
  await flushSocket(otherHome.hub.socket);
  const result = { sirenOn: false, sirenRemainingSec: 0, lightOn: false };
  hub.send({ type: 'commandResult', id, result });
  expect(await controls).toEqual(result);
}

const LIVE_PART = {
  id: 0,
  segmentNumber: 0,
  durationSec: 10,
  isIndependent: true,
  endsSegment: true,
};

async function startRelay(
  hubToken: string,
  stream: { streamId: string; deviceId: string; codecs: string },
) {
  const relay = createHubSocket(RELAY_SOCKET_PATH, hubToken);
  await once(relay, 'open');
  async function sendMessage(message: HubToRelayMessage) {
    relay.send(JSON.stringify(message));
    await flushSocket(relay);
  }
  await sendMessage({
    ...stream,
    type: 'start',
    width: 16,
    height: 9,
    peakBitsPerSec: 1,
    partTargetSec: LIVE_PART.durationSec,
    initSegment: '',
    parts: [LIVE_PART],
    firstPushedPartId: 0,
  });
  return { socket: relay, sendMessage };
}

/** The owner watches a stream whose id and device another household's hub has claimed first. */
async function startContestedStream({ home, otherHome, ids }: Scenario) {
  const hub = await connectScriptedHub(server.url, home.hubToken);
  const streamId = randomUUID();
  const stream = { streamId, deviceId: ids.deviceId };
  const foreignRelay = await startRelay(otherHome.hubToken, {
    ...stream,
    codecs: 'foreign',
  });
  const ownRelay = await startRelay(home.hubToken, {
    ...stream,
    codecs: 'own',
  });
  const session = home.owner.call('startLiveSession', {
    params: ids,
    body: {},
  });
  hub.send({
    type: 'commandResult',
    id: (await hub.waitForMessage('command')).id,
    result: { streamId },
  });
  return { ...(await session), streamId, foreignRelay, ownRelay };
}

/** One check for each message type that a client can send. */
const MESSAGE_CHECKS: Record<string, (scenario: Scenario) => Promise<void>> = {
  async authenticate(scenario) {
    const admitted = await listAdmittedActors(scenario, async token => {
      const app = await openAppSocket(server.url);
      app.send({ type: 'authenticate', token });
      return Promise.race([
        once(app.socket, 'message').then(() => true),
        app.closed.then(() => false),
      ]);
    });
    expect(admitted).toEqual(USERS);
  },

  async presence({ actors, home, otherHome, ids }) {
    // Messages are handled in order per socket; the last one's own location marks the end.
    for (const outsider of [
      actors.invitee,
      actors.removedMember,
      actors.otherHousehold,
    ]) {
      const app = await connectApp(outsider);
      app.send({
        type: 'presence',
        foreground: true,
        watchedLocationIds: [ids.locationId, otherHome.locationId],
      });
    }
    await otherHome.hub.waitForMessage('requestSnapshots');
    await flushSocket(home.hub.socket);
    expect(home.hub.listMessages('requestSnapshots')).toEqual([]);
  },

  async subscribePush({ actors }) {
    const body = { token: randomUUID() };
    await actors.owner.call('registerPushToken', { body });
    await actors.owner.call('sendTestAlert');
    const app = await connectApp(actors.otherHousehold);
    app.send({ type: 'subscribePush', pushToken: body.token });
    await actors.otherHousehold.call('registerPushToken', { body });
    const { alertId } = await actors.otherHousehold.call('sendTestAlert');
    expect((await app.waitForMessage('push')).message.id).toBe(alertId);
  },

  async acknowledgePush({ actors }) {
    const phone = await connectPhone(actors.owner, { acknowledges: false });
    const { alertId } = await actors.owner.call('sendTestAlert');
    await phone.waitForPush(push => push.id === alertId);
    const outsiderPhone = await connectPhone(actors.otherHousehold);
    outsiderPhone.app.send({ type: 'acknowledgePush', id: alertId });
    await outsiderPhone.listPushes();
    await server.advanceTime(MINUTE_MS);
    await expect
      .poll(
        () =>
          phone.app
            .listMessages('push')
            .filter(({ message }) => message.id === alertId).length,
      )
      .toBeGreaterThan(1);
  },

  async status({ home, otherHome }) {
    const statuses = [...home.hub.configs, ...otherHome.hub.configs].map(
      config => buildDeviceStatus(config, { online: false }),
    );
    otherHome.hub.send({ type: 'status', devices: statuses });
    await expect
      .poll(() => listDevices(otherHome.owner, otherHome.location))
      .toMatchObject([{ online: false }]);
    expect(await listDevices(home.owner, home.location)).toMatchObject([
      { online: true },
    ]);
  },

  async event({ home, otherHome, ids }) {
    await reportEvent(otherHome, { deviceId: ids.deviceId });
    await reportEvent(otherHome, {
      id: ids.eventId,
      revision: 9,
      durationSec: 99,
    });
    expect(await listEventIds(home.owner)).toEqual([ids.eventId]);
    expect(await listEventIds(otherHome.owner)).toEqual([]);
    expect(await getEvent(home.owner, ids.eventId)).toMatchObject({
      durationSec: 0,
    });
  },

  commandResult: scenario =>
    expectReplyToBeIgnored(scenario, {
      type: 'commandResult',
      result: { sirenOn: true, sirenRemainingSec: 9, lightOn: true },
    }),
  commandError: scenario =>
    expectReplyToBeIgnored(scenario, {
      type: 'commandError',
      message: 'Failed',
    }),

  async start(scenario) {
    const { playlistUrl } = await startContestedStream(scenario);
    expect(await (await fetch(playlistUrl)).text()).toContain('CODECS="own"');
  },

  async part(scenario) {
    const { playlistUrl, streamId, foreignRelay } =
      await startContestedStream(scenario);
    await foreignRelay.sendMessage({
      type: 'part',
      part: { ...LIVE_PART, id: 1, segmentNumber: 1 },
    });
    // A stream that had part 1 would wait for part 2.
    const response = await fetch(
      new URL(`${streamId}/part-2.mp4`, playlistUrl),
    );
    expect(response.status).toBe(404);
  },

  async snapshot(scenario) {
    const { snapshotUrl, foreignRelay, ownRelay } =
      await startContestedStream(scenario);
    const response = fetch(snapshotUrl);
    await once(ownRelay.socket, 'message');
    await foreignRelay.sendMessage({ type: 'snapshot', jpeg: btoa('foreign') });
    await ownRelay.sendMessage({ type: 'snapshot', jpeg: btoa('own') });
    expect(await (await response).text()).toBe('own');
  },
};

it('has a check for every message type', () => {
  const schemas = [
    appToServerMessageSchema,
    hubToServerMessageSchema,
    hubToRelayMessageSchema,
  ];
  const types = schemas.flatMap(schema =>
    schema.options.map(option => option.shape.type.value),
  );
  expect(Object.keys(MESSAGE_CHECKS).sort()).toEqual(types.sort());
});

it.each(Object.entries(MESSAGE_CHECKS))(
  '"%s" gives no access to another household',
  async (_type, check) => {
    await check(await createScenario(server));
  },
);

it.each([HUB_SOCKET_PATH, RELAY_SOCKET_PATH])(
  '%s admits only hubs',
  async path => {
    expect(
      await listAdmittedActors(await createScenario(server), token =>
        canUpgrade(path, token),
      ),
    ).toEqual(HUBS);
  },
);

it('lets only the household talk through a camera', async () => {
  const scenario = await createScenario(server);
  const admitted = await listAdmittedActors(scenario, async token => {
    const talk = await openTalkSocket(server.url, {
      token,
      deviceId: scenario.ids.deviceId,
    });
    await once(talk.socket, 'message');
    return talk.messages[0]!.type === 'ready';
  });
  expect(admitted).toEqual(HOUSEHOLD);
});

it('closes an app socket that sends anything before it authenticates', async () => {
  const app = await openAppSocket(server.url);
  app.send({ type: 'presence', foreground: true, watchedLocationIds: [] });
  expect(await app.closed).toBe(CLOSE_CODE.invalidMessage);
});

it("pushes a home's event to nobody outside its household", async () => {
  const { actors, home } = await createScenario(server);
  const phones = await Promise.all(
    [
      actors.member,
      actors.invitee,
      actors.removedMember,
      actors.otherHousehold,
    ].map(client => connectPhone(client)),
  );
  await reportEvent(home);
  const pushes = await Promise.all(phones.map(phone => phone.listPushes()));
  expect(pushes.map(list => list.length > 0)).toEqual([
    true,
    false,
    false,
    false,
  ]);
});

it('refuses an unsigned command on the route between servers', async () => {
  const response = await fetch(`${server.url}/internal/hub-commands`, {
    method: 'POST',
    body: 'a.b',
  });
  expect(response.status).toBe(401);
});
