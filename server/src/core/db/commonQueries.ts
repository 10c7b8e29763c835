import sql, { type Sql } from 'sql-template-tag';
import type { Queryable } from './database';

/** A scalar subquery with the rows of `select` as a JSON array, in order. */
export function toJsonArray(select: Sql): Sql {
  return sql`(SELECT coalesce(json_agg(item), '[]') FROM (${select}) item)`;
}

export async function pingDatabase(db: Queryable): Promise<void> {
  await db.query(sql`SELECT 1`);
}
