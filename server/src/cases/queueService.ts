import { hash } from 'node:crypto';
import {
  type AgentCase,
  type CaseQueue,
  isCaseOpen,
  QUEUE_POLL_TIMEOUT_MS,
} from '@lintel/domain';
import { requireAuthenticated } from '../access/accessService';
import type { StaffCaller } from '../access/callers';
import type { Context } from '../core/context';
import { readUntil } from '../core/db/readUntil';
import { requireFound } from '../core/errors';
import { selectMonitoring } from '../monitoring/monitoringQueries';
import { isReceiverFailing } from '../receiver/linkService';
import { selectOnDutyStaffIds } from '../staff/staffQueries';
import { findSessionStaffMember } from '../staff/staffSessionQueries';
import { getCase } from './caseService';
import { queueChanged } from './caseStepService';
import {
  findQueuedCase,
  selectLocationState,
  selectQueuedCases,
} from './queueQueries';

const MAX_QUEUE_LENGTH = 500;

async function readQueue(
  context: Context,
  sessionId: string,
): Promise<CaseQueue> {
  const { db, clock } = context;
  const now = clock.now();
  const content = {
    // The session can have been revoked during the wait.
    staffMember: requireAuthenticated(
      await findSessionStaffMember(db, sessionId, now),
    ),
    onDutyCount: (await selectOnDutyStaffIds(db, now)).length,
    receiverFailing: await isReceiverFailing(context),
    cases: await selectQueuedCases(db, MAX_QUEUE_LENGTH, now),
  };
  return {
    ...content,
    revision: hash('sha256', JSON.stringify(content)),
    serverTime: now.toISOString(),
  };
}

/**
 * A long poll: it waits until `shouldAnswer` accepts the queue, or for the timeout. Browsers throttle
 * a hidden tab's timers but not its requests, so these also serve as the agent's heartbeat.
 */
export function watchQueue(
  context: Context,
  { sessionId }: StaffCaller,
  shouldAnswer: (queue: CaseQueue) => boolean,
): Promise<CaseQueue> {
  return readUntil({
    subscribe: onChange => context.bus.subscribe(queueChanged, onChange),
    read: () => readQueue(context, sessionId),
    isDone: shouldAnswer,
    timeoutMs: QUEUE_POLL_TIMEOUT_MS,
  });
}

/** Makes this server's waiting polls read the queue again. */
export function wakeQueuePolls({ bus }: Context): void {
  bus.dispatchLocally({ channelName: queueChanged.name, payload: null });
}

export async function getAgentCase(
  context: Context,
  caller: StaffCaller,
  caseId: string,
): Promise<AgentCase> {
  const { db, clock } = context;
  const now = clock.now();
  const queuedCase = requireFound(
    await findQueuedCase(db, caseId, now),
    'case',
  );
  if (queuedCase.agent?.id !== caller.staffId) {
    return { ...queuedCase, timeline: [], premises: null };
  }
  const { timeline, dispatchAddress, events, locationId } = await getCase(
    context,
    caseId,
  );
  if (!isCaseOpen(queuedCase)) {
    return { ...queuedCase, timeline, premises: null };
  }
  const { contacts, entryNotes, hasSafeWord } = await selectMonitoring(
    db,
    locationId,
    now,
  );
  const locationState = await selectLocationState(db, locationId);
  return {
    ...queuedCase,
    timeline,
    premises: {
      ...locationState,
      dispatchAddress,
      events,
      contacts,
      entryNotes,
      hasSafeWord,
    },
  };
}
