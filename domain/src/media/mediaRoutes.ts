import { z } from 'zod';
import {
  deviceParamsSchema,
  eventParamsSchema,
  timestampSchema,
} from '../api/primitives';
import { defineRoute } from '../api/route';

export const MAX_IMAGE_BYTES = 1024 * 1024;
export const MAX_CLIP_CHUNK_BYTES = 16 * 1024 * 1024;
const MAX_CLIP_CHUNK_COUNT = 1000;
/** The longest event, with its pre-roll, at 20 Mbit/s. */
export const MAX_CLIP_BYTES = 320 * 1024 * 1024;

const mediaKeySchema = z.string().regex(/^[\w-]{1,100}\.(jpg|mp4)$/);

const mediaUrlSchema = z.object({
  url: z.string(),
  expiresAt: timestampSchema,
});
export type MediaUrl = z.infer<typeof mediaUrlSchema>;

/** Uploads are idempotent. On 404 the hub reports the event again, on 410 it discards the upload, and on 5xx it retries. */
export const mediaRoutes = {
  getMediaUrl: defineRoute({
    method: 'GET',
    path: '/media/{key}',
    summary:
      'Issue a short-lived URL. For an uploading clip it covers the bytes stored so far.',
    access: 'user',
    params: z.object({ key: mediaKeySchema }),
    response: mediaUrlSchema,
  }),
  downloadMedia: defineRoute({
    method: 'GET',
    path: '/files/{signature}/{key}',
    summary: 'Download a picture or a clip. Supports Range.',
    access: 'signedUrl',
    params: z.object({ signature: z.string().max(500), key: mediaKeySchema }),
    binaryResponse: '*/*',
  }),
  uploadSnapshot: defineRoute({
    method: 'PUT',
    path: '/hub/devices/{deviceId}/snapshot',
    summary: "Replace a device's latest snapshot.",
    access: 'hub',
    params: deviceParamsSchema,
    binaryBody: 'image/jpeg',
  }),
  uploadThumbnail: defineRoute({
    method: 'PUT',
    path: '/hub/events/{eventId}/thumbnail',
    summary: "Store or replace an acknowledged event's thumbnail.",
    access: 'hub',
    params: eventParamsSchema,
    binaryBody: 'image/jpeg',
  }),
  uploadClipChunk: defineRoute({
    method: 'PUT',
    path: '/hub/events/{eventId}/clip/chunks/{index}',
    summary:
      'Append whole fragments to a fragmented MP4. Chunk 0 starts with the init segment.',
    access: 'hub',
    params: eventParamsSchema.extend({
      index: z.coerce.number<number>().int().min(0).lt(MAX_CLIP_CHUNK_COUNT),
    }),
    binaryBody: 'video/mp4',
  }),
  completeClip: defineRoute({
    method: 'POST',
    path: '/hub/events/{eventId}/clip/complete',
    summary: 'Declare that every chunk of the clip is uploaded.',
    access: 'hub',
    params: eventParamsSchema,
    body: z.object({ chunkCount: z.int().min(0).max(MAX_CLIP_CHUNK_COUNT) }),
  }),
};
