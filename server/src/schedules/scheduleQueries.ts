import type { ScheduleRule, ScheduleRuleInput } from '@lintel/domain';
import type { Occurrence, Schedule } from '@lintel/domain/scheduleTiming';
import sql, { type Sql } from 'sql-template-tag';
import { toJsonArray } from '../core/db/commonQueries';
import type { Queryable, Transaction } from '../core/db/database';

export interface LocationSchedule extends Schedule {
  locationId: string;
  enabled: boolean;
  nextAt: string | null;
  modeSetManuallyAt: string | null;
}

const RULE_COLUMNS = sql`
  id, location_id AS "locationId", days, to_char(start_time, 'HH24:MI') AS "startTime", mode_id AS "modeId"`;

function buildRulesSelect(locationId: Sql | string): Sql {
  return sql`SELECT ${RULE_COLUMNS} FROM schedule_rules WHERE location_id = ${locationId} ORDER BY creation_order`;
}

export function selectRules(
  db: Queryable,
  locationId: string,
): Promise<ScheduleRule[]> {
  return db.query(buildRulesSelect(locationId));
}

export function insertRule(
  db: Queryable,
  locationId: string,
  rule: ScheduleRuleInput,
): Promise<ScheduleRule> {
  return db.queryOne(sql`
    INSERT INTO schedule_rules (location_id, days, start_time, mode_id)
    VALUES (${locationId}, ${rule.days}, ${rule.startTime}, ${rule.modeId})
    RETURNING ${RULE_COLUMNS}`);
}

export function updateRule(
  db: Queryable,
  locationId: string,
  ruleId: string,
  rule: ScheduleRuleInput,
): Promise<ScheduleRule | null> {
  return db.queryOptional(sql`
    UPDATE schedule_rules SET days = ${rule.days}, start_time = ${rule.startTime}, mode_id = ${rule.modeId}
    WHERE id = ${ruleId} AND location_id = ${locationId}
    RETURNING ${RULE_COLUMNS}`);
}

export function deleteRule(
  db: Queryable,
  locationId: string,
  ruleId: string,
): Promise<ScheduleRule | null> {
  return db.queryOptional(sql`
    DELETE FROM schedule_rules WHERE id = ${ruleId} AND location_id = ${locationId} RETURNING ${RULE_COLUMNS}`);
}

export async function updateScheduleEnabled(
  db: Queryable,
  locationId: string,
  enabled: boolean,
): Promise<void> {
  await db.query(
    sql`UPDATE locations SET schedule_enabled = ${enabled} WHERE id = ${locationId}`,
  );
}

export async function hasDueSchedule(
  db: Queryable,
  now: Date,
): Promise<boolean> {
  const rows = await db.query(
    sql`SELECT id FROM locations WHERE next_schedule_at <= ${now} LIMIT 1`,
  );
  return rows.length > 0;
}

export async function lockDueLocations(
  tx: Transaction,
  now: Date,
  limit: number,
): Promise<string[]> {
  const rows = await tx.query<{ id: string }>(sql`
    SELECT id FROM locations WHERE next_schedule_at <= ${now}
    ORDER BY next_schedule_at LIMIT ${limit} FOR NO KEY UPDATE SKIP LOCKED`);
  return rows.map(row => row.id);
}

export function selectSchedules(
  db: Queryable,
  locationIds: string[],
): Promise<LocationSchedule[]> {
  return db.query(sql`
    SELECT l.id AS "locationId", l.time_zone AS "timeZone", l.schedule_enabled AS enabled,
      l.next_schedule_at AS "nextAt", l.mode_set_manually_at AS "modeSetManuallyAt",
      ${toJsonArray(buildRulesSelect(sql`l.id`))} AS rules
    FROM locations l WHERE l.id = ANY(${locationIds})`);
}

export async function updateNextOccurrences(
  db: Queryable,
  occurrences: ({ locationId: string } & Partial<Occurrence>)[],
): Promise<void> {
  const locationIds = occurrences.map(({ locationId }) => locationId);
  const times = occurrences.map(({ at }) => at);
  const modeIds = occurrences.map(({ modeId }) => modeId);
  await db.query(sql`
    UPDATE locations l SET next_schedule_at = next.at, next_schedule_mode_id = next.mode_id
    FROM unnest(${locationIds}::uuid[], ${times}::timestamptz[], ${modeIds}::uuid[]) AS next(location_id, at, mode_id)
    WHERE l.id = next.location_id`);
}

export async function postponeSchedule(
  db: Queryable,
  locationId: string,
  retryAt: Date,
): Promise<void> {
  await db.query(
    sql`UPDATE locations SET next_schedule_at = ${retryAt} WHERE id = ${locationId}`,
  );
}
