import path from 'node:path';
import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { runner as migrateSchema } from 'node-pg-migrate';
import { createJobLogger } from '../jobs/jobRunner';
import type { Logger } from '../logger';
import { PACKAGE_DIRECTORY } from '../packageDirectory';

const MIGRATIONS_DIRECTORY = path.join(PACKAGE_DIRECTORY, 'migrations');

/** Safe when several servers start together: an advisory lock serializes them. */
export async function migrateDatabase(
  databaseUrl: string,
  logger: Logger,
): Promise<void> {
  await migrateSchema({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    migrationsTable: 'schema_migrations',
    direction: 'up',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: message => logger.debug(message),
  });
  await migrateJobQueue({
    connectionString: databaseUrl,
    logger: createJobLogger(logger),
  });
}
