import type { Tier } from '@lintel/domain';
import type { Billing } from '../../../mobile/src/services';

/** Always reports `tier`. Purchases and cancellations succeed without reaching the backend. */
export function createFixedBilling(tier: Tier) {
  return {
    getTier: jest.fn(async () => tier),
    purchase: jest.fn(async () => {}),
    cancel: jest.fn(async () => {}),
  } satisfies Billing;
}
