import { z } from 'zod';
import {
  createEnumInputSchema,
  idSchema,
  timestampSchema,
} from '../api/primitives';

export const EMERGENCY_TYPES = ['police', 'fire', 'medical'] as const;

const caseTypeSchema = z.enum([...EMERGENCY_TYPES, 'alarm']);
export type CaseType = z.infer<typeof caseTypeSchema>;

export const caseStatusSchema = z.enum([
  'requested',
  'agentReviewing',
  'dispatched',
  'cancelled',
  'closed',
]);
export type CaseStatus = z.infer<typeof caseStatusSchema>;

export const caseParamsSchema = z.object({ caseId: idSchema });

export const caseRequestSchema = z
  .object({
    locationId: idSchema,
    type: createEnumInputSchema(caseTypeSchema),
    practice: z.boolean().default(false),
  })
  // Only a person event opens a real alarm case.
  .refine(({ type, practice }) => type !== 'alarm' || practice, {
    path: ['type'],
    error: 'Choose police, fire or medical.',
  });
export type CaseRequest = z.infer<typeof caseRequestSchema>;

export const caseSummarySchema = z.object({
  id: idSchema,
  locationId: idSchema,
  type: caseTypeSchema,
  status: caseStatusSchema,
  practice: z.boolean(),
});
export type CaseSummary = z.infer<typeof caseSummarySchema>;

const caseEntrySchema = z.object({
  at: timestampSchema,
  kind: z.enum([
    'requested',
    'detected',
    'renewed',
    'claimed',
    'released',
    'unanswered',
    'note',
    'safeWordChecked',
    'confirmed',
    'handOffReceived',
    'handOffFailed',
    'dispatched',
    'cancelled',
    'cancelReceived',
    'cancelFailed',
    'closed',
  ]),
  /** Null for the server's own steps. */
  actorName: z.string().nullable(),
  /** The note, camera, agency or outcome. It can be empty. */
  text: z.string(),
});
export type CaseEntry = z.infer<typeof caseEntrySchema>;

/** `failed` becomes `received` when a retry succeeds. */
const deliveryStateSchema = z.enum(['sending', 'received', 'failed']);
export type DeliveryState = z.infer<typeof deliveryStateSchema>;

/** Delivery to the alarm centre, of the case and of its cancellation. */
export const handOffSchema = z.object({
  state: deliveryStateSchema,
  cancelState: deliveryStateSchema.nullable(),
});
export type HandOff = z.infer<typeof handOffSchema>;

export const emergencyCaseSchema = caseSummarySchema.extend({
  /** Null for an automatic alarm, and once that user's account is deleted. */
  createdBy: idSchema.nullable(),
  createdAt: timestampSchema,
  locationName: z.string(),
  /** The location's address when help was requested. */
  dispatchAddress: z.string(),
  /** False for a practice run, outside the United States, and without an address. */
  dispatchable: z.boolean(),
  /** No agent has responded within UNANSWERED_TIMEOUT_MS. */
  unanswered: z.boolean(),
  /** Null while nothing has been sent to an alarm centre. */
  handOff: handOffSchema.nullable(),
  /** The agents' notes, oldest first. They are also in `timeline`. */
  notes: z.array(z.object({ at: timestampSchema, text: z.string() })),
  /** Oldest first. */
  timeline: z.array(caseEntrySchema),
  /** The latest person events that the case holds, newest first. */
  events: z.array(
    z.object({
      id: idSchema,
      deviceName: z.string(),
      startedAt: timestampSchema,
    }),
  ),
});
export type EmergencyCase = z.infer<typeof emergencyCaseSchema>;

export const responderAvailabilitySchema = z.object({
  agentOnDuty: z.boolean(),
  /** An alarm receiver is configured, and has not failed to acknowledge its latest message. */
  receiverAvailable: z.boolean(),
});
export type ResponderAvailability = z.infer<typeof responderAvailabilitySchema>;
