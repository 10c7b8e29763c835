import { z } from 'zod';
import { idSchema, timestampSchema } from '../api/primitives';
import { labelSchema } from '../events/labels';

export const MAX_SNOOZE_MINUTES = 24 * 60;

export const notificationPrefSchema = z.object({
  userId: idSchema,
  label: labelSchema,
  enabled: z.boolean(),
});
export type NotificationPref = z.infer<typeof notificationPrefSchema>;

/** A snooze belongs to one user. */
export const snoozeSchema = z.object({
  locationId: idSchema,
  /** Null snoozes the whole location. */
  deviceId: idSchema.nullable(),
  until: timestampSchema,
});
export type Snooze = z.infer<typeof snoozeSchema>;
