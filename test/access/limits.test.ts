import { once } from 'node:events';
import { request as sendHttpRequest } from 'node:http';
import {
  buildRoutePath,
  MAX_APP_MESSAGE_BYTES,
  MAX_CLIP_CHUNK_BYTES,
  MAX_HUB_MESSAGE_BYTES,
  MAX_IMAGE_BYTES,
  MAX_RELAY_MESSAGE_BYTES,
  MAX_TALK_MESSAGE_BYTES,
  APP_SOCKET_PATH,
  HUB_SOCKET_PATH,
  RELAY_SOCKET_PATH,
  TALK_SOCKET_PATH,
  type Route,
  routes,
} from '@lintel/domain';
import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { WebSocket } from 'ws';
import { signInByMail } from '../../dev/api/apiClient';
import { findFreePort } from '../../dev/network/freePort';
import { SocketQueue } from '../../server/src/http/socketQueue';
import { MAX_BUFFERED_BYTES_PER_OWNER } from '../../server/src/media/uploadReceiver';
import { getEvent } from '../support/events';
import { LOCATION_INPUT } from '../support/household';
import { useTestServer } from '../support/useTestServer';
import { createScenario, SAFE_WORD } from './scenario';

const MESSAGE_TOO_BIG_CLOSE_CODE = 1009;

const metricsPort = await findFreePort();
const server = await useTestServer({
  settings: { METRICS_PORT: String(metricsPort) },
});
const { actors, ids, home, otherHome } = await createScenario(server);

/** Sends the headers of a request whose body never follows. */
function startRequest(route: Route, token: string, contentLength: number) {
  const request = sendHttpRequest(
    server.url + buildRoutePath(route, { params: { ...ids, index: 0 } }),
    {
      method: route.method,
      headers: {
        Authorization: `Bearer ${token}`,
        'Content-Type': route.binaryBody ?? 'application/json',
        'Content-Length': contentLength,
      },
    },
  );
  // Destroying a request that has no response yet emits an error.
  request.on('error', () => {}).flushHeaders();
  return request;
}

describe('size limits', () => {
  it.each<[string, Route, string, number]>([
    ['a JSON body', routes.createLocation, actors.owner.token, 64 * 1024],
    ['a picture', routes.uploadThumbnail, home.hubToken, MAX_IMAGE_BYTES],
    [
      'a clip chunk',
      routes.uploadClipChunk,
      home.hubToken,
      MAX_CLIP_CHUNK_BYTES,
    ],
  ])(
    'refuses %s from its declared length, before any of it is sent',
    async (_name, route, token, maxBytes) => {
      const request = startRequest(route, token, maxBytes + 1);
      const [response] = await once(request, 'response');
      request.destroy();
      expect(response.statusCode).toBe(413);
    },
  );

  it("refuses an account's uploads only while its stalled ones fill its share of memory", async () => {
    const requests = Array.from(
      { length: MAX_BUFFERED_BYTES_PER_OWNER / MAX_CLIP_CHUNK_BYTES + 1 },
      () =>
        startRequest(
          routes.uploadClipChunk,
          home.hubToken,
          MAX_CLIP_CHUNK_BYTES,
        ),
    );
    await Promise.any(requests.map(request => once(request, 'response')));
    const uploadSnapshot = async ({ hub, deviceId }: typeof home) =>
      (
        await hub.api.send('uploadSnapshot', {
          params: { deviceId },
          binaryBody: Buffer.from('jpeg'),
        })
      ).status;

    expect([
      await uploadSnapshot(home),
      await uploadSnapshot(otherHome),
    ]).toEqual([429, 204]);
    requests.forEach(request => request.destroy());
    await expect.poll(() => uploadSnapshot(home)).toBe(204);
  });

  it('refuses a chunked body when it passes the limit, before it ends', async () => {
    const request = sendHttpRequest(
      server.url + routes.requestSignInCode.path,
      { method: 'POST', headers: { 'Content-Type': 'application/json' } },
    );
    request.write(Buffer.alloc(65 * 1024));
    const [response] = await once(request, 'response');
    request.destroy();
    expect(response.statusCode).toBe(413);
  });

  it.each([
    [APP_SOCKET_PATH, MAX_APP_MESSAGE_BYTES],
    [HUB_SOCKET_PATH, MAX_HUB_MESSAGE_BYTES],
    [RELAY_SOCKET_PATH, MAX_RELAY_MESSAGE_BYTES],
    [TALK_SOCKET_PATH, MAX_TALK_MESSAGE_BYTES],
  ])('closes %s on an oversized message', async (path, maxBytes) => {
    const { hubToken } = path === HUB_SOCKET_PATH ? otherHome : home;
    const socket = new WebSocket(server.url + path, {
      headers: { Authorization: `Bearer ${hubToken}` },
    });
    await once(socket, 'open');
    socket.send(Buffer.alloc(maxBytes + 1));
    expect((await once(socket, 'close'))[0]).toBe(MESSAGE_TOO_BIG_CLOSE_CODE);
  });
});

it('pauses a socket with a full queue again after something else has resumed it', async () => {
  const socket = new WebSocket(server.url + APP_SOCKET_PATH);
  await once(socket, 'open');
  const queue = new SocketQueue(socket, server.context.logger);
  for (let count = 0; count < 100; count++) {
    socket.resume();
    queue.enqueue(() => {});
  }
  expect(socket.isPaused).toBe(true);
});

describe('malformed requests', () => {
  it.each(['{"email":', '', '[]', 'null'])(
    'answers 400 with a reason for the body %j',
    async body => {
      const response = await fetch(server.url + routes.requestSignInCode.path, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body,
      });
      expect([response.status, await response.json()]).toMatchObject([
        400,
        { error: { reason: 'validation' } },
      ]);
    },
  );

  it.each([
    "Robert'); DROP TABLE users;--",
    '<b>Den</b> "1" \\ %s $1',
    'Half an emoji \ud83d',
  ])('stores the name %j as text', async name => {
    const location = await actors.owner.call('createLocation', {
      body: { ...LOCATION_INPUT, name },
    });
    expect(location.name).toBe(name.replace(' \ud83d', ''));
  });
});

it('accepts any number of emergency requests from a client that is rate limited', async () => {
  const guess = { body: { email: actors.owner.user.email, code: '00000000' } };
  await Promise.all(
    Array.from({ length: 5 }, () =>
      server.anonymous.send('verifySignInCode', guess),
    ),
  );
  expect((await server.anonymous.send('verifySignInCode', guess)).status).toBe(
    429,
  );

  const body = { locationId: ids.locationId, type: 'medical' } as const;
  const caseIds = new Set<string>();
  for (let count = 0; count < 120; count++) {
    caseIds.add((await actors.owner.call('createCase', { body })).id);
  }
  expect(caseIds.size).toBe(1);
});

describe('operations', () => {
  const fetchMetrics = async () =>
    (await fetch(`http://127.0.0.1:${metricsPort}/metrics`)).text();

  it.each(['/health', '/ready'])('answers %s', async path => {
    expect(await (await fetch(server.url + path)).json()).toEqual({
      status: 'ok',
    });
  });

  it('serves metrics on their own port only', async () => {
    expect(await fetchMetrics()).toContain(
      'lintel_open_sockets{gateway="hubs"}',
    );
    expect((await fetch(`${server.url}/metrics`)).status).toBe(404);
  });

  it('keeps secrets out of logs and metrics, also when requests fail', async () => {
    const user = await signInByMail(
      server.url,
      server.mail,
      'private@example.com',
    );
    const { thumbUrl } = await getEvent(actors.owner, ids.eventId);
    const dispatchAddress = '12 Hidden Lane';
    const { db } = server.context;
    // PostgreSQL repeats the rejected row, with its address, in the error's detail.
    await db.query(sql`ALTER TABLE locations ADD CHECK (name <> 'Rejected')`);
    await db.query(sql`ALTER TABLE media_files RENAME TO renamed_media_files`);
    const responses = [
      await user.send('createLocation', {
        body: { ...LOCATION_INPUT, name: 'Rejected', dispatchAddress },
      }),
      await fetch(thumbUrl),
    ];
    await db.query(sql`ALTER TABLE renamed_media_files RENAME TO media_files`);
    expect(responses.map(response => response.status)).toEqual([500, 500]);

    const output = server.logLines.join('') + (await fetchMetrics());
    const signature = new URL(thumbUrl).pathname.split('/')[2]!;
    const secrets = [
      user.token,
      home.hubToken,
      server.mail.getSignInCode(user.user.email),
      signature,
      dispatchAddress,
      SAFE_WORD,
    ];
    expect(output).toContain('Request failed');
    expect(secrets.filter(secret => output.includes(secret))).toEqual([]);
  });
});
