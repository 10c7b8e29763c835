import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { dashboardService } from '../../api/services/dashboardService';
import { hasErrorReason } from '../../utils/errors';
import { isSessionChange } from './sessionSlice';

interface ConnectionState {
  hasNetwork: boolean;
  /** The outcome of the latest Dashboard read. `failing` means an error response. */
  serverStatus: 'unknown' | 'reachable' | 'failing' | 'unreachable';
  /** The locations on the open Dashboard, whose hubs send fresh snapshots. */
  watchedLocationIds: string[];
}

const initialState: ConnectionState = {
  hasNetwork: true,
  serverStatus: 'unknown',
  watchedLocationIds: [],
};

const { getDashboard } = dashboardService.endpoints;

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    networkChanged(state, action: PayloadAction<boolean>) {
      state.hasNetwork = action.payload;
    },
    watchedLocationsChanged(state, action: PayloadAction<string[]>) {
      state.watchedLocationIds = action.payload;
    },
    serverStatusReset(state) {
      state.serverStatus = 'unknown';
    },
  },
  extraReducers: builder =>
    builder
      .addMatcher(getDashboard.matchFulfilled, state => {
        state.serverStatus = 'reachable';
      })
      .addMatcher(getDashboard.matchRejected, (state, { payload: error }) => {
        // A deduplicated request is rejected without a payload.
        if (error) {
          state.serverStatus = hasErrorReason(error, 'timeout', 'unreachable')
            ? 'unreachable'
            : 'failing';
        }
      })
      .addMatcher(isSessionChange, state => {
        state.serverStatus = 'unknown';
      }),
});

export const { networkChanged, watchedLocationsChanged, serverStatusReset } =
  connectionSlice.actions;
