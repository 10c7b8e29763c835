import { once } from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import { json } from 'node:stream/consumers';
import {
  HOTSPOT_WIFI_PATH,
  unsealWifiCredentials,
  type WifiCredentials,
  type WifiFailure,
  wifiRequestSchema,
} from '@lintel/domain';
import type { PairingEnvironment } from './pairingEnvironment';

const MAX_BODY_BYTES = 4096;
const MAX_CONNECTIONS = 32;
const REQUEST_TIMEOUT_MS = 10_000;

interface HotspotServerOptions {
  address: PairingEnvironment['hotspotAddress'];
  pairingCode: string;
  lastFailure: WifiFailure | null;
  signal: AbortSignal;
}

interface Reply {
  status: number;
  body?: object;
  credentials?: WifiCredentials;
}

async function handleRequest(
  request: IncomingMessage,
  { pairingCode, lastFailure }: HotspotServerOptions,
): Promise<Reply> {
  if (request.url !== HOTSPOT_WIFI_PATH) {
    return { status: 404 };
  }
  if (request.method !== 'POST') {
    return { status: 200, body: { failure: lastFailure } };
  }
  if (Number(request.headers['content-length'] ?? Infinity) > MAX_BODY_BYTES) {
    return { status: 413 };
  }
  try {
    const { sealedCredentials } = wifiRequestSchema.parse(await json(request));
    const credentials = unsealWifiCredentials(pairingCode, sealedCredentials);
    return { status: 202, credentials };
  } catch {
    return { status: 403 };
  }
}

/** Serves the pairing channel until a phone that knows the code has sent Wi-Fi details. */
export async function receiveWifiCredentials(
  options: HotspotServerOptions,
): Promise<WifiCredentials> {
  const { address, signal } = options;
  const server = createServer(
    { requestTimeout: REQUEST_TIMEOUT_MS },
    (request, response) => void answerRequest(request, response),
  );
  server.maxConnections = MAX_CONNECTIONS;

  async function answerRequest(
    request: IncomingMessage,
    response: ServerResponse,
  ): Promise<void> {
    const {
      status,
      body = {},
      credentials,
    } = await handleRequest(request, options);
    if (credentials) {
      response.on('close', () => server.emit('credentials', credentials));
    }
    response
      .writeHead(status, {
        'Content-Type': 'application/json',
        'Cache-Control': 'no-store',
        Connection: 'close',
      })
      .end(JSON.stringify(body));
  }

  await once(server.listen(address), 'listening');
  try {
    const [credentials] = await once(server, 'credentials', { signal });
    return credentials as WifiCredentials;
  } finally {
    server.close().closeAllConnections();
  }
}
