import { useState } from 'react';
import { reportUnexpectedError } from '../utils/errors';
import { showErrorToast } from '../utils/toast';
import { useServices } from './useServices';

export interface AsyncAction<Args extends unknown[] = []> {
  /** Never rejects. */
  run(...args: Args): Promise<void>;
  isPending: boolean;
}

/** Tracks an action that a control starts. A failure shows a toast titled `failureTitle`. */
export function useAsyncAction<Args extends unknown[]>(
  failureTitle: string,
  action: (...args: Args) => Promise<unknown>,
): AsyncAction<Args> {
  const { crashReporter } = useServices();
  const [pendingCount, setPendingCount] = useState(0);

  async function run(...args: Args): Promise<void> {
    setPendingCount(count => count + 1);
    try {
      await action(...args);
    } catch (error) {
      reportUnexpectedError(crashReporter, error);
      showErrorToast(failureTitle, error);
    } finally {
      setPendingCount(count => count - 1);
    }
  }

  return { run, isPending: pendingCount > 0 };
}
