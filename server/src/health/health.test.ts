import { type DeviceStatus, MINUTE_MS, SECOND_MS } from '@lintel/domain';
import { expect, test } from 'vitest';
import { connectPhone } from '../../../test/support/events';
import {
  createHousehold,
  type Household,
  listDevices,
} from '../../../test/support/household';
import { connectScriptedHub } from '../../../test/support/scriptedHub';
import { useTestServer } from '../../../test/support/useTestServer';

const server = await useTestServer();

async function createHome() {
  const home = await createHousehold(server, {
    devices: [{}, { name: 'Garage' }],
  });
  const phone = await connectPhone(home.owner);
  const listTitles = async () =>
    (await phone.listPushes()).map(push => push.title);
  return { ...home, phone, listTitles };
}

async function waitForStatus(
  { owner, location }: Household,
  status: Partial<DeviceStatus>,
) {
  await expect
    .poll(async () => {
      const [device] = await listDevices(owner, location);
      return { ...device, ...device?.reported };
    })
    .toMatchObject(status);
}

async function reportStatus(home: Household, status: Partial<DeviceStatus>) {
  home.hub.setDeviceStatus(home.deviceId, status);
  await waitForStatus(home, status);
  await server.runSweeps();
}

async function disconnectHub(home: Household) {
  await home.hub.close();
  await waitForStatus(home, { online: false });
}

async function reconnectHub(home: Household) {
  home.hub = await connectScriptedHub(server.url, home.hubToken);
  await waitForStatus(home, { online: true });
}

test('a camera that stays offline is reported once', async () => {
  const home = await createHome();
  await reportStatus(home, { online: false });
  await server.advanceTime(MINUTE_MS);
  await server.advanceTime(5 * MINUTE_MS);
  expect(await home.listTitles()).toEqual(['Front Door is offline']);
});

test('a camera that returns within the grace period is not reported', async () => {
  const home = await createHome();
  await reportStatus(home, { online: false });
  await server.advanceTime(30 * SECOND_MS);
  await reportStatus(home, { online: true });
  await server.advanceTime(MINUTE_MS);
  expect(await home.listTitles()).toEqual([]);
});

test('a recovery quietly replaces the notification', async () => {
  const home = await createHome();
  await reportStatus(home, { online: false });
  await server.advanceTime(MINUTE_MS);
  await reportStatus(home, { online: true });
  const [offline, online] = await home.phone.listPushes();
  expect(online).toMatchObject({
    title: 'Front Door is back online',
    sound: false,
    collapseKey: offline!.collapseKey,
  });
});

test('a home that goes silent causes one push, not one per camera', async () => {
  const home = await createHome();
  await disconnectHub(home);
  await server.advanceTime(MINUTE_MS);
  await server.advanceTime(5 * MINUTE_MS);
  expect(await home.listTitles()).toEqual(['Maple Street is offline']);
});

test('a camera that does not return with its home is reported', async () => {
  const home = await createHome();
  await disconnectHub(home);
  await server.advanceTime(MINUTE_MS);
  await reconnectHub(home);
  await reportStatus(home, { online: false });
  await server.advanceTime(MINUTE_MS);
  expect(await home.listTitles()).toEqual([
    'Maple Street is offline',
    'Maple Street is back online',
    'Front Door is offline',
  ]);
});

test('ten minutes of server downtime cause no push', async () => {
  const home = await createHome();
  await server.restart(() => server.clock.advance(10 * MINUTE_MS));
  await server.advanceTime(20 * SECOND_MS);
  await reconnectHub(home);
  await server.advanceTime(2 * MINUTE_MS);
  const phone = await connectPhone(home.owner);
  expect(await phone.listPushes()).toEqual([]);
});

test('a battery level that wavers around the threshold is reported once', async () => {
  const home = await createHome();
  for (const batteryPct of [21, 20, 22, 19]) {
    await reportStatus(home, { batteryPct });
    await server.advanceTime(2 * MINUTE_MS);
  }
  expect(await home.listTitles()).toEqual(['Front Door battery is low']);
});

test('a camera that stops recording is reported', async () => {
  const home = await createHome();
  await reportStatus(home, { recordingFailed: true });
  expect(await home.listTitles()).toEqual(['Front Door is not recording']);
});
