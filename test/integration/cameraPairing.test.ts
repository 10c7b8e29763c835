import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { generateHubKeyPair } from '@lintel/domain';
import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { requestCameraProbe } from '../../dev/cameras/pairingClient';
import { resetHub } from '../../hub/src/pairing/resetHub';
import { startTestCamera } from '../support/cameras';
import { createLocation } from '../support/household';
import { useTestServer } from '../support/useTestServer';
import { DEVICE, useClaimedHubs } from './useClaimedHubs';

const server = await useTestServer();
const { startClaimedHub, startHubWithDevice } = useClaimedHubs(server);

describe('adding cameras', () => {
  it('brings the device online with what the probe found', async () => {
    const { fetchDevice } = await startHubWithDevice({
      model: 'reolinkDoorbell',
    });

    await expect.poll(fetchDevice, { timeout: 25_000 }).toMatchObject({
      ...DEVICE,
      online: true,
      model: 'Reolink Video Doorbell',
      batteryPct: 82,
      capabilities: { talk: true, siren: true, light: false },
    });
  });

  it('discovers ONVIF cameras and marks those that the hub has', async () => {
    const { hubProcess, owner, hub, camera } = await startHubWithDevice();
    const newCamera = await startTestCamera({ model: 'amcrestDoorbell' });
    hubProcess.network.cameras.push(camera, newCamera);

    const { items } = await owner.call('discoverCameras', {
      params: { hubId: hub.id },
    });

    expect(items).toMatchObject([
      { address: camera.onvifUrl, name: 'Simulated Dome 200', added: true },
      { address: newCamera.onvifUrl, name: 'Amcrest AD410', added: false },
    ]);
  });

  it('adds one device when the request is repeated', async () => {
    const { owner, hub, device } = await startHubWithDevice();
    const params = { locationId: device.locationId };

    await owner.call('createDevice', {
      params,
      body: { ...DEVICE, hubId: hub.id, probeId: device.id },
    });

    expect((await owner.call('listDevices', { params })).items).toHaveLength(1);
  });

  it('reconnects a device whose camera has a new address and password', async () => {
    const { owner, hub, device, camera } = await startHubWithDevice();
    const moved = await startTestCamera({
      model: 'onvifDoorbell',
      password: 'changed',
    });
    camera.setPluggedIn(false);
    const { probeId } = await requestCameraProbe(owner, hub, moved.login);

    await owner.call('reconnectDevice', {
      params: { deviceId: device.id },
      body: { probeId },
    });

    await expect.poll(() => moved.state.eventSubscriptionCount).toBe(1);
  });

  it("refuses another user's hub", async () => {
    const { hub } = await startClaimedHub();
    const stranger = await server.signIn();
    const params = {
      hubId: hub.id,
      locationId: (await createLocation(stranger)).id,
    };

    const responses = await Promise.all([
      stranger.send('discoverCameras', { params }),
      stranger.send('probeCamera', { params, body: { sealedLogin: 'AAAA' } }),
      stranger.send('createDevice', {
        params,
        body: { ...DEVICE, hubId: hub.id, probeId: randomUUID() },
      }),
      stranger.send('deleteHub', { params }),
    ]);

    expect(responses.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
  });

  it('refuses a sealed address that is not a camera address', async () => {
    const { dataDirectory, owner, hub } = await startClaimedHub();
    const login = {
      address: `file://${dataDirectory}`,
      username: '',
      password: '',
    };

    await expect(requestCameraProbe(owner, hub, login)).rejects.toThrow(
      /couldn't read/,
    );
  });

  it('refuses a login that was sealed to another key', async () => {
    const { login } = await startTestCamera();
    const { owner, hub } = await startClaimedHub();
    const { publicKey } = generateHubKeyPair();

    await expect(
      requestCameraProbe(owner, { ...hub, publicKey }, login),
    ).rejects.toThrow(/couldn't read/);
  });
});

describe('camera passwords', () => {
  it.each(['a@b@', 'p@ss:/?#%0X%41^!'])(
    '%s appears in no log or answer after the camera fails',
    async password => {
      const { logLines, camera, fetchDevice } = await startHubWithDevice({
        model: 'reolinkDoorbell',
        password,
      });

      camera.setPluggedIn(false);
      await expect.poll(() => logLines.join()).toMatch(/ff(mpeg|probe)/i);

      const output = [
        ...logLines,
        ...server.logLines,
        JSON.stringify(await fetchDevice()),
      ].join();
      expect(output).not.toContain(password);
      expect(output).not.toContain(encodeURIComponent(password));
    },
  );

  it.each(['deleteDevice', 'deleteHub'] as const)(
    'leave the hub after %s',
    async routeName => {
      const { owner, hub, device, camera, readStoredCameras } =
        await startHubWithDevice();
      expect(await readStoredCameras()).toContain(camera.login.password);

      await owner.send(routeName, {
        params: { hubId: hub.id, deviceId: device.id },
      });

      await expect.poll(readStoredCameras).not.toContain(camera.login.password);
    },
  );

  it('stay on the hub when the server loses its database', async () => {
    const {
      hubProcess,
      logLines,
      hub,
      camera,
      fetchDevice,
      readStoredCameras,
    } = await startHubWithDevice();
    await expect
      .poll(fetchDevice)
      .toMatchObject({ reported: expect.anything() });

    await hubProcess.restart(async () => {
      await server.context.db.query(sql`DELETE FROM hubs WHERE id = ${hub.id}`);
      logLines.length = 0;
    });
    await expect
      .poll(() => logLines.join())
      .toContain('Connected to the server');
    await hubProcess.restart();

    expect(await readStoredCameras()).toContain(camera.login.password);
  });

  it('are erased with everything else by a reset', async () => {
    const { hubProcess, dataDirectory } = await startHubWithDevice();

    await hubProcess.restart(async () => {
      await resetHub(dataDirectory);
      expect(await readdir(dataDirectory)).toEqual([]);
    });
  });
});
