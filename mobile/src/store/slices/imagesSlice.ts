import type { Snapshot } from '@lintel/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isSessionChange } from './sessionSlice';

interface ImagesState {
  /** Snapshots received over the socket, by device id. Not persisted. */
  liveSnapshots: Record<string, Snapshot>;
  /** The version of each image in the offline cache, by cache key. */
  cachedVersions: Record<string, string>;
}

const initialState: ImagesState = { liveSnapshots: {}, cachedVersions: {} };

export const imagesSlice = createSlice({
  name: 'images',
  initialState,
  reducers: {
    snapshotReceived(
      state,
      { payload }: PayloadAction<{ deviceId: string; snapshot: Snapshot }>,
    ) {
      state.liveSnapshots[payload.deviceId] = payload.snapshot;
    },
    imageCached(
      state,
      { payload }: PayloadAction<{ cacheKey: string; version: string }>,
    ) {
      state.cachedVersions[payload.cacheKey] = payload.version;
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
