import {
  BUILT_IN_MODE_KINDS,
  BUILT_IN_MODE_NAMES,
  type Location,
  type Mode,
} from '@lintel/domain';
import type { ArmingRequest } from './armingAttempts';

/** One row of the Mode Picker. */
interface ModeChoice extends Pick<Mode, 'id' | 'kind' | 'name'> {
  /** One for each location. */
  requests: ArmingRequest[];
}

/** One location offers all its modes; several offer the built-in modes that they share. */
export function listModeChoices(locations: Location[]): ModeChoice[] {
  const requests = locations.flatMap(({ name, modes }) =>
    modes.map(mode => ({ locationName: name, mode })),
  );
  if (locations.length === 1) {
    return requests.map(request => ({ ...request.mode, requests: [request] }));
  }
  return BUILT_IN_MODE_KINDS.map(kind => ({
    id: kind,
    kind,
    name: BUILT_IN_MODE_NAMES[kind],
    requests: requests.filter(({ mode }) => mode.kind === kind),
  }));
}

/** Returns undefined when `locations` are in different modes. */
export function findCurrentChoice(
  locations: Location[],
): ModeChoice | undefined {
  const currentModeIds = new Set(
    locations.map(location => location.currentModeId),
  );
  return listModeChoices(locations).find(({ requests }) =>
    requests.every(({ mode }) => currentModeIds.has(mode.id)),
  );
}
