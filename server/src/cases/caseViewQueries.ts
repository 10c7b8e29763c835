import type { EmergencyCase, Premises, QueuedCase } from '@lintel/domain';
import sql from 'sql-template-tag';
import { toJsonArray } from '../core/db/commonQueries';
import type { Queryable } from '../core/db/database';
import { HAND_OFF } from '../receiver/signalQueries';
import { CASE_SUMMARY_COLUMNS } from './caseQueries';
import { IS_ARMED } from './videoAccessQueries';

const MAX_LISTED_EVENTS = 50;

const CASES_WITH_LOCATIONS = sql`cases c JOIN locations l ON l.id = c.location_id`;

/** Real before practice, waiting before attended, then by danger to life, then longest wait. */
const URGENCY = sql`
  c.practice, c.waiting_since IS NULL,
  array_position('{fire,medical,police,alarm}'::text[], c.type), c.alerted_at, c.id`;

const SHARED_COLUMNS = sql`
  ${CASE_SUMMARY_COLUMNS}, c.created_at AS "createdAt", l.name AS "locationName", c.dispatchable,
  c.unanswered, ${HAND_OFF} AS "handOff"`;

const TIMELINE = toJsonArray(sql`
  SELECT iso_timestamp(created_at) AS at, kind, actor_name AS "actorName", text
  FROM case_entries WHERE case_id = c.id ORDER BY creation_order`);

const NOTES = toJsonArray(sql`
  SELECT iso_timestamp(created_at) AS at, text
  FROM case_entries WHERE case_id = c.id AND kind = 'note' ORDER BY creation_order`);

const EVENTS = toJsonArray(sql`
  SELECT e.id, h.device_name AS "deviceName", iso_timestamp(e.started_at) AS "startedAt"
  FROM case_events h JOIN events e ON e.id = h.event_id
  WHERE h.case_id = c.id ORDER BY e.started_at DESC LIMIT ${MAX_LISTED_EVENTS}`);

const EMERGENCY_CASE_COLUMNS = sql`
  ${SHARED_COLUMNS}, c.created_by AS "createdBy", c.dispatch_address AS "dispatchAddress",
  ${NOTES} AS notes, ${TIMELINE} AS timeline, ${EVENTS} AS events`;

const QUEUED_CASE_COLUMNS = sql`
  ${SHARED_COLUMNS}, c.waiting_since AS "waitingSince", c.confirmed,
  (SELECT json_build_object('id', id, 'displayName', display_name) FROM staff_members WHERE id = c.agent_id) AS agent,
  (SELECT count(*) FROM case_entries WHERE case_id = c.id)
    + (SELECT count(*) FROM case_events WHERE case_id = c.id) AS version`;

export function findEmergencyCase(
  db: Queryable,
  caseId: string,
): Promise<EmergencyCase | null> {
  return db.queryOptional(
    sql`SELECT ${EMERGENCY_CASE_COLUMNS} FROM ${CASES_WITH_LOCATIONS} WHERE c.id = ${caseId}`,
  );
}

export function selectEmergencyCases(
  db: Queryable,
  locationId: string,
  beforeOrder: number,
  limit: number,
): Promise<(EmergencyCase & { creationOrder: number })[]> {
  return db.query(sql`
    SELECT ${EMERGENCY_CASE_COLUMNS}, c.creation_order AS "creationOrder" FROM ${CASES_WITH_LOCATIONS}
    WHERE c.location_id = ${locationId} AND c.creation_order < ${beforeOrder}
    ORDER BY c.creation_order DESC LIMIT ${limit}`);
}

export function findQueuedCase(
  db: Queryable,
  caseId: string,
): Promise<QueuedCase | null> {
  return db.queryOptional(
    sql`SELECT ${QUEUED_CASE_COLUMNS} FROM ${CASES_WITH_LOCATIONS} WHERE c.id = ${caseId}`,
  );
}

/** Most urgent first. Accounts share `limit` equally, so that one cannot displace the others' cases. */
export function selectQueuedCases(
  db: Queryable,
  limit: number,
): Promise<QueuedCase[]> {
  return db.query(sql`
    SELECT ${QUEUED_CASE_COLUMNS} FROM ${CASES_WITH_LOCATIONS}
    WHERE c.id = ANY(ARRAY(
      SELECT c.id FROM ${CASES_WITH_LOCATIONS} WHERE c.is_open
      ORDER BY c.practice, row_number() OVER (PARTITION BY l.owner_id ORDER BY ${URGENCY}), ${URGENCY}
      LIMIT ${limit}))
    ORDER BY ${URGENCY}`);
}

export function selectLocationState(
  db: Queryable,
  locationId: string,
): Promise<
  Pick<Premises, 'countryCode' | 'timeZone' | 'modeName' | 'armedCameras'>
> {
  const armedCameras = sql`
    SELECT d.id, d.name, d.online FROM devices d
    WHERE d.location_id = l.id AND ${IS_ARMED} ORDER BY d.creation_order`;
  return db.queryOne(sql`
    SELECT l.country_code AS "countryCode", l.time_zone AS "timeZone", m.name AS "modeName",
      ${toJsonArray(armedCameras)} AS "armedCameras"
    FROM locations l JOIN modes m ON m.id = l.current_mode_id WHERE l.id = ${locationId}`);
}
