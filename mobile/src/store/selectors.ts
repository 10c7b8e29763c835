import type { Device, Location, Snapshot } from '@lintel/domain';
import type { AppServices } from '../services';
import { ALL_LOCATIONS } from './slices/preferencesSlice';
import type { RootState } from './store';

// A shared instance keeps selector results referentially stable.
const EMPTY_LIST: never[] = [];

/** All locations, or only the one with `locationId`. */
export function selectLocations(
  state: RootState,
  locationId?: string,
): Location[] {
  const locations = state.dashboard.data?.locations ?? EMPTY_LIST;
  return locationId
    ? locations.filter(({ id }) => id === locationId)
    : locations;
}

export function selectLocation(
  state: RootState,
  locationId?: string,
): Location | undefined {
  return selectLocations(state).find(({ id }) => id === locationId);
}

export function selectSelectedLocationId(state: RootState): string | undefined {
  const locations = selectLocations(state);
  const selection = state.preferences.locationSelection;
  if (selection === ALL_LOCATIONS && locations.length > 1) {
    return undefined;
  }
  return (locations.find(({ id }) => id === selection) ?? locations[0])?.id;
}

/** All devices, or only those at `locationId`. */
export function selectDevices(state: RootState, locationId?: string): Device[] {
  const devices = state.dashboard.data?.devices ?? EMPTY_LIST;
  return locationId
    ? devices.filter(device => device.locationId === locationId)
    : devices;
}

export function selectDevice(
  state: RootState,
  deviceId?: string,
): Device | undefined {
  return selectDevices(state).find(({ id }) => id === deviceId);
}

/** Returns the newer of the Dashboard's snapshot and the one received over the socket. */
export function selectLatestSnapshot(
  state: RootState,
  deviceId: string,
): Snapshot | null {
  const fetched = selectDevice(state, deviceId)?.snapshot ?? null;
  const live = state.images.liveSnapshots[deviceId];
  return live && (!fetched || live.takenAt >= fetched.takenAt) ? live : fetched;
}

export function selectMissedCount(state: RootState): number {
  return state.dashboard.data?.missedCount ?? 0;
}

/** False while the Dashboard's data may be stale: at launch, after the background, and after a failed read. */
export function selectIsDashboardCurrent({ connection }: RootState): boolean {
  return connection.hasNetwork && connection.serverStatus === 'reachable';
}

export function selectIsOffline({ connection }: RootState): boolean {
  return !connection.hasNetwork || connection.serverStatus === 'unreachable';
}

/** The server to sign in to. It is null until the user enters one in a build without a default. */
export function selectServerUrl(
  state: RootState,
  services: AppServices,
): string | null {
  return state.preferences.serverUrl ?? services.defaultServerUrl;
}
