import { readData } from '@/api/client';
import { ApiError, ConnectionError, hasStatus } from '@/api/errors';
import type { Schemas } from '@/api/schemas';

import type { StoreBillingModule, StorePurchase } from '../../modules/store-billing';
import type { Billing, BillingAccount, Offers, Plan, Product, PurchaseOutcome } from './billing';

/** The same in both stores, and in the server's `billing.ProductIDs`. */
export const PRODUCT_IDS: Record<Product, string> = {
  monthly: 'runup.pro.monthly',
  lifetime: 'runup.pro.lifetime',
  streakSaver: 'runup.streak_saver',
};

/** Whether the server refused the purchase itself, rather than failing to answer. */
function isRefusal(error: unknown): boolean {
  return hasStatus(error, 400) || hasStatus(error, 409);
}

/** Buys from the store, has the server record the purchase, and only then finishes it. */
export class BillingAdapter implements Billing {
  constructor(
    private readonly store: StoreBillingModule | null,
    private readonly account: BillingAccount,
  ) {}

  async getOffers(): Promise<Offers> {
    const store = await this.findUsableStore();
    const storeProducts = (await store?.getProducts(Object.values(PRODUCT_IDS))) ?? [];
    return Object.fromEntries(
      Object.entries(PRODUCT_IDS).flatMap(([product, productId]) =>
        storeProducts
          .filter((storeProduct) => storeProduct.productId === productId)
          .map(({ price, trialDayCount }) => [product, { price, trialDayCount }]),
      ),
    );
  }

  getEntitlement(): Promise<Schemas['Entitlement']> {
    return readData(this.account.api.GET('/billing/entitlement'));
  }

  async purchase(plan: Plan): Promise<PurchaseOutcome> {
    const allowsTrial = plan === 'monthly' && !(await this.getEntitlement()).hasUsedTrial;
    return this.buyProduct(plan, allowsTrial);
  }

  buySaver(): Promise<PurchaseOutcome> {
    return this.buyProduct('streakSaver', false);
  }

  async restore(): Promise<Schemas['Entitlement'] | 'unavailable'> {
    const store = await this.findUsableStore();
    if (!store) return 'unavailable';
    const purchases = await store.restorePurchases();
    const errors = await this.deliverPurchases(store, purchases);
    if (errors.length > 0 && errors.length === purchases.length) throw errors[0];
    return this.getEntitlement();
  }

  watchUnfinishedPurchases(onError: (error: unknown) => void): () => void {
    const { store } = this;
    if (!store) return () => undefined;
    const resendPurchases = (): void => {
      store
        .getUnfinishedPurchases()
        .then((purchases) => this.deliverPurchases(store, purchases))
        // A purchase that the server did not take stays unfinished, for the next run or its owner.
        .then((errors) =>
          errors
            .filter((error) => !(error instanceof ApiError || error instanceof ConnectionError))
            .forEach((error) => onError(error)),
        )
        .catch(onError);
    };
    resendPurchases();
    const subscription = store.addListener('onPurchasesChanged', resendPurchases);
    return () => subscription.remove();
  }

  /** A store is usable only when the server can verify its purchases. */
  private async findUsableStore(): Promise<StoreBillingModule | null> {
    if (!this.store) return null;
    const { stores } = await readData(this.account.api.GET('/billing/stores'));
    return stores.includes(this.store.storeName) ? this.store : null;
  }

  private async buyProduct(product: Product, allowsTrial: boolean): Promise<PurchaseOutcome> {
    const store = await this.findUsableStore();
    if (!store) return { status: 'unavailable' };
    const result = await store
      .purchase(PRODUCT_IDS[product], this.account.userId, allowsTrial)
      .catch((cause: unknown) => ({ status: 'failed' as const, cause }));
    if (result.status !== 'purchased') return result;
    try {
      await this.deliverPurchase(store, result.purchase);
      return { status: 'purchased' };
    } catch (error) {
      if (isRefusal(error)) throw error;
      return { status: 'unconfirmed' };
    }
  }

  private async deliverPurchase(store: StoreBillingModule, purchase: StorePurchase): Promise<void> {
    const { id, productId, token } = purchase;
    const body = { store: store.storeName, productId, token };
    await this.account.api.POST('/billing/purchases', { body });
    await store.finishPurchase(id);
  }

  /** Tries every purchase, and resolves to the errors of those that failed. */
  private async deliverPurchases(
    store: StoreBillingModule,
    purchases: StorePurchase[],
  ): Promise<unknown[]> {
    const errors: unknown[] = [];
    for (const purchase of purchases) {
      await this.deliverPurchase(store, purchase).catch((error: unknown) => errors.push(error));
    }
    return errors;
  }
}
