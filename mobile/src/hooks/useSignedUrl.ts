import { useCallback, useEffect, useState } from 'react';
import { useFetchMediaUrl } from './useFetchMediaUrl';
import { useIsOffline } from './useIsOffline';

/** The first renewal covers an expired URL; later ones a thumbnail that is still uploading. */
export const RENEWAL_DELAYS_MS = [0, 1000, 3000, 10_000];

interface SignedUrl {
  /** Null after a failure, until the renewal arrives. */
  currentUrl: string | null;
  reportFailure(): void;
}

/** Keeps `initialUrl` until it fails, so that a re-signed URL does not reload the same picture. */
export function useSignedUrl(mediaKey: string, initialUrl: string): SignedUrl {
  const fetchMediaUrl = useFetchMediaUrl();
  const isOffline = useIsOffline();
  const [currentUrl, setCurrentUrl] = useState<string | null>(initialUrl);
  const [failureCount, setFailureCount] = useState(0);

  const reportFailure = useCallback(() => {
    setCurrentUrl(null);
    setFailureCount(count => count + 1);
  }, []);

  useEffect(() => {
    const delayMs = RENEWAL_DELAYS_MS[failureCount - 1];
    if (currentUrl !== null || isOffline || delayMs === undefined) {
      return;
    }
    const timer = setTimeout(() => {
      fetchMediaUrl(mediaKey).then(setCurrentUrl, reportFailure);
    }, delayMs);
    return () => clearTimeout(timer);
  }, [
    currentUrl,
    failureCount,
    fetchMediaUrl,
    isOffline,
    mediaKey,
    reportFailure,
  ]);

  return { currentUrl, reportFailure };
}
