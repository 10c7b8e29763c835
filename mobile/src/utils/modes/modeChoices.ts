import {
  BUILT_IN_MODE_KINDS,
  BUILT_IN_MODE_NAMES,
  type Location,
  type Mode,
} from '@lintel/domain';

/** One row of the Mode Picker. */
export interface ModeChoice extends Pick<Mode, 'id' | 'kind' | 'name'> {
  /** The mode to apply at each location. */
  modes: Mode[];
}

/** One location offers all its modes; several offer the built-in modes that they share. */
export function listModeChoices(locations: Location[]): ModeChoice[] {
  const modes = locations.flatMap(location => location.modes);
  if (locations.length === 1) {
    return modes.map(mode => ({ ...mode, modes: [mode] }));
  }
  return BUILT_IN_MODE_KINDS.map(kind => ({
    id: kind,
    kind,
    name: BUILT_IN_MODE_NAMES[kind],
    modes: modes.filter(mode => mode.kind === kind),
  }));
}

/** Returns undefined when `locations` are in different modes. */
export function findCurrentChoice(
  locations: Location[],
): ModeChoice | undefined {
  const currentModeIds = new Set(
    locations.map(location => location.currentModeId),
  );
  return listModeChoices(locations).find(({ modes }) =>
    modes.every(({ id }) => currentModeIds.has(id)),
  );
}
