import { createRequire } from 'node:module';
import path from 'node:path';
import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { runner as migrateSchema } from 'node-pg-migrate';
import { createJobLogger } from '../jobs/jobRunner';
import type { Logger } from '../logger';

// Resolved through the package, because this module's own path differs in the production bundle.
const PACKAGE_PATH = createRequire(import.meta.url).resolve(
  '@lintel/server/package.json',
);
export const MIGRATIONS_DIRECTORY = path.join(
  path.dirname(PACKAGE_PATH),
  'migrations',
);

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
