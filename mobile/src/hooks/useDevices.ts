import type { Device } from '@lintel/domain';
import { useMemo } from 'react';
import { selectDevice, selectDevices } from '../store/selectors';
import { useAppSelector } from './useStore';

/** The devices of one location, or of all when `locationId` is undefined. */
export function useDevices(locationId?: string): Device[] {
  const devices = useAppSelector(selectDevices);
  return useMemo(
    () =>
      devices.filter(device => !locationId || device.locationId === locationId),
    [devices, locationId],
  );
}

/** Returns undefined once the device is removed or the user loses access. */
export function useDevice(deviceId?: string): Device | undefined {
  return useAppSelector(state => selectDevice(state, deviceId));
}
