import { DAY_MS, MINUTE_MS } from '@lintel/domain';
import sql, { raw } from 'sql-template-tag';
import { describe, expect, onTestFinished, test } from 'vitest';
import { ApiClient } from '../../../dev/api/apiClient';
import {
  createClaimedCase,
  createOwnedLocation,
  DISPATCH_INPUT,
  listCases,
  requestHelp,
  signInStaff,
} from '../../../test/support/cases';
import { connectPhone } from '../../../test/support/events';
import { addMember, LOCATION_INPUT } from '../../../test/support/household';
import { useTestServer } from '../../../test/support/useTestServer';
import { revokePlan } from '../plans/planService';

const server = await useTestServer();

describe('requesting help', () => {
  test.each([
    [{ countryCode: 'CA' }, 'Available in the United States only'],
    [
      { dispatchAddress: '' },
      'This location needs a street address for responders',
    ],
  ])('is refused at a location with %o', async (overrides, message) => {
    await expect(
      requestHelp(await createOwnedLocation(server, overrides)),
    ).rejects.toThrow(message);
  });

  test('is refused without a plan', async () => {
    const home = await createOwnedLocation(server);
    await revokePlan(server.context, home.owner.user.id);
    await expect(requestHelp(home)).rejects.toThrow(/403.*entitlement/);
  });

  test('50 presses at once all succeed and open one case', async () => {
    const home = await createOwnedLocation(server);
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
    const home = await createOwnedLocation(server);
    await requestHelp(home, { practice: true });
    await requestHelp(home);
    expect(await listCases(home)).toMatchObject([
      { practice: false },
      { practice: true },
    ]);
  });

  test('the case keeps the address that it was opened with', async () => {
    const home = await createOwnedLocation(server);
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
    const home = await createOwnedLocation(server);
    const member = await server.signIn();
    await addMember(home.owner, home.location, member);
    const { caseId } = await requestHelp(home);
    expect((await member.call('getDashboard')).openCases).toMatchObject([
      { id: caseId, status: 'requested' },
    ]);
  });

  test('the push sounds for the others, but not for someone who may be hiding', async () => {
    const home = await createOwnedLocation(server);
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
    const home = await createOwnedLocation(server);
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
    const { caseId } = await requestHelp(await createOwnedLocation(server));
    const { readCase } = await requestHelp(await createOwnedLocation(server));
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
    const { readCase } = await requestHelp(await createOwnedLocation(server));
    await server.advanceTime(2 * DAY_MS);
    expect((await readCase()).status).toBe('requested');
  });
});

describe('cancelling', () => {
  test('works after the plan has lapsed', async () => {
    const { owner, params } = await createClaimedCase(server);
    await revokePlan(server.context, owner.user.id);
    expect((await owner.call('cancelCase', { params })).status).toBe(
      'cancelled',
    );
  });

  test('after a dispatch says that it is too late', async () => {
    const { agent, owner, params } = await createClaimedCase(server);
    await agent.call('dispatchCase', { params, body: DISPATCH_INPUT });
    await expect(owner.call('cancelCase', { params })).rejects.toThrow(
      /409.*already been dispatched/,
    );
  });

  test('can be repeated', async () => {
    const { owner, params } = await createClaimedCase(server);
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
        const home = await createOwnedLocation(server);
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

describe('deletion', () => {
  test('an open case keeps its location and its account', async () => {
    const { owner, locationId } = await createClaimedCase(server);
    expect(
      (await owner.send('deleteLocation', { params: { locationId } })).status,
    ).toBe(409);
    expect((await owner.send('deleteAccount')).status).toBe(409);
  });

  test('a cancelled case and a practice run do not', async () => {
    const home = await createClaimedCase(server);
    await home.owner.call('cancelCase', { params: home.params });
    await requestHelp(home, { practice: true });
    expect((await home.owner.send('deleteAccount')).status).toBe(204);
  });
});
