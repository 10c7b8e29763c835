import type { Context } from '../core/context';
import { pingDatabase } from '../core/db/commonQueries';
import { ApiError } from '../core/errors';

/** Storage and SMTP are not checked: arming and emergencies must keep working without them. */
export async function requireReady({ db }: Context): Promise<void> {
  try {
    await pingDatabase(db);
  } catch {
    throw new ApiError('unavailable', 'The server cannot reach its database.');
  }
}
