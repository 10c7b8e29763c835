import { HOUR_MS, SECOND_MS } from '@lintel/domain';
import { UserFacingError } from '../../src/utils/errors';
import RNFS, { type ReadDirItem } from 'react-native-fs';

const DOWNLOAD_DIRECTORY = `${RNFS.CachesDirectoryPath}/downloads`;
const DOWNLOAD_IDLE_TIMEOUT_MS = 8 * SECOND_MS;

// The app that receives a shared file reads it after the share sheet has closed.
const DOWNLOAD_RETENTION_MS = HOUR_MS;

let lastTimestampMs = 0;

/** The current time, increased where needed so that no two calls return the same value. */
export function getUniqueTimestampMs(): number {
  lastTimestampMs = Math.max(Date.now(), lastTimestampMs + 1);
  return lastTimestampMs;
}

export function toFileUri(path: string): string {
  return `file://${encodeURI(path)}`;
}

/** File names contain device names, which can hold characters that paths and URIs reserve. */
export function sanitizeFileName(fileName: string): string {
  return fileName.replace(/[\\/:*?"<>|#%]/g, '-');
}

export async function listDirectory(path: string): Promise<ReadDirItem[]> {
  return (await RNFS.exists(path)) ? RNFS.readDir(path) : [];
}

/** Ignores failures: the system or a concurrent call may have deleted a cache entry already. */
export async function deleteEntries(
  entries: { path: string }[],
): Promise<void> {
  await Promise.allSettled(entries.map(entry => RNFS.unlink(entry.path)));
}

export function deleteAllDownloads(): Promise<void> {
  return deleteEntries([{ path: DOWNLOAD_DIRECTORY }]);
}

async function deleteExpiredDownloads(): Promise<void> {
  const expiryMs = Date.now() - DOWNLOAD_RETENTION_MS;
  const entries = await listDirectory(DOWNLOAD_DIRECTORY);
  await deleteEntries(entries.filter(entry => Number(entry.name) < expiryMs));
}

/** Resolves to the HTTP status, or to null when the transfer fails. */
function transferFile(url: string, path: string): Promise<number | null> {
  return new Promise(resolve => {
    RNFS.downloadFile({
      fromUrl: url,
      toFile: path,
      connectionTimeout: DOWNLOAD_IDLE_TIMEOUT_MS,
      readTimeout: DOWNLOAD_IDLE_TIMEOUT_MS,
      // After an interruption that iOS could resume, the library never settles its promise.
      resumable: () => resolve(null),
    }).promise.then(
      ({ statusCode }) => resolve(statusCode),
      () => resolve(null),
    );
  });
}

/** Returns the path of the complete file in the app's cache directory. */
export async function downloadTemporaryFile(
  url: string,
  fileName: string,
): Promise<string> {
  await deleteExpiredDownloads();
  const directory = `${DOWNLOAD_DIRECTORY}/${getUniqueTimestampMs()}`;
  const path = `${directory}/${sanitizeFileName(fileName)}`;
  await RNFS.mkdir(directory);
  const statusCode = await transferFile(url, path);
  if (statusCode === null) {
    throw new UserFacingError(
      'The download stopped. Check your connection and free space.',
    );
  }
  if (statusCode !== 200) {
    throw new Error(`The download failed with HTTP status ${statusCode}.`);
  }
  return path;
}

/** Also deletes the download's directory. Snapshots would otherwise leave thousands an hour. */
export async function moveTemporaryFile(
  sourcePath: string,
  targetPath: string,
): Promise<void> {
  await RNFS.moveFile(sourcePath, targetPath);
  const directory = sourcePath.slice(0, sourcePath.lastIndexOf('/'));
  await deleteEntries([{ path: directory }]);
}
