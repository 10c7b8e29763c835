import { z } from 'zod';
import { idSchema } from '../api/primitives';
import { defineHubCommand } from '../sockets/hubCommand';
import { liveOptionsSchema } from './liveRoutes';

/**
 * The hub opens one connection for each stream that is being watched, with its bearer
 * token. A binary message is a part's id as a 32-bit big-endian integer, then its bytes.
 */
export const RELAY_SOCKET_PATH = '/ws/relay';
export const PART_ID_BYTES = 4;
export const MAX_RELAY_MESSAGE_BYTES = 8 * 1024 * 1024;
export const MAX_LIVE_STREAMS_PER_HUB = 16;

/** How far behind the live edge a player stays; Apple's players require three parts. */
export const HOLD_BACK_PART_COUNT = 3;
/** Complete segments in a playlist; Apple's players require six. */
export const LIVE_SEGMENT_COUNT = 6;
/** A player can still request a segment shortly after it has left the playlist. */
export const RETAINED_SEGMENT_COUNT = LIVE_SEGMENT_COUNT + 2;
export const MAX_RETAINED_PART_COUNT = 2000;

/** Idempotent: viewers who need the same video get the same stream. */
export const openLiveStreamCommand = defineHubCommand({
  name: 'openLiveStream',
  params: liveOptionsSchema.extend({ deviceId: idSchema }),
  result: z.object({ streamId: idSchema }),
  timeoutMs: 7000,
});

const livePartSchema = z.object({
  /** Increases by one with each part. */
  id: z.uint32(),
  /** The HLS media sequence number of the part's segment. */
  segmentNumber: z.uint32(),
  durationSec: z.number().positive().max(60),
  isIndependent: z.boolean(),
  /** Set when a keyframe cut the part short. Otherwise the next part's `segmentNumber` tells. */
  endsSegment: z.boolean(),
});
export type LivePart = z.infer<typeof livePartSchema>;

const streamDescriptionSchema = z.object({
  type: z.literal('start'),
  streamId: idSchema,
  deviceId: idSchema,
  codecs: z.string().regex(/^[\w.,]{1,100}$/),
  width: z.int32().positive(),
  height: z.int32().positive(),
  peakBitsPerSec: z.int32().positive(),
  partTargetSec: z.number().positive().max(60),
  initSegment: z.base64().max(64 * 1024),
  parts: z.array(livePartSchema).min(1).max(MAX_RETAINED_PART_COUNT),
  /** The bytes of this part and of all later ones follow. Earlier ones are sent on request. */
  firstPushedPartId: z.uint32(),
});
export type StreamDescription = z.infer<typeof streamDescriptionSchema>;

export const hubToRelayMessageSchema = z.discriminatedUnion('type', [
  streamDescriptionSchema,
  z.object({ type: z.literal('part'), part: livePartSchema }),
  /** `jpeg` is null when no frame could be decoded. */
  z.object({ type: z.literal('snapshot'), jpeg: z.string().nullable() }),
]);
export type HubToRelayMessage = z.infer<typeof hubToRelayMessageSchema>;

export const relayToHubMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('requestPart'), partId: z.uint32() }),
  z.object({ type: z.literal('requestSnapshot') }),
]);
export type RelayToHubMessage = z.infer<typeof relayToHubMessageSchema>;
