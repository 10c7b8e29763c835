import sql from 'sql-template-tag';
import type { Queryable } from '../db/database';
import type { Job } from './jobRunner';

const MAX_ATTEMPTS = 12;

export async function enqueueJob<Payload>(
  db: Queryable,
  job: Job<Payload>,
  payload: Payload,
): Promise<void> {
  await db.query(sql`
    SELECT 1 FROM graphile_worker.add_job(
      ${job.name}, ${JSON.stringify(payload)}::json, max_attempts => ${MAX_ATTEMPTS})`);
}
