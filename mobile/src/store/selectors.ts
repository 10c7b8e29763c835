import type { Device, Location, Snapshot } from '@lintel/domain';
import type { RootState } from './store';

// A shared instance keeps selector results referentially stable.
const EMPTY_LIST: never[] = [];

export function selectLocations(state: RootState): Location[] {
  return state.dashboard.data?.locations ?? EMPTY_LIST;
}

export function selectDevices(state: RootState): Device[] {
  return state.dashboard.data?.devices ?? EMPTY_LIST;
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
