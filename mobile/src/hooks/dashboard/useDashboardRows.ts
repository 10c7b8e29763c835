import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { selectDevices } from '../../store/selectors';
import {
  type DashboardRow,
  listDashboardRows,
} from '../../utils/dashboard/dashboardRows';
import { useLocationIds } from '../useLocations';
import { usePreference } from '../usePreference';
import { useAppSelector } from '../useStore';

function haveSameIds(left: { id: string }[], right: { id: string }[]): boolean {
  return (
    left === right ||
    shallowEqual(
      left.map(({ id }) => id),
      right.map(({ id }) => id),
    )
  );
}

/** The rows hold only ids, so they change only when a widget, location or device is added, moved or removed. */
export function useDashboardRows(locationId?: string): DashboardRow[] {
  const [widgets] = usePreference('widgets');
  const locationIds = useLocationIds(locationId);
  const devices = useAppSelector(
    state => selectDevices(state, locationId),
    haveSameIds,
  );
  return useMemo(
    () => listDashboardRows(widgets, locationIds, devices),
    [devices, locationIds, widgets],
  );
}
