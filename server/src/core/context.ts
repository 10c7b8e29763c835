import type { Clock } from './clock';
import type { Config } from './config';
import type { Bus } from './db/bus';
import type { Database } from './db/database';
import type { Logger } from './logger';
import type { Mailer } from './mail';
import type { RateLimiter } from './rateLimiter';
import type { Remuxer } from './remux/remuxer';
import type { Signer } from './signer';
import type { MediaStorage } from './storage/storage';

/** What an entry point builds and passes to `startServer`. */
export interface ServerDependencies {
  config: Config;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  storage: MediaStorage;
}

/** The first parameter of every service function. */
export interface Context extends ServerDependencies {
  /** Identifies this process in the `servers` table. */
  serverId: string;
  db: Database;
  bus: Bus;
  signer: Signer;
  rateLimiter: RateLimiter;
  remuxer: Remuxer;
}
