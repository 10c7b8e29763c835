import { z } from 'zod';
import { createTextSchema, idSchema } from '../api/primitives';
import { isSelfIntersecting } from './polygon';

export const MAX_ZONES_PER_DEVICE = 3;
export const MIN_ZONE_POINTS = 3;
export const MAX_ZONE_POINTS = 8;

/** Consecutive analysed frames that an event point must spend inside a zone. */
export const ZONE_ENTRY_FRAME_COUNT = 3;

const OUTSIDE_FRAME_MESSAGE = 'Keep every point inside the picture.';
const coordinateSchema = z
  .number()
  .min(0, OUTSIDE_FRAME_MESSAGE)
  .max(1, OUTSIDE_FRAME_MESSAGE);
const pointSchema = z.object({ x: coordinateSchema, y: coordinateSchema });

export const zoneInputSchema = z.object({
  /** Omitted for a new zone. */
  id: idSchema.optional(),
  name: createTextSchema('a name', 30),
  polygon: z
    .array(pointSchema)
    .min(MIN_ZONE_POINTS, {
      error: `A zone needs at least ${MIN_ZONE_POINTS} points.`,
      abort: true,
    })
    .max(MAX_ZONE_POINTS, {
      error: `A zone can have at most ${MAX_ZONE_POINTS} points.`,
      abort: true,
    })
    .refine(
      polygon => !isSelfIntersecting(polygon),
      'The edges of a zone must not cross.',
    ),
});
export type ZoneInput = z.infer<typeof zoneInputSchema>;

export const zoneListInputSchema = z.object({
  zones: z
    .array(zoneInputSchema)
    .max(
      MAX_ZONES_PER_DEVICE,
      `A camera can have at most ${MAX_ZONES_PER_DEVICE} zones.`,
    ),
});

export const activityZoneSchema = z.object({
  id: idSchema,
  deviceId: idSchema,
  name: z.string(),
  polygon: z.array(pointSchema),
});
export type ActivityZone = z.infer<typeof activityZoneSchema>;
