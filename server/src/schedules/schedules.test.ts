import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import {
  createHousehold,
  getModeId,
  LOCATION_INPUT,
  setMode,
} from '../../../test/support/household';
import { useTestServer } from '../../../test/support/useTestServer';

const server = await useTestServer();

/** A Monday in New York. */
function setLocalTime(time: string) {
  server.clock.setTime(`2027-01-11T${time}:00-05:00`);
}

async function createScheduledHome(
  rules: Record<string, 'away' | 'home' | 'disarmed'>,
) {
  setLocalTime('06:00');
  const household = await createHousehold(server);
  const { owner, location, locationId } = household;
  const params = { locationId };
  for (const [startTime, kind] of Object.entries(rules)) {
    await owner.call('createScheduleRule', {
      params,
      body: { days: [1], startTime, modeId: getModeId(location, kind) },
    });
  }
  return {
    ...household,
    params,
    async getModeKind() {
      await server.runSweeps();
      const [stored] = (await owner.call('listLocations')).items;
      return location.modes.find(mode => mode.id === stored!.currentModeId)!
        .kind;
    },
    async listFirings() {
      await server.runSweeps();
      const { items } = await owner.call('listHistory', { params, query: {} });
      return items
        .filter(entry => entry.actorName === 'Schedule')
        .map(entry => entry.text);
    },
  };
}

describe('schedules', () => {
  it("fires a rule in the location's time zone", async () => {
    const home = await createScheduledHome({ '22:00': 'home' });
    setLocalTime('21:59');
    expect(await home.getModeKind()).toBe('disarmed');
    setLocalTime('22:00');
    expect(await home.getModeKind()).toBe('home');
  });

  it("fires although another location's time zone is unknown", async () => {
    const { locationId } = await createScheduledHome({ '21:00': 'home' });
    const home = await createScheduledHome({ '22:00': 'home' });
    await server.context.db.query(
      sql`UPDATE locations SET time_zone = 'Mars/Olympus' WHERE id = ${locationId}`,
    );
    setLocalTime('22:00');
    expect(await home.getModeKind()).toBe('home');
  });

  it('sends a scheduled mode to the hub', async () => {
    const { hub } = await createScheduledHome({ '22:00': 'away' });
    setLocalTime('22:00');
    await expect.poll(() => hub.configs[0]!.motion).toBe(true);
  });

  it('keeps a manual change through a restart', async () => {
    const home = await createScheduledHome({ '07:00': 'disarmed' });
    setLocalTime('08:00');
    await setMode(home.owner, home.location, 'away');
    await server.restart(() => setLocalTime('09:00'));
    expect(await home.getModeKind()).toBe('away');
  });

  it('replaces a manual change at the next rule', async () => {
    const home = await createScheduledHome({ '07:00': 'disarmed' });
    await setMode(home.owner, home.location, 'away');
    setLocalTime('07:00');
    expect(await home.getModeKind()).toBe('disarmed');
  });

  it('applies only the latest rule that downtime missed, and shows it as late', async () => {
    const home = await createScheduledHome({
      '21:59': 'away',
      '22:00': 'home',
    });
    await server.restart(() => setLocalTime('22:05'));
    expect(await home.listFirings()).toEqual(['Set Armed Home, 5 min late']);
  });

  it('fires nothing for the time that it was paused', async () => {
    const { owner, params, listFirings } = await createScheduledHome({
      '07:00': 'away',
    });
    await owner.call('setScheduleEnabled', {
      params,
      body: { enabled: false },
    });
    setLocalTime('08:00');
    await owner.call('setScheduleEnabled', { params, body: { enabled: true } });
    expect(await listFirings()).toEqual([]);
  });

  it('fires nothing when a rule is added for an earlier time of the day', async () => {
    const home = await createScheduledHome({ '05:00': 'away' });
    expect(await home.listFirings()).toEqual([]);
  });

  it('moves the next change when the time zone changes', async () => {
    const { owner, params } = await createScheduledHome({ '22:00': 'home' });
    const location = await owner.call('updateLocation', {
      params,
      body: { ...LOCATION_INPUT, timeZone: 'Europe/London' },
    });
    expect(location.nextScheduledChange?.at).toBe('2027-01-11T22:00:00.000Z');
  });

  it('fires once with two servers', async () => {
    const peer = await server.startPeer();
    const home = await createScheduledHome({ '22:00': 'home' });
    setLocalTime('22:00');
    await Promise.all([peer.runSweeps(), server.runSweeps()]);
    expect(await home.listFirings()).toEqual(['Set Armed Home']);
  });
});
