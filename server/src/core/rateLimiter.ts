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
  /** Shown after the time to wait: what the user can do meanwhile. */
  advice?: string;
}

/** Counts in PostgreSQL, so limits hold across servers. Call it outside transactions. */
export interface RateLimiter {
  /** Throws `rateLimited` when `key` has used up `limit`. */
  consume(limit: RateLimit, key: string, count?: number): Promise<void>;
  /** Resolves to false when `key` has used up `limit`. */
  tryConsume(limit: RateLimit, key: string): Promise<boolean>;
  refund(limit: RateLimit, key: string): Promise<void>;
  reset(limit: RateLimit, key: string): Promise<void>;
}

function createRateLimitError(limit: RateLimit, waitMs: number): ApiError {
  const minutes = Math.ceil(waitMs / MINUTE_MS);
  const formatter = new Intl.RelativeTimeFormat('en');
  const wait =
    minutes > 90
      ? formatter.format(Math.ceil(minutes / 60), 'hour')
      : formatter.format(minutes, 'minute');
  const message = `${limit.message} Try again ${wait}. ${limit.advice ?? ''}`;
  return new ApiError('rateLimited', message.trim(), {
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

  /** Resolves to the time to wait, or to null when `count` is within the limit. */
  async function consumePoints(
    limit: RateLimit,
    key: string,
    count: number,
  ): Promise<number | null> {
    try {
      await getStore(limit).consume(hashKey(key), count);
      return null;
    } catch (error) {
      if (error instanceof RateLimiterRes) {
        return error.msBeforeNext;
      }
      throw error;
    }
  }

  return {
    async consume(limit, key, count = 1) {
      const waitMs = await consumePoints(limit, key, count);
      if (waitMs !== null) {
        throw createRateLimitError(limit, waitMs);
      }
    },
    async tryConsume(limit, key) {
      return (await consumePoints(limit, key, 1)) === null;
    },
    async refund(limit, key) {
      await getStore(limit).reward(hashKey(key));
    },
    async reset(limit, key) {
      await getStore(limit).delete(hashKey(key));
    },
  };
}
