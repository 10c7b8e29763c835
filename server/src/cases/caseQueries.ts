import type { CaseRequest, CaseSummary, Location } from '@lintel/domain';
import sql, { type Sql } from 'sql-template-tag';
import type { Queryable, Transaction } from '../core/db/database';

/** The columns are described in the `cases` migration. */
export interface CaseRow extends CaseSummary {
  dispatchAddress: string;
  dispatchable: boolean;
  agentId: string | null;
  lastActivityAt: string;
  alertedAt: string;
  waitingSince: string | null;
  unanswered: boolean;
  confirmed: boolean;
  handedOff: boolean;
  intrusionAt: string | null;
}

export type DispatchTarget = Pick<CaseRow, 'dispatchAddress' | 'dispatchable'>;
export type CaseLocation = Pick<
  Location,
  'name' | 'countryCode' | 'dispatchAddress' | 'entitled'
>;

/** Expects `cases` as `c`. */
export const CASE_SUMMARY_COLUMNS = sql`c.id, c.location_id AS "locationId", c.type, c.status, c.practice`;

const CASE_ROW_COLUMNS = sql`
  ${CASE_SUMMARY_COLUMNS}, c.dispatch_address AS "dispatchAddress", c.dispatchable, c.agent_id AS "agentId",
  c.last_activity_at AS "lastActivityAt", c.alerted_at AS "alertedAt", c.waiting_since AS "waitingSince",
  c.unanswered, c.confirmed, c.handed_off AS "handedOff", c.intrusion_at AS "intrusionAt"`;

export function findCaseRow(
  db: Queryable,
  caseId: string,
): Promise<CaseRow | null> {
  return db.queryOptional(
    sql`SELECT ${CASE_ROW_COLUMNS} FROM cases c WHERE c.id = ${caseId}`,
  );
}

export function findOpenCaseRow(
  db: Queryable,
  { locationId, type, practice }: CaseRequest,
): Promise<CaseRow | null> {
  return db.queryOptional(sql`
    SELECT ${CASE_ROW_COLUMNS} FROM cases c
    WHERE c.is_open AND c.location_id = ${locationId} AND c.type = ${type} AND c.practice = ${practice}`);
}

/** Omits unanswered cases with no deadline left, which accumulate on a server without agents. */
export function selectCasesWithDeadlines(
  db: Queryable,
  intrusionSince: Date,
): Promise<CaseRow[]> {
  return db.query(sql`
    SELECT ${CASE_ROW_COLUMNS} FROM cases c
    WHERE c.is_open AND (c.agent_id IS NOT NULL OR NOT c.unanswered OR c.intrusion_at >= ${intrusionSince})`);
}

export function insertCase(
  tx: Transaction,
  request: CaseRequest & DispatchTarget & { createdBy: string | null },
  now: Date,
): Promise<CaseRow> {
  return tx.queryOne(sql`
    INSERT INTO cases AS c (location_id, type, practice, created_by, dispatch_address, dispatchable,
      created_at, last_activity_at, alerted_at, waiting_since)
    VALUES (${request.locationId}, ${request.type}, ${request.practice}, ${request.createdBy},
      ${request.dispatchAddress}, ${request.dispatchable}, ${now}, ${now}, ${now}, ${now})
    RETURNING ${CASE_ROW_COLUMNS}`);
}

export async function updateCase(tx: Transaction, row: CaseRow): Promise<void> {
  await tx.query(sql`
    UPDATE cases SET status = ${row.status}, dispatch_address = ${row.dispatchAddress},
      dispatchable = ${row.dispatchable}, agent_id = ${row.agentId}, last_activity_at = ${row.lastActivityAt},
      alerted_at = ${row.alertedAt}, waiting_since = ${row.waitingSince}, unanswered = ${row.unanswered},
      confirmed = ${row.confirmed}, handed_off = ${row.handedOff}, intrusion_at = ${row.intrusionAt}
    WHERE id = ${row.id}`);
}

export async function insertCaseEntry(
  tx: Transaction,
  caseId: string,
  entry: { kind: string; actorName: string | null; text: string },
  now: Date,
): Promise<void> {
  await tx.query(sql`
    INSERT INTO case_entries (case_id, created_at, kind, actor_name, text)
    VALUES (${caseId}, ${now}, ${entry.kind}, ${entry.actorName}, ${entry.text})`);
}

export function findLatestCaseEntry(
  db: Queryable,
  caseId: string,
  kind: string,
): Promise<{ at: string; text: string } | null> {
  return db.queryOptional(sql`
    SELECT created_at AS at, text FROM case_entries
    WHERE case_id = ${caseId} AND kind = ${kind} ORDER BY creation_order DESC LIMIT 1`);
}

export function selectCaseLocation(
  db: Queryable,
  locationId: string,
  now: Date,
): Promise<CaseLocation & { memberIds: string[] }> {
  return db.queryOne(sql`
    SELECT l.name, l.country_code AS "countryCode", l.dispatch_address AS "dispatchAddress",
      p.entitled_until > ${now} AS entitled,
      ARRAY(SELECT user_id::text FROM memberships WHERE location_id = l.id AND user_id IS NOT NULL) AS "memberIds"
    FROM locations l JOIN subscriptions p ON p.user_id = l.owner_id WHERE l.id = ${locationId}`);
}

export function buildOpenCasesSelect(userId: Sql): Sql {
  return sql`
    SELECT ${CASE_SUMMARY_COLUMNS} FROM cases c JOIN memberships m USING (location_id)
    WHERE m.user_id = ${userId} AND c.is_open ORDER BY c.practice, c.creation_order DESC`;
}

export function findLocationWithOpenCase(
  db: Queryable,
  locationIds: string[],
): Promise<{ name: string } | null> {
  return db.queryOptional(sql`
    SELECT l.name FROM cases c JOIN locations l ON l.id = c.location_id
    WHERE c.is_open AND NOT c.practice AND c.location_id = ANY(${locationIds}) LIMIT 1`);
}

export async function hasHeldEvents(
  db: Queryable,
  deviceId: string,
): Promise<boolean> {
  const rows = await db.query(sql`
    SELECT 1 FROM held_events h JOIN events e ON e.id = h.event_id WHERE e.device_id = ${deviceId} LIMIT 1`);
  return rows.length > 0;
}
