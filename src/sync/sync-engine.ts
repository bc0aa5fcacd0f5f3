import { createStore } from 'zustand';

import { type ApiClient, readData } from '@/api/client';
import type { Schemas } from '@/api/schemas';

import type { AccountStorage } from './account-storage';
import type { AttemptHistory } from './attempt-history';
import { createMutex } from './create-mutex';
import { listRecoveryItems } from './list-recovery-items';
import type { Outbox, RejectedItem } from './outbox';
import type { ProjectionStore } from './projection-store';
import type { RecordStore } from './record-store';
import { uploadBatch } from './upload-batch';

const CHECKPOINT_KEY = 'sync';

interface Checkpoint {
  cursor: string;
  /** Absent until this device has read the whole account once. */
  lastSyncedAt?: string;
}

export interface SyncState extends Checkpoint {
  isSyncing: boolean;
  /** Why the last run failed, or `null` after a success. */
  error: unknown;
}

interface Dependencies {
  api: ApiClient;
  storage: AccountStorage;
  outbox: Outbox;
  records: RecordStore;
  history: AttemptHistory;
  projections: ProjectionStore;
}

/** Uploads the outbox, then downloads changes. Every step is safe to repeat after a kill. */
export class SyncEngine {
  readonly store = createStore<SyncState>(() => ({ cursor: '', isSyncing: false, error: null }));
  private readonly runExclusive = createMutex();
  private queuedRun: Promise<void> | undefined;

  constructor(private readonly dependencies: Dependencies) {}

  async loadCheckpoint(): Promise<void> {
    const checkpoint = await this.dependencies.storage.read<Checkpoint>(CHECKPOINT_KEY);
    if (checkpoint) this.store.setState(checkpoint);
  }

  /** Resolves after a run that started after this call. A failure is reported in `store`. */
  run(): Promise<void> {
    this.queuedRun ??= this.runExclusive(async () => {
      this.queuedRun = undefined;
      this.store.setState({ isSyncing: true });
      try {
        await this.exchangeChanges();
        this.store.setState({ isSyncing: false, error: null });
      } catch (error) {
        this.store.setState({ isSyncing: false, error });
      }
    });
    return this.queuedRun;
  }

  private async exchangeChanges(): Promise<void> {
    const { api, outbox, projections } = this.dependencies;
    // An edit that reached a restored server before the recovery would hide what the record lost.
    if (outbox.getPendingItems().some(({ type }) => type === 'edit')) await this.downloadChanges();

    const uploadedBatchIds = new Set<string>();
    const rejectedItems: RejectedItem[] = [];
    let uploadError: unknown;
    try {
      for (const batch of outbox.store.getState().batches) {
        const batchRejections = await uploadBatch(api, batch.items);
        if (!batch.isRecovery) rejectedItems.push(...batchRejections);
        uploadedBatchIds.add(batch.id);
      }
    } catch (error) {
      // Completing the uploaded batches lets a long outbox advance over a poor connection.
      if (uploadedBatchIds.size === 0) throw error;
      uploadError = error;
    }

    await this.downloadChanges();
    await projections.refreshActive();
    // An edit leaves the outbox only after its result is downloaded, so a record never reverts.
    await outbox.complete(uploadedBatchIds, rejectedItems);
    if (uploadError) throw uploadError;
  }

  private async downloadChanges(): Promise<void> {
    const { records, history } = this.dependencies;
    let page: Schemas['SyncPage'];
    do {
      page = await this.fetchPage(this.store.getState().cursor);
      if (page.reset) {
        page = await this.recoverFromRestore(page);
      } else {
        await history.put(page.attempts, 'server');
        await records.putConfirmed(page.records);
      }
      await this.saveCheckpoint(page);
    } while (page.hasMore);
  }

  /** Reads the restored account whole, queues what it lacks, and resolves to its last page. */
  private async recoverFromRestore(firstPage: Schemas['SyncPage']): Promise<Schemas['SyncPage']> {
    const { outbox, records, history } = this.dependencies;
    const pages = [firstPage];
    let lastPage = firstPage;
    while (lastPage.hasMore) {
      lastPage = await this.fetchPage(lastPage.cursor);
      pages.push(lastPage);
    }

    const server = {
      attempts: pages.flatMap((page) => page.attempts),
      records: pages.flatMap((page) => page.records),
    };
    const device = {
      attempts: (await history.readFrom()).attempts,
      records: await records.readAllConfirmed(),
    };
    await outbox.add(listRecoveryItems(device, server), { isRecovery: true });
    await history.put(server.attempts, 'server');
    await records.replaceAllConfirmed(server.records);
    return lastPage;
  }

  private fetchPage(cursor: string): Promise<Schemas['SyncPage']> {
    return readData(this.dependencies.api.GET('/sync', { params: { query: { cursor } } }));
  }

  private async saveCheckpoint({ cursor, hasMore }: Schemas['SyncPage']): Promise<void> {
    const lastSyncedAt = hasMore ? this.store.getState().lastSyncedAt : new Date().toISOString();
    const checkpoint: Checkpoint = { cursor, lastSyncedAt };
    await this.dependencies.storage.write([[CHECKPOINT_KEY, checkpoint]]);
    this.store.setState(checkpoint);
  }
}
