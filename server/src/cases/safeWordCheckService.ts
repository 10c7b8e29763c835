import { MINUTE_MS } from '@lintel/domain';
import type { StaffCaller } from '../access/callers';
import type { Context } from '../core/context';
import { requireFound } from '../core/errors';
import type { RateLimit } from '../core/rateLimiter';
import { verifySafeWord } from '../monitoring/safeWordService';
import { requireOwnOpenCase } from './agentService';
import { findCaseRow } from './caseQueries';
import { runCaseTransaction, saveCaseStep } from './caseStepService';

const SAFE_WORD_LIMIT: RateLimit = {
  name: 'safeWordCheck',
  maxCount: 10,
  windowMs: 15 * MINUTE_MS,
  message: 'The safe word was checked too often.',
};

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
