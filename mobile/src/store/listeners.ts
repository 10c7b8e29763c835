import {
  createListenerMiddleware,
  isAnyOf,
  type Middleware,
} from '@reduxjs/toolkit';
import { baseApi } from '../api/baseApi';
import { dashboardService } from '../api/services/dashboardService';
import type { AppServices } from '../services';
import { startInvalidationListeners } from './invalidation';
import { networkChanged } from './slices/connectionSlice';
import { imagesEvicted } from './slices/imagesSlice';
import {
  revocationCompleted,
  revocationDeferred,
} from './slices/revocationsSlice';
import { sessionEnded, sessionStarted } from './slices/sessionSlice';
import type { RootState } from './store';

/** Runs the side effects of state changes. */
export function createListeners(services: AppServices): Middleware {
  const { middleware, startListening } = createListenerMiddleware<RootState>({
    onError: error => services.crashReporter.reportError(error),
  });

  startInvalidationListeners(startListening);

  startListening({
    actionCreator: sessionStarted,
    effect: ({ payload }) => services.sessionStore.saveSession(payload),
  });

  startListening({
    actionCreator: sessionEnded,
    effect: async (_action, { dispatch }) => {
      // Aborted, so that a late response cannot refill the cleared cache.
      dispatch(baseApi.util.getRunningQueriesThunk()).forEach(query =>
        query.abort(),
      );
      dispatch(baseApi.util.resetApiState());
      await Promise.all([
        services.sessionStore.clearSession(),
        services.push.unregister(),
        services.mediaFiles.pruneCachedImages([]),
      ]);
    },
  });

  startListening({
    matcher: isAnyOf(revocationDeferred, revocationCompleted),
    effect: (_action, { getState }) =>
      services.sessionStore.savePendingRevocations(getState().revocations),
  });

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
        await services.mediaFiles.pruneCachedImages(retainedKeys);
      }
    },
  });

  return middleware as Middleware;
}
