import { z } from 'zod';
import { pushMessageSchema, pushTokenSchema } from '../alerts/pushMessage';
import { idSchema } from '../api/primitives';
import { snapshotSchema } from '../devices/device';

export const APP_SOCKET_PATH = '/ws/app';
export const MAX_APP_MESSAGE_BYTES = 32 * 1024;

/** The server sends `heartbeat` at this interval. Two missed ones mean a dead connection. */
export const APP_HEARTBEAT_INTERVAL_MS = 10_000;

/** Lets a phone's radio become idle, and stays below the 60 s after which proxies close a silent socket. */
export const LOW_POWER_HEARTBEAT_INTERVAL_MS = 5 * APP_HEARTBEAT_INTERVAL_MS;

/** Names the server data that a client should fetch again. */
export const changeTopicSchema = z.enum([
  'account',
  'cases',
  'devices',
  'events',
  'history',
  'hubs',
  'invitations',
  'locations',
  'members',
  'monitoring',
  'notificationPrefs',
  'schedule',
  'snoozes',
  'subscription',
  'zones',
]);
export type ChangeTopic = z.infer<typeof changeTopicSchema>;

export const appToServerMessageSchema = z.discriminatedUnion('type', [
  /** The first message. The token stays out of the URL, which proxies log. */
  z.object({
    type: z.literal('authenticate'),
    token: z.string().max(200),
    /** Selects LOW_POWER_HEARTBEAT_INTERVAL_MS, for a connection that stays open in the background. */
    lowPower: z.boolean().optional(),
  }),
  /** Starts delivery of the session's pushes on this connection. */
  z.object({ type: z.literal('subscribePush'), pushToken: pushTokenSchema }),
  z.object({ type: z.literal('acknowledgePush'), id: idSchema }),
  /** Only a foreground connection receives `changed` and `snapshot`. */
  z.object({
    type: z.literal('presence'),
    foreground: z.boolean(),
    /** The locations on the open Dashboard, whose hubs then send fresh snapshots. */
    watchedLocationIds: z.array(idSchema).max(500),
  }),
]);
export type AppToServerMessage = z.infer<typeof appToServerMessageSchema>;

export const serverToAppMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('heartbeat') }),
  z.object({ type: z.literal('changed'), topics: z.array(changeTopicSchema) }),
  z.object({
    type: z.literal('snapshot'),
    deviceId: idSchema,
    snapshot: snapshotSchema,
  }),
  z.object({ type: z.literal('push'), message: pushMessageSchema }),
]);
export type ServerToAppMessage = z.infer<typeof serverToAppMessageSchema>;
