import type { Premises, QueuedCase } from '@lintel/domain';
import sql, { type Sql } from 'sql-template-tag';
import { toJsonArray } from '../core/db/commonQueries';
import type { Queryable } from '../core/db/database';
import { buildUndeliveredCancelsSelect } from '../receiver/cancelCallQueries';
import { CASES_WITH_LOCATIONS, SHARED_COLUMNS } from './caseViewQueries';
import { IS_ARMED } from './videoAccessQueries';

/**
 * Real before practice; waiting cases, then cancellations to phone through, then attended
 * cases; within each by danger to life, then longest wait.
 */
const URGENCY = sql`
  c.practice, c.waiting_since IS NULL, c.is_open,
  array_position('{fire,medical,police,alarm}'::text[], c.type), c.alerted_at, c.id`;

function buildQueuedCasesSelect(now: Date): Sql {
  return sql`
    SELECT ${SHARED_COLUMNS}, coalesce(c.waiting_since, undelivered.created_at) AS "waitingSince", c.confirmed,
      CASE WHEN undelivered.case_id IS NOT NULL
        THEN json_build_object('accountNumber', undelivered.account) END AS "undeliveredCancel",
      (SELECT json_build_object('id', id, 'displayName', display_name) FROM staff_members WHERE id = c.agent_id) AS agent,
      (SELECT count(*) FROM case_entries WHERE case_id = c.id)
        + (SELECT count(*) FROM case_events WHERE case_id = c.id) AS version
    FROM ${CASES_WITH_LOCATIONS}
    LEFT JOIN (${buildUndeliveredCancelsSelect(now)}) undelivered ON undelivered.case_id = c.id`;
}

export function findQueuedCase(
  db: Queryable,
  caseId: string,
  now: Date,
): Promise<QueuedCase | null> {
  return db.queryOptional(
    sql`${buildQueuedCasesSelect(now)} WHERE c.id = ${caseId}`,
  );
}

/** Most urgent first. Accounts share `limit` equally, so that one cannot displace the others' cases. */
export function selectQueuedCases(
  db: Queryable,
  limit: number,
  now: Date,
): Promise<QueuedCase[]> {
  const candidateIds = sql`
    SELECT id FROM cases WHERE is_open
    UNION ALL
    SELECT case_id FROM (${buildUndeliveredCancelsSelect(now)}) undelivered`;
  return db.query(sql`
    ${buildQueuedCasesSelect(now)}
    WHERE c.id = ANY(ARRAY(
      SELECT c.id FROM ${CASES_WITH_LOCATIONS} WHERE c.id = ANY(ARRAY(${candidateIds}))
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
