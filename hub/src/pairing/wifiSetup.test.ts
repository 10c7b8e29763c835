import {
  deriveHotspotCredentials,
  generatePairingCode,
  HOTSPOT_WIFI_PATH,
  sealWifiCredentials,
} from '@lintel/domain';
import { pino } from 'pino';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { findFreePort } from '../../../dev/network/freePort';
import { HOME_WIFI, SimulatedWifi } from '../../../dev/wifi/simulatedWifi';
import { runWifiSetup } from './wifiSetup';

const pairingCode = generatePairingCode();

async function startSetup({
  isConnected = false,
  serverTimeoutMs = 60_000,
} = {}) {
  const wifi = new SimulatedWifi(isConnected);
  const hotspotAddress = {
    host: '127.0.0.1',
    port: await findFreePort(),
  };
  const url = `http://127.0.0.1:${hotspotAddress.port}${HOTSPOT_WIFI_PATH}`;
  const controller = new AbortController();
  const onJoin = vi.fn();
  const finished = runWifiSetup({
    environment: { wifi, hotspotAddress },
    pairingCode,
    serverTimeoutMs,
    onJoin,
    signal: controller.signal,
    logger: pino({ level: 'silent' }),
  });
  onTestFinished(() => controller.abort());

  const fetchStatus = async () => (await fetch(url)).json();
  const postBody = async body =>
    (await fetch(url, { method: 'POST', body })).status;
  const postCredentials = (credentials, code = pairingCode) =>
    postBody(
      JSON.stringify({
        sealedCredentials: sealWifiCredentials(code, credentials),
      }),
    );
  if (!isConnected) {
    await expect.poll(fetchStatus).toEqual({ failure: null });
  }
  return {
    wifi,
    controller,
    finished,
    onJoin,
    fetchStatus,
    postBody,
    postCredentials,
  };
}

describe('runWifiSetup', () => {
  it('ends at once on a hub that has a network', async () => {
    const { finished, wifi } = await startSetup({ isConnected: true });

    await finished;

    expect(wifi).toMatchObject({ hotspot: null, isConnected: true });
  });

  it('opens the hotspot that the phone derives from the code', async () => {
    const { wifi } = await startSetup();

    expect(wifi.hotspot).toEqual(deriveHotspotCredentials(pairingCode));
  });

  it('closes the hotspot and joins the network', async () => {
    const { wifi, onJoin, postCredentials } = await startSetup();

    await postCredentials(HOME_WIFI);

    await expect.poll(() => onJoin).toHaveBeenCalled();
    expect(wifi).toMatchObject({ hotspot: null, isConnected: true });
  });

  it.each([
    ['wrongPassword', { password: 'not the password' }],
    ['networkNotFound', { ssid: 'Neighbors' }],
    ['serverUnreachable', {}],
  ])('reopens the hotspot and reports %s', async (failure, overrides) => {
    const { fetchStatus, postCredentials } = await startSetup({
      serverTimeoutMs: 0,
    });

    await postCredentials({ ...HOME_WIFI, ...overrides });

    await expect.poll(fetchStatus).toEqual({ failure });
  });

  it('refuses details that were sealed with another code', async () => {
    const { postCredentials } = await startSetup();

    expect(await postCredentials(HOME_WIFI, generatePairingCode())).toBe(403);
  });

  it.each([
    ['invalid JSON', '{', 403],
    ['an oversized body', 'a'.repeat(5000), 413],
  ])('keeps serving after %s', async (_description, body, expectedStatus) => {
    const { postBody, postCredentials } = await startSetup();

    expect(await postBody(body)).toBe(expectedStatus);
    expect(await postCredentials(HOME_WIFI)).toBe(202);
  });

  it('closes the hotspot when the hub reaches the server by cable', async () => {
    const { wifi, controller, finished } = await startSetup();

    controller.abort();
    await finished;

    expect(wifi.hotspot).toBeNull();
  });
});
