import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { CameraEvent, Page, PageQuery } from '@lintel/domain';
import { BufferSource, Input, MP4 } from 'mediabunny';
import { downloadBytes } from '../../support/clips';
import { decodeMedia } from '../../support/videoProbe';
import type { HomeWorkload } from './workload';

async function readAllPages<Item>(
  readPage: (query: PageQuery) => Promise<Page<Item>>,
) {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await readPage({ cursor, limit: 100 });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

async function countFrames(clip: Buffer) {
  const input = new Input({ source: new BufferSource(clip), formats: [MP4] });
  const track = await input.getPrimaryVideoTrack();
  return (await track!.computePacketStats()).packetCount;
}

export function readFeed({ home }: HomeWorkload) {
  return readAllPages(query => home.owner.call('listEvents', { query }));
}

export function readCases({ home: { owner, locationId } }: HomeWorkload) {
  return readAllPages(query =>
    owner.call('listCases', { params: { locationId }, query }),
  );
}

export async function downloadClip(
  { home }: HomeWorkload,
  { clipKey }: CameraEvent,
) {
  const { url } = await home.owner.call('getMediaUrl', {
    params: { key: clipKey! },
  });
  const content = await downloadBytes(url);
  return { content, frameCount: await countFrames(content) };
}

/** Decodes the clips in one FFmpeg process, since starting one for each would take minutes. */
export async function decodeClips(clips: Buffer[]) {
  const directory = await mkdtemp(path.join(tmpdir(), 'lintel-clips-'));
  const lines = ['ffconcat version 1.0'];
  for (const [index, clip] of clips.entries()) {
    await writeFile(path.join(directory, `${index}.mp4`), clip);
    lines.push(`file ${index}.mp4`);
  }
  const listPath = path.join(directory, 'clips.ffconcat');
  await writeFile(listPath, lines.join('\n'));
  return decodeMedia(listPath, 10 * clips.length).finally(() =>
    rm(directory, { recursive: true }),
  );
}
