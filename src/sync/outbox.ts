import { createStore } from 'zustand';

import type { Schemas } from '@/api/schemas';
import { createId } from '@/utils/create-id';

import type { AccountStorage } from './account-storage';
import { createMutex } from './create-mutex';

const INDEX_KEY = 'outbox';
/** Both limits are below those of the API and of one AsyncStorage row. */
const MAXIMUM_BATCH_ITEMS = 100;
const MAXIMUM_BATCH_CHARACTERS = 400_000;

export type OutboxItem =
  | { id: string; type: 'attempt'; attempt: Schemas['SyncedAttempt'] }
  | { id: string; type: 'edit'; edit: Schemas['RecordEdit'] };

/** The unit of storage and of upload. */
export interface OutboxBatch {
  id: string;
  items: OutboxItem[];
  /** Re-uploaded after a server restore, so a rejection is not the user's concern. */
  isRecovery: boolean;
}

export interface RejectedItem {
  item: OutboxItem;
  message: string;
}

interface OutboxState {
  batches: OutboxBatch[];
  rejectedItems: RejectedItem[];
}

interface OutboxIndex {
  batchIds: string[];
  rejectedIds: string[];
}

const getBatchKey = (id: string): string => `outbox:batch:${id}`;
const getRejectedKey = (id: string): string => `outbox:rejected:${id}`;

function splitIntoBatches(items: OutboxItem[], isRecovery: boolean): OutboxBatch[] {
  const batches: OutboxBatch[] = [];
  let characterCount = 0;
  for (const item of items) {
    const itemLength = JSON.stringify(item).length;
    const batch = batches.at(-1);
    const fitsBatch =
      batch &&
      batch.items.length < MAXIMUM_BATCH_ITEMS &&
      characterCount + itemLength <= MAXIMUM_BATCH_CHARACTERS;
    if (fitsBatch) {
      batch.items.push(item);
      characterCount += itemLength;
    } else {
      batches.push({ id: createId(), items: [item], isRecovery });
      characterCount = itemLength;
    }
  }
  return batches;
}

/** The persisted queue of writes that the server has not confirmed yet. */
export class Outbox {
  readonly store = createStore<OutboxState>(() => ({ batches: [], rejectedItems: [] }));
  private readonly runExclusive = createMutex();

  constructor(private readonly storage: AccountStorage) {}

  async load(): Promise<void> {
    const index = await this.storage.read<OutboxIndex>(INDEX_KEY);
    if (!index) return;
    const batches = await this.storage.readMany<OutboxBatch>(index.batchIds.map(getBatchKey));
    const rejectedItems = await this.storage.readMany<RejectedItem>(
      index.rejectedIds.map(getRejectedKey),
    );
    this.store.setState({
      batches: batches.filter((batch) => batch !== undefined),
      rejectedItems: rejectedItems.filter((rejectedItem) => rejectedItem !== undefined),
    });
  }

  getPendingItems(): OutboxItem[] {
    return this.store.getState().batches.flatMap((batch) => batch.items);
  }

  add(items: OutboxItem[], { isRecovery = false } = {}): Promise<void> {
    return this.runExclusive(async () => {
      if (items.length === 0) return;
      const newBatches = splitIntoBatches(items, isRecovery);
      const { batches } = this.store.getState();
      await this.commit(
        // The pending edits were made on top of what is recovered, so they must follow it.
        { batches: isRecovery ? [...newBatches, ...batches] : [...batches, ...newBatches] },
        newBatches.map((batch) => [getBatchKey(batch.id), batch]),
      );
    });
  }

  /** Removes uploaded batches and keeps their rejected items for the user to review. */
  complete(batchIds: Set<string>, newRejectedItems: RejectedItem[]): Promise<void> {
    return this.runExclusive(async () => {
      if (batchIds.size === 0) return;
      const { batches, rejectedItems } = this.store.getState();
      await this.commit(
        {
          batches: batches.filter((batch) => !batchIds.has(batch.id)),
          rejectedItems: [...rejectedItems, ...newRejectedItems],
        },
        newRejectedItems.map((rejectedItem) => [
          getRejectedKey(rejectedItem.item.id),
          rejectedItem,
        ]),
      );
      await this.storage.remove([...batchIds].map(getBatchKey));
    });
  }

  dismissRejectedItem(itemId: string): Promise<void> {
    return this.runExclusive(async () => {
      const { rejectedItems } = this.store.getState();
      await this.commit(
        { rejectedItems: rejectedItems.filter(({ item }) => item.id !== itemId) },
        [],
      );
      await this.storage.remove([getRejectedKey(itemId)]);
    });
  }

  /** Writes `entries` and then the index, and publishes the change only once both are stored. */
  private async commit(change: Partial<OutboxState>, entries: [string, unknown][]): Promise<void> {
    const state = { ...this.store.getState(), ...change };
    const index: OutboxIndex = {
      batchIds: state.batches.map((batch) => batch.id),
      rejectedIds: state.rejectedItems.map(({ item }) => item.id),
    };
    await this.storage.write([...entries, [INDEX_KEY, index]]);
    this.store.setState(state);
  }
}
