import { MINUTE_MS } from '@lintel/domain';
import { describe, expect, test } from 'vitest';
import {
  createAlarm,
  createMonitoredHousehold,
  enableMonitoring,
  signInStaff,
} from '../../../test/support/cases';
import { connectPhone } from '../../../test/support/events';
import {
  createHousehold,
  type Household,
  LOCATION_INPUT,
} from '../../../test/support/household';
import { useTestServer } from '../../../test/support/useTestServer';
import type { FeatureHost } from '../featureHost';
import { revokePlan } from '../plans/planService';
import { findSafeWordHash } from './monitoringQueries';
import { registerMonitoring } from './monitoringRoutes';

const server = await useTestServer();

function readStatus({ owner, locationId }: Household) {
  return owner.call('getMonitoringStatus', { params: { locationId } });
}

describe('settings and status', () => {
  test('switching on needs a contact', async () => {
    await expect(
      enableMonitoring(await createHousehold(server), { contacts: [] }),
    ).rejects.toThrow(/400.*contacts/);
  });

  test('switching on needs a plan', async () => {
    const home = await createHousehold(server);
    await revokePlan(server.context, home.owner.user.id);
    await expect(enableMonitoring(home)).rejects.toThrow(/403.*entitlement/);
  });

  test('a lapsed plan shows as paused', async () => {
    const home = await createMonitoredHousehold(server);
    await revokePlan(server.context, home.owner.user.id);
    expect((await readStatus(home)).state).toBe('paused');
  });

  test.each([
    [{ online: false }, 'camerasOffline'],
    [{ objectDetectionAvailable: false }, 'noDetection'],
    [{ motion: false }, 'noDetection'],
  ])(
    'a camera with %o is reported once as not protecting, and so is its recovery',
    async (deviceStatus, problem) => {
      const home = await createMonitoredHousehold(server);
      const phone = await connectPhone(home.owner);
      home.hub.setDeviceStatus(home.deviceId, deviceStatus);
      await expect
        .poll(() => readStatus(home))
        .toEqual({ state: 'notProtecting', problem });
      await server.runSweeps();
      await server.advanceTime(2 * MINUTE_MS);
      await phone.waitForPush(({ title }) => title.startsWith('Monitoring'));
      await server.advanceTime(2 * MINUTE_MS);
      home.hub.setDeviceStatus(home.deviceId, {});
      await expect
        .poll(() => readStatus(home))
        .toEqual({ state: 'active', problem: null });
      await server.runSweeps();
      const titles = (await phone.listPushes()).map(push => push.title);
      expect(titles.filter(title => title.startsWith('Monitoring'))).toEqual([
        'Monitoring is not protecting Maple Street',
        'Monitoring is protecting Maple Street again',
      ]);
    },
  );

  test('a loss of protection is reported before the next audit of all locations', async () => {
    const sweeps = new Map();
    registerMonitoring({
      context: server.context,
      handleRoute: () => {},
      addSweep: sweep => sweeps.set(sweep.name, sweep),
    } as FeatureHost);
    const home = await createMonitoredHousehold(server);
    const phone = await connectPhone(home.owner);
    await sweeps.get('monitoringProtection').run();

    home.hub.setDeviceStatus(home.deviceId, { online: false });
    await expect
      .poll(() => readStatus(home))
      .toMatchObject({ state: 'notProtecting' });
    await sweeps.get('monitoringProtection').run();
    server.clock.advance(2 * MINUTE_MS);
    await sweeps.get('monitoringProtection').run();

    const titles = (await phone.listPushes()).map(push => push.title);
    expect(titles).toContain('Monitoring is not protecting Maple Street');
  });
});

describe('safe word', () => {
  async function createSafeWordCheck() {
    const { owner, locationId, params } = await createAlarm(server);
    await owner.call('setSafeWord', {
      params: { locationId },
      body: { safeWord: 'Café Otter' },
    });
    const agent = await signInStaff(server);
    await agent.call('claimCase', { params });
    const checkWord = async (safeWord: string) =>
      (await agent.call('checkSafeWord', { params, body: { safeWord } }))
        .matches;
    return { locationId, checkWord };
  }

  test.each([
    [' CAFE-otter ', true],
    ['cafe otters', false],
  ])('"%s" matches "Café Otter": %s', async (safeWord, expected) => {
    const { checkWord } = await createSafeWordCheck();
    expect(await checkWord(safeWord)).toBe(expected);
  });

  test('the eleventh guess is refused', async () => {
    const { checkWord } = await createSafeWordCheck();
    await Promise.all(Array.from({ length: 10 }, () => checkWord('guess')));
    await expect(checkWord('Café Otter')).rejects.toThrow('429');
  });

  test('is not stored or logged in clear, and neither is the address logged', async () => {
    const { locationId, checkWord } = await createSafeWordCheck();
    await checkWord('Café Otter');
    const text = [
      await findSafeWordHash(server.context.db, locationId),
      ...server.logLines,
    ].join();
    expect(text).not.toMatch(
      new RegExp(`otter|${LOCATION_INPUT.dispatchAddress}`, 'i'),
    );
  });
});
