import { MINUTE_MS, SECOND_MS } from '@lintel/domain';
import sql from 'sql-template-tag';
import { describe, expect, test } from 'vitest';
import type { ApiClient } from '../../../dev/api/apiClient';
import {
  createClaimedCase,
  createOwnedLocation,
  DISPATCH_INPUT,
  requestHelp,
  signInStaff,
} from '../../../test/support/cases';
import { connectPhone } from '../../../test/support/events';
import { LOCATION_INPUT } from '../../../test/support/household';
import { useTestServer } from '../../../test/support/useTestServer';
import { selectQueuedCases } from './queueQueries';

const server = await useTestServer();

describe('agents', () => {
  test('only one of two agents who claim at once gets the case', async () => {
    const { params } = await requestHelp(await createOwnedLocation(server));
    const agents = await Promise.all([
      signInStaff(server),
      signInStaff(server),
    ]);
    const responses = await Promise.all(
      agents.map(agent => agent.send('claimCase', { params })),
    );
    expect(responses.map(response => response.status).sort()).toEqual([
      204, 409,
    ]);
  });

  test("an agent cannot act on another agent's case", async () => {
    const { params } = await createClaimedCase(server);
    const otherAgent = await signInStaff(server);
    const body = {
      ...DISPATCH_INPUT,
      text: 'Hello',
      safeWord: 'otter',
      outcome: 'falseAlarm',
    };
    for (const routeName of [
      'releaseCase',
      'addCaseNote',
      'checkSafeWord',
      'confirmAlarm',
      'dispatchCase',
      'closeCase',
    ] as const) {
      expect(
        (await otherAgent.send(routeName, { params, body })).status,
        routeName,
      ).toBe(403);
    }
  });

  test("the address is for the case's own agent, while it is open", async () => {
    const { agent, owner, params } = await createClaimedCase(server);
    const readPremises = async (client: ApiClient) =>
      (await client.call('getAgentCase', { params })).premises;
    expect(await readPremises(agent)).toMatchObject({
      dispatchAddress: LOCATION_INPUT.dispatchAddress,
    });
    expect(await readPremises(await signInStaff(server))).toBeNull();
    await owner.call('cancelCase', { params });
    expect(await readPremises(agent)).toBeNull();
  });

  test('a note reaches the household', async () => {
    const { agent, owner, params, readCase } = await createClaimedCase(server);
    const phone = await connectPhone(owner);
    await agent.call('addCaseNote', {
      params,
      body: { text: 'Calling you now.' },
    });
    await phone.waitForPush(
      ({ body }) => body === 'Note from the agent: Calling you now.',
    );
    expect((await readCase()).notes).toMatchObject([
      { text: 'Calling you now.' },
    ]);
  });

  test('a practice run cannot be dispatched', async () => {
    const { agent, params } = await createClaimedCase(server, {
      practice: true,
    });
    expect(
      (await agent.send('dispatchCase', { params, body: DISPATCH_INPUT }))
        .status,
    ).toBe(409);
  });

  test.each([
    ['stops polling', () => server.clock.advance(30 * SECOND_MS)],
    [
      'goes off duty',
      (agent: ApiClient) =>
        agent.call('setOnDuty', { body: { onDuty: false } }),
    ],
    ['signs out', (agent: ApiClient) => agent.call('signOutStaff')],
  ])(
    'the case of an agent who %s returns to the queue',
    async (_name, leave) => {
      const { agent, readCase } = await createClaimedCase(server);
      await leave(agent);
      await server.runSweeps();
      expect((await readCase()).status).toBe('requested');
    },
  );

  test('an agent who keeps polling keeps the case', async () => {
    const { agent, readCase } = await createClaimedCase(server);
    for (let pollCount = 0; pollCount < 7; pollCount++) {
      await server.advanceTime(10 * SECOND_MS);
      await agent.call('watchQueue');
    }
    expect(await readCase()).toMatchObject({
      status: 'agentReviewing',
      unanswered: false,
    });
  });

  test('a dispatched case stays dispatched when another agent takes it over', async () => {
    const { agent, params, readCase } = await createClaimedCase(server);
    await agent.call('dispatchCase', { params, body: DISPATCH_INPUT });
    await server.advanceTime(MINUTE_MS);
    await (await signInStaff(server)).call('claimCase', { params });
    expect((await readCase()).status).toBe('dispatched');
  });

  test('the household is not told to call 911 when the agent of a dispatched case leaves', async () => {
    const { agent, params, readCase } = await createClaimedCase(server);
    await agent.call('dispatchCase', { params, body: DISPATCH_INPUT });
    await agent.call('releaseCase', { params });
    await server.advanceTime(MINUTE_MS);
    expect((await readCase()).unanswered).toBe(false);
  });

  test('a full queue keeps a case of each account', async () => {
    const { db } = server.context;
    await db.query(sql`UPDATE cases SET status = 'closed' WHERE is_open`);
    const busyHome = await createOwnedLocation(server);
    const fire = await requestHelp(busyHome, { type: 'fire' });
    await requestHelp(busyHome, { type: 'medical' });
    const police = await requestHelp(await createOwnedLocation(server));
    expect(await selectQueuedCases(db, 2, server.clock.now())).toMatchObject([
      { id: fire.caseId },
      { id: police.caseId },
    ]);
  });

  test('the queue puts waiting before attended, life before property, and practice last', async () => {
    const home = await createClaimedCase(server, { type: 'fire' });
    await requestHelp(home, { type: 'fire', practice: true });
    await requestHelp(home, { type: 'police' });
    await requestHelp(home, { type: 'medical' });
    const { cases } = await home.agent.call('watchQueue');
    expect(
      cases.filter(item => item.locationId === home.locationId),
    ).toMatchObject([
      { type: 'medical' },
      { type: 'police' },
      { type: 'fire', practice: false },
      { practice: true },
    ]);
  });
});
