import {
  CASE_ENTRY_TITLES,
  type CaseEntry,
  getCaseTitle,
  isCaseOpen,
} from '@lintel/domain';
import type { NewAlert } from '../alerts/outboxQueries';
import type { CaseLocation, CaseRow } from './caseQueries';

export interface CaseStep {
  kind: CaseEntry['kind'];
  /** Only a member of the household has a `userId`. */
  actor?: { displayName: string; userId?: string };
  text?: string;
}

const PUSH_STYLES: Record<CaseEntry['kind'], 'sound' | 'quiet' | 'none'> = {
  requested: 'sound',
  detected: 'sound',
  renewed: 'sound',
  claimed: 'quiet',
  released: 'quiet',
  unanswered: 'sound',
  note: 'sound',
  // A wrong word can be given under duress, so the result stays off the lock screen.
  safeWordChecked: 'none',
  confirmed: 'sound',
  handOffReceived: 'quiet',
  handOffFailed: 'sound',
  dispatched: 'sound',
  cancelled: 'sound',
  cancelReceived: 'quiet',
  cancelFailed: 'sound',
  closed: 'sound',
};

function getAdvice(
  row: CaseRow,
  { kind }: CaseStep,
  location: CaseLocation,
): string {
  const emergencyNumber =
    location.countryCode === 'US' ? '911' : 'your local emergency number';
  if (row.practice) {
    return row.unanswered
      ? `In a real emergency you would call ${emergencyNumber} now.`
      : 'Nobody will be sent.';
  }
  if (row.unanswered || kind === 'handOffFailed') {
    return `If you need help, call ${emergencyNumber} now.`;
  }
  return kind === 'cancelReceived' || kind === 'cancelFailed'
    ? 'Responders may still come.'
    : '';
}

export function buildCaseAlerts(
  row: CaseRow,
  step: CaseStep,
  location: CaseLocation & { memberIds: string[] },
): NewAlert[] {
  const { kind, actor, text } = step;
  // An attempt that was in flight when the case ended must not replace the case's final notification.
  const isOutdated =
    !isCaseOpen(row) &&
    (kind === 'handOffReceived' || kind === 'handOffFailed');
  if (PUSH_STYLES[kind] === 'none' || isOutdated) {
    return [];
  }
  const summary =
    CASE_ENTRY_TITLES[kind] + (actor?.userId ? ` by ${actor.displayName}` : '');
  const lines = [
    text ? `${summary}: ${text}` : summary,
    getAdvice(row, step, location),
  ];
  return location.memberIds.map(userId => ({
    userId,
    locationId: row.locationId,
    category: 'case',
    title: `${getCaseTitle(row)} at ${location.name}`,
    body: lines.join('\n').trim(),
    collapseKey: `case:${row.id}`,
    sound: PUSH_STYLES[kind] === 'sound' && userId !== actor?.userId,
    target: { type: 'case', caseId: row.id },
  }));
}
