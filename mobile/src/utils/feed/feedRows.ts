import type { CameraEvent, Page } from '@lintel/domain';
import { startOfDay } from 'date-fns/startOfDay';

export type FeedRow = { key: string } & (
  { type: 'day'; dayStartMs: number } | { type: 'event'; event: CameraEvent }
);

/** Puts a heading before each day's events. Pages fetched at different times can overlap. */
export function listFeedRows(pages: Page<CameraEvent>[]): FeedRow[] {
  const rowByKey = new Map<string, FeedRow>();
  for (const event of pages.flatMap(page => page.items)) {
    const dayStartMs = startOfDay(event.startedAt).getTime();
    const dayKey = String(dayStartMs);
    rowByKey.set(dayKey, { key: dayKey, type: 'day', dayStartMs });
    rowByKey.set(event.id, { key: event.id, type: 'event', event });
  }
  return [...rowByKey.values()];
}
