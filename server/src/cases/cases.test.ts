import { DAY_MS, MINUTE_MS, SECOND_MS } from '@lintel/domain';
import sql, { raw } from 'sql-template-tag';
import { describe, expect, onTestFinished, test } from 'vitest';
import { ApiClient } from '../../../dev/api/apiClient';
import {
  DISPATCH_INPUT,
  listCases,
  requestHelp,
  signInStaff,
} from '../../../test/support/cases';
import { connectPhone } from '../../../test/support/events';
import {
  addMember,
  createLocation,
  LOCATION_INPUT,
} from '../../../test/support/household';
import { useTestServer } from '../../../test/support/useTestServer';
import { revokePlan } from '../plans/planService';
import { selectQueuedCases } from './queueQueries';

const server = await useTestServer();

async function createHome(overrides?: Parameters<typeof createLocation>[1]) {
  const owner = await server.signIn();
  const location = await createLocation(owner, overrides);
  return { owner, location, locationId: location.id };
}

async function createClaimedCase(request?: Parameters<typeof requestHelp>[1]) {
  const home = await createHome();
  const handle = await requestHelp(home, request);
  const agent = await signInStaff(server);
  await agent.call('claimCase', { params: handle.params });
  return { ...home, ...handle, agent };
}

describe('requesting help', () => {
  test.each([
    [{ countryCode: 'CA' }, 'Available in the United States only'],
    [
      { dispatchAddress: '' },
      'This location needs a street address for responders',
    ],
  ])('is refused at a location with %o', async (overrides, message) => {
    await expect(requestHelp(await createHome(overrides))).rejects.toThrow(
      message,
    );
  });

  test('is refused without a plan', async () => {
    const home = await createHome();
    await revokePlan(server.context, home.owner.user.id);
    await expect(requestHelp(home)).rejects.toThrow(/403.*entitlement/);
  });

  test('50 presses at once all succeed and open one case', async () => {
    const home = await createHome();
    await Promise.all(Array.from({ length: 50 }, () => requestHelp(home)));
    expect(await listCases(home)).toMatchObject([
      {
        status: 'requested',
        createdBy: home.owner.user.id,
        timeline: [{ kind: 'requested' }],
      },
    ]);
  });

  test('a real request does not join a practice run', async () => {
    const home = await createHome();
    await requestHelp(home, { practice: true });
    await requestHelp(home);
    expect(await listCases(home)).toMatchObject([
      { practice: false },
      { practice: true },
    ]);
  });

  test('the case keeps the address that it was opened with', async () => {
    const home = await createHome();
    const { readCase } = await requestHelp(home);
    await home.owner.call('updateLocation', {
      params: { locationId: home.locationId },
      body: { ...LOCATION_INPUT, dispatchAddress: '9 Other Road' },
    });
    expect((await readCase()).dispatchAddress).toBe(
      LOCATION_INPUT.dispatchAddress,
    );
  });

  test("the case is on every member's Dashboard", async () => {
    const home = await createHome();
    const member = await server.signIn();
    await addMember(home.owner, home.location, member);
    const { caseId } = await requestHelp(home);
    expect((await member.call('getDashboard')).openCases).toMatchObject([
      { id: caseId, status: 'requested' },
    ]);
  });

  test('the push sounds for the others, but not for someone who may be hiding', async () => {
    const home = await createHome();
    const member = await server.signIn();
    await addMember(home.owner, home.location, member);
    const phones = await Promise.all([
      connectPhone(home.owner),
      connectPhone(member),
    ]);
    await requestHelp(home);
    expect(
      await Promise.all(
        phones.map(phone =>
          phone.waitForPush(push => push.category === 'case'),
        ),
      ),
    ).toMatchObject([
      { title: 'Police request at Maple Street', sound: false },
      { title: 'Police request at Maple Street', sound: true },
    ]);
  });

  test('after 60 s unclaimed the household is told to call 911', async () => {
    const home = await createHome();
    const phone = await connectPhone(home.owner);
    await requestHelp(home);
    await server.advanceTime(MINUTE_MS);
    expect((await phone.listPushes()).at(-1)).toMatchObject({
      sound: true,
      body: expect.stringContaining('call 911'),
    });
  });

  test('a case that cannot be updated does not delay the deadline of another', async () => {
    const { db } = server.context;
    const { caseId } = await requestHelp(await createHome());
    const { readCase } = await requestHelp(await createHome());
    await db.query(
      sql`ALTER TABLE cases ADD CONSTRAINT rejected CHECK (id <> '${raw(caseId)}') NOT VALID`,
    );
    onTestFinished(async () => {
      await db.query(sql`ALTER TABLE cases DROP CONSTRAINT rejected`);
    });
    await server.advanceTime(MINUTE_MS);
    expect((await readCase()).unanswered).toBe(true);
  });

  test('no case closes by itself', async () => {
    const { readCase } = await requestHelp(await createHome());
    await server.advanceTime(2 * DAY_MS);
    expect((await readCase()).status).toBe('requested');
  });
});

describe('cancelling', () => {
  test('works after the plan has lapsed', async () => {
    const { owner, params } = await createClaimedCase();
    await revokePlan(server.context, owner.user.id);
    expect((await owner.call('cancelCase', { params })).status).toBe(
      'cancelled',
    );
  });

  test('after a dispatch says that it is too late', async () => {
    const { agent, owner, params } = await createClaimedCase();
    await agent.call('dispatchCase', { params, body: DISPATCH_INPUT });
    await expect(owner.call('cancelCase', { params })).rejects.toThrow(
      /409.*already been dispatched/,
    );
  });

  test('can be repeated', async () => {
    const { owner, params } = await createClaimedCase();
    expect(await owner.call('cancelCase', { params })).toEqual(
      await owner.call('cancelCase', { params }),
    );
  });

  test(
    'each of 200 races against a dispatch on another server has one winner',
    { timeout: 120_000 },
    async () => {
      const peer = await server.startPeer();
      const agent = new ApiClient(peer.url, (await signInStaff(server)).token);
      const outcomes: string[] = [];

      async function runRaces(raceCount: number) {
        const home = await createHome();
        for (let index = 0; index < raceCount; index++) {
          const { params, readCase } = await requestHelp(home);
          await agent.call('claimCase', { params });
          const sendCancel = () => home.owner.send('cancelCase', { params });
          const earlyCancel = index % 2 === 0 ? sendCancel() : null;
          const [dispatch, cancel] = await Promise.all([
            agent.send('dispatchCase', { params, body: DISPATCH_INPUT }),
            earlyCancel ?? sendCancel(),
          ]);
          outcomes.push(
            `${(await readCase()).status}: cancel ${cancel.status}, dispatch ${dispatch.status}`,
          );
          await agent.send('closeCase', {
            params,
            body: { outcome: 'respondersAttended' },
          });
        }
      }
      await Promise.all([runRaces(100), runRaces(100)]);
      await peer.close();

      const validOutcomes = [
        'cancelled: cancel 200, dispatch 409',
        'dispatched: cancel 409, dispatch 204',
      ];
      expect(outcomes).toEqual(
        Array(200).fill(expect.toBeOneOf(validOutcomes)),
      );
    },
  );
});

describe('agents', () => {
  test('only one of two agents who claim at once gets the case', async () => {
    const { params } = await requestHelp(await createHome());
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
    const { params } = await createClaimedCase();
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
    const { agent, owner, params } = await createClaimedCase();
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
    const { agent, owner, params, readCase } = await createClaimedCase();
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
    const { agent, params } = await createClaimedCase({ practice: true });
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
      const { agent, readCase } = await createClaimedCase();
      await leave(agent);
      await server.runSweeps();
      expect((await readCase()).status).toBe('requested');
    },
  );

  test('an agent who keeps polling keeps the case', async () => {
    const { agent, readCase } = await createClaimedCase();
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
    const { agent, params, readCase } = await createClaimedCase();
    await agent.call('dispatchCase', { params, body: DISPATCH_INPUT });
    await server.advanceTime(MINUTE_MS);
    await (await signInStaff(server)).call('claimCase', { params });
    expect((await readCase()).status).toBe('dispatched');
  });

  test('the household is not told to call 911 when the agent of a dispatched case leaves', async () => {
    const { agent, params, readCase } = await createClaimedCase();
    await agent.call('dispatchCase', { params, body: DISPATCH_INPUT });
    await agent.call('releaseCase', { params });
    await server.advanceTime(MINUTE_MS);
    expect((await readCase()).unanswered).toBe(false);
  });

  test('a full queue keeps a case of each account', async () => {
    const { db } = server.context;
    await db.query(sql`UPDATE cases SET status = 'closed' WHERE is_open`);
    const busyHome = await createHome();
    const fire = await requestHelp(busyHome, { type: 'fire' });
    await requestHelp(busyHome, { type: 'medical' });
    const police = await requestHelp(await createHome());
    expect(await selectQueuedCases(db, 2, server.clock.now())).toMatchObject([
      { id: fire.caseId },
      { id: police.caseId },
    ]);
  });

  test('the queue puts waiting before attended, life before property, and practice last', async () => {
    const home = await createClaimedCase({ type: 'fire' });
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

describe('deletion', () => {
  test('an open case keeps its location and its account', async () => {
    const { owner, locationId } = await createClaimedCase();
    expect(
      (await owner.send('deleteLocation', { params: { locationId } })).status,
    ).toBe(409);
    expect((await owner.send('deleteAccount')).status).toBe(409);
  });

  test('a cancelled case and a practice run do not', async () => {
    const home = await createClaimedCase();
    await home.owner.call('cancelCase', { params: home.params });
    await requestHelp(home, { practice: true });
    expect((await home.owner.send('deleteAccount')).status).toBe(204);
  });
});
