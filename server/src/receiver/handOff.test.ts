import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@lintel/domain';
import { describe, expect, test } from 'vitest';
import {
  createZone,
  DISPATCH_INPUT,
  getLatestCase,
  requestHelp,
} from '../../../test/support/cases';
import { reportEvent } from '../../../test/support/events';
import { setMode } from '../../../test/support/household';
import { useReceivers } from '../../../test/support/useReceivers';

const INDOOR = { devices: [{ placement: 'indoor' as const }] };

const { server, operator, createHome } = await useReceivers();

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
