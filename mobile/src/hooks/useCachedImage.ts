import { useEffect, useEffectEvent, useState } from 'react';
import { imageCached, imagesEvicted } from '../store/slices/imagesSlice';
import { useFetchMediaUrl } from './useFetchMediaUrl';
import { useIsOffline } from './useIsOffline';
import { useServices } from './useServices';
import { RENEWAL_DELAYS_MS } from './useSignedUrl';
import { useAppDispatch, useAppSelector } from './useStore';

interface RemoteImage {
  mediaKey: string;
  url: string;
  /** Changes when the content behind `mediaKey` does. */
  version: string;
}

interface CachedImage {
  uri: string | null;
  /** The version that `uri` shows, which lags behind the server's while offline. */
  version: string | undefined;
}

/** Shows an image from the offline cache, and downloads it when its version changes. */
export function useCachedImage(
  cacheKey: string,
  image: RemoteImage | null,
): CachedImage {
  const dispatch = useAppDispatch();
  const { mediaFiles } = useServices();
  const fetchMediaUrl = useFetchMediaUrl();
  const isOffline = useIsOffline();
  const cachedVersion = useAppSelector(
    state => state.images.cachedVersions[cacheKey],
  );
  const [uri, setUri] = useState<string | null>(null);
  const { mediaKey, url, version } = image ?? {};

  // A URL that was only signed anew must not restart a download.
  const getLatestUrl = useEffectEvent(() => url);

  useEffect(() => {
    if (cachedVersion === undefined) {
      return;
    }
    void mediaFiles.findCachedImage(cacheKey).then(cachedUri => {
      setUri(cachedUri);
      if (!cachedUri) {
        // The system cleared the app's cache directory.
        dispatch(imagesEvicted([cacheKey]));
      }
    });
  }, [cacheKey, cachedVersion, dispatch, mediaFiles]);

  const isOutdated = version !== cachedVersion;
  useEffect(() => {
    if (!mediaKey || !version || !isOutdated || isOffline) {
      return;
    }
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    let isCancelled = false;

    const downloadImage = async (failureCount: number): Promise<void> => {
      try {
        const knownUrl = failureCount === 0 ? getLatestUrl() : undefined;
        await mediaFiles.cacheImage(
          cacheKey,
          knownUrl ?? (await fetchMediaUrl(mediaKey)),
        );
        dispatch(imageCached({ cacheKey, version }));
      } catch {
        const delayMs = RENEWAL_DELAYS_MS[failureCount];
        if (!isCancelled && delayMs !== undefined) {
          retryTimer = setTimeout(
            () => void downloadImage(failureCount + 1),
            delayMs,
          );
        }
      }
    };

    void downloadImage(0);
    return () => {
      isCancelled = true;
      clearTimeout(retryTimer);
    };
  }, [
    cacheKey,
    dispatch,
    fetchMediaUrl,
    isOffline,
    isOutdated,
    mediaFiles,
    mediaKey,
    version,
  ]);

  return { uri, version: cachedVersion };
}
