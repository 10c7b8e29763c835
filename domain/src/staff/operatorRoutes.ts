import { z } from 'zod';
import {
  createListSchema,
  createOptionalTextSchema,
  idSchema,
  locationParamsSchema,
  pageQuerySchema,
} from '../api/primitives';
import { defineRoute } from '../api/route';
import { subscriptionSchema } from '../plans/subscription';
import {
  accountNumberSchema,
  receiverAccountSchema,
  receiverHealthSchema,
} from './receiverHealth';
import { staffInputSchema, staffMemberSchema } from './staffMember';

const staffParamsSchema = z.object({ staffId: idSchema });
const userParamsSchema = z.object({ userId: idSchema });

const searchQuerySchema = pageQuerySchema.extend({
  search: createOptionalTextSchema('the search', 254).default(''),
});
export type SearchQuery = z.infer<typeof searchQuerySchema>;

const accountPlanSchema = subscriptionSchema.extend({
  email: z.string(),
  displayName: z.string(),
});
export type AccountPlan = z.infer<typeof accountPlanSchema>;

export const operatorRoutes = {
  listStaff: defineRoute({
    method: 'GET',
    path: '/operator/staff',
    summary: 'List the staff.',
    access: 'operator',
    response: createListSchema(staffMemberSchema),
  }),
  addStaffMember: defineRoute({
    method: 'POST',
    path: '/operator/staff',
    summary: 'Create a staff account.',
    access: 'operator',
    body: staffInputSchema,
    response: staffMemberSchema,
  }),
  setStaffRole: defineRoute({
    method: 'PATCH',
    path: '/operator/staff/{staffId}',
    summary: "Change another staff member's role.",
    access: 'operator',
    params: staffParamsSchema,
    body: staffInputSchema.pick({ role: true }),
  }),
  removeStaffMember: defineRoute({
    method: 'DELETE',
    path: '/operator/staff/{staffId}',
    summary: "Delete another staff member's account and end its sessions.",
    access: 'operator',
    params: staffParamsSchema,
  }),
  listAccountPlans: defineRoute({
    method: 'GET',
    path: '/operator/plans',
    summary: "List the accounts' plans, upgrade requests first.",
    access: 'operator',
    query: searchQuerySchema,
    response: createListSchema(accountPlanSchema),
  }),
  grantPlan: defineRoute({
    method: 'PUT',
    path: '/operator/plans/{userId}',
    summary: 'Give an account the paid plan.',
    access: 'operator',
    params: userParamsSchema,
    response: subscriptionSchema,
  }),
  revokePlan: defineRoute({
    method: 'DELETE',
    path: '/operator/plans/{userId}',
    summary: "End an account's plan or trial now.",
    access: 'operator',
    params: userParamsSchema,
    response: subscriptionSchema,
  }),
  declineUpgradeRequest: defineRoute({
    method: 'DELETE',
    path: '/operator/plans/{userId}/upgrade-request',
    summary: 'Remove an upgrade request without changing the plan.',
    access: 'operator',
    params: userParamsSchema,
    response: subscriptionSchema,
  }),
  getReceiverHealth: defineRoute({
    method: 'GET',
    path: '/operator/receiver',
    summary: 'Get the state of the alarm receivers and the latest signals.',
    access: 'operator',
    response: receiverHealthSchema,
  }),
  listReceiverAccounts: defineRoute({
    method: 'GET',
    path: '/operator/receiver/accounts',
    summary:
      'List the account numbers of the locations that can be dispatched to.',
    access: 'operator',
    query: searchQuerySchema,
    response: createListSchema(receiverAccountSchema),
  }),
  setReceiverAccount: defineRoute({
    method: 'PUT',
    path: '/operator/receiver/accounts/{locationId}',
    summary: "Replace a location's account number at the alarm centre.",
    access: 'operator',
    params: locationParamsSchema,
    body: z.object({ accountNumber: accountNumberSchema }),
  }),
};
