import { randomBytes } from 'node:crypto';
import { join } from 'node:path';
import { generateHubKeyPair, generatePairingCode } from '@lintel/domain';
import { z } from 'zod';
import { createJsonFile, type JsonFile } from '../storage/jsonFile';

const hubIdentitySchema = z.object({
  /** The bearer token of every request to the server. */
  token: z.string(),
  pairingCode: z.string(),
  keyPair: z.object({ secretKey: z.string(), publicKey: z.string() }),
  /** The server's last answer, so that a claimed hub opens no hotspot after an offline start. */
  claimed: z.boolean(),
});
export type HubIdentity = z.infer<typeof hubIdentitySchema>;

export function openIdentityFile(dataDirectory: string): JsonFile<HubIdentity> {
  return createJsonFile({
    path: join(dataDirectory, 'identity.json'),
    version: 1,
    schema: hubIdentitySchema,
  });
}

/** Generates and stores the identity on the first start. */
export async function loadHubIdentity(
  dataDirectory: string,
): Promise<HubIdentity> {
  const file = openIdentityFile(dataDirectory);
  const stored = await file.read();
  if (stored) {
    return stored;
  }
  const identity = {
    token: randomBytes(32).toString('hex'),
    pairingCode: generatePairingCode(),
    keyPair: generateHubKeyPair(),
    claimed: false,
  };
  await file.write(identity);
  return identity;
}
