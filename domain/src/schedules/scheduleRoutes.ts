import { z } from 'zod';
import {
  createListSchema,
  idSchema,
  locationParamsSchema,
} from '../api/primitives';
import { defineRoute } from '../api/route';
import { locationSchema } from '../locations/location';
import { scheduleRuleInputSchema, scheduleRuleSchema } from './scheduleRule';

const ruleParamsSchema = locationParamsSchema.extend({ ruleId: idSchema });

export const scheduleRoutes = {
  setScheduleEnabled: defineRoute({
    method: 'PUT',
    path: '/locations/{locationId}/schedule',
    summary: 'Follow or pause the schedule. This fires no rule.',
    access: 'owner',
    params: locationParamsSchema,
    body: z.object({ enabled: z.boolean() }),
    response: locationSchema,
  }),
  listScheduleRules: defineRoute({
    method: 'GET',
    path: '/locations/{locationId}/schedule/rules',
    summary: 'List the rules, oldest first.',
    access: 'member',
    params: locationParamsSchema,
    response: createListSchema(scheduleRuleSchema),
  }),
  createScheduleRule: defineRoute({
    method: 'POST',
    path: '/locations/{locationId}/schedule/rules',
    summary: 'Add a rule.',
    access: 'owner',
    params: locationParamsSchema,
    body: scheduleRuleInputSchema,
    response: scheduleRuleSchema,
    status: 201,
  }),
  updateScheduleRule: defineRoute({
    method: 'PUT',
    path: '/locations/{locationId}/schedule/rules/{ruleId}',
    summary: 'Change a rule.',
    access: 'owner',
    params: ruleParamsSchema,
    body: scheduleRuleInputSchema,
    response: scheduleRuleSchema,
  }),
  deleteScheduleRule: defineRoute({
    method: 'DELETE',
    path: '/locations/{locationId}/schedule/rules/{ruleId}',
    summary: 'Delete a rule.',
    access: 'owner',
    params: ruleParamsSchema,
  }),
};
