import { MINUTE_MS, SECOND_MS } from '@lintel/domain';
import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from './errors';
import type { Signer } from './signer';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
  /** Shown to the user, followed by the time to wait. */
  message: string;
}

/** Counts in PostgreSQL, so limits hold across servers. Call it outside transactions. */
export interface RateLimiter {
  /** Throws `rateLimited` when `key` has used up `limit`. */
  consume(limit: RateLimit, key: string, count?: number): Promise<void>;
  refund(limit: RateLimit, key: string): Promise<void>;
}

function createRateLimitError(limit: RateLimit, waitMs: number): ApiError {
  const minutes = Math.ceil(waitMs / MINUTE_MS);
  const formatter = new Intl.RelativeTimeFormat('en');
  const wait =
    minutes > 90
      ? formatter.format(Math.ceil(minutes / 60), 'hour')
      : formatter.format(minutes, 'minute');
  return new ApiError('rateLimited', `${limit.message} Try again ${wait}.`, {
    retryAfterSec: Math.ceil(waitMs / SECOND_MS),
  });
}

export function createRateLimiter(pool: pg.Pool, signer: Signer): RateLimiter {
  const stores = new Map<string, RateLimiterPostgres>();

  function getStore(limit: RateLimit): RateLimiterPostgres {
    const store =
      stores.get(limit.name) ??
      new RateLimiterPostgres({
        storeClient: pool,
        tableName: 'rate_limits',
        tableCreated: true,
        keyPrefix: limit.name,
        points: limit.maxCount,
        duration: limit.windowMs / SECOND_MS,
      });
    stores.set(limit.name, store);
    return store;
  }

  // Bounds the key's length and keeps e-mail and IP addresses out of the table.
  const hashKey = (key: string): string => signer.computeMac('rateLimit', key);

  return {
    async consume(limit, key, count = 1) {
      try {
        await getStore(limit).consume(hashKey(key), count);
      } catch (error) {
        throw error instanceof RateLimiterRes
          ? createRateLimitError(limit, error.msBeforeNext)
          : error;
      }
    },
    async refund(limit, key) {
      await getStore(limit).reward(hashKey(key));
    },
  };
}
