import type { Device, Location } from '@lintel/domain';
import type { WidgetSetting } from '../../store/slices/preferencesSlice';

export const TILES_PER_ROW = 2;

export type DashboardRow = { key: string } & (
  | { type: 'mode' | 'events' }
  | { type: 'locationHeading'; location: Location }
  | { type: 'tiles'; location: Location; devices: Device[] }
);

/** A location without devices gets one empty row, for its prompt. */
function listTileRows(
  location: Location,
  allDevices: Device[],
): DashboardRow[] {
  const devices = allDevices.filter(
    ({ locationId }) => locationId === location.id,
  );
  const rowCount = Math.max(1, Math.ceil(devices.length / TILES_PER_ROW));
  return Array.from({ length: rowCount }, (_, index) => ({
    key: `${location.id}/${index}`,
    type: 'tiles',
    location,
    devices: devices.slice(index * TILES_PER_ROW, (index + 1) * TILES_PER_ROW),
  }));
}

/** Flattens the visible widgets into list rows, so that only tiles near the viewport are mounted. */
export function listDashboardRows(
  widgets: WidgetSetting[],
  locations: Location[],
  devices: Device[],
): DashboardRow[] {
  const deviceRows = locations.flatMap((location): DashboardRow[] => {
    const tileRows = listTileRows(location, devices);
    return locations.length > 1
      ? [{ key: location.id, type: 'locationHeading', location }, ...tileRows]
      : tileRows;
  });
  return widgets
    .filter(({ visible }) => visible)
    .flatMap(({ id }) =>
      id === 'devices' ? deviceRows : [{ key: id, type: id }],
    );
}
