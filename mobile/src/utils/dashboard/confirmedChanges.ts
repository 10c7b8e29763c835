import type { ArmingResult, Dashboard, Location } from '@lintel/domain';

/** What the server's response to a mutation says about the Dashboard. */
export type ConfirmedChange =
  | { type: 'location'; location: Location }
  | { type: 'arming'; results: ArmingResult[] };

function applyLocation(dashboard: Dashboard, location: Location): Dashboard {
  const locations = [...dashboard.locations];
  const index = locations.findIndex(({ id }) => id === location.id);
  locations[index === -1 ? locations.length : index] = location;
  return { ...dashboard, locations };
}

function applyArmingResults(
  dashboard: Dashboard,
  results: ArmingResult[],
): Dashboard {
  const resultByLocationId = new Map(
    results.map(result => [result.locationId, result]),
  );
  const locations = dashboard.locations.map(location => {
    const result = resultByLocationId.get(location.id);
    if (!result) {
      return location;
    }
    const { modeId: currentModeId, nextScheduledChange } = result;
    return { ...location, currentModeId, nextScheduledChange };
  });
  const devices = dashboard.devices.map(device => {
    const result = resultByLocationId.get(device.locationId);
    if (!result) {
      return device;
    }
    const confirmed = result.confirmedDevices.some(
      ({ id }) => id === device.id,
    );
    return { ...device, confirmed };
  });
  return { ...dashboard, locations, devices };
}

export function applyConfirmedChange(
  dashboard: Dashboard,
  change: ConfirmedChange,
): Dashboard {
  return change.type === 'location'
    ? applyLocation(dashboard, change.location)
    : applyArmingResults(dashboard, change.results);
}
