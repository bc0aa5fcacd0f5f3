import { ApiError, ConnectionError } from '@/api/errors';

import { BillingAdapter } from './billing-adapter';

const PURCHASE = { id: '1', productId: 'runup.pro.monthly', token: 'signed' };

function createAdapter({ stores = ['appStore'], hasUsedTrial = false, hasModule = true } = {}) {
  const responses = {
    '/billing/stores': { stores },
    '/billing/entitlement': { tier: 'free', trial: false, hasUsedTrial },
  };
  const api = { GET: async (path) => ({ data: responses[path] }), POST: jest.fn() };
  const store = {
    storeName: 'appStore',
    purchase: jest.fn().mockResolvedValue({ status: 'purchased', purchase: PURCHASE }),
    getUnfinishedPurchases: async () => [PURCHASE],
    restorePurchases: async () => [PURCHASE],
    finishPurchase: jest.fn(),
    addListener: () => ({ remove: jest.fn() }),
  };
  const billing = new BillingAdapter(hasModule ? store : null, { api, userId: 'user' });
  return { api, store, billing };
}

it('sends the receipt to the server and finishes the purchase', async () => {
  const { api, store, billing } = createAdapter();

  expect(await billing.purchase('monthly')).toEqual({ status: 'purchased' });
  expect(api.POST).toHaveBeenCalledWith('/billing/purchases', {
    body: { store: 'appStore', productId: 'runup.pro.monthly', token: 'signed' },
  });
  expect(store.finishPurchase).toHaveBeenCalledWith('1');
});

it('leaves the purchase unfinished when the server does not answer', async () => {
  const { api, store, billing } = createAdapter();
  api.POST.mockRejectedValue(new ConnectionError(undefined));

  expect(await billing.purchase('monthly')).toEqual({ status: 'unconfirmed' });
  expect(store.finishPurchase).not.toHaveBeenCalled();
});

it('resends an unfinished purchase when watching starts', async () => {
  const { store, billing } = createAdapter();

  const finishedId = await new Promise((resolve, reject) => {
    store.finishPurchase.mockImplementation(resolve);
    billing.watchUnfinishedPurchases(reject);
  });

  expect(finishedId).toBe('1');
});

it('asks for no trial after the account has used it', async () => {
  const { store, billing } = createAdapter({ hasUsedTrial: true });

  await billing.purchase('monthly');

  expect(store.purchase).toHaveBeenCalledWith('runup.pro.monthly', 'user', false);
});

it('is unavailable without the native module', async () => {
  const { billing } = createAdapter({ hasModule: false });

  expect(await billing.buySaver()).toEqual({ status: 'unavailable' });
});

it('does not charge when the server has no credentials for the store', async () => {
  const { store, billing } = createAdapter({ stores: ['googlePlay'] });

  expect(await billing.purchase('lifetime')).toEqual({ status: 'unavailable' });
  expect(store.purchase).not.toHaveBeenCalled();
});

it('rejects a restore of a purchase that belongs to another account', async () => {
  const { api, billing } = createAdapter();
  api.POST.mockRejectedValue(new ApiError(409, 'purchase_owned', 'Another account'));

  await expect(billing.restore()).rejects.toMatchObject({ code: 'purchase_owned' });
});
