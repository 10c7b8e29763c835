import type { Location } from '@lintel/domain';
import { shallowEqual } from 'react-redux';
import {
  selectLocation,
  selectLocations,
  selectSelectedLocationId,
} from '../store/selectors';
import { useAppSelector } from './useStore';

/** The user's locations, or only the one with `locationId`. They are kept current by the socket and available offline. */
export function useLocations(locationId?: string): Location[] {
  return useAppSelector(
    state => selectLocations(state, locationId),
    shallowEqual,
  );
}

/** Unlike `useLocations`, it causes no render when a mode changes. */
export function useLocationIds(locationId?: string): string[] {
  return useAppSelector(
    state => selectLocations(state, locationId).map(({ id }) => id),
    shallowEqual,
  );
}

/** Returns undefined once the location is deleted or the user loses access. */
export function useLocation(locationId?: string): Location | undefined {
  return useAppSelector(state => selectLocation(state, locationId));
}

/** Unlike `useLocation`, it causes no render when the mode changes. */
export function useLocationName(locationId?: string): string | undefined {
  return useAppSelector(state => selectLocation(state, locationId)?.name);
}

/** The location chosen in the Dashboard's switcher; undefined for "All locations". */
export function useSelectedLocationId(): string | undefined {
  return useAppSelector(selectSelectedLocationId);
}
