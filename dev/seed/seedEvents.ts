import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import type { Device } from '@lintel/domain';
import type { Context } from '../../server/src/core/context';
import { storeEventReport } from '../../server/src/events/eventReportService';
import type { ApiClient } from '../api/apiClient';
import type { SceneName } from '../cameras/scenes/backgrounds';
import { exportActionMedia } from '../cameras/video/clips';
import type { SampleEvent } from './sampleHousehold';

export interface PlannedEvent extends SampleEvent {
  scene: SceneName;
  device: Device;
  hubClient: ApiClient;
}

async function readAsFragmentedMp4(clipPath: string): Promise<Buffer> {
  const { stdout } = await promisify(execFile)(
    'ffmpeg',
    [
      '-i',
      clipPath,
      ...'-c copy -movflags frag_keyframe+empty_moov+default_base_moof -f mp4 pipe:1'.split(
        ' ',
      ),
    ],
    { encoding: 'buffer', maxBuffer: Infinity },
  );
  return stdout;
}

/** Stores an event that starts at the server's current time, as its hub would. Returns its id. */
export async function seedEvent(
  context: Context,
  { scene, action, labels, device, hubClient }: PlannedEvent,
): Promise<string> {
  const { clipPath, thumbnailPath, durationSec } = await exportActionMedia(
    scene,
    action,
  );
  const eventId = randomUUID();
  await storeEventReport(context, device.hubId, {
    id: eventId,
    deviceId: device.id,
    revision: 1,
    ageMs: 0,
    durationSec,
    ended: true,
    hasClip: true,
    detections: labels.map(label => ({ label, zoneIds: [] })),
    packageRemoved: false,
  });
  await hubClient.call('uploadThumbnail', {
    params: { eventId },
    binaryBody: await readFile(thumbnailPath),
  });
  await hubClient.call('uploadClipChunk', {
    params: { eventId, index: 0 },
    binaryBody: await readAsFragmentedMp4(clipPath),
  });
  await hubClient.call('completeClip', {
    params: { eventId },
    body: { chunkCount: 1 },
  });
  return eventId;
}
