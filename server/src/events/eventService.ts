import type { CameraEvent, EventDetail } from '@lintel/domain';
import type { LocationCaller } from '../access/callers';
import { locationChanged, userChanged } from '../core/changes';
import type { Context } from '../core/context';
import { ApiError, requireFound } from '../core/errors';
import { formatLocalTime } from '../core/localTime';
import { recordHistory } from '../history/historyService';
import { runLocationTransaction } from '../locations/locationTransaction';
import { buildClipKey, buildThumbnailKey } from '../media/mediaKeys';
import {
  createImageUrlBuilder,
  type ImageUrlBuilder,
} from '../media/mediaUrls';
import {
  deleteUnheldEvent,
  type EventRow,
  findEventDetail,
  upsertReviewed,
} from './eventQueries';

export function addEventMedia(
  { thumbnailVersion, ...event }: EventRow,
  buildImageUrl: ImageUrlBuilder,
): CameraEvent {
  const thumbKey = buildThumbnailKey(event.id, thumbnailVersion);
  const isPlayable =
    event.clipState === 'uploading' || event.clipState === 'ready';
  // `event` is already a copy, so a spread would copy every row twice.
  return Object.assign(event, {
    clipKey: isPlayable ? buildClipKey(event.id) : null,
    thumbKey,
    thumbUrl: buildImageUrl(thumbKey),
  });
}

export async function getEvent(
  context: Context,
  caller: LocationCaller,
  eventId: string,
): Promise<EventDetail> {
  const { zoneName, notification, ...row } = requireFound(
    await findEventDetail(
      context.db,
      caller.userId,
      eventId,
      context.clock.now(),
    ),
    'event',
  );
  const buildImageUrl = createImageUrlBuilder(context, caller.sessionId);
  return { ...addEventMedia(row, buildImageUrl), zoneName, notification };
}

export async function setEventReviewed(
  context: Context,
  caller: LocationCaller,
  eventId: string,
  reviewed: boolean,
): Promise<EventDetail> {
  const { userId } = caller;
  await upsertReviewed(context.db, userId, eventId, reviewed);
  context.bus.publish(userChanged, { userId, topics: ['events'] });
  return getEvent(context, caller, eventId);
}

export function removeEvent(
  context: Context,
  caller: LocationCaller,
  eventId: string,
): Promise<void> {
  const { locationId, userId } = caller;
  return runLocationTransaction(context, locationId, async (tx, now) => {
    const event = requireFound(
      await findEventDetail(tx, userId, eventId, now),
      'event',
    );
    const deleted = await deleteUnheldEvent(tx, eventId);
    if (!deleted) {
      throw new ApiError(
        'conflict',
        'This event is part of an open case. You can delete it once the case has ended.',
      );
    }
    const time = formatLocalTime(event.startedAt, deleted.timeZone);
    await recordHistory(
      tx,
      caller,
      'deletion',
      `Deleted the ${event.labels[0]} event at ${event.deviceName} from ${time}`,
      now,
    );
    tx.publish(locationChanged, { locationId, topics: ['events', 'cases'] });
  });
}
