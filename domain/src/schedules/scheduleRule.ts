import { z } from 'zod';
import { idSchema } from '../api/primitives';

export const MAX_SCHEDULE_RULES_PER_LOCATION = 100;

export const scheduleRuleInputSchema = z.object({
  /** 0 is Sunday. */
  days: z
    .array(z.int().min(0).max(6))
    .min(1, 'Choose at least one day.')
    .overwrite(days => [...new Set(days)].sort((a, b) => a - b)),
  startTime: z
    .string('Choose a start time.')
    .overwrite(time => time.trim().padStart(5, '0'))
    .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Enter a 24-hour time such as 22:00.'),
  modeId: idSchema,
});
export type ScheduleRuleInput = z.infer<typeof scheduleRuleInputSchema>;

export const scheduleRuleSchema = scheduleRuleInputSchema.extend({
  id: idSchema,
  locationId: idSchema,
});
export type ScheduleRule = z.infer<typeof scheduleRuleSchema>;
