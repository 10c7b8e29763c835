import {
  CASE_OUTCOME_NAMES,
  type CloseCaseInput,
  type DispatchInput,
  isAllClearOutcome,
  isCaseOpen,
  MINUTE_MS,
} from '@lintel/domain';
import type { StaffCaller } from '../access/callers';
import type { Context } from '../core/context';
import { ApiError, requireFound } from '../core/errors';
import type { RateLimit } from '../core/rateLimiter';
import { verifySafeWord } from '../monitoring/safeWordService';
import { cancelHandOff, handOffCase } from '../receiver/handOffService';
import { withdrawSignals } from '../receiver/signalQueries';
import { updateSessionDuty } from '../staff/staffSessionQueries';
import { type CaseRow, findCaseRow } from './caseQueries';
import {
  applyCaseAction,
  runCaseTransaction,
  saveCaseStep,
} from './caseStepService';

const SAFE_WORD_LIMIT: RateLimit = {
  name: 'safeWordCheck',
  maxCount: 10,
  windowMs: 15 * MINUTE_MS,
  message: 'The safe word was checked too often.',
};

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
    await saveCaseStep(tx, row, { kind: 'note', actor: caller, text }, now);
  });
}

export async function checkSafeWord(
  context: Context,
  caller: StaffCaller,
  caseId: string,
  safeWord: string,
): Promise<{ matches: boolean }> {
  const storedRow = requireFound(await findCaseRow(context.db, caseId), 'case');
  requireOwnOpenCase(storedRow, caller);
  await context.rateLimiter.consume(SAFE_WORD_LIMIT, caseId);
  const matches = await verifySafeWord(context, storedRow.locationId, safeWord);
  // The household's timeline omits the result: a wrong word can be given under duress.
  await runCaseTransaction(context, caseId, (tx, row, now) =>
    saveCaseStep(tx, row, { kind: 'safeWordChecked', actor: caller }, now),
  );
  return { matches };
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
    if (needsConfirmation(row)) {
      dispatchedRow = await handOffCase(
        context,
        tx,
        { ...dispatchedRow, confirmed: true },
        now,
      );
    }
    const text = `${input.agency}, reference ${input.reference}`;
    await saveCaseStep(
      tx,
      dispatchedRow,
      { kind: 'dispatched', actor: caller, text },
      now,
    );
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
    await saveCaseStep(
      tx,
      applyCaseAction(row, 'close', now),
      { kind: 'closed', actor: caller, text },
      now,
    );
    if (isAllClearOutcome(outcome)) {
      await cancelHandOff(tx, row, now);
    } else if (outcome === 'respondersAttended') {
      await withdrawSignals(tx, row.id);
    }
  });
}
