import {
  addMilliseconds,
  isCaseOpen,
  MAX_AUTOMATIC_HAND_OFF_AGE_MS,
  UNANSWERED_TIMEOUT_MS,
} from '@lintel/domain';
import type { Context } from '../core/context';
import type { Transaction } from '../core/db/database';
import { handOffCase } from '../receiver/handOffService';
import { selectOnDutyStaffIds } from '../staff/staffQueries';
import { type CaseRow, selectCasesWithDeadlines } from './caseQueries';
import {
  applyCaseAction,
  runCaseTransaction,
  saveCase,
  saveCaseStep,
} from './caseStepService';

type Deadline = 'agentAbsent' | 'unanswered' | 'automaticHandOff';

function findDueDeadline(
  { config }: Context,
  row: CaseRow,
  onDutyIds: string[],
  now: Date,
): Deadline | null {
  if (!isCaseOpen(row)) {
    return null;
  }
  if (row.agentId && !onDutyIds.includes(row.agentId)) {
    return 'agentAbsent';
  }
  if (
    !row.waitingSince ||
    now.getTime() - Date.parse(row.waitingSince) < UNANSWERED_TIMEOUT_MS
  ) {
    return null;
  }
  // Help is on its way, so a change of agent is no reason to alarm the household. New activity is.
  if (row.status === 'dispatched' && row.waitingSince !== row.alertedAt) {
    return null;
  }
  if (!row.unanswered) {
    return 'unanswered';
  }
  const canHandOff =
    config.RECEIVER_URL !== undefined && row.dispatchable && !row.handedOff;
  const hasFreshIntrusion =
    row.intrusionAt !== null &&
    now.getTime() - Date.parse(row.intrusionAt) <=
      MAX_AUTOMATIC_HAND_OFF_AGE_MS;
  return canHandOff && hasFreshIntrusion ? 'automaticHandOff' : null;
}

/** Decides again under the lock, because an agent or another server can have acted first. */
async function applyDueDeadline(
  context: Context,
  tx: Transaction,
  row: CaseRow,
  now: Date,
): Promise<void> {
  switch (
    findDueDeadline(context, row, await selectOnDutyStaffIds(tx, now), now)
  ) {
    case 'agentAbsent':
      return saveCaseStep(
        tx,
        applyCaseAction(row, 'release', now),
        { kind: 'released' },
        now,
      );
    case 'unanswered':
      return saveCaseStep(
        tx,
        { ...row, unanswered: true },
        { kind: 'unanswered' },
        now,
      );
    case 'automaticHandOff':
      return saveCase(tx, await handOffCase(context, tx, row, now));
  }
}

/** Applies one due deadline to each open case. Resolves to true when it applied any, since another can follow. */
export async function applyCaseDeadlines(context: Context): Promise<boolean> {
  const { db, clock, logger } = context;
  const now = clock.now();
  const rows = await selectCasesWithDeadlines(
    db,
    addMilliseconds(now, -MAX_AUTOMATIC_HAND_OFF_AGE_MS),
  );
  if (rows.length === 0) {
    return false;
  }
  const onDutyIds = await selectOnDutyStaffIds(db, now);
  const dueRows = rows.filter(row =>
    findDueDeadline(context, row, onDutyIds, now),
  );
  let appliedCount = 0;
  for (const { id } of dueRows) {
    try {
      await runCaseTransaction(context, id, (tx, row, lockedAt) =>
        applyDueDeadline(context, tx, row, lockedAt),
      );
      appliedCount++;
    } catch (err) {
      logger.error({ err, caseId: id }, 'Could not apply a case deadline');
    }
  }
  return appliedCount > 0;
}
