import type { CaseStatus, EmergencyCase } from './emergencyCase';

export type CaseAction =
  'claim' | 'release' | 'confirm' | 'dispatch' | 'cancel' | 'close';

export type CaseState = Pick<
  EmergencyCase,
  'status' | 'practice' | 'dispatchable'
>;

const NEXT_STATUS: Record<
  CaseStatus,
  Partial<Record<CaseAction, CaseStatus>>
> = {
  requested: { claim: 'agentReviewing', cancel: 'cancelled' },
  agentReviewing: {
    claim: 'agentReviewing',
    release: 'requested',
    confirm: 'agentReviewing',
    dispatch: 'dispatched',
    cancel: 'cancelled',
    close: 'closed',
  },
  // Renewed activity can need another agent or a second dispatch, but never undoes the first.
  dispatched: {
    claim: 'dispatched',
    release: 'dispatched',
    confirm: 'dispatched',
    dispatch: 'dispatched',
    close: 'closed',
  },
  cancelled: {},
  closed: {},
};

/** Returns null when `action` is not allowed in `state`. */
export function getNextCaseStatus(
  state: CaseState,
  action: CaseAction,
): CaseStatus | null {
  const summonsResponders = action === 'confirm' || action === 'dispatch';
  if (summonsResponders && (state.practice || !state.dispatchable)) {
    return null;
  }
  return NEXT_STATUS[state.status][action] ?? null;
}

export function isCaseActionAllowed(
  state: CaseState,
  action: CaseAction,
): boolean {
  return getNextCaseStatus(state, action) !== null;
}

export function isCaseOpen({ status }: Pick<CaseState, 'status'>): boolean {
  return status !== 'cancelled' && status !== 'closed';
}
