import type {
  CaseEntry,
  CaseStatus,
  CaseSummary,
  CaseType,
  DeliveryState,
  HandOff,
} from './emergencyCase';

const CASE_TYPE_TITLES: Record<CaseType, string> = {
  police: 'Police request',
  fire: 'Fire request',
  medical: 'Medical request',
  alarm: 'Alarm',
};

export function getCaseTitle({
  type,
  practice,
}: Pick<CaseSummary, 'type' | 'practice'>): string {
  return practice
    ? `Practice: ${CASE_TYPE_TITLES[type]}`
    : CASE_TYPE_TITLES[type];
}

export const CASE_STATUS_NAMES: Record<CaseStatus, string> = {
  requested: 'Requested',
  agentReviewing: 'Agent reviewing',
  dispatched: 'Dispatched',
  cancelled: 'Cancelled',
  closed: 'Closed',
};

export const CASE_ENTRY_TITLES: Record<CaseEntry['kind'], string> = {
  requested: 'Requested',
  detected: 'Person detected',
  renewed: 'New activity',
  claimed: 'Agent reviewing',
  released: 'Waiting for another agent',
  unanswered: 'No agent has answered',
  note: 'Note from the agent',
  safeWordChecked: 'Safe word checked',
  confirmed: 'Alarm confirmed',
  handOffReceived: 'Received by the alarm centre',
  handOffFailed: 'Could not reach the alarm centre',
  dispatched: 'Dispatched',
  cancelled: 'Cancelled',
  cancelReceived: 'Cancellation received by the alarm centre',
  cancelFailed: 'Cancellation has not reached the alarm centre',
  closed: 'Closed',
};

const HAND_OFF_MESSAGES: Record<DeliveryState, string> = {
  sending: 'Sending to the alarm centre.',
  received: 'Received by the alarm centre.',
  failed: 'Could not reach the alarm centre.',
};

const CANCEL_MESSAGES: Record<DeliveryState, string> = {
  sending: 'Sending the cancellation to the alarm centre.',
  received: 'The alarm centre has received the cancellation.',
  failed: 'The cancellation has not reached the alarm centre.',
};

export function describeHandOff({ state, cancelState }: HandOff): string {
  return cancelState
    ? `${CANCEL_MESSAGES[cancelState]} Responders may still come.`
    : HAND_OFF_MESSAGES[state];
}
