import type { Billing, SubscriptionClient } from '../src/services';

/** `purchase` files an upgrade request, which the server's operator grants. */
export function createUpgradeRequestBilling(
  client: SubscriptionClient,
): Billing {
  return {
    async getTier() {
      return (await client.getSubscription()).tier;
    },
    async purchase() {
      await client.requestUpgrade();
    },
    async cancel() {
      await client.cancelSubscription();
    },
  };
}
