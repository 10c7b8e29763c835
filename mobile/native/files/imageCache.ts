import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import RNFS from 'react-native-fs';
import type { MediaFiles } from '../../src/services';
import { createTaskQueue } from '../taskQueue';
import {
  deleteAllDownloads,
  deleteEntries,
  downloadTemporaryFile,
  getUniqueTimestampMs,
  listDirectory,
  moveTemporaryFile,
  toFileUri,
} from './localFiles';

// One directory per key, with one file whose name changes, because `Image` caches by URI.
const CACHE_DIRECTORY = `${RNFS.CachesDirectoryPath}/images-v1`;

function getDirectoryName(cacheKey: string): string {
  return bytesToHex(sha256(utf8ToBytes(cacheKey)));
}

function getDirectory(cacheKey: string): string {
  return `${CACHE_DIRECTORY}/${getDirectoryName(cacheKey)}`;
}

async function replaceImage(
  cacheKey: string,
  sourcePath: string,
): Promise<string> {
  const directory = getDirectory(cacheKey);
  const path = `${directory}/${getUniqueTimestampMs()}.jpg`;
  await deleteEntries([{ path: directory }]);
  await RNFS.mkdir(directory);
  await moveTemporaryFile(sourcePath, path);
  return toFileUri(path);
}

async function findImage(cacheKey: string): Promise<string | null> {
  const [entry] = await listDirectory(getDirectory(cacheKey));
  return entry ? toFileUri(entry.path) : null;
}

async function pruneImages(retainedKeys: string[]): Promise<void> {
  const retainedNames = new Set(retainedKeys.map(getDirectoryName));
  const entries = await listDirectory(CACHE_DIRECTORY);
  await deleteEntries(entries.filter(entry => !retainedNames.has(entry.name)));
  // Sign-out retains nothing, and must also remove shared clips and unfinished downloads.
  if (retainedKeys.length === 0) {
    await deleteAllDownloads();
  }
}

export function createImageCache(): Omit<MediaFiles, 'shareFile' | 'saveFile'> {
  const enqueueTask = createTaskQueue();
  return {
    async cacheImage(cacheKey, url) {
      const downloadPath = await downloadTemporaryFile(url, 'image.jpg');
      return enqueueTask(() => replaceImage(cacheKey, downloadPath));
    },
    findCachedImage: cacheKey => enqueueTask(() => findImage(cacheKey)),
    pruneCachedImages: retainedKeys =>
      enqueueTask(() => pruneImages(retainedKeys)),
  };
}
