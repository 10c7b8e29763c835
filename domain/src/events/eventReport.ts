import { z } from 'zod';
import { idSchema } from '../api/primitives';
import { MAX_ZONES_PER_DEVICE } from '../zones/zone';
import { LABELS, labelSchema } from './labels';

export const CLIP_PRE_ROLL_SEC = 5;

/** The hub splits longer activity into consecutive events. */
export const MAX_EVENT_DURATION_SEC = 120;

const eventDetectionSchema = z.object({
  label: labelSchema,
  /** The zones that any object with this label has entered. */
  zoneIds: z.array(idSchema).max(MAX_ZONES_PER_DEVICE),
});
export type EventDetection = z.infer<typeof eventDetectionSchema>;

/** The cumulative state of an event, so a report can be repeated or superseded safely. */
export const eventReportSchema = z.object({
  id: idSchema,
  deviceId: idSchema,
  /** Increases with every change. */
  revision: z.int32().min(1),
  /** Time from the event's start until this message was sent. The hub's wall clock is not trusted. */
  ageMs: z.int().min(0),
  durationSec: z.int32().min(0),
  ended: z.boolean(),
  hasClip: z.boolean(),
  detections: z.array(eventDetectionSchema).min(1).max(LABELS.length),
  packageRemoved: z.boolean(),
});
export type EventReport = z.infer<typeof eventReportSchema>;
