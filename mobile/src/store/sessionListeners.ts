import { isAnyOf, type TypedStartListening } from '@reduxjs/toolkit';
import { baseApi } from '../api/baseApi';
import type { AppServices } from '../services';
import {
  revocationCompleted,
  revocationDeferred,
} from './slices/revocationsSlice';
import {
  sessionEnded,
  sessionRejected,
  sessionStarted,
} from './slices/sessionSlice';
import type { RootState } from './store';

export function startSessionListeners(
  startListening: TypedStartListening<RootState>,
  { push, sessionStore }: AppServices,
): void {
  startListening({
    actionCreator: sessionStarted,
    effect: ({ payload: session }) => sessionStore.saveSession(session),
  });

  startListening({
    actionCreator: sessionRejected,
    effect: async ({ payload: session }, { condition, dispatch, getState }) => {
      // The server closes the sockets before it answers the request that ended the session.
      if (getState().session.isEnding) {
        await condition((_action, state) => !state.session.isEnding);
      }
      // Concurrent rejections end the session once, and a late one cannot end its successor.
      if (getState().session.credentials === session) {
        dispatch(sessionEnded('expired'));
      }
    },
  });

  startListening({
    actionCreator: sessionEnded,
    effect: async (_action, { dispatch }) => {
      // It also aborts pending requests, so a late response cannot refill the cache.
      dispatch(baseApi.util.resetApiState());
      await Promise.all([sessionStore.clearSession(), push.unregister()]);
    },
  });

  startListening({
    matcher: isAnyOf(revocationDeferred, revocationCompleted),
    effect: (_action, { getState }) =>
      sessionStore.savePendingRevocations(getState().revocations),
  });
}
