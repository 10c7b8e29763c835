import { useEffect, useEffectEvent, useState } from 'react';
import { useFetchMediaUrl } from '../useFetchMediaUrl';

/** While a clip uploads, its next chunk is usually at most this far away. */
const UPLOAD_POLL_INTERVAL_MS = 500;
/** Bounds the wait for an upload that has stalled. */
const MAX_ATTEMPTS_WHILE_UPLOADING = 40;
/** The second attempt replaces a URL that expired during a pause. */
const MAX_ATTEMPTS_WHEN_COMPLETE = 2;

interface LoadRequest {
  id: number;
  startPositionSec: number;
  /** Consecutive loads that did not advance playback. */
  failureCount: number;
}

interface ClipSource extends LoadRequest {
  uri: string;
  /** The URL covers only the part of the clip that was uploaded when it was issued. */
  isPartial: boolean;
}

interface ClipLoader {
  source: ClipSource | null;
  hasFailed: boolean;
  /** Continues from `positionSec` with a new URL, after an error or the end of a partial source. */
  continueFrom(positionSec: number): void;
  retry(): void;
}

export function useClipSource(
  clipKey: string,
  isUploading: boolean,
): ClipLoader {
  const fetchMediaUrl = useFetchMediaUrl();
  const [request, setRequest] = useState<LoadRequest>({
    id: 0,
    startPositionSec: 0,
    failureCount: 0,
  });
  const [source, setSource] = useState<ClipSource | null>(null);
  // Attempts made during the upload must not use up those of the complete clip.
  const [maxAttempts] = useState(
    isUploading ? MAX_ATTEMPTS_WHILE_UPLOADING : MAX_ATTEMPTS_WHEN_COMPLETE,
  );
  const hasFailed = request.failureCount >= maxAttempts;

  function continueFrom(positionSec: number): void {
    const hasAdvanced = positionSec > request.startPositionSec;
    setRequest({
      id: request.id + 1,
      startPositionSec: positionSec,
      failureCount: hasAdvanced ? 0 : request.failureCount + 1,
    });
  }

  const loadSource = useEffectEvent(async () => {
    try {
      setSource({
        ...request,
        isPartial: isUploading,
        uri: await fetchMediaUrl(clipKey),
      });
    } catch {
      continueFrom(request.startPositionSec);
    }
  });

  useEffect(() => {
    if (hasFailed) {
      return;
    }
    if (request.failureCount === 0) {
      void loadSource();
      return;
    }
    const timer = setTimeout(() => void loadSource(), UPLOAD_POLL_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [hasFailed, request]);

  return {
    source,
    hasFailed,
    continueFrom,
    retry: () =>
      setRequest({ ...request, id: request.id + 1, failureCount: 0 }),
  };
}
