import { once } from 'node:events';
import {
  TALK_SOCKET_PATH,
  talkResponseSchema,
  type LiveOptions,
  type TalkRequest,
  type TalkResponse,
} from '@lintel/domain';
import { parse, type types } from 'hls-parser';
import { WebSocket } from 'ws';
import type { UserClient } from '../../dev/api/apiClient';
import { TestSocket } from './testSocket';

async function fetchPlaylist(url: string, headers?: Record<string, string>) {
  const response = await fetch(url, { headers });
  if (!response.ok) {
    throw new Error(
      `The playlist request returned ${response.status}: ${await response.text()}`,
    );
  }
  return parse(await response.text());
}

/** Starts a live session and loads its multivariant playlist, through `serverUrl` if given. */
export async function watchLive(
  client: UserClient,
  deviceId: string,
  options: Partial<LiveOptions> = {},
  serverUrl?: string,
) {
  const session = await client.call('startLiveSession', {
    params: { deviceId },
    body: options,
  });
  const playlistUrl = serverUrl
    ? serverUrl + new URL(session.playlistUrl).pathname
    : session.playlistUrl;
  const variant = ((await fetchPlaylist(playlistUrl)) as types.MasterPlaylist)
    .variants[0]!;
  const mediaUrl = new URL(variant.uri, playlistUrl).href;
  const fetchMediaPlaylist = async (headers?: Record<string, string>) =>
    (await fetchPlaylist(mediaUrl, headers)) as types.MediaPlaylist;
  const fetchFile = (uri: string) => fetch(new URL(uri, mediaUrl));

  return {
    session,
    variant,
    mediaUrl,
    fetchFile,
    fetchMediaPlaylist,
    /** Blocks until the hub has produced the part that the playlist hints at. */
    async fetchNextPart() {
      const { segments } = await fetchMediaPlaylist();
      const response = await fetchFile(segments.at(-1)!.parts.at(-1)!.uri);
      return Buffer.from(await response.arrayBuffer());
    },
  };
}

export async function openTalkSocket(serverUrl: string, request: TalkRequest) {
  const talk = new TestSocket<TalkResponse, TalkRequest>(
    new WebSocket(serverUrl + TALK_SOCKET_PATH),
    talkResponseSchema,
  );
  await once(talk.socket, 'open');
  talk.send(request);
  return talk;
}
