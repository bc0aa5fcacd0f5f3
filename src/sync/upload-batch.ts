import { type ApiClient, readData } from '@/api/client';
import { ApiError } from '@/api/errors';
import type { Schemas } from '@/api/schemas';

import type { OutboxItem, RejectedItem } from './outbox';

/** Statuses that describe the request's content, so sending it again cannot succeed. */
const PERMANENT_STATUSES = [400, 413];

async function sendItems(api: ApiClient, items: OutboxItem[]): Promise<Schemas['ItemResult'][]> {
  const edits = items.flatMap((item) => (item.type === 'edit' ? [item.edit] : []));
  const attempts = items.flatMap((item) => {
    if (item.type !== 'attempt') return [];
    const { xp: _deviceXp, ...attempt } = item.attempt;
    return [attempt];
  });

  const responses = await Promise.all([
    edits.length > 0 ? readData(api.POST('/records', { body: { edits } })) : undefined,
    attempts.length > 0 ? readData(api.POST('/attempts', { body: { attempts } })) : undefined,
  ]);
  return responses.flatMap((response) => response?.results ?? []);
}

/** Uploads `items` and resolves to those that the server refused. Rejects when a retry could help. */
export async function uploadBatch(api: ApiClient, items: OutboxItem[]): Promise<RejectedItem[]> {
  try {
    const results = await sendItems(api, items);
    return items.flatMap((item) => {
      const result = results.find(({ id }) => id === item.id);
      if (result?.status === 'accepted') return [];
      return { item, message: result?.message ?? 'The server did not accept this change.' };
    });
  } catch (error) {
    if (!(error instanceof ApiError && PERMANENT_STATUSES.includes(error.status))) throw error;
    return items.map((item) => ({ item, message: error.message }));
  }
}
