import { z } from 'zod';
import { idSchema, timestampSchema } from '../api/primitives';
import {
  deviceSchema,
  MAX_DEVICES_PER_HUB,
  reportedStateSchema,
} from '../devices/device';
import { eventReportSchema } from '../events/eventReport';
import { activityZoneSchema } from '../zones/zone';

/** The hub authenticates the upgrade request with `Authorization: Bearer <hub token>`. */
export const HUB_SOCKET_PATH = '/ws/hub';
export const MAX_HUB_MESSAGE_BYTES = 256 * 1024;

/** The server sends WebSocket pings at this interval and drops a hub that misses one. */
export const HUB_PING_INTERVAL_MS = 10_000;

export const deviceConfigSchema = z.object({
  deviceId: idSchema,
  version: z.int32(),
  motion: z.boolean(),
  /** False without a plan, as is `detectObjects`; `zones` is then empty. */
  record: z.boolean(),
  detectObjects: z.boolean(),
  zones: z.array(activityZoneSchema.pick({ id: true, polygon: true })),
});
export type DeviceConfig = z.infer<typeof deviceConfigSchema>;

const deviceStatusSchema = reportedStateSchema.extend({
  deviceId: idSchema,
  /** The `version` of the DeviceConfig that the hub has stored and runs. */
  configVersion: z.int32(),
  online: z.boolean(),
  batteryPct: deviceSchema.shape.batteryPct,
});
export type DeviceStatus = z.infer<typeof deviceStatusSchema>;

export const serverToHubMessageSchema = z.discriminatedUnion('type', [
  /** Sent on connect and after every change. It lists all the hub's devices. */
  z.object({
    type: z.literal('config'),
    serverTime: timestampSchema,
    claimed: z.boolean(),
    devices: z.array(deviceConfigSchema),
  }),
  /** With `discard`, the event was deleted or refused, and the hub drops it and its media. */
  z.object({
    type: z.literal('eventAck'),
    eventId: idSchema,
    revision: z.int32(),
    discard: z.boolean(),
  }),
  z.object({
    type: z.literal('requestSnapshots'),
    deviceIds: z.array(idSchema),
  }),
  z.object({
    type: z.literal('command'),
    id: z.int(),
    name: z.string(),
    params: z.unknown(),
  }),
]);
export type ServerToHubMessage = z.infer<typeof serverToHubMessageSchema>;

export const hubToServerMessageSchema = z.discriminatedUnion('type', [
  /** Answers every `config` with all devices, and reports later changes with those that changed. */
  z.object({
    type: z.literal('status'),
    devices: z.array(deviceStatusSchema).max(MAX_DEVICES_PER_HUB),
  }),
  z.object({ type: z.literal('event'), event: eventReportSchema }),
  z.object({
    type: z.literal('commandResult'),
    id: z.int(),
    result: z.unknown(),
  }),
  /** `message` is shown to the user. */
  z.object({
    type: z.literal('commandError'),
    id: z.int(),
    message: z.string().max(500),
  }),
]);
export type HubToServerMessage = z.infer<typeof hubToServerMessageSchema>;
