import {
  MAX_RELAY_MESSAGE_BYTES,
  RELAY_SOCKET_PATH,
  routes,
} from '@lintel/domain';
import type { Request, Response } from 'express';
import { authenticateHub } from '../access/accessService';
import { accessRevoked } from '../core/changes';
import { readBearerToken } from '../core/tokens';
import type { FeatureHost } from '../featureHost';
import { getPeerServerUrl } from '../hubs/hubCommandService';
import { createPlaylistFile, readLiveFile, type LiveFile } from './liveFiles';
import { createStreamEndedError } from './liveRelay';
import {
  issueLiveSession,
  joinRelay,
  verifyLiveToken,
  type LiveClaims,
} from './liveService';
import { proxyRelaySocket, proxyViewerRequest } from './peerProxy';
import { buildMultivariantPlaylist } from './playlists';
import { RelayRegistry } from './relayRegistry';
import { ViewerRegistry } from './viewerRegistry';

interface ViewerRequest {
  params: { token: string };
  request: Request;
  response: Response;
}

function sendFile(response: Response, { contentType, chunks }: LiveFile): void {
  response.writeHead(200, {
    'Content-Type': contentType,
    'Content-Length': chunks.reduce((total, chunk) => total + chunk.length, 0),
    'Cache-Control': 'no-store',
  });
  chunks.forEach(chunk => response.write(chunk));
  response.end();
}

function registerRelaySocket(
  { context, hubs, sockets }: FeatureHost,
  relays: RelayRegistry,
): void {
  sockets.addEndpoint({
    path: RELAY_SOCKET_PATH,
    maxMessageBytes: MAX_RELAY_MESSAGE_BYTES,
    async authorize(request) {
      const token = readBearerToken(request);
      const { hubId } = await authenticateHub(context, token);
      const peerUrl = hubs.findConnection(hubId)
        ? null
        : await getPeerServerUrl(context, hubId);
      return { hubId, token, peerUrl };
    },
    accept: (socket, { hubId, token, peerUrl }) =>
      peerUrl
        ? proxyRelaySocket(peerUrl, socket, token)
        : relays.acceptSocket(socket, hubId),
  });
}

export function registerLiveVideo(host: FeatureHost): void {
  const { context, hubs, handleRoute } = host;
  const relays = new RelayRegistry(context);
  const viewers = new ViewerRegistry(context);

  async function serveViewer(
    { params, request, response }: ViewerRequest,
    readFile: (claims: LiveClaims) => Promise<LiveFile>,
  ): Promise<void> {
    const claims = verifyLiveToken(context, params.token);
    await viewers.admitRequest(claims, response);
    if (hubs.findConnection(claims.hubId)) {
      sendFile(response, await readFile(claims));
    } else {
      await proxyViewerRequest(
        await getPeerServerUrl(context, claims.hubId),
        request,
        response,
      );
    }
  }

  handleRoute(routes.getLiveFile, call =>
    serveViewer(call, claims => {
      const { streamId, fileName } = call.params;
      const relay = relays.findRelay({ ...claims, streamId });
      if (!relay) {
        throw createStreamEndedError();
      }
      return readLiveFile(relay, {
        fileName,
        query: call.query,
        headers: call.request.headers,
      });
    }),
  );
  handleRoute(routes.getLivePlaylist, call =>
    serveViewer(call, async claims => {
      const { description } = await joinRelay(host, relays, claims);
      return createPlaylistFile(buildMultivariantPlaylist(description));
    }),
  );
  handleRoute(routes.getLiveSnapshot, call =>
    serveViewer(call, async claims => {
      const relay = await joinRelay(host, relays, claims);
      return {
        contentType: 'image/jpeg',
        chunks: [await relay.takeSnapshot()],
      };
    }),
  );
  handleRoute(routes.startLiveSession, ({ caller, params, body }) =>
    issueLiveSession(
      host,
      { kind: 'member', grantId: caller.sessionId, deviceId: params.deviceId },
      body,
    ),
  );

  registerRelaySocket(host, relays);
  context.bus.subscribe(accessRevoked, () => viewers.invalidateChecks());
  host.onClose(() => viewers.close());
}
