import { z } from 'zod';
import { createTextSchema, idSchema, timestampSchema } from '../api/primitives';

export const MAX_DISPLAY_NAME_LENGTH = 40;

export const profileInputSchema = z.object({
  displayName: createTextSchema('your name', MAX_DISPLAY_NAME_LENGTH),
});

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string(),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z.object({
  id: idSchema,
  phoneName: z.string(),
  createdAt: timestampSchema,
  lastSeenAt: timestampSchema,
  /** True for the session that made the request. */
  current: z.boolean(),
});
export type Session = z.infer<typeof sessionSchema>;

export const passkeySchema = z.object({
  id: idSchema,
  name: z.string(),
  createdAt: timestampSchema,
  lastUsedAt: timestampSchema.nullable(),
});
export type Passkey = z.infer<typeof passkeySchema>;

/** `options` is WebAuthn's JSON form of creation or request options. */
export const passkeyChallengeSchema = z.object({
  challengeId: idSchema,
  options: z.looseObject({ challenge: z.string() }),
});
export type PasskeyChallenge = z.infer<typeof passkeyChallengeSchema>;

/** `credential` is WebAuthn's JSON form of the authenticator's response. */
export const passkeyResponseSchema = z.object({
  challengeId: idSchema,
  credential: z.looseObject({ id: z.base64url().max(1400) }),
});
export type PasskeyResponse = z.infer<typeof passkeyResponseSchema>;
