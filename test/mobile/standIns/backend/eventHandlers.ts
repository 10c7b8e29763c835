import { MINUTE_MS, type Snooze } from '@lintel/domain';
import { createId } from '../fixtureBuilders';
import { getSampleMediaUrl } from '../sampleMedia';
import {
  appendItem,
  getById,
  getPage,
  removeById,
  type RouteHandlers,
} from './routeHandler';

const MEDIA_URL_TTL_MINUTES = 5;

function createFutureTimestamp(minutes: number): string {
  return new Date(Date.now() + minutes * MINUTE_MS).toISOString();
}

function excludeSnooze(
  snoozes: Snooze[],
  locationId: string,
  deviceId: string | null = null,
): Snooze[] {
  return snoozes.filter(
    snooze => snooze.locationId !== locationId || snooze.deviceId !== deviceId,
  );
}

export const eventHandlers: RouteHandlers = {
  listEvents: ({ query }, { events }) =>
    getPage(
      events.filter(
        event =>
          Date.parse(event.expiresAt) > Date.now() &&
          (!query.location || event.locationId === query.location) &&
          (!query.device || event.deviceId === query.device) &&
          (!query.label || event.labels.includes(query.label)) &&
          (!query.missed || event.missed),
      ),
      query,
    ),
  getEvent: ({ params }, { events }) => getById(events, params.eventId),
  setEventReviewed: ({ params, body }, { events }) =>
    Object.assign(getById(events, params.eventId), body, { missed: false }),
  reviewMissedEvents(_request, { events }) {
    for (const event of events.filter(({ missed }) => missed)) {
      Object.assign(event, { reviewed: true, missed: false });
    }
  },
  deleteEvent: ({ params }, { events }) => removeById(events, params.eventId),

  getMediaUrl: ({ params }) => ({
    url: getSampleMediaUrl(params.key),
    expiresAt: createFutureTimestamp(MEDIA_URL_TTL_MINUTES),
  }),

  registerPushToken() {},
  sendTestAlert: () => ({ alertId: createId() }),
  listNotificationPrefs: (_request, { notificationPrefs }) => ({
    items: notificationPrefs,
  }),
  setNotificationPref: ({ params, body }, { notificationPrefs }) =>
    Object.assign(
      notificationPrefs.find(({ label }) => label === params.label)!,
      body,
    ),
  startSnooze({ params: { locationId }, body }, state) {
    state.snoozes = excludeSnooze(state.snoozes, locationId, body.deviceId);
    return appendItem(state.snoozes, {
      locationId,
      deviceId: body.deviceId ?? null,
      until: createFutureTimestamp(body.durationMinutes),
    });
  },
  endSnooze({ params: { locationId }, query }, state) {
    state.snoozes = excludeSnooze(state.snoozes, locationId, query.deviceId);
  },
};
