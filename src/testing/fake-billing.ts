import type { Billing } from '@/services/billing';

/** A store whose user cancels every purchase. */
export function createFakeBilling(): Billing {
  return {
    getOffers: async () => ({
      monthly: { price: '$9.99', trialDayCount: 7 },
      lifetime: { price: '$149.99', trialDayCount: 0 },
      streakSaver: { price: '$0.99', trialDayCount: 0 },
    }),
    getEntitlement: async () => ({ tier: 'free', trial: false }),
    purchase: async () => ({ status: 'cancelled' }),
    buySaver: async () => ({ status: 'cancelled' }),
    restore: async () => ({ tier: 'free', trial: false }),
    watchUnfinishedPurchases: () => () => undefined,
  };
}
