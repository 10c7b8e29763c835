import { createListenerMiddleware, type Middleware } from '@reduxjs/toolkit';
import type { AppServices } from '../services';
import { startImageListeners } from './imageListeners';
import { startInvalidationListeners } from './invalidation';
import { startSessionListeners } from './sessionListeners';
import type { RootState } from './store';

/** Runs the side effects of state changes. */
export function createListeners(services: AppServices): Middleware {
  const { middleware, startListening } = createListenerMiddleware<RootState>({
    onError: error => services.crashReporter.reportError(error),
  });
  startSessionListeners(startListening, services);
  startImageListeners(startListening, services);
  startInvalidationListeners(startListening);
  return middleware as Middleware;
}
