import { mkdir, readFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import writeFileAtomic from 'write-file-atomic';
import type { z } from 'zod';

/** Returns null when the file does not exist. */
export async function readSecretFile<Content>(
  path: string,
  schema: z.ZodType<Content>,
): Promise<Content | null> {
  try {
    return schema.parse(JSON.parse(await readFile(path, 'utf8')));
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (code === 'ENOENT') {
      return null;
    }
    // The cause is omitted because a SyntaxError quotes the file's content.
    throw new Error(
      `Cannot read ${path}: ${code ?? 'it is corrupt or from a newer release'}.`,
    );
  }
}

export async function writeSecretFile(
  path: string,
  content: unknown,
): Promise<void> {
  await mkdir(dirname(path), { recursive: true, mode: 0o700 });
  await writeFileAtomic(path, JSON.stringify(content, null, 2), {
    mode: 0o600,
  });
}
