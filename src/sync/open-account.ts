import type { ApiClient } from '@/api/client';
import type { KeyValueStorage } from '@/services/storage';

import { AccountStorage } from './account-storage';
import { AttemptHistory, type StoredAttempt } from './attempt-history';
import { LocalValueStore } from './local-value-store';
import { Outbox } from './outbox';
import { ProjectionStore } from './projection-store';
import { RecordStore } from './record-store';
import { SyncEngine } from './sync-engine';

/** One user's data on this device. */
export interface Account {
  userId: string;
  api: ApiClient;
  outbox: Outbox;
  records: RecordStore;
  history: AttemptHistory;
  projections: ProjectionStore;
  localValues: LocalValueStore;
  sync: SyncEngine;
  /** Resolves once the attempt is stored and every projection in use includes it. */
  addAttempt(attempt: StoredAttempt): Promise<void>;
  /** Removes the account's records, history and outbox from this device. */
  erase(): Promise<void>;
}

interface AccountOptions {
  userId: string;
  api: ApiClient;
  storage: KeyValueStorage;
  reportError(error: unknown): void;
}

/** Reads only the indexes; collections and snapshots load when a screen asks for them. */
export async function openAccount({
  userId,
  api,
  reportError,
  ...options
}: AccountOptions): Promise<Account> {
  const storage = new AccountStorage(options.storage, userId);
  const outbox = new Outbox(storage);
  const records = new RecordStore(storage, outbox);
  const history = new AttemptHistory(storage);
  const projections = new ProjectionStore(storage, history, reportError);
  const sync = new SyncEngine({ api, storage, outbox, records, history, projections });
  await Promise.all([
    outbox.load(),
    records.loadIndex(),
    history.loadIndex(),
    sync.loadCheckpoint(),
  ]);

  // A kill between the two writes of `addAttempt` leaves an attempt in the outbox alone.
  const pendingAttempts = outbox
    .getPendingItems()
    .flatMap((item) => (item.type === 'attempt' ? [item.attempt] : []));
  await history.put(pendingAttempts, 'device').catch(reportError);

  return {
    userId,
    api,
    outbox,
    records,
    history,
    projections,
    sync,
    localValues: new LocalValueStore(storage),
    async addAttempt(attempt) {
      await outbox.add([{ id: attempt.id, type: 'attempt', attempt }]);
      await history.put([attempt], 'device');
      await projections.refreshActive();
    },
    erase: () => storage.erase(),
  };
}
