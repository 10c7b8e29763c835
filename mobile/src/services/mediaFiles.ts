export interface RemoteFile {
  url: string;
  fileName: string;
  mimeType: 'video/mp4' | 'image/jpeg';
}

export type FileActionResult = 'completed' | 'cancelled';

export interface MediaFiles {
  /** Downloads the file and opens the share sheet with it. The signed URL is never shared. */
  shareFile(file: RemoteFile): Promise<FileActionResult>;
  /** Downloads the file to where the user finds it outside the app. */
  saveFile(file: RemoteFile): Promise<FileActionResult>;
  /**
   * Downloads a JPEG and replaces the one cached under `cacheKey`. Returns a URI
   * that works offline and differs from the previous image's URI.
   */
  cacheImage(cacheKey: string, url: string): Promise<string>;
  /** Returns the URI of the image cached under `cacheKey`, also after a restart. */
  findCachedImage(cacheKey: string): Promise<string | null>;
  /** Deletes every cached image whose key is not in `retainedKeys`. */
  pruneCachedImages(retainedKeys: string[]): Promise<void>;
}
