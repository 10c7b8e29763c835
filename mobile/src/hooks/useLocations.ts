import type { Location } from '@lintel/domain';
import { selectLocations } from '../store/selectors';
import { ALL_LOCATIONS } from '../store/slices/preferencesSlice';
import { usePreference } from './usePreference';
import { useAppSelector } from './useStore';

/** The user's locations, kept current by the socket and available offline. */
export function useLocations(): Location[] {
  return useAppSelector(selectLocations);
}

/** Returns undefined once the location is deleted or the user loses access. */
export function useLocation(locationId?: string): Location | undefined {
  return useAppSelector(state =>
    selectLocations(state).find(({ id }) => id === locationId),
  );
}

/** The location chosen in the Dashboard's switcher; undefined for "All locations". */
export function useSelectedLocation(): Location | undefined {
  const locations = useLocations();
  const [selection] = usePreference('locationSelection');
  if (selection === ALL_LOCATIONS && locations.length > 1) {
    return undefined;
  }
  return locations.find(({ id }) => id === selection) ?? locations[0];
}
