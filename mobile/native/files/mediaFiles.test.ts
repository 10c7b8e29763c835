import {
  permissionsModule,
  shareModule,
} from '../../../test/mobile/phone/nativeModules';
import { HOUR_MS } from '@lintel/domain';
import { DeviceEventEmitter, Platform } from 'react-native';
import {
  fileEntries,
  fileSystemModule,
} from '../../../test/mobile/phone/fileSystemModule';
import { saveFile, shareFile } from './fileExport';
import { createImageCache } from './imageCache';

const CLIP = {
  url: 'https://localhost/files/signature/clip.mp4',
  fileName: 'Front/Side #2.mp4',
  mimeType: 'video/mp4',
} as const;

function listFileContents() {
  return [...fileEntries.values()].filter(Boolean);
}

function selectAndroidVersion(apiLevel: number) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
});

describe('sharing', () => {
  test('shares a local file with a safe name, never the signed URL', async () => {
    await shareFile(CLIP);
    const options = shareModule.open.mock.lastCall![0];
    expect(options.urls).toEqual([
      expect.stringMatching(/^file:.*\/Front-Side%20-2\.mp4$/),
    ]);
    expect(JSON.stringify(options)).not.toContain('signature');
  });

  test('reports a dismissed sheet as cancelled', async () => {
    shareModule.open.mockResolvedValueOnce({ success: false });
    expect(await shareFile(CLIP)).toBe('cancelled');
  });

  test('rejects when the URL has expired', async () => {
    fileSystemModule.downloadFile.mockResolvedValueOnce({ statusCode: 403 });
    await expect(shareFile(CLIP)).rejects.toThrow('403');
  });

  test('rejects when iOS interrupts the download', async () => {
    fileSystemModule.downloadFile.mockImplementationOnce(({ jobId }) => {
      DeviceEventEmitter.emit('DownloadResumable', { jobId });
      return new Promise(() => {});
    });
    await expect(shareFile(CLIP)).rejects.toThrow('The download stopped');
  });

  test('deletes a shared file at a download over an hour later', async () => {
    await shareFile(CLIP);
    const clock = jest
      .spyOn(Date, 'now')
      .mockReturnValue(Date.now() + 2 * HOUR_MS);
    await createImageCache().cacheImage('porch', 'image');
    clock.mockRestore();
    expect(listFileContents()).toEqual(['image']);
  });
});

describe('saving', () => {
  test('reports a cancelled iOS document picker as cancelled', async () => {
    shareModule.open.mockRejectedValueOnce({ code: 'CANCELLED' });
    expect(await saveFile(CLIP)).toBe('cancelled');
  });

  test("does not overwrite a file in Android's Downloads", async () => {
    selectAndroidVersion(36);
    await saveFile(CLIP);
    await saveFile(CLIP);
    expect(fileSystemModule.scanFile.mock.calls).toEqual([
      ['/Download/Front-Side -2.mp4'],
      ['/Download/Front-Side -2 (2).mp4'],
    ]);
  });

  test('names the missing permission on Android 10', async () => {
    selectAndroidVersion(29);
    permissionsModule.request.mockResolvedValueOnce('blocked');
    await expect(saveFile(CLIP)).rejects.toThrow('Allow storage access');
  });
});

describe('the image cache', () => {
  test('finds an image after a restart', async () => {
    const uri = await createImageCache().cacheImage('porch', 'image');
    expect(await createImageCache().findCachedImage('porch')).toBe(uri);
  });

  test('replaces an image under a new URI', async () => {
    const cache = createImageCache();
    const firstUri = await cache.cacheImage('porch', 'first');
    expect(await cache.cacheImage('porch', 'second')).not.toBe(firstUri);
    expect(listFileContents()).toEqual(['second']);
  });

  test('leaves no download directory behind', async () => {
    await createImageCache().cacheImage('porch', 'image');
    expect(
      [...fileEntries.keys()].filter(path =>
        path.startsWith('/cache/downloads/'),
      ),
    ).toEqual([]);
  });

  test('keeps the previous image when a download fails', async () => {
    const cache = createImageCache();
    const uri = await cache.cacheImage('porch', 'first');
    fileSystemModule.downloadFile.mockRejectedValueOnce(new Error('timeout'));
    await expect(cache.cacheImage('porch', 'second')).rejects.toThrow();
    expect(await cache.findCachedImage('porch')).toBe(uri);
  });

  test('prunes the images whose keys are not retained', async () => {
    const cache = createImageCache();
    await cache.cacheImage('porch', 'retained');
    await cache.cacheImage('shed', 'removed');
    await cache.pruneCachedImages(['porch']);
    expect(listFileContents()).toEqual(['retained']);
  });

  test('leaves no image or shared clip after sign-out', async () => {
    const cache = createImageCache();
    await cache.cacheImage('porch', 'image');
    await shareFile(CLIP);
    await cache.pruneCachedImages([]);
    expect(listFileContents()).toEqual([]);
  });
});
