import type { Context } from '../core/context';

/** Opens the database for `action`, so that `--help` needs no settings, and prints the text that it returns. */
export type RunOperatorAction = (
  action: (context: Context) => Promise<string>,
) => Promise<void>;
