import { z } from 'zod';
import { emailSchema, idSchema } from '../api/primitives';

export const MAX_MEMBERS_PER_LOCATION = 50;

export const roleSchema = z.enum(['owner', 'member']);
export type Role = z.infer<typeof roleSchema>;

export const invitationInputSchema = z.object({
  email: emailSchema,
  role: roleSchema,
});
export type InvitationInput = z.infer<typeof invitationInputSchema>;

export const membershipSchema = z.object({
  id: idSchema,
  /** Null while the invitation is pending, as is `displayName`. */
  userId: idSchema.nullable(),
  displayName: z.string().nullable(),
  locationId: idSchema,
  role: roleSchema,
  invitedEmail: z.string(),
  status: z.enum(['pending', 'active']),
});
export type Membership = z.infer<typeof membershipSchema>;

/** A pending membership as the invitee sees it. */
export const invitationSchema = z.object({
  id: idSchema,
  locationName: z.string(),
  inviterName: z.string(),
  role: roleSchema,
});
export type Invitation = z.infer<typeof invitationSchema>;
