import { z } from 'zod';
import { idSchema } from '../api/primitives';

export const caseTypeSchema = z.enum(['police', 'fire', 'medical', 'alarm']);
export type CaseType = z.infer<typeof caseTypeSchema>;

export const caseStatusSchema = z.enum([
  'requested',
  'agentReviewing',
  'dispatched',
  'cancelled',
  'closed',
]);
export type CaseStatus = z.infer<typeof caseStatusSchema>;

export const caseSummarySchema = z.object({
  id: idSchema,
  locationId: idSchema,
  type: caseTypeSchema,
  status: caseStatusSchema,
  practice: z.boolean(),
});
export type CaseSummary = z.infer<typeof caseSummarySchema>;
