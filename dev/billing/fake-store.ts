import AsyncStorage from '@react-native-async-storage/async-storage';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';

import { PRODUCT_IDS } from '@/services/billing-adapter';
import { createId } from '@/utils/create-id';

import type { StoreBillingModule, StorePurchase } from '../../modules/store-billing';
import { STORE_BEHAVIOR_KEY, type StoreBehavior } from './store-behavior';

const PURCHASES_KEY = 'runup-dev:store-purchases';
const TRIAL_DAY_COUNT = 7;
const PRODUCTS = [
  { productId: PRODUCT_IDS.monthly, price: '$9.99', trialDayCount: TRIAL_DAY_COUNT },
  { productId: PRODUCT_IDS.lifetime, price: '$149.99', trialDayCount: 0 },
  { productId: PRODUCT_IDS.streakSaver, price: '$0.99', trialDayCount: 0 },
];

type FakePurchase = StorePurchase & { isFinished: boolean };

export async function readStoreBehavior(): Promise<StoreBehavior> {
  return ((await AsyncStorage.getItem(STORE_BEHAVIOR_KEY)) as StoreBehavior | null) ?? 'purchased';
}

async function readPurchases(): Promise<FakePurchase[]> {
  return JSON.parse((await AsyncStorage.getItem(PURCHASES_KEY)) ?? '[]') as FakePurchase[];
}

function writePurchases(purchases: FakePurchase[]): Promise<void> {
  return AsyncStorage.setItem(PURCHASES_KEY, JSON.stringify(purchases));
}

/** The token is the `fakeReceipt` of the dev server. */
function createPurchase(productId: string, buyerId: string, isTrial: boolean): FakePurchase {
  const id = createId();
  const expiresAt = isTrial ? addDays(new Date(), TRIAL_DAY_COUNT) : addMonths(new Date(), 1);
  const subscriptionFields = productId === PRODUCT_IDS.monthly && { isTrial, expiresAt };
  const token = JSON.stringify({ id, buyerId, ...subscriptionFields });
  return { id, productId, token, isFinished: false };
}

/** A store account that belongs to this device. It charges nothing. */
export const fakeStore: StoreBillingModule = {
  storeName: 'appStore',
  getProducts: async () => ((await readStoreBehavior()) === 'unavailable' ? [] : PRODUCTS),
  async purchase(productId, accountId, allowsTrial) {
    const behavior = await readStoreBehavior();
    if (behavior === 'cancelled' || behavior === 'pending') return { status: behavior };
    if (behavior !== 'purchased') throw new Error(`fakeStore: behavior is ${behavior}`);
    const purchase = createPurchase(productId, accountId, allowsTrial);
    await writePurchases([...(await readPurchases()), purchase]);
    return { status: 'purchased', purchase };
  },
  getUnfinishedPurchases: async () =>
    (await readPurchases()).filter((purchase) => !purchase.isFinished),
  restorePurchases: async () =>
    (await readPurchases()).filter(
      ({ productId, isFinished }) => productId !== PRODUCT_IDS.streakSaver || !isFinished,
    ),
  async finishPurchase(id) {
    const purchases = await readPurchases();
    await writePurchases(
      purchases.map((purchase) =>
        purchase.id === id ? { ...purchase, isFinished: true } : purchase,
      ),
    );
  },
  addListener: () => ({ remove: () => undefined }),
};
