import { z } from 'zod';
import { idSchema, timestampSchema } from '../api/primitives';
import { caseSummarySchema, handOffSchema } from '../cases/emergencyCase';

const ACCOUNT_NUMBER_MESSAGE =
  'Enter 3 to 16 characters, using only 0 to 9 and A to F.';

export const accountNumberSchema = z
  .string(ACCOUNT_NUMBER_MESSAGE)
  .overwrite(text => text.replace(/[\s#-]/g, '').toUpperCase())
  .regex(/^[0-9A-F]{3,16}$/, ACCOUNT_NUMBER_MESSAGE);

export const receiverAccountSchema = z.object({
  locationId: idSchema,
  locationName: z.string(),
  ownerEmail: z.string(),
  dispatchAddress: z.string(),
  accountNumber: z.string(),
});
export type ReceiverAccount = z.infer<typeof receiverAccountSchema>;

export const receiverHealthSchema = z.object({
  encrypted: z.boolean(),
  /** 0 when heartbeats are off. */
  heartbeatIntervalSec: z.int(),
  /** Empty when no receiver is configured. */
  links: z.array(
    z.object({
      role: z.enum(['primary', 'backup']),
      url: z.string(),
      /** Null before the first message. */
      reachable: z.boolean().nullable(),
      lastError: z.string().nullable(),
      lastAcknowledgedAt: timestampSchema.nullable(),
    }),
  ),
  /** The latest signals, newest first. */
  signals: z.array(
    z.object({
      id: z.int(),
      createdAt: timestampSchema,
      accountNumber: z.string(),
      eventCode: z.string(),
      kind: z.enum(['alarm', 'cancel']),
      /** Null once the case's location is deleted. */
      caseType: caseSummarySchema.shape.type.nullable(),
      state: handOffSchema.shape.state,
      retrying: z.boolean(),
      lastError: z.string().nullable(),
    }),
  ),
});
export type ReceiverHealth = z.infer<typeof receiverHealthSchema>;
