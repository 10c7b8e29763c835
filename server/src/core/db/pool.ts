import pg from 'pg';
import type { Logger } from '../logger';

const CONNECT_TIMEOUT_MS = 5000;

function createTypeParsers(): pg.CustomTypesConfig {
  const { INT8, TIMESTAMPTZ } = pg.types.builtins;
  const parseTimestamp: (text: string) => Date =
    pg.types.getTypeParser(TIMESTAMPTZ);
  const parsers = new pg.TypeOverrides();
  parsers.setTypeParser(TIMESTAMPTZ, text =>
    parseTimestamp(text).toISOString(),
  );
  // Counts, sizes and sequence values all stay below 2^53.
  parsers.setTypeParser(INT8, Number);
  return parsers;
}

/** Rows from this pool hold `timestamptz` as ISO strings and `bigint` as numbers. */
export function createPool(
  databaseUrl: string,
  size: number,
  logger: Logger,
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: size,
    // Idle connections keep their prepared statements.
    min: size,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    // JIT compilation takes longer than any of our queries.
    options: '-c jit=off',
    types: createTypeParsers(),
  });
  // Without both listeners, a PostgreSQL restart would raise an unhandled `error` event.
  pool.on('error', () => {});
  pool.on('connect', client => {
    client.on('error', err =>
      logger.warn({ err }, 'PostgreSQL connection failed'),
    );
  });
  return pool;
}
