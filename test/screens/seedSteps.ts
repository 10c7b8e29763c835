import { readFile } from 'node:fs/promises';
import type { ActionName } from '../../dev/cameras/scenes/actions';
import type { SceneName } from '../../dev/cameras/scenes/backgrounds';
import { exportActionMedia } from '../../dev/cameras/video/clips';
import { seedSchedule } from '../../dev/seed/seedHome';
import type { Household } from '../support/household';

export async function seedSnapshot(
  { hub }: Household,
  deviceId: string,
  scene: SceneName,
  action: ActionName,
) {
  const { thumbnailPath } = await exportActionMedia(scene, action);
  await hub.api.call('uploadSnapshot', {
    params: { deviceId },
    binaryBody: await readFile(thumbnailPath),
  });
}

export async function seedActiveSchedule({ owner, location }: Household) {
  await seedSchedule(owner, location);
  await owner.call('setScheduleEnabled', {
    params: { locationId: location.id },
    body: { enabled: true },
  });
}
