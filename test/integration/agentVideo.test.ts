import { MINUTE_MS, QUEUE_POLL_TIMEOUT_MS } from '@lintel/domain';
import { afterEach, describe, expect, test } from 'vitest';
import type { ApiClient } from '../../dev/api/apiClient';
import {
  createMonitoredHousehold,
  getLatestCase,
  requestHelp,
  signInStaff,
} from '../support/cases';
import { encodeClipChunks, uploadChunks } from '../support/clips';
import { reportEvent } from '../support/events';
import { setMode } from '../support/household';
import { useHomes } from '../support/useHomes';
import { useTestServer } from '../support/useTestServer';

const server = await useTestServer();
const owner = await server.signIn();
const [{ location, locationId, deviceId }, chunks] = await Promise.all([
  useHomes(server.url).startHome(owner),
  encodeClipChunks(1),
]);

async function fetchStatus(url: string) {
  const response = await fetch(url);
  await response.body?.cancel();
  return response.status;
}

async function listAgentHistory(
  home: { owner: ApiClient; locationId: string },
  agentName: string,
) {
  const { items } = await home.owner.call('listHistory', {
    params: { locationId: home.locationId },
    query: {},
  });
  return items
    .filter(entry => entry.actorName === `${agentName} (agent)`)
    .map(entry => entry.text);
}

describe('live video', () => {
  async function openCase(displayName = 'Dana') {
    await setMode(owner, location, 'away');
    const { caseId } = await requestHelp({ owner, locationId });
    const agent = await signInStaff(server, { displayName });
    return { agent, request: { params: { caseId, deviceId }, body: {} } };
  }

  async function startWatching(displayName?: string) {
    const { agent, request } = await openCase(displayName);
    await agent.call('claimCase', request);
    const session = await agent.call('startAgentLiveSession', request);
    expect(await fetchStatus(session.playlistUrl)).toBe(200);
    return { agent, request, ...session };
  }

  async function cancelLatestCase() {
    const { params } = await getLatestCase({ owner, locationId });
    await owner.call('cancelCase', { params });
  }
  afterEach(cancelLatestCase);

  test('is refused until the agent has claimed the case', async () => {
    const { agent, request } = await openCase();
    expect((await agent.send('startAgentLiveSession', request)).status).toBe(
      403,
    );
  });

  test("is refused through another home's case", async () => {
    const { agent } = await openCase();
    const { params } = await requestHelp(
      await createMonitoredHousehold(server),
    );
    await agent.call('claimCase', { params });
    const response = await agent.send('startAgentLiveSession', {
      params: { ...params, deviceId },
      body: {},
    });
    expect(response.status).toBe(403);
  });

  test.each<
    [
      string,
      (view: Awaited<ReturnType<typeof startWatching>>) => Promise<unknown>,
    ]
  >([
    ['the case is cancelled', cancelLatestCase],
    ['the home is disarmed', () => setMode(owner, location, 'disarmed')],
    [
      'the agent releases the case',
      ({ agent, request }) => agent.call('releaseCase', request),
    ],
    ['the agent signs out', ({ agent }) => agent.call('signOutStaff')],
  ])('ends, and cannot be restarted, when %s', async (_name, revokeAccess) => {
    const view = await startWatching();
    await revokeAccess(view);
    await expect.poll(() => fetchStatus(view.playlistUrl)).toBe(403);
    await expect(
      view.agent.call('startAgentLiveSession', view.request),
    ).rejects.toThrow(/40[13]/);
  });

  test('lasts 20 minutes, which a reconnect neither extends nor records again', async () => {
    const { agent, request, expiresAt } = await startWatching('Lee');
    expect(
      (Date.parse(expiresAt) - server.clock.now().getTime()) / MINUTE_MS,
    ).toBeCloseTo(20, 0);
    expect((await agent.call('startAgentLiveSession', request)).expiresAt).toBe(
      expiresAt,
    );
    expect(await listAgentHistory({ owner, locationId }, 'Lee')).toEqual([
      'Watched live video from Front Door',
    ]);
  });

  test('ends after 20 minutes, and a reconnect does not renew it', async () => {
    const { agent, request, playlistUrl, expiresAt } = await startWatching();
    while (server.clock.now() < new Date(expiresAt)) {
      await agent.call('watchQueue');
      server.clock.advance(QUEUE_POLL_TIMEOUT_MS);
    }
    expect(await fetchStatus(playlistUrl)).toBe(403);
    const response = await agent.send('startAgentLiveSession', {
      ...request,
      body: { reconnect: true },
    });
    expect(response.status).toBe(410);
  });
});

describe('clips', () => {
  async function claimAlarm() {
    const home = await createMonitoredHousehold(server);
    const { eventId } = await reportEvent(home);
    await uploadChunks(home.hub.api, eventId, chunks);
    const { caseId } = await getLatestCase(home);
    const agent = await signInStaff(server, { displayName: 'Dana' });
    const params = { caseId, eventId };
    await agent.call('claimCase', { params });
    return { home, agent, params };
  }

  test("opening one is recorded in the owner's history", async () => {
    const { home, agent, params } = await claimAlarm();
    await agent.call('openCaseClip', { params });
    expect(await listAgentHistory(home, 'Dana')).toEqual([
      'Viewed a clip from Front Door',
    ]);
  });

  test('its URL stops working when the case is closed', async () => {
    const { agent, params } = await claimAlarm();
    const { clipUrl } = await agent.call('openCaseClip', { params });
    expect(await fetchStatus(clipUrl!)).toBe(200);
    await agent.call('closeCase', { params, body: { outcome: 'falseAlarm' } });
    expect(await fetchStatus(clipUrl!)).toBe(404);
  });

  test("another case's event is refused", async () => {
    const [{ agent, params }, otherAlarm] = await Promise.all([
      claimAlarm(),
      claimAlarm(),
    ]);
    const response = await agent.send('openCaseClip', {
      params: { ...params, eventId: otherAlarm.params.eventId },
    });
    expect(response.status).toBe(404);
  });
});
