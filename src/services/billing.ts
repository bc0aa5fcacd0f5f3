import type { ApiClient } from '@/api/client';
import type { Schemas } from '@/api/schemas';

import { storeBillingModule } from '../../modules/store-billing';
import { BillingAdapter } from './billing-adapter';

export type Plan = 'monthly' | 'lifetime';
export type Product = Plan | 'streakSaver';

export interface Offer {
  price: string;
  trialDayCount: number;
}

/** Empty when purchasing is unavailable. */
export type Offers = Partial<Record<Product, Offer>>;

/** `unconfirmed`: the store has charged, and the server has not recorded it yet. */
export type PurchaseOutcome =
  | { status: 'purchased' | 'cancelled' | 'pending' | 'unavailable' | 'unconfirmed' }
  | { status: 'failed'; cause: unknown };

export interface Billing {
  getOffers(): Promise<Offers>;
  /** Makes the server re-read the user's subscriptions. */
  getEntitlement(): Promise<Schemas['Entitlement']>;
  purchase(plan: Plan): Promise<PurchaseOutcome>;
  buySaver(): Promise<PurchaseOutcome>;
  restore(): Promise<Schemas['Entitlement'] | 'unavailable'>;
  /** Sends unfinished purchases now and whenever the store reports one. Returns the stop function. */
  watchUnfinishedPurchases(onError: (error: unknown) => void): () => void;
}

export interface BillingAccount {
  api: ApiClient;
  userId: string;
}

export function createStoreBilling(account: BillingAccount): Billing {
  return new BillingAdapter(storeBillingModule, account);
}
