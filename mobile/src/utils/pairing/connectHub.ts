import {
  HOTSPOT_WIFI_PATH,
  type Hub,
  MINUTE_MS,
  sealWifiCredentials,
  SECOND_MS,
  type WifiCredentials,
  type WifiFailure,
  wifiStatusSchema,
} from '@lintel/domain';
import type { PairingChannel, PairingRequest } from '../../services';
import { hasErrorReason } from '../errors';

const STAGE_TIMEOUT_MS = 2 * MINUTE_MS;
const POLL_INTERVAL_MS = SECOND_MS;
const HOTSPOT_TIMEOUT_MS = 3 * SECOND_MS;
/** A longer poll includes a suspension, as in the Wi-Fi settings, which must not count toward the timeout. */
const MAX_POLL_DURATION_MS = 10 * SECOND_MS;

export type ConnectionFailure =
  WifiFailure | 'wrongHub' | 'hotspotTimeout' | 'joinTimeout';

type ConnectionResult = { hub: Hub } | { failure: ConnectionFailure };

interface ConnectionOptions {
  channel: PairingChannel;
  pairingCode: string;
  credentials: WifiCredentials;
  /** Resolves to null while the hub is not online. */
  claimHub(pairingCode: string): Promise<Hub | null>;
  onCredentialsSent(): void;
  signal: AbortSignal;
}

/**
 * Repeats each of `checks` independently, since the phone reaches either the hotspot or the
 * server and requests to the other one hang. Resolves to null on timeout or abort.
 */
async function pollFirstResult<Result>(
  checks: (() => Promise<Result | null>)[],
  signal: AbortSignal,
): Promise<Result | null> {
  let isSettled = false;

  async function pollCheck(
    check: () => Promise<Result | null>,
  ): Promise<Result | null> {
    let elapsedMs = 0;
    let result = await check();
    while (!result && elapsedMs < STAGE_TIMEOUT_MS) {
      const startMs = Date.now();
      await new Promise<void>(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
      if (isSettled || signal.aborted) {
        break;
      }
      result = await check();
      elapsedMs += Math.min(Date.now() - startMs, MAX_POLL_DURATION_MS);
    }
    return result;
  }

  try {
    const result = await Promise.race(checks.map(pollCheck));
    return signal.aborted ? null : result;
  } finally {
    isSettled = true;
  }
}

/** Sends the Wi-Fi details over the hub's hotspot, and claims the hub once it is online. */
export async function connectHub(
  options: ConnectionOptions,
): Promise<ConnectionResult> {
  const { channel, pairingCode, signal } = options;
  const sealedCredentials = sealWifiCredentials(
    pairingCode,
    options.credentials,
  );

  const callHotspot = (
    request: Pick<PairingRequest, 'method' | 'body'>,
  ): Promise<{ status: number; body: unknown } | null> =>
    channel
      .sendRequest({
        ...request,
        path: HOTSPOT_WIFI_PATH,
        timeoutMs: HOTSPOT_TIMEOUT_MS,
      })
      .catch(() => null);

  async function sendCredentials(): Promise<ConnectionResult | 'sent' | null> {
    const response = await callHotspot({
      method: 'POST',
      body: { sealedCredentials },
    });
    if (response?.status === 403) {
      return { failure: 'wrongHub' };
    }
    return response?.status === 202 ? 'sent' : null;
  }

  async function checkHotspot(): Promise<ConnectionResult | null> {
    const response = await callHotspot({ method: 'GET' });
    const failure = wifiStatusSchema.safeParse(response?.body).data?.failure;
    return failure ? { failure } : null;
  }

  async function checkServer(): Promise<ConnectionResult | null> {
    try {
      const hub = await options.claimHub(pairingCode);
      return hub && { hub };
    } catch (error) {
      if (hasErrorReason(error, 'unreachable', 'timeout')) {
        return null;
      }
      throw error;
    }
  }

  const delivery = await pollFirstResult(
    [sendCredentials, checkServer],
    signal,
  );
  if (delivery !== 'sent') {
    return delivery ?? { failure: 'hotspotTimeout' };
  }
  options.onCredentialsSent();
  const result = await pollFirstResult([checkHotspot, checkServer], signal);
  return result ?? { failure: 'joinTimeout' };
}
