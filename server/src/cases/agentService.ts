import {
  addMilliseconds,
  CASE_OUTCOME_NAMES,
  type CloseCaseInput,
  type DispatchInput,
  isAllClearOutcome,
  isCaseOpen,
  MINUTE_MS,
} from '@lintel/domain';
import type { StaffCaller } from '../access/callers';
import type { Context } from '../core/context';
import { ApiError } from '../core/errors';
import { cancelHandOff, handOffCase } from '../receiver/handOffService';
import { withdrawSignals } from '../receiver/signalQueries';
import { updateSessionDuty } from '../staff/staffSessionQueries';
import type { CaseStep } from './caseAlerts';
import type { CaseRow } from './caseQueries';
import {
  applyCaseAction,
  isRetriedStep,
  runCaseTransaction,
  saveCaseStep,
} from './caseStepService';

// An action that is retried after a lost response succeeds, and adds no second entry or push.

/** After this, the same note is a deliberate repetition. */
const NOTE_RETRY_WINDOW_MS = MINUTE_MS;

function requireOwnCase(row: CaseRow, caller: StaffCaller): void {
  if (row.agentId !== caller.staffId) {
    throw new ApiError(
      'forbidden',
      'Only the agent who has claimed this case can do that.',
    );
  }
}

export function requireOwnOpenCase(row: CaseRow, caller: StaffCaller): void {
  requireOwnCase(row, caller);
  if (!isCaseOpen(row)) {
    throw new ApiError('forbidden', 'This case has ended.');
  }
}

export function claimCase(
  context: Context,
  caller: StaffCaller,
  caseId: string,
): Promise<void> {
  return runCaseTransaction(context, caseId, async (tx, row, now) => {
    const claimedRow = {
      ...applyCaseAction(row, 'claim', now),
      agentId: caller.staffId,
    };
    if (row.agentId && row.agentId !== caller.staffId) {
      throw new ApiError(
        'conflict',
        'Another agent has already claimed this case.',
      );
    }
    // An off-duty agent would lose the case again at once.
    await updateSessionDuty(tx, caller.sessionId, true);
    if (row.waitingSince || !row.agentId) {
      await saveCaseStep(
        tx,
        claimedRow,
        { kind: 'claimed', actor: caller },
        now,
      );
    }
  });
}

export function releaseCase(
  context: Context,
  caller: StaffCaller,
  caseId: string,
): Promise<void> {
  return runCaseTransaction(context, caseId, async (tx, row, now) => {
    if (row.agentId === null && isCaseOpen(row)) {
      return;
    }
    if (caller.role !== 'operator') {
      requireOwnCase(row, caller);
    }
    await saveCaseStep(
      tx,
      applyCaseAction(row, 'release', now),
      { kind: 'released', actor: caller },
      now,
    );
  });
}

export function addCaseNote(
  context: Context,
  caller: StaffCaller,
  caseId: string,
  text: string,
): Promise<void> {
  return runCaseTransaction(context, caseId, async (tx, row, now) => {
    requireOwnOpenCase(row, caller);
    const step: CaseStep = { kind: 'note', actor: caller, text };
    const windowStart = addMilliseconds(now, -NOTE_RETRY_WINDOW_MS);
    if (!(await isRetriedStep(tx, row, step, windowStart))) {
      await saveCaseStep(tx, row, step, now);
    }
  });
}

/** Police, fire and medical requests need no confirmation: they were handed off when they opened. */
function needsConfirmation(row: CaseRow): boolean {
  return row.type === 'alarm' && !row.confirmed;
}

export function confirmAlarm(
  context: Context,
  caller: StaffCaller,
  caseId: string,
): Promise<void> {
  return runCaseTransaction(context, caseId, async (tx, row, now) => {
    requireOwnCase(row, caller);
    const confirmedRow = {
      ...applyCaseAction(row, 'confirm', now),
      confirmed: true,
    };
    if (needsConfirmation(row)) {
      const handedOffRow = await handOffCase(context, tx, confirmedRow, now);
      await saveCaseStep(
        tx,
        handedOffRow,
        { kind: 'confirmed', actor: caller },
        now,
      );
    }
  });
}

export function dispatchCase(
  context: Context,
  caller: StaffCaller,
  caseId: string,
  input: DispatchInput,
): Promise<void> {
  return runCaseTransaction(context, caseId, async (tx, row, now) => {
    requireOwnCase(row, caller);
    let dispatchedRow = applyCaseAction(row, 'dispatch', now);
    const text = `${input.agency}, reference ${input.reference}`;
    const step: CaseStep = { kind: 'dispatched', actor: caller, text };
    if (await isRetriedStep(tx, row, step, new Date(row.alertedAt))) {
      return;
    }
    if (needsConfirmation(row)) {
      dispatchedRow = await handOffCase(
        context,
        tx,
        { ...dispatchedRow, confirmed: true },
        now,
      );
    }
    await saveCaseStep(tx, dispatchedRow, step, now);
  });
}

export function closeCase(
  context: Context,
  caller: StaffCaller,
  caseId: string,
  { outcome, note }: CloseCaseInput,
): Promise<void> {
  return runCaseTransaction(context, caseId, async (tx, row, now) => {
    requireOwnCase(row, caller);
    const text = `${CASE_OUTCOME_NAMES[outcome]}. ${note}`.trim();
    const step: CaseStep = { kind: 'closed', actor: caller, text };
    if (await isRetriedStep(tx, row, step, new Date(row.alertedAt))) {
      return;
    }
    await saveCaseStep(tx, applyCaseAction(row, 'close', now), step, now);
    if (isAllClearOutcome(outcome)) {
      await cancelHandOff(tx, row, now);
    } else if (outcome === 'respondersAttended') {
      await withdrawSignals(tx, row.id);
    }
  });
}
