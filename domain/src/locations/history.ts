import { z } from 'zod';
import { idSchema, timestampSchema } from '../api/primitives';

export const historyEntrySchema = z.object({
  id: idSchema,
  at: timestampSchema,
  category: z.enum([
    'mode',
    'schedule',
    'member',
    'device',
    'deletion',
    'monitoring',
    'location',
  ]),
  /** A user's display name, "Schedule", or an agent. */
  actorName: z.string(),
  /** What the actor did: "Set Armed Away". */
  text: z.string(),
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;
