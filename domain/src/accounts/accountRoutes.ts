import { z } from 'zod';
import { createListSchema, idSchema } from '../api/primitives';
import { defineRoute } from '../api/route';
import { phoneNameSchema } from './signIn';
import {
  passkeyChallengeSchema,
  passkeyResponseSchema,
  passkeySchema,
  profileInputSchema,
  sessionSchema,
  userSchema,
} from './user';

export const accountRoutes = {
  getProfile: defineRoute({
    method: 'GET',
    path: '/me',
    summary: 'Get the signed-in user.',
    access: 'user',
    response: userSchema,
  }),
  updateProfile: defineRoute({
    method: 'PATCH',
    path: '/me',
    summary: 'Change the display name.',
    access: 'user',
    body: profileInputSchema,
    response: userSchema,
  }),
  deleteAccount: defineRoute({
    method: 'DELETE',
    path: '/me',
    summary: 'Delete the account with its locations, hubs, events and media.',
    access: 'user',
  }),
  listSessions: defineRoute({
    method: 'GET',
    path: '/me/sessions',
    summary: 'List the signed-in phones.',
    access: 'user',
    response: createListSchema(sessionSchema),
  }),
  revokeSession: defineRoute({
    method: 'DELETE',
    path: '/me/sessions/{sessionId}',
    summary: 'Sign a phone out.',
    access: 'user',
    params: z.object({ sessionId: idSchema }),
  }),
  listPasskeys: defineRoute({
    method: 'GET',
    path: '/me/passkeys',
    summary: 'List the passkeys.',
    access: 'user',
    response: createListSchema(passkeySchema),
  }),
  startPasskeyRegistration: defineRoute({
    method: 'POST',
    path: '/me/passkeys/options',
    summary: 'Create a WebAuthn registration challenge.',
    access: 'user',
    response: passkeyChallengeSchema,
  }),
  createPasskey: defineRoute({
    method: 'POST',
    path: '/me/passkeys',
    summary: 'Verify a WebAuthn attestation and store the passkey.',
    access: 'user',
    body: passkeyResponseSchema.extend({ name: phoneNameSchema }),
    response: passkeySchema,
    status: 201,
  }),
  deletePasskey: defineRoute({
    method: 'DELETE',
    path: '/me/passkeys/{passkeyId}',
    summary: 'Delete a passkey.',
    access: 'user',
    params: z.object({ passkeyId: idSchema }),
  }),
};
