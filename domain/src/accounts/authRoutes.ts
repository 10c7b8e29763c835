import { z } from 'zod';
import { emailSchema } from '../api/primitives';
import { defineRoute } from '../api/route';
import {
  phoneNameSchema,
  signInCodeSchema,
  signInResultSchema,
} from './signIn';
import { passkeyChallengeSchema, passkeyResponseSchema } from './user';

export const authRoutes = {
  requestSignInCode: defineRoute({
    method: 'POST',
    path: '/auth/otp/request',
    summary: 'Mail a one-time code. The answer is the same for any address.',
    access: 'public',
    body: z.object({ email: emailSchema }),
    status: 202,
  }),
  verifySignInCode: defineRoute({
    method: 'POST',
    path: '/auth/otp/verify',
    summary:
      'Exchange a one-time code for a session, creating the account if it is new.',
    access: 'public',
    body: z.object({
      email: emailSchema,
      code: signInCodeSchema,
      phoneName: phoneNameSchema,
    }),
    response: signInResultSchema,
  }),
  startPasskeySignIn: defineRoute({
    method: 'POST',
    path: '/auth/passkey/options',
    summary: 'Create a WebAuthn authentication challenge.',
    access: 'public',
    response: passkeyChallengeSchema,
  }),
  verifyPasskeySignIn: defineRoute({
    method: 'POST',
    path: '/auth/passkey/verify',
    summary: 'Exchange a WebAuthn assertion for a session.',
    access: 'public',
    body: passkeyResponseSchema.extend({ phoneName: phoneNameSchema }),
    response: signInResultSchema,
  }),
  signOut: defineRoute({
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'Revoke the current session.',
    access: 'user',
  }),
};
