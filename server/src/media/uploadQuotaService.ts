import { DAY_MS, isRoutineLabel } from '@lintel/domain';
import type { Context } from '../core/context';
import type { EventMedia } from './clipQueries';

// The quota is counted in kilobytes, because the rate limiter's counter has 32 bits.
const BYTES_PER_KB = 1000;
const KB_PER_GB = 1_000_000;

/**
 * Throws `rateLimited` once the location's owner has used DAILY_UPLOAD_GB. Routine events
 * have a separate quota of that size, so that they never cost the video of a person.
 */
export function consumeUploadQuota(
  { config, rateLimiter }: Context,
  { ownerId, labels }: Pick<EventMedia, 'ownerId' | 'labels'>,
  byteCount: number,
): Promise<void> {
  const limit = {
    name: labels.every(isRoutineLabel) ? 'routineUpload' : 'priorityUpload',
    maxCount: config.DAILY_UPLOAD_GB * KB_PER_GB,
    windowMs: DAY_MS,
    message: 'This account has reached its daily video limit.',
  };
  return rateLimiter.consume(
    limit,
    ownerId,
    Math.ceil(byteCount / BYTES_PER_KB),
  );
}
