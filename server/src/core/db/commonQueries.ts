import sql, { type Sql } from 'sql-template-tag';
import type { Queryable } from './database';

/** A scalar subquery with the rows of `select` as a JSON array, in order. */
export function toJsonArray(select: Sql): Sql {
  return sql`(SELECT coalesce(json_agg(item), '[]') FROM (${select}) item)`;
}

/** NFD splits accents off as combining marks. Phones type U+2019 where keyboards type U+0027. */
function foldForSearch(text: Sql): Sql {
  return sql`lower(regexp_replace(normalize(${text}, NFD), '[\\u0300-\\u036f\\u2019'']', '', 'g'))`;
}

/** A condition that `text` contains `search`, ignoring letter case, accents and apostrophes. */
export function matchSearch(text: Sql, search: string): Sql {
  return search === ''
    ? sql`TRUE`
    : sql`strpos(${foldForSearch(text)}, ${foldForSearch(sql`${search}`)}) > 0`;
}

export async function pingDatabase(db: Queryable): Promise<void> {
  await db.query(sql`SELECT 1`);
}
