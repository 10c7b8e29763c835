import { mkdir, open } from 'node:fs/promises';
import { dirname } from 'node:path';
import writeFileAtomic from 'write-file-atomic';

/** Replaces `path` atomically, so that a power cut leaves the old content or the new. */
export async function writePrivateFile(
  path: string,
  content: string | Buffer,
): Promise<void> {
  await mkdir(dirname(path), { recursive: true, mode: 0o700 });
  await writeFileAtomic(path, content, { mode: 0o600 });

  // The rename is durable only once the directory is synced.
  const directory = await open(dirname(path));
  await directory.sync().finally(() => directory.close());
}
