import { randomUUID } from 'node:crypto';
import { createServer, type Server, type Socket } from 'node:net';
import {
  formatRtspMessage,
  getHeader,
  type RtspMessage,
  RtspParser,
} from '../../../hub/src/cameras/rtsp/rtspMessage';
import type { CameraContext } from '../cameraContext';
import { isDigestValid, RTSP_CHALLENGE } from '../digestVerifier';
import type { StreamName } from '../video/encoder';
import { MediaSession } from './mediaSession';
import { buildSessionDescription, type TrackName } from './sessionDescription';

const PATH_PATTERN =
  /\/(?<stream>main|sub)\/?(?<track>video|audio|backchannel)?$/;
const METHODS = 'OPTIONS, DESCRIBE, SETUP, PLAY, GET_PARAMETER, TEARDOWN';

interface Reply {
  status?: string;
  headers?: Record<string, string>;
  body?: string;
}

interface Connection {
  camera: CameraContext;
  media: MediaSession;
  sessionId: string;
}

function setUpTrack(
  { media, sessionId }: Connection,
  track: TrackName | undefined,
  transport = '',
): Reply {
  const channel = /interleaved=(\d+)/.exec(transport)?.[1];
  if (!track || !channel) {
    return { status: '461 Unsupported Transport' };
  }
  media.addTrack(track, Number(channel));
  return {
    headers: { Transport: transport, Session: `${sessionId};timeout=60` },
  };
}

function handleRequest(connection: Connection, request: RtspMessage): Reply {
  const { camera, media, sessionId } = connection;
  const [method = '', url = ''] = request.startLine.split(' ');
  if (method === 'OPTIONS') {
    return { headers: { Public: METHODS } };
  }
  if (!isDigestValid(camera, method, getHeader(request, 'authorization'))) {
    const headers = { 'WWW-Authenticate': RTSP_CHALLENGE };
    return { status: '401 Unauthorized', headers };
  }
  const { stream, track }: { stream?: StreamName; track?: TrackName } =
    PATH_PATTERN.exec(url)?.groups ?? {};
  if (!stream) {
    return { status: '404 Not Found' };
  }
  const requiresBackchannel =
    getHeader(request, 'require') === 'www.onvif.org/ver20/backchannel';
  if (requiresBackchannel && !camera.model.features.includes('talk')) {
    return { status: '551 Option not supported' };
  }
  if (method === 'DESCRIBE') {
    return {
      headers: { 'Content-Type': 'application/sdp', 'Content-Base': `${url}/` },
      body: buildSessionDescription(camera, stream, requiresBackchannel),
    };
  }
  if (method === 'SETUP') {
    return setUpTrack(connection, track, getHeader(request, 'transport'));
  }
  if (getHeader(request, 'session') !== sessionId) {
    return { status: '454 Session Not Found' };
  }
  if (method === 'PLAY') {
    media.startPlayback(stream);
  }
  return { headers: { Session: sessionId } };
}

function serveConnection(camera: CameraContext, socket: Socket): void {
  const parser = new RtspParser();
  const media = new MediaSession(camera, socket);
  const connection = { camera, media, sessionId: randomUUID() };

  function answerRequest(request: RtspMessage): void {
    const reply = handleRequest(connection, request);
    const statusLine = `RTSP/1.0 ${reply.status ?? '200 OK'}`;
    const headers = { CSeq: getHeader(request, 'cseq'), ...reply.headers };
    socket.write(formatRtspMessage(statusLine, headers, reply.body));
    if (request.startLine.startsWith('TEARDOWN')) {
      socket.end();
    }
  }

  socket.on('error', () => socket.destroy());
  socket.on('data', chunk => {
    for (const item of parser.parseChunk(chunk)) {
      if ('packet' in item) {
        media.receivePacket(item);
      } else {
        answerRequest(item);
      }
    }
  });
}

/** Serves `/main` and `/sub` with RTP interleaved over TCP. */
export function createRtspServer(camera: CameraContext): Server {
  return createServer({ noDelay: true }, socket =>
    serveConnection(camera, socket),
  );
}
