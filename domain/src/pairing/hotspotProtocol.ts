import { z } from 'zod';
import { sealedMessageSchema } from './sealing';

/** The hub's address on its own hotspot. */
export const HOTSPOT_ADDRESS = { host: '10.42.0.1', port: 8642 };

/** GET answers a WifiStatus. POST takes a `wifiRequestSchema` body and answers 202 with the new WifiStatus. */
export const HOTSPOT_WIFI_PATH = '/wifi';

export const wifiRequestSchema = z.object({
  sealedCredentials: sealedMessageSchema,
});

const wifiFailureSchema = z.enum([
  'wrongPassword',
  'networkNotFound',
  'joinFailed',
]);
export type WifiFailure = z.infer<typeof wifiFailureSchema>;

export const wifiStatusSchema = z.object({
  /** The outcome of the latest request. */
  state: z.enum(['idle', 'joining', 'joined', ...wifiFailureSchema.options]),
});
export type WifiStatus = z.infer<typeof wifiStatusSchema>;
