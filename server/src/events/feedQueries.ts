import {
  DASHBOARD_EVENT_COUNT,
  EVENT_RETENTION_MS,
  type FeedQuery,
  MAX_MISSED_COUNT,
} from '@lintel/domain';
import pg from 'pg';
import sql, { empty, raw, type Sql } from 'sql-template-tag';
import type { Queryable } from '../core/db/database';
import {
  buildEventsSelect,
  buildSourcesSelect,
  type EventRow,
} from './eventQueries';

/** Every distinct limit is another prepared statement, so limits are rounded up to a multiple of this. */
const PAGE_SIZE_STEP = 32;

const RETENTION_INTERVAL = raw(`interval '${EVENT_RETENTION_MS} milliseconds'`);

export interface FeedPosition {
  startedAt: Date;
  id: string;
}

interface FeedFilter extends Omit<FeedQuery, 'cursor' | 'limit'> {
  before?: FeedPosition;
}

/** With a parameter as its LIMIT, PostgreSQL would plan the statement again on every call. */
function toSqlConstant(value: number): Sql {
  return raw(String(value));
}

/**
 * The newest `limit` matching events of each of the user's devices. Each device is one
 * range scan of a feed index, so the cost does not depend on the number of events.
 */
function buildCandidatesSelect(
  userId: string | Sql,
  { location, device, label, missed, before }: FeedFilter,
  limit: number | Sql,
  now: Date | Sql,
): Sql {
  const indexedRows = missed
    ? sql`SELECT event_id, device_id, started_at, labels FROM event_recipients
        WHERE missed AND membership_id = s.membership_id`
    : sql`SELECT id AS event_id, device_id, started_at, labels FROM events WHERE clip_recheck_at IS NULL`;
  // A partial index is used only when the label is a literal.
  const labelCondition = label
    ? sql`AND ${raw(pg.escapeLiteral(label))} = ANY(labels)`
    : empty;
  return sql`
    SELECT s.*, candidate.* FROM (${buildSourcesSelect(userId, now)}) s
    CROSS JOIN LATERAL (
      SELECT event_id, started_at FROM (${indexedRows}) indexed
      WHERE device_id = s.device_id AND started_at > ${now}::timestamptz - ${RETENTION_INTERVAL}
        ${labelCondition}
        ${before ? sql`AND (started_at, event_id) < (${before.startedAt}, ${before.id})` : empty}
      ORDER BY started_at DESC, event_id DESC LIMIT ${limit}) candidate
    WHERE true
      ${location ? sql`AND s.location_id = ${location}` : empty}
      ${device ? sql`AND s.device_id = ${device}` : empty}`;
}

/** Returns at least `minRowCount` rows if they exist, and up to PAGE_SIZE_STEP - 1 more. */
export function selectFeedEvents(
  db: Queryable,
  userId: string,
  filter: FeedFilter,
  minRowCount: number,
  now: Date,
): Promise<EventRow[]> {
  const limit = toSqlConstant(
    Math.ceil(minRowCount / PAGE_SIZE_STEP) * PAGE_SIZE_STEP,
  );
  return db.query(
    buildEventsSelect(sql`
      ${buildCandidatesSelect(userId, filter, limit, now)}
      ORDER BY started_at DESC, event_id DESC LIMIT ${limit}`),
  );
}

export function buildLatestEventsSelect(userId: Sql, now: Sql): Sql {
  const limit = toSqlConstant(DASHBOARD_EVENT_COUNT);
  return buildEventsSelect(sql`
    SELECT * FROM (
      SELECT *, row_number() OVER (PARTITION BY location_id ORDER BY started_at DESC, event_id DESC) AS rank
      FROM (${buildCandidatesSelect(userId, {}, limit, now)}) candidates) ranked
    WHERE rank <= ${limit}`);
}

export function buildMissedCountSelect(userId: Sql, now: Sql): Sql {
  const limit = toSqlConstant(MAX_MISSED_COUNT);
  return sql`
    SELECT count(*) FROM (${buildCandidatesSelect(userId, { missed: true }, limit, now)} LIMIT ${limit}) missed`;
}

/** Marks up to `limit` missed events as reviewed, and returns their number. */
export async function updateMissedToReviewed(
  db: Queryable,
  userId: string,
  limit: number,
  now: Date,
): Promise<number> {
  const rows = await db.query(sql`
    UPDATE event_recipients r SET missed = false, reviewed = true
    FROM (${buildCandidatesSelect(userId, { missed: true }, limit, now)} LIMIT ${limit}) batch
    WHERE r.event_id = batch.event_id AND r.membership_id = batch.membership_id
    RETURNING 1`);
  return rows.length;
}
