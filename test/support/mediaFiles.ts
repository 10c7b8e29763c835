import { readdir } from 'node:fs/promises';
import path from 'node:path';
import sql from 'sql-template-tag';
import type { TestServer } from './testServer';

/** The paths of all files in the server's media directory. */
export async function listMediaFiles({
  mediaDirectory,
}: Pick<TestServer, 'mediaDirectory'>) {
  const entries = await readdir(mediaDirectory, {
    recursive: true,
    withFileTypes: true,
  });
  return entries
    .filter(entry => entry.isFile())
    .map(entry => path.join(entry.parentPath, entry.name));
}

/** Returns a function that runs the sweeps and lists the files stored since this call. */
export async function trackNewMediaFiles(server: TestServer) {
  // Clips that earlier tests left uploading would be remuxed into new files.
  await server.context.db.query(sql`UPDATE clip_uploads SET timeout_at = NULL`);
  await server.runSweeps();
  const earlierFiles = new Set(await listMediaFiles(server));
  return async () => {
    await server.runSweeps();
    return (await listMediaFiles(server)).filter(
      file => !earlierFiles.has(file),
    );
  };
}
