import { rm } from 'node:fs/promises';
import { join } from 'node:path';

/** Everything in the data directory that belongs to a household. The models stay. */
const HOUSEHOLD_ENTRIES = [
  'cameras.json',
  'config.json',
  'spool',
  'identity.json',
];

/** The next start makes a new identity, which the server sees as a new, unclaimed hub. */
export async function resetHub(dataDirectory: string): Promise<void> {
  for (const entry of HOUSEHOLD_ENTRIES) {
    await rm(join(dataDirectory, entry), { recursive: true, force: true });
  }
}
