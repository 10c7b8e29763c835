import { z } from 'zod';
import {
  createEnumInputSchema,
  createListSchema,
  idSchema,
  locationParamsSchema,
} from '../api/primitives';
import { defineRoute } from '../api/route';
import { labelSchema } from '../events/labels';
import {
  MAX_SNOOZE_MINUTES,
  notificationPrefSchema,
  snoozeSchema,
} from './alertSettings';
import { pushTokenSchema } from './pushMessage';

export const alertRoutes = {
  registerPushToken: defineRoute({
    method: 'POST',
    path: '/devices/push-token',
    summary:
      "Store the session's push registration token, replacing the previous one.",
    access: 'user',
    body: z.object({ token: pushTokenSchema }),
  }),
  sendTestAlert: defineRoute({
    method: 'POST',
    path: '/me/test-alert',
    summary: 'Queue a test alert that takes the same path as real alerts.',
    access: 'user',
    response: z.object({ alertId: idSchema }),
    status: 202,
  }),
  listNotificationPrefs: defineRoute({
    method: 'GET',
    path: '/me/notification-prefs',
    summary: 'List the preference for every label.',
    access: 'user',
    response: createListSchema(notificationPrefSchema),
  }),
  setNotificationPref: defineRoute({
    method: 'PUT',
    path: '/me/notification-prefs/{label}',
    summary: 'Turn notifications for a label on or off.',
    access: 'user',
    params: z.object({ label: createEnumInputSchema(labelSchema) }),
    body: z.object({ enabled: z.boolean() }),
    response: notificationPrefSchema,
  }),
  startSnooze: defineRoute({
    method: 'PUT',
    path: '/locations/{locationId}/snooze',
    summary:
      "Snooze the user's notifications for a location or one of its devices.",
    access: 'member',
    params: locationParamsSchema,
    body: z.object({
      deviceId: idSchema.optional(),
      durationMinutes: z.int().min(1).max(MAX_SNOOZE_MINUTES),
    }),
    response: snoozeSchema,
  }),
  endSnooze: defineRoute({
    method: 'DELETE',
    path: '/locations/{locationId}/snooze',
    summary: 'End a snooze early.',
    access: 'member',
    params: locationParamsSchema,
    query: z.object({ deviceId: idSchema.optional() }),
  }),
};
