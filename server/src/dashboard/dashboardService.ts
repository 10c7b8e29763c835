import type { Dashboard } from '@lintel/domain';
import type { UserCaller } from '../access/callers';
import type { Context } from '../core/context';
import { addSnapshotUrl } from '../devices/deviceService';
import { addEventMedia } from '../events/eventService';
import { createImageUrlBuilder } from '../media/mediaUrls';
import { selectDashboard } from './dashboardQueries';

export async function getDashboard(
  context: Context,
  caller: UserCaller,
): Promise<Dashboard> {
  const now = context.clock.now();
  const row = await selectDashboard(context.db, caller, now);
  const buildImageUrl = createImageUrlBuilder(context, caller.sessionId);
  return {
    ...row,
    serverTime: now.toISOString(),
    devices: row.devices.map(device => addSnapshotUrl(device, buildImageUrl)),
    latestEvents: row.latestEvents.map(event =>
      addEventMedia(event, buildImageUrl),
    ),
  };
}
