import { z } from 'zod';
import {
  deviceParamsSchema,
  idSchema,
  timestampSchema,
} from '../api/primitives';
import { defineRoute } from '../api/route';
import { controlStateSchema, switchInputSchema } from './controls';

export const HLS_CONTENT_TYPE = 'application/vnd.apple.mpegurl';

export const liveOptionsSchema = z.object({
  supportsH265: z.boolean().default(false),
  /** `low` selects the sub-stream, for a viewer whose own connection is slow. */
  quality: z.enum(['auto', 'low']).default('auto'),
});
export type LiveOptions = z.infer<typeof liveOptionsSchema>;

export const liveSessionSchema = z.object({
  playlistUrl: z.string(),
  /** Returns a full-resolution JPEG of the moment at which it is requested. */
  snapshotUrl: z.string(),
  expiresAt: timestampSchema,
});
export type LiveSession = z.infer<typeof liveSessionSchema>;

const tokenParamsSchema = z.object({ token: z.string().max(1000) });
const sequenceNumberSchema = z.coerce.number<number>().int().min(0).optional();

export const liveRoutes = {
  startLiveSession: defineRoute({
    method: 'POST',
    path: '/devices/{deviceId}/live',
    summary: "Issue the URLs of a device's live video.",
    access: 'member',
    params: deviceParamsSchema,
    body: liveOptionsSchema,
    response: liveSessionSchema,
  }),
  getLivePlaylist: defineRoute({
    method: 'GET',
    path: '/live/{token}/index.m3u8',
    summary: 'Start or join the stream, and return its multivariant playlist.',
    access: 'signedUrl',
    params: tokenParamsSchema,
    binaryResponse: HLS_CONTENT_TYPE,
  }),
  getLiveSnapshot: defineRoute({
    method: 'GET',
    path: '/live/{token}/snapshot.jpg',
    summary: 'Return the latest frame at full resolution.',
    access: 'signedUrl',
    params: tokenParamsSchema,
    binaryResponse: 'image/jpeg',
  }),
  getLiveFile: defineRoute({
    method: 'GET',
    path: '/live/{token}/{streamId}/{fileName}',
    summary:
      'Return the media playlist, the init segment, a segment or a part. 410 once the stream has ended.',
    access: 'signedUrl',
    params: tokenParamsSchema.extend({
      streamId: idSchema,
      fileName: z
        .string()
        .regex(/^(media\.m3u8|init\.mp4|(segment|part)-\d{1,9}\.mp4)$/),
    }),
    query: z.object({
      _HLS_msn: sequenceNumberSchema,
      _HLS_part: sequenceNumberSchema,
    }),
    binaryResponse: '*/*',
  }),
  getControls: defineRoute({
    method: 'GET',
    path: '/devices/{deviceId}/controls',
    summary: "Return the state of a device's siren and light.",
    access: 'member',
    params: deviceParamsSchema,
    response: controlStateSchema,
  }),
  setSiren: defineRoute({
    method: 'PUT',
    path: '/devices/{deviceId}/siren',
    summary: 'Start or stop the siren. Answers once the camera has confirmed.',
    access: 'member',
    params: deviceParamsSchema,
    body: switchInputSchema,
    response: controlStateSchema,
  }),
  setLight: defineRoute({
    method: 'PUT',
    path: '/devices/{deviceId}/light',
    summary: 'Switch the light. Answers once the camera has confirmed.',
    access: 'member',
    params: deviceParamsSchema,
    body: switchInputSchema,
    response: controlStateSchema,
  }),
};
