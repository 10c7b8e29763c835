import { once } from 'node:events';
import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import { pipeline } from 'node:stream/promises';
import { RELAY_SOCKET_PATH } from '@lintel/domain';
import type { Request, Response } from 'express';
import { WebSocket } from 'ws';
import { createHubOfflineError } from '../hubs/hubConnection';
import { CLIENT_PROTOCOL_HEADER } from './liveFiles';

const HANDSHAKE_TIMEOUT_MS = 5000;

/** Forwards a viewer's request to the server that holds the hub. */
export async function proxyViewerRequest(
  peerUrl: string,
  request: Request,
  response: Response,
): Promise<void> {
  const upstream = (peerUrl.startsWith('https:') ? https : http).get(peerUrl, {
    path: request.originalUrl,
    headers: {
      'user-agent': request.get('user-agent') ?? '',
      [CLIENT_PROTOCOL_HEADER]: request.get(CLIENT_PROTOCOL_HEADER) ?? '',
    },
  });
  // Errors after the headers also reach the response stream, where `pipeline` handles them.
  upstream.on('error', () => undefined);
  response.on('close', () => response.writableFinished || upstream.destroy());

  const [answer] = (await once(upstream, 'response').catch(() => {
    throw createHubOfflineError();
  })) as [IncomingMessage];
  const { connection, 'keep-alive': keepAlive, ...headers } = answer.headers;
  response.writeHead(answer.statusCode ?? 502, headers);
  await pipeline(answer, response).catch(() => response.destroy());
}

function forwardMessages(source: WebSocket, target: WebSocket): void {
  source.on('message', (data, isBinary) => {
    source.pause();
    target.send(data, { binary: isBinary }, () => source.resume());
  });
}

/** Forwards a hub's live connection, which a load balancer can send to any server. */
export function proxyRelaySocket(
  peerUrl: string,
  socket: WebSocket,
  hubToken: string,
): void {
  const upstream = new WebSocket(new URL(RELAY_SOCKET_PATH, peerUrl), {
    headers: { authorization: `Bearer ${hubToken}` },
    handshakeTimeout: HANDSHAKE_TIMEOUT_MS,
    perMessageDeflate: false,
  });
  socket.pause();
  upstream.on('open', () => {
    forwardMessages(socket, upstream);
    socket.resume();
  });
  forwardMessages(upstream, socket);
  upstream.on('ping', () => socket.ping());
  upstream.on('error', () => socket.terminate());
  upstream.on('close', () => socket.terminate());
  socket.on('close', () => upstream.terminate());
}
