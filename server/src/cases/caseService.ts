import {
  type CaseRequest,
  EMERGENCY_RESTRICTION_MESSAGES,
  type EmergencyCase,
  getEmergencyRestriction,
  type Page,
  type PageQuery,
  type ResponderAvailability,
} from '@lintel/domain';
import type { LocationCaller } from '../access/callers';
import type { Context } from '../core/context';
import type { Transaction } from '../core/db/database';
import { ApiError, requireFound } from '../core/errors';
import { readNewestFirstPage } from '../core/pagination';
import { runLocationTransaction } from '../locations/locationTransaction';
import { cancelHandOff, handOffCase } from '../receiver/handOffService';
import { isReceiverAvailable } from '../receiver/linkService';
import { selectOnDutyStaffIds } from '../staff/staffQueries';
import { registerCaseActivity } from './caseActivityService';
import type { CaseStep } from './caseAlerts';
import {
  type CaseLocation,
  type CaseRow,
  findOpenCaseRow,
  selectCaseLocation,
} from './caseQueries';
import {
  applyCaseAction,
  runCaseTransaction,
  saveCase,
  saveCaseStep,
} from './caseStepService';
import { findEmergencyCase, selectEmergencyCases } from './caseViewQueries';

export async function getResponderAvailability(
  context: Context,
): Promise<ResponderAvailability> {
  const onDutyIds = await selectOnDutyStaffIds(context.db, context.clock.now());
  return {
    agentOnDuty: onDutyIds.length > 0,
    receiverAvailable: await isReceiverAvailable(context),
  };
}

export async function getCase(
  { db }: Context,
  caseId: string,
): Promise<EmergencyCase> {
  return requireFound(await findEmergencyCase(db, caseId), 'case');
}

export function listCases(
  { db }: Context,
  locationId: string,
  query: PageQuery,
): Promise<Page<EmergencyCase>> {
  return readNewestFirstPage(query, (beforeOrder, limit) =>
    selectEmergencyCases(db, locationId, beforeOrder, limit),
  );
}

function requireUnrestricted(
  location: CaseLocation,
  { type }: CaseRequest,
): void {
  // A practice alarm rehearses monitoring, which needs a plan but works in any country.
  const planRestriction = location.entitled ? null : 'plan';
  const restriction =
    type === 'alarm' ? planRestriction : getEmergencyRestriction(location);
  if (restriction) {
    throw new ApiError(
      restriction === 'plan' ? 'entitlement' : 'forbidden',
      EMERGENCY_RESTRICTION_MESSAGES[restriction],
    );
  }
}

export async function createCase(
  context: Context,
  caller: LocationCaller,
  request: CaseRequest,
): Promise<EmergencyCase> {
  const caseId = await runLocationTransaction(
    context,
    caller.locationId,
    async (tx, now) => {
      if (!(await findOpenCaseRow(tx, request))) {
        requireUnrestricted(
          await selectCaseLocation(tx, caller.locationId, now),
          request,
        );
      }
      const { effect, row } = await registerCaseActivity(
        tx,
        { ...request, createdBy: caller.userId },
        now,
      );
      if (effect === 'joined') {
        await saveCase(tx, row);
      } else {
        await saveCaseStep(
          tx,
          await handOffCase(context, tx, row, now),
          { kind: 'requested', actor: caller },
          now,
        );
      }
      return row.id;
    },
  );
  return getCase(context, caseId);
}

export async function cancelLockedCase(
  tx: Transaction,
  row: CaseRow,
  step: Omit<CaseStep, 'kind'>,
  now: Date,
): Promise<void> {
  await saveCaseStep(
    tx,
    applyCaseAction(row, 'cancel', now),
    { ...step, kind: 'cancelled' },
    now,
  );
  await cancelHandOff(tx, row, now);
}

/** Repeating it succeeds, so that a retry after a lost response does not look like a failure. */
export async function cancelCase(
  context: Context,
  caller: LocationCaller,
  caseId: string,
): Promise<EmergencyCase> {
  await runCaseTransaction(context, caseId, async (tx, row, now) => {
    if (row.status !== 'cancelled') {
      await cancelLockedCase(tx, row, { actor: caller }, now);
    }
  });
  return getCase(context, caseId);
}
