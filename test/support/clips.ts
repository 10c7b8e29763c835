import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import type { ApiClient, UserClient } from '../../dev/api/apiClient';
import { getEvent } from './events';

/** Splits a fragmented MP4 after each `mdat` box, as a hub uploads it. */
function splitIntoChunks(mp4: Buffer) {
  const chunks: Buffer[] = [];
  let chunkStart = 0;
  for (let offset = 0; offset < mp4.length;) {
    const boxType = mp4.toString('latin1', offset + 4, offset + 8);
    offset += mp4.readUInt32BE(offset);
    if (boxType === 'mdat') {
      chunks.push(mp4.subarray(chunkStart, offset));
      chunkStart = offset;
    }
  }
  return chunks;
}

/** An H.264 test pattern with AAC audio, in one chunk per second. */
export async function encodeClipChunks(
  durationSec: number,
  encoderOptions = '',
) {
  const commandLine = `-f lavfi -i testsrc=size=160x90:rate=10 -f lavfi -i sine=sample_rate=16000
    -t ${durationSec} -c:v libx264 -preset ultrafast -pix_fmt yuv420p -g 10 ${encoderOptions} -c:a aac
    -movflags frag_keyframe+empty_moov+default_base_moof -f mp4 pipe:1`;
  const { stdout } = await promisify(execFile)(
    'ffmpeg',
    commandLine.split(/\s+/),
    {
      encoding: 'buffer',
      maxBuffer: Infinity,
    },
  );
  return splitIntoChunks(stdout);
}

export async function uploadChunks(
  hubApi: ApiClient,
  eventId: string,
  chunks: Buffer[],
) {
  for (const [index, binaryBody] of chunks.entries()) {
    await hubApi.call('uploadClipChunk', {
      params: { eventId, index },
      binaryBody,
    });
  }
}

export async function uploadClip(
  hubApi: ApiClient,
  eventId: string,
  chunks: Buffer[],
) {
  await uploadChunks(hubApi, eventId, chunks);
  await hubApi.call('completeClip', {
    params: { eventId },
    body: { chunkCount: chunks.length },
  });
}

export async function getClipUrl(client: UserClient, eventId: string) {
  const { clipKey } = await getEvent(client, eventId);
  return (await client.call('getMediaUrl', { params: { key: clipKey! } })).url;
}

/** Throws unless the status is 200 or 206. */
export async function downloadBytes(
  url: string,
  headers?: Record<string, string>,
) {
  const response = await fetch(url, { headers });
  if (!response.ok) {
    throw new Error(`The download answered ${response.status}`);
  }
  return Buffer.from(await response.arrayBuffer());
}
