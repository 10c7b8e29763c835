import { MINUTE_MS, SECOND_MS } from '@lintel/domain';
import { expect, test } from 'vitest';
import {
  DISPATCH_INPUT,
  requestHelp,
  signInStaff,
} from '../../../test/support/cases';
import { connectPhone } from '../../../test/support/events';
import { createLocation } from '../../../test/support/household';
import { useTestServer } from '../../../test/support/useTestServer';

const server = await useTestServer();

async function createClaimedCase(role: 'agent' | 'operator' = 'agent') {
  const owner = await server.signIn();
  const home = { owner, locationId: (await createLocation(owner)).id };
  const { params, readCase } = await requestHelp(home);
  const agent = await signInStaff(server, { role });
  await agent.call('claimCase', { params });
  return {
    home,
    agent,
    params,
    countEntries: async (kind: string) =>
      (await readCase()).timeline.filter(entry => entry.kind === kind).length,
    /** Keeps polling meanwhile, so that the agent keeps the case. */
    async advanceTime(durationMs: number) {
      for (
        let elapsedMs = 0;
        elapsedMs < durationMs;
        elapsedMs += 20 * SECOND_MS
      ) {
        server.clock.advance(20 * SECOND_MS);
        await agent.call('watchQueue');
      }
    },
  };
}

test.each([
  ['claimCase', undefined, 'claimed'],
  ['addCaseNote', { text: 'Calling you now.' }, 'note'],
  ['dispatchCase', DISPATCH_INPUT, 'dispatched'],
  ['releaseCase', undefined, 'released'],
  ['closeCase', { outcome: 'falseAlarm' }, 'closed'],
] as const)(
  'a retried %s succeeds and adds no entry',
  async (routeName, body, kind) => {
    const { agent, params, countEntries } = await createClaimedCase();
    await agent.call(routeName, { params, body });
    await agent.call(routeName, { params, body });
    expect(await countEntries(kind)).toBe(1);
  },
);

test('a dispatch that is sent twice at once is pushed once', async () => {
  const { home, agent, params } = await createClaimedCase();
  await Promise.all(
    [1, 2].map(() =>
      agent.call('dispatchCase', { params, body: DISPATCH_INPUT }),
    ),
  );
  const pushes = await (await connectPhone(home.owner)).listPushes();
  expect(
    pushes.filter(({ body }) => body.startsWith('Dispatched')),
  ).toHaveLength(1);
});

test("an operator's retried release of a dispatched case adds no entry", async () => {
  const { agent, params, countEntries } = await createClaimedCase('operator');
  await agent.call('dispatchCase', { params, body: DISPATCH_INPUT });
  await agent.call('releaseCase', { params });
  await agent.call('releaseCase', { params });
  expect(await countEntries('released')).toBe(1);
});

test('a dispatch of another agency is recorded', async () => {
  const { agent, params, countEntries } = await createClaimedCase();
  await agent.call('dispatchCase', { params, body: DISPATCH_INPUT });
  await agent.call('dispatchCase', {
    params,
    body: { ...DISPATCH_INPUT, agency: 'County Sheriff' },
  });
  expect(await countEntries('dispatched')).toBe(2);
});

test('the same dispatch is recorded again after the case is renewed', async () => {
  const { home, agent, params, countEntries, advanceTime } =
    await createClaimedCase();
  await agent.call('dispatchCase', { params, body: DISPATCH_INPUT });
  await advanceTime(5 * MINUTE_MS);
  await requestHelp(home);
  await agent.call('dispatchCase', { params, body: DISPATCH_INPUT });
  expect(await countEntries('dispatched')).toBe(2);
});

test('the same note is sent again after 2 minutes', async () => {
  const { agent, params, countEntries, advanceTime } =
    await createClaimedCase();
  const body = { text: 'Please pick up.' };
  await agent.call('addCaseNote', { params, body });
  await advanceTime(2 * MINUTE_MS);
  await agent.call('addCaseNote', { params, body });
  expect(await countEntries('note')).toBe(2);
});

test('closing again with another outcome is refused', async () => {
  const { agent, params } = await createClaimedCase();
  await agent.call('closeCase', { params, body: { outcome: 'noContact' } });
  await expect(
    agent.call('closeCase', { params, body: { outcome: 'falseAlarm' } }),
  ).rejects.toThrow('409');
});
