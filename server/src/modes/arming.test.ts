import { describe, expect, it } from 'vitest';
import {
  createHousehold,
  createLocation,
  getModeId,
  listDevices,
  setMode,
} from '../../../test/support/household';
import { connectScriptedHub } from '../../../test/support/scriptedHub';
import { connectApp } from '../../../test/support/testSocket';
import { useTestServer } from '../../../test/support/useTestServer';

const server = await useTestServer();

describe('arming', () => {
  it('answers once the devices have confirmed', async () => {
    const { owner, location, deviceId } = await createHousehold(server);
    expect(await setMode(owner, location, 'away')).toMatchObject({
      confirmedDevices: [{ id: deviceId }],
      unconfirmedDevices: [],
      offlineDevices: [],
    });
  });

  it('turns only outdoor devices on in Armed Home', async () => {
    const { owner, location, hub } = await createHousehold(server, {
      devices: [{ placement: 'outdoor' }, { placement: 'indoor' }],
    });
    await setMode(owner, location, 'home');
    expect(hub.configs.map(config => config.motion)).toEqual([true, false]);
  });

  it('reports a connected hub that does not answer as unconfirmed', async () => {
    const { owner, location, hub, deviceId } = await createHousehold(server);
    hub.isConfirming = false;
    expect(await setMode(owner, location, 'away')).toMatchObject({
      confirmedDevices: [],
      unconfirmedDevices: [{ id: deviceId }],
    });
  });

  it('reports a camera whose video the hub cannot analyze as unconfirmed', async () => {
    const { owner, location, hub, deviceId } = await createHousehold(server);
    hub.setDeviceStatus(deviceId, { motion: false });
    expect(await setMode(owner, location, 'away')).toMatchObject({
      unconfirmedDevices: [{ id: deviceId }],
    });
  });

  it('lists the devices of a disconnected hub as offline', async () => {
    const { owner, location, hub } = await createHousehold(server);
    await hub.close();
    expect(
      (await setMode(owner, location, 'away')).offlineDevices,
    ).toMatchObject([{ name: 'Front Door' }]);
  });

  it('gives a reconnecting hub the mode that it missed', async () => {
    const { owner, location, hub, hubToken } = await createHousehold(server);
    await hub.close();
    await setMode(owner, location, 'away');
    await connectScriptedHub(server.url, hubToken);
    await expect
      .poll(() => listDevices(owner, location))
      .toMatchObject([{ confirmed: true, reported: { motion: true } }]);
  });

  it('reaches a hub whose socket is on another server', async () => {
    const { owner, location, hub, hubToken, deviceId } =
      await createHousehold(server);
    const peer = await server.startPeer();
    await connectScriptedHub(peer.url, hubToken);
    await hub.close();
    expect(
      (await setMode(owner, location, 'away')).confirmedDevices,
    ).toMatchObject([{ id: deviceId }]);
  });

  it("refuses another location's mode", async () => {
    const { owner, locationId } = await createHousehold(server);
    const modeId = getModeId(await createLocation(owner), 'away');
    expect(
      (
        await owner.send('setLocationMode', {
          params: { locationId },
          body: { modeId },
        })
      ).status,
    ).toBe(404);
  });

  it('leaves the hub in the stored mode after concurrent changes', async () => {
    const { owner, location, hub } = await createHousehold(server);
    await Promise.allSettled(
      Array.from({ length: 20 }, (_, index) =>
        setMode(owner, location, index % 2 ? 'away' : 'disarmed'),
      ),
    );
    const { items } = await owner.call('listLocations');
    expect(hub.configs[0]!.motion).toBe(
      items[0]!.currentModeId === getModeId(location, 'away'),
    );
  });

  it('writes who changed the mode to the history', async () => {
    const { owner, location, locationId } = await createHousehold(server);
    await setMode(owner, location, 'away');
    const { items } = await owner.call('listHistory', {
      params: { locationId },
      query: {},
    });
    expect(items[0]).toMatchObject({
      actorName: owner.user.displayName,
      text: 'Set Armed Away',
    });
  });

  it('tells open apps of the change', async () => {
    const { owner, location } = await createHousehold(server);
    const app = await connectApp(owner);
    app.send({ type: 'presence', foreground: true, watchedLocationIds: [] });
    await setMode(owner, location, 'away');
    await expect
      .poll(() => app.listMessages('changed').flatMap(({ topics }) => topics))
      .toContain('locations');
  });
});
