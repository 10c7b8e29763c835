import { useCallback } from 'react';
import { mediaService } from '../api/services/mediaService';
import { useApiCall } from './useApiCall';

/** Returns a stable function that requests a new signed URL for a media key. */
export function useFetchMediaUrl(): (key: string) => Promise<string> {
  const getMediaUrl = useApiCall(mediaService.endpoints.getMediaUrl);
  return useCallback(
    async key => (await getMediaUrl({ params: { key } })).url,
    [getMediaUrl],
  );
}
