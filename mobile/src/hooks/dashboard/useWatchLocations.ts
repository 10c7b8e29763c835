import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { watchedLocationsChanged } from '../../store/slices/connectionSlice';
import { useLocationIds } from '../useLocations';
import { useAppDispatch } from '../useStore';

/** Requests fresh snapshots while the calling screen is focused, from all locations when `locationId` is undefined. */
export function useWatchLocations(locationId?: string): void {
  const dispatch = useAppDispatch();
  const locationIds = useLocationIds(locationId);

  useFocusEffect(
    useCallback(() => {
      dispatch(watchedLocationsChanged(locationIds));
      return () => void dispatch(watchedLocationsChanged([]));
    }, [dispatch, locationIds]),
  );
}
