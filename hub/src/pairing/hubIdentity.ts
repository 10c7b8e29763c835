import { randomBytes } from 'node:crypto';
import { join } from 'node:path';
import { generateHubKeyPair, generatePairingCode } from '@lintel/domain';
import { z } from 'zod';
import { readSecretFile, writeSecretFile } from '../cameras/secretFile';

const hubIdentitySchema = z.object({
  version: z.literal(1),
  /** The bearer token of every request to the server. */
  token: z.string(),
  pairingCode: z.string(),
  keyPair: z.object({ secretKey: z.string(), publicKey: z.string() }),
  /** What the server last said, so that a claimed hub opens no hotspot after an offline start. */
  claimed: z.boolean(),
});
export type HubIdentity = z.infer<typeof hubIdentitySchema>;

function getIdentityPath(dataDirectory: string): string {
  return join(dataDirectory, 'identity.json');
}

export function saveHubIdentity(
  dataDirectory: string,
  identity: HubIdentity,
): Promise<void> {
  return writeSecretFile(getIdentityPath(dataDirectory), identity);
}

/** Generates and stores the identity on the first start. */
export async function loadHubIdentity(
  dataDirectory: string,
): Promise<HubIdentity> {
  const stored = await readSecretFile(
    getIdentityPath(dataDirectory),
    hubIdentitySchema,
  );
  if (stored) {
    return stored;
  }
  const identity: HubIdentity = {
    version: 1,
    token: randomBytes(32).toString('hex'),
    pairingCode: generatePairingCode(),
    keyPair: generateHubKeyPair(),
    claimed: false,
  };
  await saveHubIdentity(dataDirectory, identity);
  return identity;
}
