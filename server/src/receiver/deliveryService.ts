import {
  addMilliseconds,
  type CaseEntry,
  HOUR_MS,
  SECOND_MS,
} from '@lintel/domain';
import { runCaseTransaction, saveCaseStep } from '../cases/caseStepService';
import type { Context } from '../core/context';
import { EXCHANGE_TIMEOUT_MS } from './dc09/transport';
import { selectLinks } from './linkQueries';
import { type Transmission, transmitMessage } from './linkService';
import {
  deleteOrphanedSignals,
  finishSignalAttempt,
  leaseDueSignals,
  type Signal,
} from './signalQueries';

const BATCH_SIZE = 16;
const MAX_SEQUENCE_NUMBER = 9999;
const RETRY_DELAY_MS = 5 * SECOND_MS;
/** After this, a signal would send responders to a situation that is long over. */
const MAX_SIGNAL_AGE_MS = HOUR_MS;
/** An attempt is at most four exchanges: two receivers, each with a resend after a NAK. */
const LEASE_DURATION_MS = 5 * EXCHANGE_TIMEOUT_MS;

const ENTRY_KINDS = {
  alarm: { received: 'handOffReceived', failed: 'handOffFailed' },
  cancel: { received: 'cancelReceived', failed: 'cancelFailed' },
} satisfies Record<Signal['kind'], Record<string, CaseEntry['kind']>>;

/** Tries each receiver until one acknowledges. One that is known to be unreachable goes last. */
async function sendSignal(
  context: Context,
  signal: Signal,
): Promise<{ error: string | null; isRetryable: boolean }> {
  if (
    context.clock.now().getTime() - Date.parse(signal.createdAt) >
    MAX_SIGNAL_AGE_MS
  ) {
    return {
      error: 'No receiver acknowledged it within an hour.',
      isRetryable: false,
    };
  }
  if (signal.isSuperseded) {
    return {
      error: 'It could have cancelled a newer alarm of this account.',
      isRetryable: false,
    };
  }
  const links = await selectLinks(context.db, context.config);
  links.sort(
    (a, b) => Number(a.reachable === false) - Number(b.reachable === false),
  );
  const failures: Transmission[] = [];
  for (const link of links) {
    const transmission = await transmitMessage(context, link, {
      token: 'SIA-DCS',
      // A retry repeats the number, by which a receiver can recognize it.
      sequenceNumber: ((signal.id - 1) % MAX_SEQUENCE_NUMBER) + 1,
      account: signal.account,
      data: `#${signal.account}|Nri1/${signal.eventCode}`,
    });
    if (transmission.error === null) {
      return { error: null, isRetryable: false };
    }
    failures.push(transmission);
  }
  return {
    error: failures[0]?.error ?? 'RECEIVER_URL is not set.',
    isRetryable: failures.some(failure => failure.replyToken !== 'DUH'),
  };
}

async function deliverSignal(context: Context, signal: Signal): Promise<void> {
  const { error, isRetryable } = await sendSignal(context, signal);
  const state = error === null ? 'received' : 'failed';
  const retryAt = addMilliseconds(context.clock.now(), RETRY_DELAY_MS);
  const result = {
    state,
    error,
    retryAt: isRetryable ? retryAt : null,
  } as const;

  if (signal.caseId === null || signal.state === state) {
    await finishSignalAttempt(context.db, signal.id, result);
    return;
  }
  await runCaseTransaction(context, signal.caseId, async (tx, row, now) => {
    if (await finishSignalAttempt(tx, signal.id, result)) {
      const kind = ENTRY_KINDS[signal.kind][state];
      await saveCaseStep(tx, row, { kind }, now);
    }
  });
}

/** Resolves to true when it attempted any, since that can unblock their accounts' next signals. */
export async function deliverDueSignals(context: Context): Promise<boolean> {
  const now = context.clock.now();
  const signals = await leaseDueSignals(
    context.db,
    BATCH_SIZE,
    addMilliseconds(now, LEASE_DURATION_MS),
    now,
  );
  await Promise.all(signals.map(signal => deliverSignal(context, signal)));
  return signals.length > 0;
}

export function purgeSignals({ db }: Context): Promise<void> {
  return deleteOrphanedSignals(db);
}
