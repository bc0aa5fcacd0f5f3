import { act, renderHook } from '@testing-library/react-native';

import { AccountContext, openAccount } from '@/sync';
import { createInMemoryStorage } from '@/testing/in-memory-storage';

import { useEntitlement } from './use-entitlement';

const DAY_MS = 86_400_000;

async function renderPlan(remainingMs: number) {
  const account = await openAccount({ userId: 'user', storage: createInMemoryStorage() });
  const expiresAt = new Date(Date.now() + remainingMs).toISOString();
  const fields = { tier: 'pro', trial: false, expiresAt };
  await account.records.putConfirmed([
    { collection: 'entitlement', id: 'me', fields, deleted: false, sequence: 1 },
  ]);
  const wrapper = ({ children }) => <AccountContext value={account}>{children}</AccountContext>;
  return renderHook(useEntitlement, { wrapper }).result;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('keeps a cached plan until its last moment', async () => {
  const result = await renderPlan(31 * DAY_MS);

  act(() => jest.advanceTimersByTime(31 * DAY_MS - 1));

  expect(result.current.isPro).toBe(true);
});

it('expires a cached plan on time without a sync', async () => {
  const result = await renderPlan(31 * DAY_MS);

  act(() => jest.advanceTimersByTime(31 * DAY_MS));

  expect(result.current.isPro).toBe(false);
});
