import { randomBytes } from 'node:crypto';
import { addMilliseconds, HOUR_MS, MINUTE_MS, SECOND_MS } from '@lintel/domain';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { startLoopbackReceiver } from '../../../dev/receiver/loopbackReceiver';
import {
  createMonitoredHousehold,
  createZone,
  DISPATCH_INPUT,
  getLatestCase,
  requestHelp,
  signInStaff,
} from '../../../test/support/cases';
import { connectPhone, reportEvent } from '../../../test/support/events';
import { createLocation, setMode } from '../../../test/support/household';
import { useTestServer } from '../../../test/support/useTestServer';
import { parseConfig } from '../core/config';
import { leaseDueSignals } from './signalQueries';

const key = randomBytes(16);
const primary = await startLoopbackReceiver(key);
const backup = await startLoopbackReceiver(key);
afterAll(() => Promise.all([primary.close(), backup.close()]));
const server = await useTestServer({
  settings: {
    RECEIVER_URL: primary.url,
    RECEIVER_BACKUP_URL: backup.url,
    RECEIVER_KEY: key.toString('hex'),
  },
});
const operator = await signInStaff(server, { role: 'operator' });

const INDOOR = { devices: [{ placement: 'indoor' as const }] };

function setResponses(response: typeof primary.response) {
  primary.response = backup.response = response;
}

beforeEach(async () => {
  setResponses('ACK');
  primary.clock = backup.clock = server.clock;
  // The next heartbeats reset what the server knows of both receivers.
  await server.advanceTime(MINUTE_MS);
});

async function createHome(
  options?: Parameters<typeof createMonitoredHousehold>[1],
) {
  const home = await createMonitoredHousehold(server, options);
  const accountNumber = randomBytes(6).toString('hex').toUpperCase();
  await operator.call('setReceiverAccount', {
    params: { locationId: home.locationId },
    body: { accountNumber },
  });

  /** What `receiver` got for this home, once everything that is due has been sent: "PA001 ACK". */
  async function listSignals(receiver = primary) {
    await server.runSweeps();
    return receiver.messages
      .filter(({ account }) => account === accountNumber)
      .map(({ data, response }) => `${data.split('/')[1]} ${response}`);
  }
  return { ...home, accountNumber, listSignals };
}

describe('what is handed on', () => {
  test.each([
    ['police', 'PA001', 'OC001'],
    ['fire', 'FA002', 'FC002'],
    ['medical', 'MA003', 'OC003'],
  ] as const)(
    'a %s request goes at once, and its cancellation follows',
    async (type, code, cancelCode) => {
      const home = await createHome();
      const { params, readCase } = await requestHelp(home, { type });
      await server.runSweeps();
      await home.owner.call('cancelCase', { params });
      expect(await home.listSignals()).toEqual([
        `${code} ACK`,
        `${cancelCode} ACK`,
      ]);
      expect((await readCase()).handOff).toEqual({
        state: 'received',
        cancelState: 'received',
      });
    },
  );

  test('an ACK does not make the case dispatched', async () => {
    const { readCase } = await requestHelp(await createHome());
    await server.runSweeps();
    expect(await readCase()).toMatchObject({
      status: 'requested',
      handOff: { state: 'received' },
    });
  });

  test('a second press is sent again only after 5 quiet minutes', async () => {
    const home = await createHome();
    await requestHelp(home);
    await requestHelp(home);
    expect(await home.listSignals()).toHaveLength(1);
    await server.advanceTime(5 * MINUTE_MS);
    await requestHelp(home);
    expect(await home.listSignals()).toHaveLength(2);
  });

  test('a practice run is never sent', async () => {
    const home = await createHome();
    const { params } = await requestHelp(home, { practice: true });
    await server.advanceTime(MINUTE_MS);
    await home.owner.call('cancelCase', { params });
    expect(await home.listSignals()).toEqual([]);
  });

  test('an unclaimed indoor alarm goes after 60 s, across a restart', async () => {
    const home = await createHome(INDOOR);
    await reportEvent(home);
    expect(await home.listSignals()).toEqual([]);
    await server.restart(() => server.clock.advance(MINUTE_MS));
    expect(await home.listSignals()).toEqual(['BA004 ACK']);
  });

  test('person at 0 s, disarm at 10 s, restart, clock at 60 s: cancelled, and nothing is sent', async () => {
    const home = await createHome(INDOOR);
    await reportEvent(home);
    await server.advanceTime(10 * SECOND_MS);
    await setMode(home.owner, home.location, 'disarmed');
    await server.restart(() => server.clock.advance(50 * SECOND_MS));
    expect(await home.listSignals()).toEqual([]);
    expect(await (await getLatestCase(home)).readCase()).toMatchObject({
      status: 'cancelled',
      handOff: null,
    });
  });

  test('an unclaimed outdoor alarm goes once the person enters a zone', async () => {
    const home = await createHome();
    const zoneId = await createZone(home);
    const { eventId } = await reportEvent(home);
    await server.advanceTime(MINUTE_MS);
    expect(await home.listSignals()).toEqual([]);
    await reportEvent(home, {
      id: eventId,
      revision: 2,
      detections: [{ label: 'person', zoneIds: [zoneId] }],
    });
    expect(await home.listSignals()).toEqual(['BA004 ACK']);
  });

  test.each([
    ['outdoors on a camera without zones', {}, 0],
    ['an hour late', INDOOR, HOUR_MS],
    [
      'outside the United States',
      { ...INDOOR, location: { countryCode: 'CA' } },
      0,
    ],
    ['without an address', { ...INDOOR, location: { dispatchAddress: '' } }, 0],
  ])('an unclaimed alarm %s is not sent', async (_name, options, ageMs) => {
    const home = await createHome(options);
    server.clock.advance(ageMs);
    await reportEvent(home, { ageMs });
    await server.advanceTime(MINUTE_MS);
    expect(await (await getLatestCase(home)).readCase()).toMatchObject({
      unanswered: true,
      handOff: null,
    });
  });

  test('a claimed alarm goes once, as verified, when the agent confirms it', async () => {
    const home = await createHome(INDOOR);
    await reportEvent(home);
    const { params } = await getLatestCase(home);
    await operator.call('claimCase', { params });
    await operator.call('confirmAlarm', { params });
    await operator.call('dispatchCase', { params, body: DISPATCH_INPUT });
    expect(await home.listSignals()).toEqual(['BV004 ACK']);
  });

  test('a person after 5 quiet minutes is sent again', async () => {
    const home = await createHome(INDOOR);
    await reportEvent(home);
    await server.advanceTime(MINUTE_MS);
    await server.advanceTime(4 * MINUTE_MS);
    await reportEvent(home);
    await server.advanceTime(MINUTE_MS);
    expect(await home.listSignals()).toEqual(['BA004 ACK', 'BA004 ACK']);
  });

  test('closing as a false alarm sends the cancellation', async () => {
    const home = await createHome();
    const { params } = await requestHelp(home);
    await server.runSweeps();
    await operator.call('claimCase', { params });
    await operator.call('closeCase', {
      params,
      body: { outcome: 'falseAlarm' },
    });
    expect(await home.listSignals()).toEqual(['PA001 ACK', 'OC001 ACK']);
  });
});

describe('delivery', () => {
  test("learns a 60 s offset of the receiver's clock from one NAK", async () => {
    const home = await createHome();
    primary.clock = {
      now: () => addMilliseconds(server.clock.now(), MINUTE_MS),
    };
    await requestHelp(home);
    await requestHelp(home, { type: 'fire' });
    expect(await home.listSignals()).toEqual([
      'PA001 NAK',
      'PA001 ACK',
      'FA002 ACK',
    ]);
  });

  test('uses the backup when the primary fails', async () => {
    const home = await createHome();
    primary.response = 'disconnect';
    await requestHelp(home);
    expect(await home.listSignals(backup)).toEqual(['PA001 ACK']);
  });

  test('tells the household when both receivers fail', async () => {
    const home = await createHome();
    const phone = await connectPhone(home.owner);
    setResponses('disconnect');
    const { readCase } = await requestHelp(home);
    const push = await phone.waitForPush(({ body }) =>
      body.includes('Could not reach the alarm centre'),
    );
    expect(push).toMatchObject({
      sound: true,
      body: expect.stringContaining('call 911'),
    });
    expect((await readCase()).handOff?.state).toBe('failed');
  });

  async function createUndeliveredCase() {
    const home = await createHome();
    setResponses('disconnect');
    const handle = await requestHelp(home);
    await server.runSweeps();
    return { home, ...handle };
  }

  test('retries a signal that a killed server had leased', async () => {
    const { readCase } = await createUndeliveredCase();
    const retryTime = addMilliseconds(server.clock.now(), 5 * SECOND_MS);
    await leaseDueSignals(
      server.context.db,
      1,
      addMilliseconds(retryTime, 20 * SECOND_MS),
      retryTime,
    );
    setResponses('ACK');
    await server.advanceTime(25 * SECOND_MS);
    expect((await readCase()).handOff?.state).toBe('received');
  });

  test('sends only the cancellation of an alarm that was attempted but not acknowledged', async () => {
    const { home, params } = await createUndeliveredCase();
    await home.owner.call('cancelCase', { params });
    await server.runSweeps();
    setResponses('ACK');
    await server.advanceTime(5 * SECOND_MS);
    expect(
      (await home.listSignals()).filter(signal => signal.endsWith('ACK')),
    ).toEqual(['OC001 ACK']);
  });

  test('a second case shows its own failure while the first is being retried', async () => {
    const { home } = await createUndeliveredCase();
    const { readCase } = await requestHelp(home, { type: 'fire' });
    await server.runSweeps();
    expect((await readCase()).handOff?.state).toBe('failed');
  });

  test('a failing cancellation neither delays a newer alarm nor follows it', async () => {
    const { home, params } = await createUndeliveredCase();
    await home.owner.call('cancelCase', { params });
    await server.runSweeps();
    await requestHelp(home);
    await server.runSweeps();
    setResponses('ACK');
    await server.advanceTime(5 * SECOND_MS);
    expect(
      (await home.listSignals()).filter(signal => signal.endsWith('ACK')),
    ).toEqual(['PA001 ACK']);
  });

  test('does not send a signal that has waited for more than an hour', async () => {
    const { readCase } = await createUndeliveredCase();
    await server.restart(() => {
      server.clock.advance(2 * HOUR_MS);
      setResponses('ACK');
    });
    await server.runSweeps();
    expect((await readCase()).handOff?.state).toBe('failed');
  });

  test('stops after DUH and shows the operator why', async () => {
    const home = await createHome();
    setResponses('DUH');
    await requestHelp(home);
    await server.runSweeps();
    await server.advanceTime(10 * SECOND_MS);
    expect(await home.listSignals()).toEqual(['PA001 DUH']);
    const { signals } = await operator.call('getReceiverHealth');
    expect(signals[0]).toMatchObject({
      kind: 'alarm',
      caseType: 'police',
      state: 'failed',
      retrying: false,
      lastError: expect.stringContaining('DUH'),
    });
  });

  test('agents see that no receiver acknowledges', async () => {
    await createUndeliveredCase();
    expect((await operator.call('watchQueue')).receiverFailing).toBe(true);
  });

  test('two servers send each signal once', async () => {
    const home = await createHome();
    const peer = await server.startPeer();
    await requestHelp(home);
    await requestHelp(home, { type: 'fire' });
    await Promise.all([peer.runSweeps(), server.runSweeps()]);
    await peer.close();
    expect(await home.listSignals()).toEqual(['PA001 ACK', 'FA002 ACK']);
  });

  test('households are not promised a receiver that refuses every message', async () => {
    const user = await server.signIn();
    setResponses('DUH');
    await server.advanceTime(MINUTE_MS);
    expect(
      (await user.call('getResponderAvailability')).receiverAvailable,
    ).toBe(false);
  });

  test('households learn from heartbeats that no receiver is reachable', async () => {
    const user = await server.signIn();
    expect(
      (await user.call('getResponderAvailability')).receiverAvailable,
    ).toBe(true);
    setResponses('disconnect');
    await server.advanceTime(MINUTE_MS);
    expect(
      (await user.call('getResponderAvailability')).receiverAvailable,
    ).toBe(false);
  });
});

describe('configuration', () => {
  test("refuses another location's account number", async () => {
    const { owner, accountNumber } = await createHome();
    const { id } = await createLocation(owner);
    const response = await operator.send('setReceiverAccount', {
      params: { locationId: id },
      body: { accountNumber: accountNumber.toLowerCase() },
    });
    expect(response.status).toBe(409);
  });

  test('a new location skips a number that the operator has assigned', async () => {
    const owner = await server.signIn();
    const listNumbers = async () =>
      (
        await operator.call('listReceiverAccounts', {
          query: { search: owner.user.email },
        })
      ).items.map(item => Number(item.accountNumber));
    const { id } = await createLocation(owner);
    const firstNumber = (await listNumbers())[0]!;
    await operator.call('setReceiverAccount', {
      params: { locationId: id },
      body: { accountNumber: String(firstNumber + 1) },
    });
    await createLocation(owner);
    expect(await listNumbers()).toEqual([firstNumber + 2, firstNumber + 1]);
  });

  test.each([
    [
      { RECEIVER_URL: 'tcp://127.0.0.1' },
      'RECEIVER_URL is invalid. Expected a port',
    ],
    [{ RECEIVER_KEY: 'abcd' }, 'RECEIVER_KEY is invalid'],
    [{ RECEIVER_URL: '' }, 'RECEIVER_URL is not set'],
  ])('names the mistake in %o', (settings, expected) => {
    expect(() => parseConfig({ ...server.environment, ...settings })).toThrow(
      expected,
    );
  });
});
