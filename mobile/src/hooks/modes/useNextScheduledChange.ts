import { type Location, MINUTE_MS } from '@lintel/domain';
import { findMode } from '../../utils/modes/describeMode';
import { formatScheduledTime } from '../../utils/modes/formatScheduledTime';
import { useNow } from '../useNow';
import { useServices } from '../useServices';

/** Describes the earliest scheduled change among `locations`: "Armed Home at 10:00 PM". */
export function useNextScheduledChange(locations: Location[]): string | null {
  const { phone } = useServices();
  const nowMs = useNow(MINUTE_MS);
  const [change] = locations
    .flatMap(location =>
      location.nextScheduledChange
        ? { location, ...location.nextScheduledChange }
        : [],
    )
    .sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
  const mode = change && findMode(change.location, change.modeId);
  if (!mode) {
    return null;
  }
  const { name, timeZone } = change.location;
  const text = `${mode.name} ${formatScheduledTime(change.at, { timeZone, phone, nowMs })}`;
  return locations.length > 1 ? `${text} (${name})` : text;
}
