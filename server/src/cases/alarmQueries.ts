import type { MonitoringSettings, PersonDetection } from '@lintel/domain';
import sql from 'sql-template-tag';
import type { Transaction } from '../core/db/database';

export interface PersonEvent extends Pick<
  PersonDetection,
  'deviceHasZones' | 'insideZone'
> {
  eventId: string;
  locationId: string;
  deviceId: string;
  startedAt: Date;
}

export interface AlarmFacts
  extends
    Omit<PersonDetection, keyof PersonEvent>,
    Pick<MonitoringSettings, 'exitDelaySec' | 'zonesOnly'> {
  deviceName: string;
  /** The case that an earlier report of the event joined. */
  caseId: string | null;
}

/** Null when the device is not monitored. */
export function findAlarmFacts(
  tx: Transaction,
  { eventId, deviceId, startedAt }: PersonEvent,
): Promise<AlarmFacts | null> {
  // Counted from the first of consecutive away modes, so that a schedule does not restart the exit delay.
  const armedAt = sql`(
    SELECT min(changed_at) FROM mode_changes
    WHERE location_id = d.location_id AND changed_at <= ${startedAt} AND (changed_at, id) > (
      SELECT changed_at, id FROM mode_changes
      WHERE location_id = d.location_id AND changed_at <= ${startedAt} AND mode_kind <> 'away'
      ORDER BY changed_at DESC, id DESC LIMIT 1))`;
  const disarmedAt = sql`(
    SELECT min(changed_at) FROM mode_changes
    WHERE location_id = d.location_id AND changed_at > ${startedAt} AND mode_kind = 'disarmed' AND source = 'user')`;
  return tx.queryOptional(sql`
    SELECT d.name AS "deviceName", d.placement,
      s.exit_delay_sec AS "exitDelaySec", s.zones_only AS "zonesOnly",
      date_part('epoch', person.appeared_at - ${armedAt}) * 1000 AS "armedDurationMs",
      date_part('epoch', ${disarmedAt} - person.appeared_at) * 1000 AS "disarmDelayMs",
      (SELECT case_id FROM case_events WHERE event_id = ${eventId}) AS "caseId"
    FROM devices d JOIN monitoring_settings s USING (location_id)
    CROSS JOIN (
      SELECT started_at + person_offset_sec * interval '1 second' AS appeared_at
      FROM events WHERE id = ${eventId}) person
    WHERE d.id = ${deviceId} AND d.id <> ALL(s.excluded_device_ids)`);
}

export async function insertCaseEvent(
  tx: Transaction,
  caseId: string,
  event: { eventId: string; deviceName: string },
): Promise<void> {
  await tx.query(sql`
    INSERT INTO case_events (event_id, case_id, device_name) VALUES (${event.eventId}, ${caseId}, ${event.deviceName})`);
}
