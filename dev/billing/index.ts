import type { Billing, BillingAccount } from '@/services/billing';
import { BillingAdapter } from '@/services/billing-adapter';

import { fakeStore } from './fake-store';

export { BillingPanel } from './billing-panel';

/** The real adapter on a fake store, so that everything but the native code runs in development. */
export function createFakeBilling(account: BillingAccount): Billing {
  return new BillingAdapter(fakeStore, account);
}
