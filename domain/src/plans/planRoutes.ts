import { defineRoute } from '../api/route';
import { subscriptionSchema } from './subscription';

export const planRoutes = {
  getSubscription: defineRoute({
    method: 'GET',
    path: '/subscription',
    summary: "Get the signed-in user's plan.",
    access: 'user',
    response: subscriptionSchema,
  }),
  requestUpgrade: defineRoute({
    method: 'POST',
    path: '/subscription/upgrade-request',
    summary:
      'Ask the operator for the paid plan. This grants nothing by itself.',
    access: 'user',
    response: subscriptionSchema,
  }),
  cancelSubscription: defineRoute({
    method: 'POST',
    path: '/subscription/cancel',
    summary: 'End the paid plan at renewsAt, and withdraw any upgrade request.',
    access: 'user',
    response: subscriptionSchema,
  }),
};
