import {
  combineReducers,
  configureStore,
  type Reducer,
  type StateFromReducersMapObject,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { AxiosInstance } from 'axios';
import { persistReducer } from 'redux-persist';
import { baseApi } from '../api/baseApi';
import type { AppServices, KeyValueStorage } from '../services';
import { createListeners } from './listeners';
import { armingSlice } from './slices/armingSlice';
import { connectionSlice } from './slices/connectionSlice';
import { dashboardSlice } from './slices/dashboardSlice';
import { imagesSlice } from './slices/imagesSlice';
import { preferencesSlice } from './slices/preferencesSlice';
import { revocationsSlice } from './slices/revocationsSlice';
import { sessionSlice } from './slices/sessionSlice';
import { upsellSlice } from './slices/upsellSlice';

/** Increment it, and pass `migrate` to redux-persist, when a persisted shape changes. */
const PERSISTED_STATE_VERSION = 1;

const reducers = {
  api: baseApi.reducer,
  arming: armingSlice.reducer,
  connection: connectionSlice.reducer,
  dashboard: dashboardSlice.reducer,
  images: imagesSlice.reducer,
  preferences: preferencesSlice.reducer,
  revocations: revocationsSlice.reducer,
  session: sessionSlice.reducer,
  upsell: upsellSlice.reducer,
};

export interface ThunkExtra {
  services: AppServices;
  httpClient: AxiosInstance;
}

export type RootState = StateFromReducersMapObject<typeof reducers>;
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;

function persistSlice<State>(
  slice: { name: string; reducer: Reducer<State> },
  storage: KeyValueStorage,
  blacklist: (keyof State & string)[] = [],
): Reducer<State> {
  const config = {
    key: slice.name,
    version: PERSISTED_STATE_VERSION,
    storage,
    blacklist,
    // After a timeout, redux-persist would overwrite slow storage with the initial state.
    timeout: 0,
  };
  // The cast hides redux-persist's `_persist` bookkeeping from RootState.
  return persistReducer(config, slice.reducer) as unknown as Reducer<State>;
}

export function createAppStore(extra: ThunkExtra): Store<RootState> {
  const { storage } = extra.services;
  const reducer = combineReducers({
    ...reducers,
    dashboard: persistSlice(dashboardSlice, storage, ['changesSinceRequest']),
    images: persistSlice(imagesSlice, storage, ['liveSnapshots']),
    preferences: persistSlice(preferencesSlice, storage),
  });
  return configureStore({
    reducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        // Both checks walk the whole state on every action, which stalls debug builds.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createListeners(extra.services))
        .concat(baseApi.middleware),
  });
}
