import {
  type CameraEvent,
  type FeedQuery,
  idSchema,
  type Page,
} from '@lintel/domain';
import type { UserCaller } from '../access/callers';
import { userChanged } from '../core/changes';
import type { Context } from '../core/context';
import { createCursorError } from '../core/pagination';
import { createImageUrlBuilder } from '../media/mediaUrls';
import { addEventMedia } from './eventService';
import {
  type FeedPosition,
  selectFeedEvents,
  updateMissedToReviewed,
} from './feedQueries';

const REVIEW_BATCH_SIZE = 1000;

function parseCursor(cursor: string): FeedPosition {
  const [, startedAtMs, id] = /^(\d{1,13})_(.+)$/.exec(cursor) ?? [];
  const parsedId = idSchema.safeParse(id);
  if (!parsedId.success) {
    throw createCursorError();
  }
  return { startedAt: new Date(Number(startedAtMs)), id: parsedId.data };
}

export async function listEvents(
  context: Context,
  caller: UserCaller,
  { cursor, limit, ...filter }: FeedQuery,
): Promise<Page<CameraEvent>> {
  const rows = await selectFeedEvents(
    context.db,
    caller.userId,
    { ...filter, before: cursor ? parseCursor(cursor) : undefined },
    limit + 1,
    context.clock.now(),
  );
  const buildImageUrl = createImageUrlBuilder(context, caller.sessionId);
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(row => addEventMedia(row, buildImageUrl)),
    nextCursor: lastRow && `${Date.parse(lastRow.startedAt)}_${lastRow.id}`,
  };
}

/** Works in batches, so that a running event's report never waits long for its row. */
export async function reviewMissedEvents(
  { db, bus, clock }: Context,
  userId: string,
): Promise<void> {
  let updatedCount = REVIEW_BATCH_SIZE;
  while (updatedCount === REVIEW_BATCH_SIZE) {
    updatedCount = await updateMissedToReviewed(
      db,
      userId,
      REVIEW_BATCH_SIZE,
      clock.now(),
    );
  }
  bus.publish(userChanged, { userId, topics: ['events'] });
}
