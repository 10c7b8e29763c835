import { z } from 'zod';
import { MAX_DISPLAY_NAME_LENGTH } from '../accounts/user';
import { createTextSchema, emailSchema, idSchema } from '../api/primitives';

/** An operator can do all that an agent can. */
export const staffRoleSchema = z.enum(['agent', 'operator']);
export type StaffRole = z.infer<typeof staffRoleSchema>;

export const staffInputSchema = z.object({
  email: emailSchema,
  /** Households see it in timelines and in their history. */
  displayName: createTextSchema('a name', MAX_DISPLAY_NAME_LENGTH),
  role: staffRoleSchema,
});
export type StaffInput = z.infer<typeof staffInputSchema>;

export const staffMemberSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string(),
  role: staffRoleSchema,
  onDuty: z.boolean(),
});
export type StaffMember = z.infer<typeof staffMemberSchema>;
