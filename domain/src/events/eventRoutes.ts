import { z } from 'zod';
import {
  createEnumInputSchema,
  createListSchema,
  eventParamsSchema,
  idSchema,
  pageQuerySchema,
} from '../api/primitives';
import { defineRoute } from '../api/route';
import { cameraEventSchema, eventDetailSchema } from './event';
import { labelSchema } from './labels';

const feedQuerySchema = pageQuerySchema.extend({
  location: idSchema.optional(),
  device: idSchema.optional(),
  label: createEnumInputSchema(labelSchema).optional(),
  missed: z.union([z.boolean(), z.stringbool()]).optional(),
});
export type FeedQuery = z.infer<typeof feedQuerySchema>;

export const eventRoutes = {
  listEvents: defineRoute({
    method: 'GET',
    path: '/events',
    summary: "List the events of the user's locations, newest first.",
    access: 'user',
    query: feedQuerySchema,
    response: createListSchema(cameraEventSchema),
  }),
  reviewMissedEvents: defineRoute({
    method: 'POST',
    path: '/events/review-missed',
    summary: "Mark all of the user's missed events as reviewed.",
    access: 'user',
  }),
  getEvent: defineRoute({
    method: 'GET',
    path: '/events/{eventId}',
    summary: "Get an event with the user's notification decision.",
    access: 'member',
    params: eventParamsSchema,
    response: eventDetailSchema,
  }),
  setEventReviewed: defineRoute({
    method: 'PATCH',
    path: '/events/{eventId}',
    summary: 'Set reviewed for the user. The event stops being missed.',
    access: 'member',
    params: eventParamsSchema,
    body: z.object({ reviewed: z.boolean() }),
    response: eventDetailSchema,
  }),
  deleteEvent: defineRoute({
    method: 'DELETE',
    path: '/events/{eventId}',
    summary: 'Delete an event and its media, unless an open case holds it.',
    access: 'member',
    params: eventParamsSchema,
  }),
};
