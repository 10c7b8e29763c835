import { MINUTE_MS, SECOND_MS } from '@lintel/domain';
import { expect, test } from 'vitest';
import {
  createMonitoredHousehold,
  enableMonitoring,
  listCases,
} from '../../../test/support/cases';
import { getEvent, reportEvent } from '../../../test/support/events';
import {
  type Household,
  listDevices,
  setMode,
} from '../../../test/support/household';
import { connectScriptedHub } from '../../../test/support/scriptedHub';
import { useTestServer } from '../../../test/support/useTestServer';

const server = await useTestServer();

async function saveZone(
  { owner, deviceId }: Household,
  width: number,
  id?: string,
) {
  const polygon = [
    { x: 0, y: 0 },
    { x: width, y: 0 },
    { x: 0, y: 1 },
  ];
  const { items } = await owner.call('replaceZones', {
    params: { deviceId },
    body: { zones: [{ id, name: 'Porch', polygon }] },
  });
  return items[0]!.id;
}

async function waitForDevice({ owner, location }: Household, expected: object) {
  await expect
    .poll(() => listDevices(owner, location))
    .toMatchObject([expected]);
}

/** Runs `makeChange` at the start of a 1-minute outage of the hub. */
async function runHubOutage(
  home: Household,
  makeChange: () => Promise<unknown>,
) {
  await waitForDevice(home, { confirmed: true });
  home.hub.socket.close();
  await waitForDevice(home, { online: false });
  await makeChange();
  server.clock.advance(MINUTE_MS);
  home.hub = await connectScriptedHub(server.url, home.hubToken);
  await waitForDevice(home, { confirmed: true });
}

/** Reports a person in no zone, and returns the reason of the owner's notification decision. */
async function reportPerson(home: Household, ageMs: number) {
  const { eventId } = await reportEvent(home, { ageMs });
  return (await getEvent(home.owner, eventId)).notification?.reason;
}

test('a zone that the hub had not received suppresses no notification', async () => {
  const home = await createMonitoredHousehold(server);
  await runHubOutage(home, () => saveZone(home, 0.5));
  expect(await reportPerson(home, 30 * SECOND_MS)).toBe('sounded');
});

test('a zone that the hub had not received suppresses no alarm', async () => {
  const home = await createMonitoredHousehold(server);
  await enableMonitoring(home, { zonesOnly: true });
  await runHubOutage(home, () => saveZone(home, 0.5));
  await reportPerson(home, 30 * SECOND_MS);
  expect(await listCases(home)).toHaveLength(1);
});

test('a zone that the hub had in an older shape suppresses no notification', async () => {
  const home = await createMonitoredHousehold(server);
  const zoneId = await saveZone(home, 0.5);
  await runHubOutage(home, () => saveZone(home, 1, zoneId));
  expect(await reportPerson(home, 30 * SECOND_MS)).toBe('sounded');
});

test('a new zone applies to an event that starts after the hub confirms it', async () => {
  const home = await createMonitoredHousehold(server);
  await runHubOutage(home, () => saveZone(home, 0.5));
  expect(await reportPerson(home, 0)).toBe('zone');
});

test('a confirmed zone still applies when only the mode changed during an outage', async () => {
  const home = await createMonitoredHousehold(server);
  await saveZone(home, 0.5);
  await runHubOutage(home, () => setMode(home.owner, home.location, 'home'));
  expect(await reportPerson(home, 30 * SECOND_MS)).toBe('zone');
});
