import { z } from 'zod';
import { idSchema, timestampSchema } from '../api/primitives';
import { DAY_MS } from '../durations';
import { labelSchema } from './labels';

export const EVENT_RETENTION_DAYS = 30;
export const EVENT_RETENTION_MS = EVENT_RETENTION_DAYS * DAY_MS;

export const cameraEventSchema = z.object({
  id: idSchema,
  deviceId: idSchema,
  deviceName: z.string(),
  locationId: idSchema,
  locationName: z.string(),
  startedAt: timestampSchema,
  durationSec: z.int(),
  /** Highest priority first. */
  labels: z.array(labelSchema),
  /** The package in this event was taken, not delivered. */
  packageRemoved: z.boolean(),
  zoneId: idSchema.nullable(),
  /** Null unless `clipState` is `uploading` or `ready`. */
  clipKey: z.string().nullable(),
  /** `locked`: the location has no plan. `none`: recording was off. */
  clipState: z.enum(['none', 'uploading', 'ready', 'locked']),
  thumbKey: z.string(),
  /** Short-lived; `GET /media/{thumbKey}` issues a new one. */
  thumbUrl: z.string(),
  reviewed: z.boolean(),
  missed: z.boolean(),
  expiresAt: timestampSchema,
});
/** The data model's Event, named apart from the global `Event`. */
export type CameraEvent = z.infer<typeof cameraEventSchema>;

const notificationDecisionSchema = z.object({
  /**
   * The first three notified: with sound, as a quiet update, or in a summary of late
   * events. The others name the rule that suppressed the notification.
   */
  reason: z.enum([
    'sounded',
    'quiet',
    'summary',
    'mode',
    'preference',
    'zone',
    'snooze',
  ]),
  label: labelSchema,
  modeName: z.string(),
  zoneName: z.string().nullable(),
});
export type NotificationDecision = z.infer<typeof notificationDecisionSchema>;

export const eventDetailSchema = cameraEventSchema.extend({
  zoneName: z.string().nullable(),
  /** Null when the user joined the location after the event. */
  notification: notificationDecisionSchema
    .extend({
      /** How the alert is confirmed to have reached the user; null when it has not. */
      deliveredBy: z.enum(['push', 'email']).nullable(),
    })
    .nullable(),
});
export type EventDetail = z.infer<typeof eventDetailSchema>;
