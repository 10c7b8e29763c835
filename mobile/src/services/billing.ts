import type { Subscription, Tier } from '@lintel/domain';

/** The server's subscription routes, bound to the current session. */
export interface SubscriptionClient {
  getSubscription(): Promise<Subscription>;
  requestUpgrade(): Promise<Subscription>;
  cancelSubscription(): Promise<Subscription>;
}

export interface Billing {
  getTier(): Promise<Tier>;
  /** Resolves when the purchase is submitted. Only the server says when it takes effect. */
  purchase(): Promise<void>;
  cancel(): Promise<void>;
}
