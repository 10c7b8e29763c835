import type { Location } from '@lintel/domain';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { watchedLocationsChanged } from '../../store/slices/connectionSlice';
import { useAppDispatch } from '../useStore';

/** Requests fresh snapshots from `locations` while the calling screen is focused. */
export function useWatchLocations(locations: Location[]): void {
  const dispatch = useAppDispatch();
  // A string dependency is unchanged when only a location's other fields change.
  const joinedIds = locations.map(({ id }) => id).join();

  useFocusEffect(
    useCallback(() => {
      dispatch(watchedLocationsChanged(joinedIds.split(',')));
      return () => void dispatch(watchedLocationsChanged([]));
    }, [dispatch, joinedIds]),
  );
}
