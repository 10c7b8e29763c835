import {
  computePublicKeyMac,
  deriveClaimToken,
  type HubRegistration,
  routes,
} from '@lintel/domain';
import type { HubIdentity } from './hubIdentity';

const REQUEST_TIMEOUT_MS = 8000;

export async function registerHub(
  serverUrl: string,
  name: string,
  { token, pairingCode, keyPair: { publicKey } }: HubIdentity,
): Promise<void> {
  const registration: HubRegistration = {
    token,
    claimToken: deriveClaimToken(pairingCode),
    name,
    publicKey,
    publicKeyMac: computePublicKeyMac(pairingCode, publicKey),
  };
  const response = await fetch(serverUrl + routes.registerHub.path, {
    method: routes.registerHub.method,
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(registration),
    redirect: 'error',
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (!response.ok) {
    throw new Error(
      `The server answered ${response.status}: ${await response.text()}`,
    );
  }
}
