import { useStore } from 'zustand';

import { useAccount } from './account-context';
import type { RejectedItem } from './outbox';
import type { SyncState } from './sync-engine';

interface SyncStatus extends Omit<SyncState, 'cursor'> {
  /** Writes that the server has not confirmed yet. */
  pendingCount: number;
  rejectedItems: RejectedItem[];
}

export function useSyncStatus(): SyncStatus {
  const { sync, outbox } = useAccount();
  const { isSyncing, error, lastSyncedAt } = useStore(sync.store);
  const { batches, rejectedItems } = useStore(outbox.store);
  const pendingCount = batches.reduce((count, batch) => count + batch.items.length, 0);
  return { isSyncing, error, lastSyncedAt, pendingCount, rejectedItems };
}

/** Whether this device has read the whole account at least once. */
export function useHasSynced(): boolean {
  return useStore(useAccount().sync.store, (state) => state.lastSyncedAt !== undefined);
}
