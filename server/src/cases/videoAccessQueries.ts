import sql, { type Sql } from 'sql-template-tag';
import type { Queryable, Transaction } from '../core/db/database';

/** Expects `devices` as `d`. A camera is armed when it detects motion in a mode other than Disarmed. */
export const IS_ARMED = sql`EXISTS (
  SELECT 1 FROM locations home
  JOIN modes current_mode ON current_mode.id = home.current_mode_id AND current_mode.kind <> 'disarmed'
  JOIN mode_device_rules r ON r.mode_id = current_mode.id AND r.device_id = d.id AND r.motion
  WHERE home.id = d.location_id)`;

/** The open cases, as `c`, of the agent whose unexpired session is `s`. */
function buildOwnCasesJoin(now: Date): Sql {
  return sql`staff_sessions s JOIN cases c ON c.agent_id = s.staff_id AND c.is_open AND s.expires_at > ${now}`;
}

interface ViewableEvent {
  caseId: string;
  deviceName: string;
  thumbnailVersion: number;
  clipState: 'none' | 'uploading' | 'ready';
}

/** Null unless the event belongs to an open case of the session's agent. */
export function findViewableEvent(
  db: Queryable,
  staffSessionId: string,
  eventId: string,
  now: Date,
): Promise<ViewableEvent | null> {
  return db.queryOptional(sql`
    SELECT c.id AS "caseId", h.device_name AS "deviceName", e.thumbnail_version AS "thumbnailVersion",
      e.clip_state AS "clipState"
    FROM ${buildOwnCasesJoin(now)}
    JOIN case_events h ON h.case_id = c.id JOIN events e ON e.id = h.event_id
    WHERE s.id = ${staffSessionId} AND e.id = ${eventId}`);
}

export function findArmedCamera(
  db: Queryable,
  locationId: string,
  deviceId: string,
): Promise<{ name: string } | null> {
  return db.queryOptional(sql`
    SELECT d.name FROM devices d WHERE d.id = ${deviceId} AND d.location_id = ${locationId} AND ${IS_ARMED}`);
}

interface LiveGrantScope {
  caseId: string;
  sessionId: string;
  deviceId: string;
}

interface AgentLiveGrant {
  id: string;
  expiresAt: string;
}

export function findLiveGrant(
  db: Queryable,
  scope: LiveGrantScope,
  now: Date,
): Promise<AgentLiveGrant | null> {
  return db.queryOptional(sql`
    SELECT id, expires_at AS "expiresAt" FROM agent_live_grants
    WHERE case_id = ${scope.caseId} AND staff_session_id = ${scope.sessionId}
      AND device_id = ${scope.deviceId} AND expires_at > ${now}`);
}

export function insertLiveGrant(
  tx: Transaction,
  scope: LiveGrantScope,
  expiresAt: Date,
): Promise<AgentLiveGrant> {
  return tx.queryOne(sql`
    INSERT INTO agent_live_grants (case_id, staff_session_id, device_id, expires_at)
    VALUES (${scope.caseId}, ${scope.sessionId}, ${scope.deviceId}, ${expiresAt})
    RETURNING id, expires_at AS "expiresAt"`);
}

export async function isAgentGrantValid(
  db: Queryable,
  grantId: string,
  deviceId: string,
  now: Date,
): Promise<boolean> {
  const rows = await db.query(sql`
    SELECT 1 FROM ${buildOwnCasesJoin(now)}
    JOIN agent_live_grants g ON g.case_id = c.id AND g.staff_session_id = s.id
    JOIN devices d ON d.id = g.device_id AND d.location_id = c.location_id
    WHERE g.id = ${grantId} AND g.expires_at > ${now} AND d.id = ${deviceId} AND ${IS_ARMED}`);
  return rows.length > 0;
}
