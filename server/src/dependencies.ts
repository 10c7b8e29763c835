import { systemClock } from './core/clock';
import type { Config } from './core/config';
import type { ServerDependencies } from './core/context';
import { createLogger } from './core/logger';
import { createSmtpMailer } from './core/mail';
import { createStorage } from './core/storage/createStorage';

export function createDependencies(config: Config): ServerDependencies {
  return {
    config,
    clock: systemClock,
    logger: createLogger(config.LOG_LEVEL),
    mailer: createSmtpMailer(config),
    storage: createStorage(config),
  };
}
