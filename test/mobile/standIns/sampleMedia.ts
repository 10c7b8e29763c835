import path from 'node:path';
import { pathToFileURL } from 'node:url';

/** Every `.jpg` key resolves to one picture and every `.mp4` key to one clip, both FFmpeg test patterns. */
export function getSampleMediaUrl(mediaKey: string): string {
  const fileName = `sample${path.extname(mediaKey)}`;
  return `${pathToFileURL(path.join(__dirname, 'media', fileName)).href}?key=${mediaKey}`;
}
