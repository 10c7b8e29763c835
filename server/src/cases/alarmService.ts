import {
  addMilliseconds,
  allowsAutomaticHandOff,
  DISARM_WINDOW_MS,
  isCaseActionAllowed,
  MAX_EVENT_DURATION_SEC,
  SECOND_MS,
  shouldRaiseAlarm,
} from '@lintel/domain';
import type { LocationCaller } from '../access/callers';
import type { Transaction } from '../core/db/database';
import {
  type AlarmFacts,
  findAlarmFacts,
  insertCaseEvent,
  type PersonEvent,
} from './alarmQueries';
import { registerCaseActivity } from './caseActivityService';
import {
  type CaseRow,
  findCaseRow,
  findOpenCaseRow,
  updateCase,
} from './caseQueries';
import { cancelLockedCase } from './caseService';
import { saveCase, saveCaseStep } from './caseStepService';

const REAL_ALARM = { type: 'alarm', practice: false } as const;

type AlarmEvent = PersonEvent & AlarmFacts;

function trackIntrusion(row: CaseRow, event: AlarmEvent): CaseRow {
  const isLatest =
    row.intrusionAt === null || new Date(row.intrusionAt) < event.startedAt;
  return isLatest && allowsAutomaticHandOff(event)
    ? { ...row, intrusionAt: event.startedAt.toISOString() }
    : row;
}

/** A report that an outage delayed must not count as activity now, or the next person would not renew the case. */
function extendActivity(
  row: CaseRow,
  { startedAt }: PersonEvent,
  now: Date,
): CaseRow {
  const latestEnd = addMilliseconds(
    startedAt,
    MAX_EVENT_DURATION_SEC * SECOND_MS,
  );
  return now <= latestEnd ? { ...row, lastActivityAt: now.toISOString() } : row;
}

async function raiseAlarm(
  tx: Transaction,
  event: AlarmEvent,
  now: Date,
): Promise<void> {
  const activity = await registerCaseActivity(
    tx,
    { ...REAL_ALARM, locationId: event.locationId, createdBy: null },
    now,
  );
  const row = trackIntrusion(activity.row, event);
  await insertCaseEvent(tx, row.id, event);
  switch (activity.effect) {
    case 'opened':
      return saveCaseStep(
        tx,
        row,
        { kind: 'detected', text: event.deviceName },
        now,
      );
    case 'renewed':
      return saveCaseStep(
        tx,
        row,
        { kind: 'renewed', text: `Person at ${event.deviceName}` },
        now,
      );
    case 'joined':
      return saveCase(tx, row);
  }
}

/**
 * Runs for each report of a person at a monitored location, in the event's transaction and under the
 * location's lock. Without a plan no event has that label, which is what pauses monitoring.
 */
export async function handlePersonEvent(
  tx: Transaction,
  event: PersonEvent,
  now: Date,
): Promise<void> {
  const facts = await findAlarmFacts(tx, event);
  if (!facts) {
    return;
  }
  const alarmEvent = { ...event, ...facts };
  const joinedRow = facts.caseId && (await findCaseRow(tx, facts.caseId));
  if (joinedRow) {
    await updateCase(
      tx,
      extendActivity(trackIntrusion(joinedRow, alarmEvent), event, now),
    );
  } else if (shouldRaiseAlarm(alarmEvent, facts)) {
    await raiseAlarm(tx, alarmEvent, now);
  }
}

/** Runs in the transaction of a member's disarm. A schedule's disarm proves nobody's presence. */
export async function cancelAlarmOnDisarm(
  tx: Transaction,
  caller: LocationCaller,
  now: Date,
): Promise<void> {
  const row = await findOpenCaseRow(tx, {
    ...REAL_ALARM,
    locationId: caller.locationId,
  });
  if (
    row &&
    isCaseActionAllowed(row, 'cancel') &&
    now.getTime() - Date.parse(row.alertedAt) <= DISARM_WINDOW_MS
  ) {
    await cancelLockedCase(
      tx,
      row,
      { actor: caller, text: 'The system was disarmed.' },
      now,
    );
  }
}
