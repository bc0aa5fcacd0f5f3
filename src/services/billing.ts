import type { ApiClient } from '@/api/client';

export type Billing = object;

export function createStoreBilling(_account: { api: ApiClient; userId: string }): Billing {
  return {};
}
