import { z } from 'zod';
import { idSchema, timestampSchema } from '../api/primitives';

/** What a tap on the notification opens. */
const pushTargetSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('event'), eventId: idSchema }),
  z.object({ type: z.literal('case'), caseId: idSchema }),
  z.object({ type: z.literal('device'), deviceId: idSchema }),
  z.object({ type: z.literal('location'), locationId: idSchema }),
  z.object({ type: z.literal('feed'), locationId: idSchema }),
  z.object({ type: z.literal('plan') }),
  z.object({ type: z.literal('settings') }),
]);
export type PushTarget = z.infer<typeof pushTargetSchema>;

export const pushMessageSchema = z.object({
  /** Delivery is at least once: a phone shows each id once. */
  id: idSchema,
  category: z.enum(['event', 'ring', 'case', 'health', 'account']),
  title: z.string(),
  body: z.string(),
  imageUrl: z.string().nullable(),
  /** A message replaces the displayed notification that has the same key. */
  collapseKey: z.string(),
  sound: z.boolean(),
  target: pushTargetSchema,
  createdAt: timestampSchema,
});
export type PushMessage = z.infer<typeof pushMessageSchema>;

export const pushTokenSchema = z.string().regex(/^[\x21-\x7e]{1,512}$/);
