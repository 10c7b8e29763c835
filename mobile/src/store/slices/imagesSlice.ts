import type { Snapshot } from '@lintel/domain';
import {
  createSlice,
  type PayloadAction,
  prepareAutoBatched,
} from '@reduxjs/toolkit';
import { isSessionChange } from './sessionSlice';

interface ImagesState {
  /** Snapshots received over the socket, by device id. Not persisted. */
  liveSnapshots: Record<string, Snapshot>;
  /** The version of each image in the offline cache, by cache key. */
  cachedVersions: Record<string, string>;
}

interface DeviceSnapshot {
  deviceId: string;
  snapshot: Snapshot;
}

interface CachedVersion {
  cacheKey: string;
  version: string;
}

const initialState: ImagesState = { liveSnapshots: {}, cachedVersions: {} };

export const imagesSlice = createSlice({
  name: 'images',
  initialState,
  reducers: {
    // Many cameras report at once, so these two notify the UI once per frame.
    snapshotReceived: {
      prepare: prepareAutoBatched<DeviceSnapshot>(),
      reducer(state, { payload }: PayloadAction<DeviceSnapshot>) {
        state.liveSnapshots[payload.deviceId] = payload.snapshot;
      },
    },
    imageCached: {
      prepare: prepareAutoBatched<CachedVersion>(),
      reducer(state, { payload }: PayloadAction<CachedVersion>) {
        state.cachedVersions[payload.cacheKey] = payload.version;
      },
    },
    imagesEvicted(state, { payload: cacheKeys }: PayloadAction<string[]>) {
      for (const cacheKey of cacheKeys) {
        delete state.cachedVersions[cacheKey];
      }
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isSessionChange, () => initialState),
});

export const { snapshotReceived, imageCached, imagesEvicted } =
  imagesSlice.actions;
