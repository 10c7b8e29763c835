import {
  CASE_QUIET_PERIOD_MS,
  type CaseRequest,
  getEmergencyRestriction,
} from '@lintel/domain';
import type { Transaction } from '../core/db/database';
import {
  type CaseRow,
  type DispatchTarget,
  findOpenCaseRow,
  insertCase,
  selectCaseLocation,
} from './caseQueries';

interface CaseActivity {
  effect: 'opened' | 'renewed' | 'joined';
  row: CaseRow;
}

async function readDispatchTarget(
  tx: Transaction,
  request: CaseRequest,
  now: Date,
): Promise<DispatchTarget> {
  const location = await selectCaseLocation(tx, request.locationId, now);
  return {
    dispatchAddress: location.dispatchAddress,
    dispatchable:
      !request.practice && getEmergencyRestriction(location) === null,
  };
}

/**
 * Opens the case that `request` names, or joins the open one. After a quiet period the case
 * is renewed, which alerts everyone again. The caller holds the location's lock and stores the row.
 */
export async function registerCaseActivity(
  tx: Transaction,
  request: CaseRequest & { createdBy: string | null },
  now: Date,
): Promise<CaseActivity> {
  const openRow = await findOpenCaseRow(tx, request);
  const time = now.toISOString();
  if (
    openRow &&
    now.getTime() - Date.parse(openRow.lastActivityAt) < CASE_QUIET_PERIOD_MS
  ) {
    return { effect: 'joined', row: { ...openRow, lastActivityAt: time } };
  }

  const target = await readDispatchTarget(tx, request, now);
  if (!openRow) {
    return {
      effect: 'opened',
      row: await insertCase(tx, { ...request, ...target }, now),
    };
  }
  return {
    effect: 'renewed',
    row: {
      ...openRow,
      // A corrected address is adopted, but a lapsed plan takes nothing away from an open case.
      ...(target.dispatchable && target),
      lastActivityAt: time,
      alertedAt: time,
      waitingSince: time,
      unanswered: false,
      confirmed: false,
      handedOff: false,
      intrusionAt: null,
    },
  };
}
