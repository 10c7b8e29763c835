import type { Device } from '@lintel/domain';
import type { WidgetSetting } from '../../store/slices/preferencesSlice';

export const TILES_PER_ROW = 2;

export type DashboardRow = { key: string } & (
  | { type: 'mode' | 'events' }
  | { type: 'locationHeading'; locationId: string }
  | { type: 'tiles'; locationId: string; deviceIds: string[] }
);

type DeviceIdentity = Pick<Device, 'id' | 'locationId'>;

/** A location without devices gets one empty row, for its prompt. */
function listTileRows(
  locationId: string,
  devices: DeviceIdentity[],
): DashboardRow[] {
  const deviceIds = devices
    .filter(device => device.locationId === locationId)
    .map(({ id }) => id);
  const rowCount = Math.max(1, Math.ceil(deviceIds.length / TILES_PER_ROW));
  return Array.from({ length: rowCount }, (_, index) => ({
    key: `${locationId}/${index}`,
    type: 'tiles',
    locationId,
    deviceIds: deviceIds.slice(
      index * TILES_PER_ROW,
      (index + 1) * TILES_PER_ROW,
    ),
  }));
}

/** Flattens the visible widgets into list rows, so that only tiles near the viewport are mounted. */
export function listDashboardRows(
  widgets: WidgetSetting[],
  locationIds: string[],
  devices: DeviceIdentity[],
): DashboardRow[] {
  const deviceRows = locationIds.flatMap((locationId): DashboardRow[] => {
    const tileRows = listTileRows(locationId, devices);
    return locationIds.length > 1
      ? [{ key: locationId, type: 'locationHeading', locationId }, ...tileRows]
      : tileRows;
  });
  return widgets
    .filter(({ visible }) => visible)
    .flatMap(({ id }) =>
      id === 'devices' ? deviceRows : [{ key: id, type: id }],
    );
}
