import { z } from 'zod';
import { sealedMessageSchema } from './sealing';

/** The hub's address on its own hotspot. */
export const HOTSPOT_ADDRESS = { host: '10.42.0.1', port: 8642 };

/**
 * POST takes a `wifiRequestSchema` body and answers 202, or 403 when it was sealed with
 * another code. The hotspot then closes, and opens again only if the join fails.
 * GET answers a `wifiStatusSchema` body.
 */
export const HOTSPOT_WIFI_PATH = '/wifi';

export const wifiRequestSchema = z.object({
  sealedCredentials: sealedMessageSchema,
});

const wifiFailureSchema = z.enum([
  'wrongPassword',
  'networkNotFound',
  'joinFailed',
  'serverUnreachable',
]);
export type WifiFailure = z.infer<typeof wifiFailureSchema>;

export const wifiStatusSchema = z.object({
  /** Why the latest join failed; null before the first one. */
  failure: wifiFailureSchema.nullable(),
});
