import type { Dashboard } from '@lintel/domain';
import { createSlice, current, isAnyOf } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { dashboardService } from '../../api/services/dashboardService';
import { locationService } from '../../api/services/locationService';
import {
  applyConfirmedChange,
  type ConfirmedChange,
} from '../../utils/dashboard/confirmedChanges';
import { armingSettled } from './armingSlice';
import { isSessionChange } from './sessionSlice';

/** The last state that the server confirmed. It is persisted for offline use. */
interface DashboardState {
  data: Dashboard | null;
  /** The server's clock minus the phone's. */
  clockOffsetMs: number;
  /** Confirmed after the latest Dashboard request started, so its response may lack them. Not persisted. */
  changesSinceRequest: ConfirmedChange[];
}

const initialState: DashboardState = {
  data: null,
  clockOffsetMs: 0,
  changesSinceRequest: [],
};

const { getDashboard } = dashboardService.endpoints;
const { acceptInvitation, createLocation, setScheduleEnabled, updateLocation } =
  locationService.endpoints;

const isLocationResponse = isAnyOf(
  acceptInvitation.matchFulfilled,
  createLocation.matchFulfilled,
  setScheduleEnabled.matchFulfilled,
  updateLocation.matchFulfilled,
);

function recordChange(
  state: DashboardState,
  change: ConfirmedChange,
): DashboardState {
  return {
    ...state,
    data: state.data && applyConfirmedChange(state.data, change),
    changesSinceRequest: [...state.changesSinceRequest, change],
  };
}

function recordResponse(
  state: DashboardState,
  response: Dashboard,
  receivedAtMs: number,
): DashboardState {
  const dashboard = state.changesSinceRequest.reduce(
    applyConfirmedChange,
    response,
  );
  return {
    // Unchanged objects keep their identity, so their components skip rendering.
    data: copyWithStructuralSharing(state.data, dashboard),
    clockOffsetMs: Date.parse(response.serverTime) - receivedAtMs,
    changesSinceRequest: [],
  };
}

// `current` returns plain objects. Reading a large Dashboard through Immer's proxies is slow.
export const dashboardSlice = createSlice({
  name: 'dashboard',
  initialState,
  reducers: { dashboardDiscarded: () => initialState },
  extraReducers: builder =>
    builder
      .addCase(armingSettled, (state, { payload: { results } }) =>
        recordChange(current(state), { type: 'arming', results }),
      )
      .addMatcher(isLocationResponse, (state, { payload: location }) =>
        recordChange(current(state), { type: 'location', location }),
      )
      .addMatcher(getDashboard.matchPending, state => {
        state.changesSinceRequest = [];
      })
      .addMatcher(getDashboard.matchFulfilled, (state, { payload, meta }) =>
        recordResponse(current(state), payload, meta.fulfilledTimeStamp),
      )
      .addMatcher(isSessionChange, () => initialState),
});

export const { dashboardDiscarded } = dashboardSlice.actions;
