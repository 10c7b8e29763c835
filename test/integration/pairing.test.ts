import { randomBytes, randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  computePublicKeyMac,
  deriveClaimToken,
  generateHubKeyPair,
  generatePairingCode,
  HOUR_MS,
} from '@lintel/domain';
import { pino } from 'pino';
import sql from 'sql-template-tag';
import {
  afterAll,
  afterEach,
  describe,
  expect,
  it,
  onTestFinished,
  vi,
} from 'vitest';
import {
  addCamera,
  claimHub,
  requestCameraProbe,
} from '../../dev/cameras/pairingClient';
import { resetHub } from '../../hub/src/pairing/resetHub';
import {
  MAX_UNCLAIMED_HUBS,
  registerHub,
  REGISTRATION_LIMIT,
} from '../../server/src/pairing/registrationService';
import { startTestCamera } from '../support/cameras';
import { startTestDetectionEngine } from '../support/detectionEngine';
import { createHomeFactory } from '../support/homeFactory';
import { createLocation, listDevices } from '../support/household';
import { useTestServer } from '../support/useTestServer';

const DEVICE = {
  type: 'doorbell',
  name: 'Front Door',
  placement: 'outdoor',
} as const;

const server = await useTestServer();
const detection = await startTestDetectionEngine();
const homes = createHomeFactory(server.url, detection);
afterEach(() => homes.close());
afterAll(() => detection.close());

async function startClaimedHub() {
  const logLines: string[] = [];
  const logger = pino(
    { level: 'debug' },
    { write: line => logLines.push(line) },
  );
  const { hub: hubProcess, dataDirectory } = await homes.startUnpairedHub({
    cameras: [],
    logger,
  });
  const owner = await server.signIn();
  const hub = await claimHub(owner, hubProcess.pairingCode);
  return { hubProcess, dataDirectory, logLines, owner, hub };
}

async function startHubWithDevice(cameraOptions?) {
  const camera = await startTestCamera(cameraOptions);
  const claimed = await startClaimedHub();
  const { owner, hub, dataDirectory } = claimed;
  const location = await createLocation(owner);
  const device = await addCamera(owner, hub, camera.login, {
    ...DEVICE,
    locationId: location.id,
  });
  const fetchDevice = async () => (await listDevices(owner, location))[0];
  const readStoredCameras = () =>
    readFile(join(dataDirectory, 'cameras.json'), 'utf8');
  return { ...claimed, camera, device, fetchDevice, readStoredCameras };
}

async function sendClaim(client, pairingCode) {
  const body = { claimToken: deriveClaimToken(pairingCode) };
  return (await client.send('claimHub', { body })).status;
}

function buildRegistration(pairingCode = generatePairingCode()) {
  const generateKey = () => randomBytes(32).toString('hex');
  return {
    token: generateKey(),
    claimToken: deriveClaimToken(pairingCode),
    name: 'Hub',
    publicKey: generateKey(),
    publicKeyMac: generateKey(),
  };
}

describe('claiming', () => {
  it('gives the phone a public key that the code authenticates', async () => {
    const { hubProcess, hub } = await startClaimedHub();

    expect(hub.publicKeyMac).toBe(
      computePublicKeyMac(hubProcess.pairingCode, hub.publicKey),
    );
  });

  it('answers 404 for an unknown code', async () => {
    expect(await sendClaim(await server.signIn(), generatePairingCode())).toBe(
      404,
    );
  });

  it('refuses a second user', async () => {
    const { hubProcess } = await startClaimedHub();

    expect(await sendClaim(await server.signIn(), hubProcess.pairingCode)).toBe(
      409,
    );
  });

  it('gives the hub to one of two users who claim at once', async () => {
    const pairingCode = generatePairingCode();
    await server.anonymous.call('registerHub', {
      body: buildRegistration(pairingCode),
    });
    const users = [await server.signIn(), await server.signIn()];

    const statuses = await Promise.all(
      users.map(user => sendClaim(user, pairingCode)),
    );

    expect(statuses.sort()).toEqual([200, 409]);
  });

  it('accepts a second user after the owner removes the hub', async () => {
    const { hubProcess, owner, hub } = await startClaimedHub();

    await owner.call('deleteHub', { params: { hubId: hub.id } });

    expect(await sendClaim(await server.signIn(), hubProcess.pairingCode)).toBe(
      200,
    );
  });

  it('removes a device that the former owner still has on the hub', async () => {
    const { hubProcess, hub, fetchDevice } = await startHubWithDevice();
    await server.context.db.query(
      sql`UPDATE hubs SET owner_id = NULL WHERE id = ${hub.id}`,
    );

    await claimHub(await server.signIn(), hubProcess.pairingCode);

    expect(await fetchDevice()).toBeUndefined();
  });

  it('accepts a second user after a reset on the box', async () => {
    const { hubProcess, dataDirectory } = await startClaimedHub();

    await hubProcess.restart(() => resetHub(dataDirectory));

    await expect(
      claimHub(await server.signIn(), hubProcess.pairingCode),
    ).resolves.toMatchObject({
      online: true,
    });
  });

  it('keeps a claimed hub from opening its hotspot after a restart', async () => {
    const { hubProcess, fetchDevice } = await startHubWithDevice();
    await expect
      .poll(fetchDevice)
      .toMatchObject({ reported: expect.anything() });
    const checkNetwork = vi.spyOn(
      hubProcess.network.wifi,
      'hasNetworkConnection',
    );

    await hubProcess.restart();

    expect(checkNetwork).not.toHaveBeenCalled();
  });
});

describe('registration', () => {
  it("does not let a second registration replace a hub's key", async () => {
    const { hubProcess, owner, hub } = await startClaimedHub();

    await server.anonymous.call('registerHub', {
      body: buildRegistration(hubProcess.pairingCode),
    });

    expect(await claimHub(owner, hubProcess.pairingCode)).toMatchObject({
      id: hub.id,
      publicKey: hub.publicKey,
    });
  });

  it('is limited for each client address', async () => {
    const register = () =>
      registerHub(server.context, buildRegistration(), '192.0.2.1');
    await Promise.all(
      Array.from({ length: REGISTRATION_LIMIT.maxCount }, register),
    );

    await expect(register()).rejects.toMatchObject({ reason: 'rateLimited' });
  });

  it('replaces the oldest hub while too many are unclaimed', async () => {
    const { db } = server.context;
    await db.query(sql`
      INSERT INTO hubs (token_hash, created_at, disconnected_at)
      SELECT int4send(number), '-infinity', 'infinity' FROM generate_series(1, ${MAX_UNCLAIMED_HUBS}::integer) number`);
    onTestFinished(async () => {
      await db.query(sql`DELETE FROM hubs WHERE created_at = '-infinity'`);
    });
    const pairingCode = generatePairingCode();

    await server.anonymous.call('registerHub', {
      body: buildRegistration(pairingCode),
    });

    expect(
      await db.queryOne(sql`SELECT count(*) FROM hubs WHERE owner_id IS NULL`),
    ).toEqual({ count: MAX_UNCLAIMED_HUBS });
    expect(await sendClaim(await server.signIn(), pairingCode)).toBe(200);
  });

  it('expires for a hub that stays unclaimed and offline', async () => {
    const pairingCode = generatePairingCode();
    await server.anonymous.call('registerHub', {
      body: buildRegistration(pairingCode),
    });

    await server.advanceTime(2 * HOUR_MS);

    expect(await sendClaim(await server.signIn(), pairingCode)).toBe(404);
  });
});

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
