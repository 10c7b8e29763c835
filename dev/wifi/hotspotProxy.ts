import { once } from 'node:events';
import { request as sendRequest } from 'node:http';
import type { AddressInfo } from 'node:net';
import cors from 'cors';
import express from 'express';

/** Adds the CORS headers that the browser needs to reach a hub's hotspot, and a phone does not. */
export async function startHotspotProxy(
  hubAddress: { host: string; port: number },
  port = 0,
): Promise<{ url: string; close(): void }> {
  const app = express().use(cors(), (request, response) => {
    const { method, path, headers } = request;
    const upstream = sendRequest({ ...hubAddress, method, path, headers });
    upstream.on('response', answer =>
      answer.pipe(response.writeHead(answer.statusCode!, answer.headers)),
    );
    upstream.on('error', () => response.destroy());
    request.pipe(upstream);
  });
  const server = app.listen(port, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
