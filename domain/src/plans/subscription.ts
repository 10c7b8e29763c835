import { z } from 'zod';
import { idSchema, timestampSchema } from '../api/primitives';

const tierSchema = z.enum(['none', 'trial', 'paid']);
export type Tier = z.infer<typeof tierSchema>;

export const subscriptionSchema = z.object({
  userId: idSchema,
  tier: tierSchema,
  trialEndsAt: timestampSchema,
  renewsAt: timestampSchema.nullable(),
  /** A cancelled plan runs until `renewsAt`. */
  cancelled: z.boolean(),
  /** Set while an upgrade request waits for the operator. */
  upgradeRequestedAt: timestampSchema.nullable(),
  entitled: z.boolean(),
  /** Days until a trial or a cancelled plan ends, rounded up; otherwise null. */
  daysLeft: z.int().nullable(),
});
export type Subscription = z.infer<typeof subscriptionSchema>;
