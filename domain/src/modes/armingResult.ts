import { z } from 'zod';
import { idSchema } from '../api/primitives';
import { deviceSchema } from '../devices/device';
import { locationSchema } from '../locations/location';

const deviceListSchema = z.array(deviceSchema.pick({ id: true, name: true }));

/** The mode is stored in every case. The three lists partition the location's devices. */
export const armingResultSchema = z.object({
  locationId: idSchema,
  modeId: idSchema,
  confirmedDevices: deviceListSchema,
  /** Online, but no acknowledgement arrived before the confirmation timeout. */
  unconfirmedDevices: deviceListSchema,
  offlineDevices: deviceListSchema,
  nextScheduledChange: locationSchema.shape.nextScheduledChange,
});
export type ArmingResult = z.infer<typeof armingResultSchema>;
