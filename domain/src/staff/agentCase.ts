import { z } from 'zod';
import {
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from '../api/primitives';
import { emergencyCaseSchema } from '../cases/emergencyCase';
import { monitoringSchema } from '../cases/monitoring';
import { SECOND_MS } from '../durations';
import { staffMemberSchema } from './staffMember';

/** The longest that `watchQueue` waits for a change before it answers anyway. */
export const QUEUE_POLL_TIMEOUT_MS = 10 * SECOND_MS;

/** What every agent can see of a case. */
const queuedCaseSchema = emergencyCaseSchema
  .omit({
    createdBy: true,
    dispatchAddress: true,
    notes: true,
    timeline: true,
    events: true,
  })
  .extend({
    agent: z.object({ id: idSchema, displayName: z.string() }).nullable(),
    /** Null once an agent has responded to the latest alert. */
    waitingSince: timestampSchema.nullable(),
    confirmed: z.boolean(),
    /** Set while the case has ended and an agent must phone its cancellation to the alarm centre. */
    undeliveredCancel: z.object({ accountNumber: z.string() }).nullable(),
    /** Increases with each timeline entry and each event. */
    version: z.int(),
  });
export type QueuedCase = z.infer<typeof queuedCaseSchema>;

export const caseQueueSchema = z.object({
  revision: z.string(),
  serverTime: timestampSchema,
  /** `onDuty` is the switch of this session. */
  staffMember: staffMemberSchema,
  onDutyCount: z.int(),
  /** Receivers are configured, and none acknowledged its latest message. */
  receiverFailing: z.boolean(),
  /** The open cases and those with an `undeliveredCancel`, most urgent first. */
  cases: z.array(queuedCaseSchema),
});
export type CaseQueue = z.infer<typeof caseQueueSchema>;

const premisesSchema = z.object({
  ...emergencyCaseSchema.pick({ dispatchAddress: true, events: true }).shape,
  ...monitoringSchema.pick({
    contacts: true,
    entryNotes: true,
    hasSafeWord: true,
  }).shape,
  countryCode: z.string(),
  timeZone: z.string(),
  modeName: z.string(),
  armedCameras: z.array(
    z.object({ id: idSchema, name: z.string(), online: z.boolean() }),
  ),
});
export type Premises = z.infer<typeof premisesSchema>;

export const agentCaseSchema = queuedCaseSchema.extend({
  /** Empty for every agent but the case's own. */
  timeline: emergencyCaseSchema.shape.timeline,
  /** Only for the case's own agent, and only while the case is open. */
  premises: premisesSchema.nullable(),
});
export type AgentCase = z.infer<typeof agentCaseSchema>;

const MAX_NOTE_LENGTH = 500;

export const caseNoteInputSchema = z.object({
  text: createTextSchema('a note', MAX_NOTE_LENGTH),
});

export const dispatchInputSchema = z.object({
  agency: createTextSchema('the agency', 80),
  reference: createTextSchema('the reference', 40),
});
export type DispatchInput = z.infer<typeof dispatchInputSchema>;

export const closeCaseInputSchema = z.object({
  outcome: z.enum(
    [
      'respondersAttended',
      'householdSafe',
      'falseAlarm',
      'noContact',
      'practiceCompleted',
    ],
    'Choose an outcome.',
  ),
  note: createOptionalTextSchema('the note', MAX_NOTE_LENGTH).default(''),
});
export type CloseCaseInput = z.infer<typeof closeCaseInputSchema>;

export const CASE_OUTCOME_NAMES: Record<CloseCaseInput['outcome'], string> = {
  respondersAttended: 'Responders attended',
  householdSafe: 'Household is safe',
  falseAlarm: 'False alarm',
  noContact: 'Nobody could be reached',
  practiceCompleted: 'Practice completed',
};

/** No help is needed, so closing with this outcome also cancels the case at the alarm centre. */
export function isAllClearOutcome(outcome: CloseCaseInput['outcome']): boolean {
  return outcome === 'falseAlarm' || outcome === 'householdSafe';
}

export const caseClipSchema = z.object({
  thumbUrl: z.string(),
  /** Null when the event has no video, or none has been uploaded yet. */
  clipUrl: z.string().nullable(),
  /** The clip is still growing. `clipUrl` covers what is stored so far. */
  uploading: z.boolean(),
});
export type CaseClip = z.infer<typeof caseClipSchema>;
