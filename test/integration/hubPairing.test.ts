import { randomBytes } from 'node:crypto';
import {
  computePublicKeyMac,
  deriveClaimToken,
  generatePairingCode,
  HOUR_MS,
} from '@lintel/domain';
import sql from 'sql-template-tag';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { claimHub } from '../../dev/cameras/pairingClient';
import { resetHub } from '../../hub/src/pairing/resetHub';
import {
  MAX_UNCLAIMED_HUBS,
  registerHub,
  REGISTRATION_LIMIT,
} from '../../server/src/pairing/registrationService';
import { useTestServer } from '../support/useTestServer';
import { useClaimedHubs } from './useClaimedHubs';

const server = await useTestServer();
const { startClaimedHub, startHubWithDevice } = useClaimedHubs(server);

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
