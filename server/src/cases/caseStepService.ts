import {
  type CaseAction,
  type CaseStatus,
  getNextCaseStatus,
} from '@lintel/domain';
import { enqueueAlerts } from '../alerts/outboxService';
import { locationChanged } from '../core/changes';
import type { Context } from '../core/context';
import { defineChannel } from '../core/db/bus';
import type { Transaction } from '../core/db/database';
import { ApiError, requireFound } from '../core/errors';
import { runLocationTransaction } from '../locations/locationTransaction';
import { buildCaseAlerts, type CaseStep } from './caseAlerts';
import {
  type CaseRow,
  findCaseRow,
  findLatestCaseEntry,
  insertCaseEntry,
  selectCaseLocation,
  updateCase,
} from './caseQueries';

/** Wakes the consoles that wait for the queue to change. */
export const queueChanged = defineChannel<null>('queueChanged');

const REFUSAL_MESSAGES: Record<CaseStatus, string> = {
  requested: 'No agent has claimed this case.',
  agentReviewing:
    'Responders cannot be sent for a practice run, outside the United States, or without an address.',
  dispatched:
    'Help has already been dispatched, so this can no longer be cancelled.',
  cancelled: 'The household has already cancelled this case.',
  closed: 'An agent has already closed this case.',
};

/** Runs `work` on the case as it is under its location's lock, which serializes all changes to it. */
export async function runCaseTransaction<Result>(
  context: Context,
  caseId: string,
  work: (tx: Transaction, row: CaseRow, now: Date) => Promise<Result>,
): Promise<Result> {
  const { locationId } = requireFound(
    await findCaseRow(context.db, caseId),
    'case',
  );
  return runLocationTransaction(context, locationId, async (tx, now) =>
    work(tx, requireFound(await findCaseRow(tx, caseId), 'case'), now),
  );
}

/** Returns the row after `action`, or throws `conflict`. A release restarts the wait for an agent; all else ends it. */
export function applyCaseAction(
  row: CaseRow,
  action: CaseAction,
  now: Date,
): CaseRow {
  const status = getNextCaseStatus(row, action);
  if (!status) {
    throw new ApiError('conflict', REFUSAL_MESSAGES[row.status]);
  }
  return action === 'release'
    ? {
        ...row,
        status,
        agentId: null,
        waitingSince: row.waitingSince ?? now.toISOString(),
      }
    : { ...row, status, waitingSince: null, unanswered: false };
}

export async function saveCase(tx: Transaction, row: CaseRow): Promise<void> {
  await updateCase(tx, row);
  tx.publish(locationChanged, {
    locationId: row.locationId,
    topics: ['cases'],
  });
  tx.publish(queueChanged, null);
}

/** Stores `row`, adds `step` to its timeline, and pushes the step to the household. */
export async function saveCaseStep(
  tx: Transaction,
  row: CaseRow,
  step: CaseStep,
  now: Date,
): Promise<void> {
  const { kind, actor, text = '' } = step;
  await saveCase(tx, row);
  await insertCaseEntry(
    tx,
    row.id,
    { kind, actorName: actor?.displayName ?? null, text },
    now,
  );
  const location = await selectCaseLocation(tx, row.locationId, now);
  await enqueueAlerts(tx, buildCaseAlerts(row, step, location), now);
}

/** True when the case's latest step of that kind has the same text and is no older than `since`. */
export async function isRetriedStep(
  tx: Transaction,
  row: CaseRow,
  { kind, text }: CaseStep,
  since: Date,
): Promise<boolean> {
  const entry = await findLatestCaseEntry(tx, row.id, kind);
  return entry !== null && entry.text === text && new Date(entry.at) >= since;
}
