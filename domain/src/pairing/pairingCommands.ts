import { z } from 'zod';
import { idSchema, normalizeText } from '../api/primitives';
import { capabilitiesSchema } from '../devices/device';
import { defineHubCommand } from '../sockets/hubCommand';
import { cameraAddressSchema } from './cameraLogin';
import { sealedMessageSchema } from './sealing';

export const MAX_DISCOVERED_CAMERAS = 200;

/** Text that a camera reports about itself, which is truncated and never refused. */
const cameraTextSchema = z
  .string()
  .overwrite(text => normalizeText(text).slice(0, 80));

export const discoveredCameraSchema = z.object({
  address: cameraAddressSchema,
  host: cameraTextSchema,
  name: cameraTextSchema,
  /** The hub already runs a device at this address. */
  added: z.boolean(),
});
export type DiscoveredCamera = z.infer<typeof discoveredCameraSchema>;

const cameraDescriptionSchema = z.object({
  model: cameraTextSchema,
  firmware: cameraTextSchema,
  supportsZones: z.boolean(),
  /** The camera's driver can report presses of a doorbell button. */
  supportsRing: z.boolean(),
  capabilities: capabilitiesSchema,
});
export type CameraDescription = z.infer<typeof cameraDescriptionSchema>;

export const cameraProbeSchema = cameraDescriptionSchema.extend({
  probeId: idSchema,
});
export type CameraProbe = z.infer<typeof cameraProbeSchema>;

export const probeRequestSchema = z.object({
  sealedLogin: sealedMessageSchema,
});

export const discoverCamerasCommand = defineHubCommand({
  name: 'discoverCameras',
  params: z.object({}),
  result: z.array(discoveredCameraSchema).max(MAX_DISCOVERED_CAMERAS),
  timeoutMs: 6000,
});

/** Connects to a camera and keeps the connection in memory for `saveCamera`. */
export const probeCameraCommand = defineHubCommand({
  name: 'probeCamera',
  params: probeRequestSchema,
  result: cameraProbeSchema,
  timeoutMs: 25_000,
});

export const saveCameraCommand = defineHubCommand({
  name: 'saveCamera',
  params: z.object({ probeId: idSchema, deviceId: idSchema }),
  result: cameraDescriptionSchema,
  timeoutMs: 5000,
});
