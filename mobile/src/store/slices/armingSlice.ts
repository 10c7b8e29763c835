import type { ArmingResult } from '@lintel/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SettledRequests {
  locationIds: string[];
  /** A failed request has no result. */
  results: ArmingResult[];
}

const initialState: { pendingLocationIds: string[] } = {
  pendingLocationIds: [],
};

export const armingSlice = createSlice({
  name: 'arming',
  initialState,
  reducers: {
    armingRequested(state, { payload: locationIds }: PayloadAction<string[]>) {
      state.pendingLocationIds.push(...locationIds);
    },
    armingSettled(state, { payload }: PayloadAction<SettledRequests>) {
      state.pendingLocationIds = state.pendingLocationIds.filter(
        locationId => !payload.locationIds.includes(locationId),
      );
    },
  },
});

export const { armingRequested, armingSettled } = armingSlice.actions;
