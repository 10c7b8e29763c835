import { addMilliseconds, HOUR_MS, MINUTE_MS, SECOND_MS } from '@lintel/domain';
import { describe, expect, test } from 'vitest';
import { requestHelp } from '../../../test/support/cases';
import { connectPhone } from '../../../test/support/events';
import { createLocation } from '../../../test/support/household';
import { useReceivers } from '../../../test/support/useReceivers';
import { parseConfig } from '../core/config';
import { leaseDueSignals } from './signalQueries';

const { server, primary, backup, operator, setResponses, createHome } =
  await useReceivers();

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
