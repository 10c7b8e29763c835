import type { Dashboard } from '@lintel/domain';
import { createSlice, isAnyOf, original } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { dashboardService } from '../../api/services/dashboardService';
import { locationService } from '../../api/services/locationService';
import { isSessionChange } from './sessionSlice';

/** The last state that the server confirmed. It is persisted for offline use. */
interface DashboardState {
  data: Dashboard | null;
  /** The server's clock minus the phone's. */
  clockOffsetMs: number;
}

const initialState: DashboardState = { data: null, clockOffsetMs: 0 };

const { getDashboard } = dashboardService.endpoints;
const {
  acceptInvitation,
  createLocation,
  setLocationMode,
  setScheduleEnabled,
  updateLocation,
} = locationService.endpoints;

const isLocationResponse = isAnyOf(
  acceptInvitation.matchFulfilled,
  createLocation.matchFulfilled,
  setScheduleEnabled.matchFulfilled,
  updateLocation.matchFulfilled,
);

export const dashboardSlice = createSlice({
  name: 'dashboard',
  initialState,
  reducers: { dashboardDiscarded: () => initialState },
  extraReducers: builder =>
    builder
      .addMatcher(getDashboard.matchFulfilled, (state, { payload, meta }) => ({
        // Unchanged objects keep their identity, so memoized tiles skip rendering.
        data: copyWithStructuralSharing(original(state)?.data, payload),
        clockOffsetMs: Date.parse(payload.serverTime) - meta.fulfilledTimeStamp,
      }))
      .addMatcher(isLocationResponse, ({ data }, { payload: location }) => {
        const locations = data?.locations ?? [];
        const index = locations.findIndex(({ id }) => id === location.id);
        locations[index === -1 ? locations.length : index] = location;
      })
      .addMatcher(
        setLocationMode.matchFulfilled,
        ({ data }, { payload: result }) => {
          const location = data?.locations.find(
            ({ id }) => id === result.locationId,
          );
          if (!data || !location) {
            return;
          }
          location.currentModeId = result.modeId;
          location.nextScheduledChange = result.nextScheduledChange;
          for (const device of data.devices) {
            if (device.locationId === location.id) {
              device.confirmed = result.confirmedDevices.some(
                ({ id }) => id === device.id,
              );
            }
          }
        },
      )
      .addMatcher(isSessionChange, () => initialState),
});

export const { dashboardDiscarded } = dashboardSlice.actions;
