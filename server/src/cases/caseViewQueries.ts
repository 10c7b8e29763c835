import type { EmergencyCase } from '@lintel/domain';
import sql from 'sql-template-tag';
import { toJsonArray } from '../core/db/commonQueries';
import type { Queryable } from '../core/db/database';
import { HAND_OFF } from '../receiver/signalQueries';
import { CASE_SUMMARY_COLUMNS } from './caseQueries';

const MAX_LISTED_EVENTS = 50;

export const CASES_WITH_LOCATIONS = sql`cases c JOIN locations l ON l.id = c.location_id`;

/** What both households and agents see. */
export const SHARED_COLUMNS = sql`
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
