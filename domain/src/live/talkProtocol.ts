import { z } from 'zod';
import { idSchema } from '../api/primitives';
import { defineHubCommand } from '../sockets/hubCommand';

/**
 * One connection for each press of the talk button. The app sends a TalkRequest, waits
 * for `ready`, sends audio as binary messages, and closes the socket on release.
 */
export const TALK_SOCKET_PATH = '/ws/talk';

export const TALK_SAMPLE_RATE_HZ = 8000;
export const MAX_TALK_MESSAGE_BYTES = 16 * 1024;
export const MAX_TALK_DURATION_SEC = 120;

export const talkRequestSchema = z.object({
  /** The session's bearer token. */
  token: z.string().max(200),
  deviceId: idSchema,
});
export type TalkRequest = z.infer<typeof talkRequestSchema>;

export const talkResponseSchema = z.discriminatedUnion('type', [
  /** The camera has opened its speaker. */
  z.object({ type: z.literal('ready') }),
  /** `message` is shown to the user. The server then closes the socket. */
  z.object({ type: z.literal('error'), message: z.string() }),
]);
export type TalkResponse = z.infer<typeof talkResponseSchema>;

/** Converts samples from -1 to 1 into a binary message: mono 16-bit little-endian PCM. */
export function encodeTalkAudio(samples: Float32Array): ArrayBuffer {
  const view = new DataView(new ArrayBuffer(samples.length * 2));
  samples.forEach((sample, index) => {
    const clamped = Math.max(-1, Math.min(1, sample));
    view.setInt16(index * 2, Math.round(clamped * 0x7fff), true);
  });
  return view.buffer;
}

const talkParamsSchema = z.object({ deviceId: idSchema, talkId: idSchema });

export const startTalkCommand = defineHubCommand({
  name: 'startTalk',
  params: talkParamsSchema,
  result: z.null(),
  timeoutMs: 7000,
});

export const writeTalkAudioCommand = defineHubCommand({
  name: 'writeTalkAudio',
  params: talkParamsSchema.extend({ pcm: z.base64() }),
  result: z.null(),
  timeoutMs: 3000,
});

export const stopTalkCommand = defineHubCommand({
  name: 'stopTalk',
  params: talkParamsSchema,
  result: z.null(),
  timeoutMs: 7000,
});
