import { z } from 'zod';
import { createTextSchema, idSchema, timestampSchema } from '../api/primitives';

export const MAX_DEVICES_PER_LOCATION = 100;
export const MAX_DEVICES_PER_HUB = 64;
export const LOW_BATTERY_PCT = 20;

export const deviceTypeSchema = z.enum(['camera', 'doorbell', 'floodlight']);
export type DeviceType = z.infer<typeof deviceTypeSchema>;

export const placementSchema = z.enum(['indoor', 'outdoor']);
export type Placement = z.infer<typeof placementSchema>;

export const capabilitiesSchema = z.object({
  talk: z.boolean(),
  siren: z.boolean(),
  light: z.boolean(),
});
export type Capabilities = z.infer<typeof capabilitiesSchema>;

export const deviceInputSchema = z.object({
  name: createTextSchema('a name', 30),
  placement: placementSchema,
});
export type DeviceInput = z.infer<typeof deviceInputSchema>;

export const snapshotSchema = z.object({
  key: z.string(),
  /** Short-lived; `GET /media/{key}` issues a new one. */
  url: z.string(),
  takenAt: timestampSchema,
});
export type Snapshot = z.infer<typeof snapshotSchema>;

/** What the hub last reported that it runs for a device. */
export const reportedStateSchema = z.object({
  motion: z.boolean(),
  record: z.boolean(),
  recordingFailed: z.boolean(),
  objectDetectionAvailable: z.boolean(),
});

export const deviceSchema = z.object({
  id: idSchema,
  locationId: idSchema,
  hubId: idSchema,
  type: deviceTypeSchema,
  model: z.string(),
  name: z.string(),
  placement: placementSchema,
  supportsZones: z.boolean(),
  capabilities: capabilitiesSchema,
  online: z.boolean(),
  batteryPct: z.int().min(0).max(100).nullable(),
  firmware: z.string(),
  lastSeenAt: timestampSchema,
  /** The device is online and runs the location's current mode. */
  confirmed: z.boolean(),
  /** Null until the hub's first report. */
  reported: reportedStateSchema.nullable(),
  snapshot: snapshotSchema.nullable(),
});
export type Device = z.infer<typeof deviceSchema>;
