import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';

const CACHE_DIRECTORY = join(import.meta.dirname, '../../../.cache/cameras');

const entries = new Map<string, Promise<void>>();

/** The rename is atomic, so concurrent processes see a complete entry or none. */
async function createEntry(
  entryDirectory: string,
  writeFiles: (outputDirectory: string) => Promise<void>,
): Promise<void> {
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  const temporaryDirectory = await mkdtemp(`${entryDirectory}.tmp-`);
  try {
    await writeFiles(temporaryDirectory);
    await rename(temporaryDirectory, entryDirectory);
  } catch (error) {
    await rm(temporaryDirectory, { recursive: true, force: true });
    if (!existsSync(entryDirectory)) {
      throw error;
    }
  } finally {
    entries.delete(entryDirectory);
  }
}

/** Returns the directory whose files `writeFiles` made. `inputs` is everything that determines their content. */
export async function getCachedDirectory(
  inputs: unknown,
  writeFiles: (outputDirectory: string) => Promise<void>,
): Promise<string> {
  const key = createHash('sha256').update(JSON.stringify(inputs)).digest('hex');
  const entryDirectory = join(CACHE_DIRECTORY, key.slice(0, 24));
  if (!entries.has(entryDirectory) && !existsSync(entryDirectory)) {
    entries.set(entryDirectory, createEntry(entryDirectory, writeFiles));
  }
  await entries.get(entryDirectory);
  return entryDirectory;
}
