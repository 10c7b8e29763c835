import type { Device, Location, ModeKind } from '@lintel/domain';
import sql from 'sql-template-tag';
import { toJsonArray } from '../core/db/commonQueries';
import type { Queryable, Transaction } from '../core/db/database';
import { IS_CONFIRMED } from '../devices/deviceQueries';
import { NEXT_SCHEDULED_CHANGE } from '../locations/locationQueries';

interface ModeSelection {
  locationId: string;
  modeId: string;
}

interface AppliedMode extends ModeSelection {
  name: string;
  kind: ModeKind;
  wasCurrent: boolean;
}

/** Locks each location. A selection whose mode belongs to another location is left out of the result. */
export function updateCurrentModes(
  tx: Transaction,
  selections: ModeSelection[],
  source: 'user' | 'schedule',
  now: Date,
): Promise<AppliedMode[]> {
  const locationIds = selections.map(({ locationId }) => locationId);
  const modeIds = selections.map(({ modeId }) => modeId);
  return tx.query(sql`
    WITH updated AS (
      UPDATE locations l SET current_mode_id = m.id,
        mode_set_manually_at = coalesce(${source === 'user' ? now : null}, l.mode_set_manually_at)
      FROM unnest(${locationIds}::uuid[], ${modeIds}::uuid[]) AS selection(location_id, mode_id)
      JOIN modes m ON m.id = selection.mode_id AND m.location_id = selection.location_id
      WHERE l.id = m.location_id
      RETURNING m.*
    )
    INSERT INTO mode_changes (location_id, changed_at, mode_id, mode_name, mode_kind, source)
    SELECT location_id, ${now}, id, name, kind, ${source} FROM updated
    RETURNING location_id AS "locationId", mode_id AS "modeId", mode_name AS name, mode_kind AS kind,
      -- The subquery reads the row as it was before this statement.
      mode_id = (SELECT current_mode_id FROM locations l WHERE l.id = location_id) AS "wasCurrent"`);
}

export interface ArmingState extends Pick<
  Location,
  'currentModeId' | 'nextScheduledChange'
> {
  devices: Pick<Device, 'id' | 'name' | 'online' | 'confirmed'>[];
}

export function findArmingState(
  db: Queryable,
  locationId: string,
): Promise<ArmingState | null> {
  const devices = sql`
    SELECT d.id, d.name, d.online, ${IS_CONFIRMED} AS confirmed
    FROM devices d WHERE d.location_id = l.id ORDER BY d.creation_order`;
  return db.queryOptional(sql`
    SELECT l.current_mode_id AS "currentModeId", ${NEXT_SCHEDULED_CHANGE} AS "nextScheduledChange",
      ${toJsonArray(devices)} AS devices
    FROM locations l WHERE l.id = ${locationId}`);
}
