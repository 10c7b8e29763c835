import type { Device } from '@lintel/domain';
import { shallowEqual } from 'react-redux';
import { selectDevice, selectDevices } from '../store/selectors';
import { useAppSelector } from './useStore';

/** The devices of one location, or of all when `locationId` is undefined. */
export function useDevices(locationId?: string): Device[] {
  return useAppSelector(
    state => selectDevices(state, locationId),
    shallowEqual,
  );
}

export function useHasDevices(locationId?: string): boolean {
  return useAppSelector(state => selectDevices(state, locationId).length > 0);
}

/** Returns undefined once the device is removed or the user loses access. */
export function useDevice(deviceId?: string): Device | undefined {
  return useAppSelector(state => selectDevice(state, deviceId));
}
