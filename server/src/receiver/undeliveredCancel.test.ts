import { DAY_MS, SECOND_MS } from '@lintel/domain';
import { afterAll, expect, test } from 'vitest';
import { startLoopbackReceiver } from '../../../dev/receiver/loopbackReceiver';
import { requestHelp, signInStaff } from '../../../test/support/cases';
import { createLocation } from '../../../test/support/household';
import { useTestServer } from '../../../test/support/useTestServer';

const receiver = await startLoopbackReceiver();
afterAll(() => receiver.close());
const server = await useTestServer({
  settings: { RECEIVER_URL: receiver.url },
});
receiver.clock = server.clock;

/** The alarm centre acknowledges the request, and is unreachable from then on. */
async function createReceivedCase() {
  const owner = await server.signIn();
  const home = { owner, locationId: (await createLocation(owner)).id };
  receiver.response = 'ACK';
  const handle = await requestHelp(home);
  await server.runSweeps();
  receiver.response = 'disconnect';
  return { ...home, ...handle, agent: await signInStaff(server) };
}

async function createUndeliveredCancel() {
  const receivedCase = await createReceivedCase();
  await receivedCase.owner.call('cancelCase', { params: receivedCase.params });
  await server.runSweeps();
  return receivedCase;
}

async function findQueuedCase(caseId: string) {
  const { cases } = await (await signInStaff(server)).call('watchQueue');
  return cases.find(({ id }) => id === caseId);
}

test("a household's undelivered cancellation waits in the queue with its account number", async () => {
  const { caseId } = await createUndeliveredCancel();
  expect(await findQueuedCase(caseId)).toMatchObject({
    status: 'cancelled',
    waitingSince: expect.any(String),
    undeliveredCancel: { accountNumber: expect.stringMatching(/^\d{6}$/) },
  });
});

test('so does that of a case that an agent closed as a false alarm', async () => {
  const { agent, caseId, params } = await createReceivedCase();
  await agent.call('claimCase', { params });
  await agent.call('closeCase', { params, body: { outcome: 'falseAlarm' } });
  await server.runSweeps();
  expect(await findQueuedCase(caseId)).toMatchObject({ status: 'closed' });
});

test('it leaves the queue when a retry is acknowledged', async () => {
  const { caseId } = await createUndeliveredCancel();
  receiver.response = 'ACK';
  await server.advanceTime(5 * SECOND_MS);
  expect(await findQueuedCase(caseId)).toBeUndefined();
});

test('it leaves the queue when an agent has phoned the alarm centre', async () => {
  const { agent, caseId, params } = await createUndeliveredCancel();
  await agent.call('recordCancelCall', { params });
  expect(await findQueuedCase(caseId)).toBeUndefined();
});

test('the household sees the call once, also when it is recorded twice', async () => {
  const { agent, params, readCase } = await createUndeliveredCancel();
  await agent.call('recordCancelCall', { params });
  await agent.call('recordCancelCall', { params });
  const { handOff, timeline } = await readCase();
  expect(handOff?.cancelState).toBe('received');
  expect(
    timeline.filter(({ kind }) => kind === 'cancelReceived'),
  ).toMatchObject([
    { actorName: agent.staffMember.displayName, text: 'An agent phoned them.' },
  ]);
});

test('it leaves the queue when the home has a newer alarm, which a call could cancel', async () => {
  const undelivered = await createUndeliveredCancel();
  await requestHelp(undelivered);
  expect(await findQueuedCase(undelivered.caseId)).toBeUndefined();
});

test('an agent who phoned too late is told of the newer alarm', async () => {
  const undelivered = await createUndeliveredCancel();
  await requestHelp(undelivered);
  await expect(
    undelivered.agent.call('recordCancelCall', { params: undelivered.params }),
  ).rejects.toThrow(/409.*newer/);
});

test('a call cannot be recorded for a case that is still open', async () => {
  const { agent, params } = await createReceivedCase();
  await expect(agent.call('recordCancelCall', { params })).rejects.toThrow(
    '409',
  );
});

test('it leaves the queue after a day', async () => {
  const { caseId } = await createUndeliveredCancel();
  await server.advanceTime(DAY_MS);
  expect(await findQueuedCase(caseId)).toBeUndefined();
});
