import { randomUUID } from 'node:crypto';
import type { Context, ServerDependencies } from './context';
import { Bus } from './db/bus';
import { createDatabase } from './db/database';
import { migrateDatabase } from './db/migrate';
import { createPool } from './db/pool';
import { createRateLimiter } from './rateLimiter';
import { createRemuxer } from './remux/remuxer';
import { createSigner } from './signer';

/** Connects to PostgreSQL and migrates it. */
export async function openContext(
  dependencies: ServerDependencies,
): Promise<{ context: Context; close(): Promise<void> }> {
  const { config, logger } = dependencies;
  const pool = createPool(
    config.DATABASE_URL,
    config.DATABASE_POOL_SIZE,
    logger,
  );
  const firstClient = await pool
    .connect()
    .catch((cause: NodeJS.ErrnoException) => {
      throw new Error(
        `DATABASE_URL is not reachable: ${cause.message || cause.code}`,
        { cause },
      );
    });
  firstClient.release(true);
  await migrateDatabase(config.DATABASE_URL, logger);

  const bus = new Bus(pool, logger);
  const signer = createSigner(config.SECRET_KEY);
  const remuxer = createRemuxer(logger);
  return {
    context: {
      ...dependencies,
      serverId: randomUUID(),
      db: createDatabase(pool, bus),
      bus,
      signer,
      rateLimiter: createRateLimiter(pool, signer),
      remuxer,
    },
    async close() {
      await remuxer.close();
      await pool.end();
    },
  };
}
