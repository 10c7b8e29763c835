import type { StaffCaller } from '../access/callers';
import { runCaseTransaction, saveCaseStep } from '../cases/caseStepService';
import type { Context } from '../core/context';
import { ApiError } from '../core/errors';
import { findCancelSignal } from './cancelCallQueries';
import { finishSignalAttempt } from './signalQueries';

/** Any agent can record the call, because a case that has ended cannot be claimed. Repeating it succeeds. */
export function recordCancelCall(
  context: Context,
  caller: StaffCaller,
  caseId: string,
): Promise<void> {
  return runCaseTransaction(context, caseId, async (tx, row, now) => {
    const signal = await findCancelSignal(tx, caseId);
    if (!signal) {
      throw new ApiError(
        'conflict',
        'This case has no cancellation for the alarm centre.',
      );
    }
    if (signal.state !== 'received' && signal.hasNewerAlarm) {
      throw new ApiError(
        'conflict',
        'This home has a newer alarm. Call the alarm centre back, and check that they have not cancelled that one.',
      );
    }
    const isRecorded = await finishSignalAttempt(tx, signal.id, {
      state: 'received',
      error: `No receiver acknowledged it. ${caller.displayName} phoned it through.`,
      retryAt: null,
    });
    if (isRecorded) {
      await saveCaseStep(
        tx,
        row,
        {
          kind: 'cancelReceived',
          actor: caller,
          text: 'An agent phoned them.',
        },
        now,
      );
    }
  });
}
