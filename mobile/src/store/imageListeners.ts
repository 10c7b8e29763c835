import type { TypedStartListening } from '@reduxjs/toolkit';
import { dashboardService } from '../api/services/dashboardService';
import type { AppServices } from '../services';
import { imageCached, imagesEvicted } from './slices/imagesSlice';
import { sessionEnded } from './slices/sessionSlice';
import type { RootState } from './store';

/** Keeps only the pictures of the current Dashboard in the offline cache. */
export function startImageListeners(
  startListening: TypedStartListening<RootState>,
  { mediaFiles }: AppServices,
): void {
  startListening({
    matcher: dashboardService.endpoints.getDashboard.matchFulfilled,
    effect: async ({ payload }, { dispatch, getState }) => {
      const retainedKeys = [...payload.devices, ...payload.latestEvents].map(
        ({ id }) => id,
      );
      const staleKeys = Object.keys(getState().images.cachedVersions).filter(
        cacheKey => !retainedKeys.includes(cacheKey),
      );
      if (staleKeys.length > 0) {
        dispatch(imagesEvicted(staleKeys));
        await mediaFiles.pruneCachedImages(retainedKeys);
      }
    },
  });

  startListening({
    actionCreator: sessionEnded,
    effect: () => mediaFiles.pruneCachedImages([]),
  });

  // A download can complete after the session has ended.
  startListening({
    actionCreator: imageCached,
    effect: async ({ payload: { cacheKey } }, { dispatch, getState }) => {
      if (!getState().session.credentials) {
        dispatch(imagesEvicted([cacheKey]));
        await mediaFiles.pruneCachedImages([]);
      }
    },
  });
}
