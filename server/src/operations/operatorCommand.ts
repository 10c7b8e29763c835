import type { Context } from '../core/context';

/** Opens the database for one operator command, so that `--help` needs no settings. */
export type RunWithContext = (
  action: (context: Context) => Promise<void>,
) => Promise<void>;
