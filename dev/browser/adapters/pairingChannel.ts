import type { PairingChannel } from '../../../mobile/src/services';

export function createPairingChannel(hotspotUrl?: string): PairingChannel {
  return {
    async sendRequest({ method, path, body, timeoutMs }) {
      if (!hotspotUrl) {
        throw new Error('The page URL has no hotspotUrl parameter');
      }
      const response = await fetch(hotspotUrl + path, {
        method,
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(body),
        signal: AbortSignal.timeout(timeoutMs),
      });
      return {
        status: response.status,
        body: await response.json().catch(() => null),
      };
    },
  };
}
