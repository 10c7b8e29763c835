import type { Location, ModeKind } from '@lintel/domain';
import type { UserClient } from '../../dev/api/apiClient';
import { getClipUrl } from './clips';
import { getEvent } from './events';
import { listDevices, setMode } from './household';
import { decodeMedia } from './videoProbe';
import { waitUntil } from './waitUntil';

const TIMEOUT_MS = 120_000;

/** Resolves to the location's only device. */
export async function waitUntilConfirmed(
  owner: UserClient,
  location: Location,
) {
  const findConfirmed = async () =>
    (await listDevices(owner, location)).find(device => device.confirmed);
  return (await waitUntil(
    'the camera confirms the mode',
    findConfirmed,
    TIMEOUT_MS,
  ))!;
}

export async function setConfirmedMode(
  owner: UserClient,
  location: Location,
  kind: ModeKind,
) {
  await setMode(owner, location, kind);
  return waitUntilConfirmed(owner, location);
}

export async function decodeFinishedClip(owner: UserClient, eventId: string) {
  await waitUntil(
    'the clip is ready',
    async () => (await getEvent(owner, eventId)).clipState === 'ready',
    TIMEOUT_MS,
  );
  return decodeMedia(await getClipUrl(owner, eventId));
}
