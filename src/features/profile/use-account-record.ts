import type { Schemas } from '@/api/schemas';
import { defineCollection, useRecord } from '@/sync';

const accountCollection = defineCollection<Schemas['Account']>('account');

/** The email address and student code. It is absent until the first sync. */
export function useAccountRecord(): Schemas['Account'] | null | undefined {
  return useRecord(accountCollection, 'me');
}
