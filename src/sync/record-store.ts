import { createStore } from 'zustand';

import { groupBy } from '@/utils/group-by';

import type { AccountStorage } from './account-storage';
import { ConfirmedRecords, type SyncedRecord } from './confirmed-records';
import { createMutex } from './create-mutex';
import type { Outbox, OutboxItem } from './outbox';
import {
  type Fields,
  type RecordContent,
  applyEdit,
  createEditItem,
  getBaseFields,
  getChangedFields,
} from './record-edits';

type Row = Fields & { id: string };

interface RecordChange {
  id: string;
  fields: Fields;
}

interface CollectionView {
  rows: readonly Row[];
  rowsById: ReadonlyMap<string, Row>;
}

function getEditedCollections(items: OutboxItem[]): string[] {
  return items.flatMap((item) => (item.type === 'edit' ? [item.edit.collection] : []));
}

/**
 * Shows each collection as the server's records with the outbox's edits applied on top.
 * A local write is therefore one outbox entry, and a sync can never overwrite it.
 */
export class RecordStore {
  /** Holds a view for each collection that has been loaded. */
  readonly store = createStore<Record<string, CollectionView>>(() => ({}));
  private readonly confirmed: ConfirmedRecords;
  private readonly runExclusive = createMutex();
  /** Keeps an unchanged record's row identical, so memoized list items do not render again. */
  private readonly rowCache = new WeakMap<RecordContent, Row>();

  constructor(
    storage: AccountStorage,
    private readonly outbox: Outbox,
  ) {
    this.confirmed = new ConfirmedRecords(storage);
    outbox.store.subscribe((state, previousState) => {
      const changedBatches = [
        ...state.batches.filter((batch) => !previousState.batches.includes(batch)),
        ...previousState.batches.filter((batch) => !state.batches.includes(batch)),
      ];
      const collections = getEditedCollections(changedBatches.flatMap((batch) => batch.items));
      new Set(collections).forEach((collection) => this.publishView(collection));
    });
  }

  loadIndex(): Promise<void> {
    return this.confirmed.loadIndex();
  }

  load(collection: string): Promise<void> {
    return this.runExclusive(() => this.ensureView(collection));
  }

  saveMany(collection: string, changes: RecordChange[]): Promise<void> {
    return this.runExclusive(async () => {
      await this.ensureView(collection);
      await this.enqueueChanges(collection, changes);
    });
  }

  /** Saves the fields that `getChanges` derives from the latest row, if the record exists. */
  update(collection: string, id: string, getChanges: (row: Row) => Fields): Promise<void> {
    return this.runExclusive(async () => {
      await this.ensureView(collection);
      const row = this.store.getState()[collection]?.rowsById.get(id);
      if (row) await this.enqueueChanges(collection, [{ id, fields: getChanges(row) }]);
    });
  }

  remove(collection: string, id: string): Promise<void> {
    return this.runExclusive(async () => {
      await this.ensureView(collection);
      const baseSequence = this.getSequence(collection, id);
      await this.outbox.add([createEditItem({ collection, id, deleted: true, baseSequence })]);
    });
  }

  putConfirmed(records: SyncedRecord[]): Promise<void> {
    return this.runExclusive(async () => {
      for (const [collection, changedRecords] of groupBy(records, (record) => record.collection)) {
        await this.confirmed.put(collection, changedRecords);
        this.publishView(collection);
      }
    });
  }

  readAllConfirmed(): Promise<SyncedRecord[]> {
    return this.runExclusive(async () => {
      const collections = await Promise.all(
        this.confirmed.listCollections().map((name) => this.confirmed.load(name)),
      );
      return collections.flatMap((records) => [...records.values()]);
    });
  }

  replaceAllConfirmed(records: SyncedRecord[]): Promise<void> {
    return this.runExclusive(async () => {
      const recordsByCollection = groupBy(records, (record) => record.collection);
      for (const collection of new Set([
        ...this.confirmed.listCollections(),
        ...recordsByCollection.keys(),
      ])) {
        await this.confirmed.replace(collection, recordsByCollection.get(collection) ?? []);
        this.publishView(collection);
      }
    });
  }

  private enqueueChanges(collection: string, changes: RecordChange[]): Promise<void> {
    const contents = this.getContents(collection);
    const items = changes.flatMap(({ id, fields }) => {
      const current = contents.get(id);
      // A row that is saved back carries its `id`, which is not one of its fields.
      const { id: _rowId, ...changedFields } = getChangedFields(current?.fields ?? {}, fields);
      const isUnchanged = current && !current.deleted && Object.keys(changedFields).length === 0;
      if (isUnchanged) return [];
      return createEditItem({
        collection,
        id,
        fields: changedFields,
        baseFields: getBaseFields(current?.fields ?? {}, changedFields),
        baseSequence: this.getSequence(collection, id),
      });
    });
    return this.outbox.add(items);
  }

  private async ensureView(collection: string): Promise<void> {
    if (this.store.getState()[collection]) return;
    await this.confirmed.load(collection);
    this.publishView(collection);
  }

  private getSequence(collection: string, id: string): number {
    return this.confirmed.getCached(collection)?.get(id)?.sequence ?? 0;
  }

  private getContents(collection: string): Map<string, RecordContent> {
    const contents = new Map<string, RecordContent>(this.confirmed.getCached(collection));
    for (const item of this.outbox.getPendingItems()) {
      if (item.type !== 'edit' || item.edit.collection !== collection) continue;
      contents.set(item.edit.id, applyEdit(contents.get(item.edit.id), item.edit));
    }
    return contents;
  }

  private publishView(collection: string): void {
    if (!this.confirmed.getCached(collection)) return;
    const rowsById = new Map<string, Row>();
    for (const [id, content] of this.getContents(collection)) {
      if (content.deleted) continue;
      const row = this.rowCache.get(content) ?? { ...content.fields, id };
      this.rowCache.set(content, row);
      rowsById.set(id, row);
    }
    this.store.setState({ [collection]: { rows: [...rowsById.values()], rowsById } });
  }
}
