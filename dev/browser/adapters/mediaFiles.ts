import type {
  FileActionResult,
  MediaFiles,
  RemoteFile,
} from '../../../mobile/src/services';

const CACHE_NAME = 'images';
/** Leaves time for elements that still show a replaced object URL. */
const REVOKE_DELAY_MS = 30_000;

const objectUrlByCacheKey = new Map<string, string>();

async function downloadBlob(url: string): Promise<Blob> {
  const response = await fetch(url);
  if (!response.ok) {
    throw new Error(`Download failed with status ${response.status}`);
  }
  return response.blob();
}

function scheduleRevocation(objectUrl: string | undefined): void {
  if (objectUrl) {
    setTimeout(() => URL.revokeObjectURL(objectUrl), REVOKE_DELAY_MS);
  }
}

function replaceObjectUrl(cacheKey: string, blob: Blob): string {
  scheduleRevocation(objectUrlByCacheKey.get(cacheKey));
  const objectUrl = URL.createObjectURL(blob);
  objectUrlByCacheKey.set(cacheKey, objectUrl);
  return objectUrl;
}

async function saveFile({
  url,
  fileName,
}: RemoteFile): Promise<FileActionResult> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await downloadBlob(url));
  link.download = fileName;
  link.click();
  scheduleRevocation(link.href);
  return 'completed';
}

export const mediaFiles: MediaFiles = {
  saveFile,
  // Desktop Linux browsers have no share sheet.
  shareFile: saveFile,
  async cacheImage(cacheKey, url) {
    const blob = await downloadBlob(url);
    const cache = await caches.open(CACHE_NAME);
    await cache.put(`/${cacheKey}`, new Response(blob));
    return replaceObjectUrl(cacheKey, blob);
  },
  async findCachedImage(cacheKey) {
    const blob = await (await caches.match(`/${cacheKey}`))?.blob();
    return blob
      ? (objectUrlByCacheKey.get(cacheKey) ?? replaceObjectUrl(cacheKey, blob))
      : null;
  },
  async pruneCachedImages(retainedKeys) {
    const cache = await caches.open(CACHE_NAME);
    for (const request of await cache.keys()) {
      const cacheKey = new URL(request.url).pathname.slice(1);
      if (!retainedKeys.includes(cacheKey)) {
        scheduleRevocation(objectUrlByCacheKey.get(cacheKey));
        objectUrlByCacheKey.delete(cacheKey);
        await cache.delete(request);
      }
    }
  },
};
