import sql from 'sql-template-tag';
import type { Queryable } from '../core/db/database';
import {
  buildEventSourceSelect,
  buildSourcesSelect,
} from '../events/eventQueries';
import type { MediaSubject } from './mediaKeys';

/** Null when the session has ended or its user cannot see the subject. */
export function findSessionAccess(
  db: Queryable,
  sessionId: string,
  { kind, id }: MediaSubject,
  now: Date,
): Promise<{ canPlayClip: boolean } | null> {
  const userId = sql`(SELECT user_id FROM sessions WHERE id = ${sessionId})`;
  return db.queryOptional(
    kind === 'snapshot'
      ? sql`SELECT false AS "canPlayClip" FROM (${buildSourcesSelect(userId, now)}) s WHERE device_id = ${id}`
      : sql`SELECT entitled OR held AS "canPlayClip" FROM (${buildEventSourceSelect(userId, id, now)}) s`,
  );
}
