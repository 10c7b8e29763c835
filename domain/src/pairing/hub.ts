import { z } from 'zod';
import { createTextSchema, idSchema, timestampSchema } from '../api/primitives';
import { deviceSchema } from '../devices/device';
import { hexKeySchema } from './pairingKeys';

export const MAX_HUBS_PER_OWNER = 200;
export const MAX_HUB_NAME_LENGTH = 40;

export const hubRegistrationSchema = z.object({
  /** The hub's bearer token. The server stores only hashes of both tokens. */
  token: hexKeySchema,
  claimToken: hexKeySchema,
  name: createTextSchema('a name', MAX_HUB_NAME_LENGTH),
  publicKey: hexKeySchema,
  publicKeyMac: hexKeySchema,
});
export type HubRegistration = z.infer<typeof hubRegistrationSchema>;

export const hubSchema = z.object({
  id: idSchema,
  name: z.string(),
  online: z.boolean(),
  lastSeenAt: timestampSchema,
  publicKey: hexKeySchema,
  publicKeyMac: hexKeySchema,
  devices: z.array(
    deviceSchema.pick({ id: true, locationId: true, name: true }),
  ),
});
export type Hub = z.infer<typeof hubSchema>;
