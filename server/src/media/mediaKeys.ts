import { idSchema } from '@lintel/domain';

// A key names what is shown, not a stored file. A picture's key ends in a version, so that
// clients reload it when it is replaced; an outdated key gives the current picture.

export interface MediaSubject {
  kind: 'snapshot' | 'thumbnail' | 'clip';
  /** The device's id for a snapshot, otherwise the event's. */
  id: string;
}

const KEY_PATTERN =
  /^(snapshot|thumbnail)_([^_]+)_\d+\.jpg$|^clip_([^_]+)\.mp4$/;

export function buildSnapshotKey(deviceId: string, takenAt: Date): string {
  return `snapshot_${deviceId}_${takenAt.getTime()}.jpg`;
}

export function buildThumbnailKey(eventId: string, version: number): string {
  return `thumbnail_${eventId}_${version}.jpg`;
}

export function buildClipKey(eventId: string): string {
  return `clip_${eventId}.mp4`;
}

export function parseMediaKey(key: string): MediaSubject | null {
  const [, kind = 'clip', imageId, clipId] = KEY_PATTERN.exec(key) ?? [];
  const id = idSchema.safeParse(imageId ?? clipId).data;
  return id ? { kind: kind as MediaSubject['kind'], id } : null;
}
